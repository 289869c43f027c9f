import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY } from '../../config/limits';

/** Writes the image at `sourceUri` to a temporary, upright JPEG within the size limit, and returns its URI. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's own dimensions can ignore the EXIF orientation, so they are read from the decoded image.
  const original = await context.renderAsync();
  const { width, height } = original;
  const isTooLarge = Math.max(width, height) > MAX_PHOTO_EDGE_PIXELS;
  const size = width >= height ? { width: MAX_PHOTO_EDGE_PIXELS } : { height: MAX_PHOTO_EDGE_PIXELS };
  const image = isTooLarge ? await context.resize(size).renderAsync() : original;

  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
    return uri;
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector does not see.
    new Set([context, original, image]).forEach((nativeObject) => nativeObject.release());
  }
}
