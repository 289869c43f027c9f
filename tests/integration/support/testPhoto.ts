import { randomBytes } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** 4 by 1 pixels, 8-bit RGB. */
const PNG_HEADER = Buffer.from('00000004000000010802000000', 'hex');

function buildChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Returns a valid image whose bytes differ from every other one's. */
export function createPhotoBytes(): Uint8Array {
  const scanline = Buffer.concat([Buffer.from([0]), randomBytes(12)]);
  const chunks = [
    buildChunk('IHDR', PNG_HEADER),
    buildChunk('IDAT', deflateSync(scanline)),
    buildChunk('IEND', Buffer.alloc(0)),
  ];
  return new Uint8Array(Buffer.concat([PNG_SIGNATURE, ...chunks]));
}
