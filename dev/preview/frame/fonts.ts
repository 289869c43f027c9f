const ROBOTO_URLS: Record<number, string> = {
  400: require('@fontsource/roboto/files/roboto-latin-400-normal.woff2'),
  500: require('@fontsource/roboto/files/roboto-latin-500-normal.woff2'),
  600: require('@fontsource/roboto/files/roboto-latin-600-normal.woff2'),
  700: require('@fontsource/roboto/files/roboto-latin-700-normal.woff2'),
};

/** Gives the preview Android's system font. */
export function loadRoboto(): void {
  for (const [weight, url] of Object.entries(ROBOTO_URLS)) {
    const font = new FontFace('Roboto', `url("${url}")`, { weight });
    document.fonts.add(font);
    void font.load();
  }
}
