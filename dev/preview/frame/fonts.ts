import regularUrl from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';
import mediumUrl from '@fontsource/roboto/files/roboto-latin-500-normal.woff2';
import semiBoldUrl from '@fontsource/roboto/files/roboto-latin-600-normal.woff2';
import boldUrl from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';

const ROBOTO_URLS = { 400: regularUrl, 500: mediumUrl, 600: semiBoldUrl, 700: boldUrl };

/** Gives the preview Android's system font. */
export function loadRoboto(): void {
  for (const [weight, url] of Object.entries(ROBOTO_URLS)) {
    const font = new FontFace('Roboto', `url("${url}")`, { weight });
    document.fonts.add(font);
    void font.load();
  }
}
