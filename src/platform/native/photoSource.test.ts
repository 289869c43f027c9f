import * as ImagePicker from 'expo-image-picker';

import { photoSource } from './photoSource';

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { delete: () => mockDeleteFile(uri) };
  },
}));
jest.mock('./photoEncoder', () => ({ encodePhoto: async (uri) => `${uri}.jpg` }));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const picker = jest.mocked(ImagePicker);

beforeEach(() => {
  jest.resetAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('returns the re-encoded camera photo', async () => {
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'camera' }] });

  expect(await photoSource.takePhoto()).toEqual({ status: 'picked', uris: ['camera.jpg'] });
});

test("deletes the picker's copy after encoding it", async () => {
  picker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'camera' }] });

  await photoSource.takePhoto();

  expect(mockDeleteFile.mock.calls).toEqual([['camera']]);
});

test('returns no photo when the camera is cancelled', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoSource.takePhoto()).toEqual({ status: 'picked', uris: [] });
});

test('reports a denied camera permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoSource.takePhoto()).toEqual({ status: 'denied' });
});

test('truncates a gallery selection that exceeds maxCount', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

  expect(await photoSource.pickPhotos(2)).toEqual({ status: 'picked', uris: ['a.jpg', 'b.jpg'] });
});

test('does not open the gallery when maxCount is 0', async () => {
  await photoSource.pickPhotos(0);

  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
});

test.each([
  [{ assets: [{ uri: 'pending' }] }, ['pending.jpg']],
  [{ code: 'E_PICKER', message: 'failed' }, []],
  [null, []],
])('maps the pending result %j to %j', async (result, expected) => {
  picker.getPendingResultAsync.mockResolvedValue(result);

  expect(await photoSource.getPendingPhotoUris()).toEqual(expected);
});
