/** Expo inlines each `process.env.EXPO_PUBLIC_*` expression when it builds the bundle. */
export const environment = {
  apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
  googleAndroidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
  googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
};

/** Returns `url`, or throws if requests to it would not be encrypted. */
export function requireHttpsUrl(url: string | undefined): string {
  if (!url?.startsWith('https://')) throw new Error(`EXPO_PUBLIC_API_URL must start with https://, got ${url}`);
  return url;
}
