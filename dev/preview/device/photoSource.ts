import { launchImageLibraryAsync } from 'expo-image-picker';

import { encodePhoto } from '../../../src/platform/native/photoEncoder';
import type { PhotoSource } from '../../../src/platform/types';
import { drawCameraPhoto } from './cameraPhoto';
import { useDeviceState } from './deviceState';

let photoCount = 0;

export const photoSource: PhotoSource = {
  async takePhoto() {
    const { cameraState } = useDeviceState.getState();
    if (cameraState === 'denied') return { status: 'denied' };
    if (cameraState === 'suspended') return new Promise(() => {});
    return { status: 'picked', uris: [await encodePhoto(drawCameraPhoto(photoCount++))] };
  },
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true });
    const uris = await Promise.all((assets ?? []).slice(0, maxCount).map((asset) => encodePhoto(asset.uri)));
    return { status: 'picked', uris };
  },
  getPendingPhotoUris: async () => [],
};
