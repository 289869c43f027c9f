import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from './photoEncoder';
import { photoSource } from './photoSource';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));
jest.mock('./photoEncoder', () => ({ encodePhoto: jest.fn() }));

const deleteFile = jest.fn();

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  File.mockImplementation(() => ({ delete: deleteFile }));
  encodePhoto.mockImplementation(async (uri) => `${uri}.jpg`);
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'first' }, { uri: 'second' }] });
});

test('returns the other photos when one cannot be encoded', async () => {
  encodePhoto.mockRejectedValueOnce(new Error('unsupported format'));

  expect(await photoSource.pickPhotos(10)).toEqual({ status: 'picked', uris: [null, 'second.jpg'] });
});

test("returns a photo when the picker's copy cannot be deleted", async () => {
  deleteFile.mockImplementationOnce(() => {
    throw new Error('permission denied');
  });

  expect(await photoSource.pickPhotos(10)).toEqual({ status: 'picked', uris: ['first.jpg', 'second.jpg'] });
});
