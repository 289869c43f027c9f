import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  getItemAsync: () => Promise.reject(new Error('Could not decrypt the value')),
}));

test('reads a value that can no longer be decrypted as missing', async () => {
  expect(await secureStorage.getItem('token')).toBeNull();
});
