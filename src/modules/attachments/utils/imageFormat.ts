const SIGNATURES = [
  { mimeType: 'image/jpeg', bytes: [0xff, 0xd8, 0xff] },
  { mimeType: 'image/png', bytes: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
] as const;

/** Returns the MIME type that the first bytes of a file announce, or null if it is neither JPEG nor PNG. */
export function detectImageMimeType(fileBytes: Uint8Array): 'image/jpeg' | 'image/png' | null {
  return SIGNATURES.find(({ bytes }) => bytes.every((byte, index) => fileBytes[index] === byte))?.mimeType ?? null;
}
