import { encodePhoto } from '../../../src/platform/native/photoEncoder';
import { photoSource as nativePhotoSource } from '../../../src/platform/native/photoSource';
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
  pickPhotos: nativePhotoSource.pickPhotos,
  getPendingPhotoUris: async () => [],
};
