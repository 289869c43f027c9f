import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoSource, PickedPhotoUri } from '../types';
import { encodePhoto } from './photoEncoder';

/** Full quality, so that a photo is compressed only once, by `encodePhoto`. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

/** Encodes one photo at a time, so that only one bitmap is in memory. */
async function encodeAssets(assets: ImagePicker.ImagePickerAsset[]): Promise<PickedPhotoUri[]> {
  const uris: PickedPhotoUri[] = [];
  for (const asset of assets) {
    let uri: PickedPhotoUri = null;
    try {
      uri = await encodePhoto(asset.uri);
      // The picker's full-size copy takes several megabytes of the cache directory.
      new File(asset.uri).delete();
    } catch (error) {
      console.warn(error);
    }
    uris.push(uri);
  }
  return uris;
}

export const photoSource: PhotoSource = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const { assets } = await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
    return { status: 'picked', uris: await encodeAssets(assets ?? []) };
  },

  async pickPhotos(maxCount) {
    // The picker reads a `selectionLimit` of 0 as unlimited, and older Android pickers ignore the limit.
    if (maxCount < 1) return { status: 'picked', uris: [] };
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return { status: 'picked', uris: await encodeAssets(assets?.slice(0, maxCount) ?? []) };
  },

  async getPendingPhotoUris() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? encodeAssets(result.assets ?? []) : [];
  },
};
