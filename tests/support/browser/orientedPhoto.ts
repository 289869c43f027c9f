import type { Page } from '@playwright/test';

/** An APP1 segment whose only EXIF tag is orientation 6: rotate by 90° clockwise to display. */
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
  'hex',
);

/** What `describeImage` returns for the photo of `createRotatedJpeg` once it is upright. */
export const UPRIGHT_IMAGE = { isPortrait: true, isTopRed: true };

/** Returns a JPEG as a camera held upright stores it: landscape pixels, red on the left, and EXIF orientation 6. */
export async function createRotatedJpeg(page: Page): Promise<Buffer> {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 400, height: 200 });
    const context = canvas.getContext('2d');
    context.fillStyle = 'red';
    context.fillRect(0, 0, 200, 200);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  return Buffer.concat([jpeg.subarray(0, 2), EXIF_ORIENTATION_6, jpeg.subarray(2)]);
}

export function describeImage(page: Page, url: string) {
  return page.evaluate(async (imageUrl) => {
    const bitmap = await createImageBitmap(await (await fetch(imageUrl)).blob());
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const [red] = context.getImageData(bitmap.width - 10, 10, 1, 1).data;
    return { isPortrait: bitmap.height > bitmap.width, isTopRed: red > 200 };
  }, url);
}
