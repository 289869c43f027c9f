import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { EXPO_OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from '../../dev/scripts/environment';

export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.caposaldo.example',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client-id',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client-id',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-api-key',
};

/** Runs the Expo CLI in `projectDirectory` with the settings of a release build. */
export function runExpo(projectDirectory: string, args: string[], overrides: object = {}): void {
  execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT, ...RELEASE_ENVIRONMENT, NODE_ENV: 'production', ...overrides },
    stdio: 'pipe',
  });
}
