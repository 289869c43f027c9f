import { cryptoProvider } from './cryptoProvider';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => crypto.subtle.digest(algorithm, bytes),
}));

test('returns the digest in zero-padded hexadecimal', async () => {
  expect(await cryptoProvider.computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
