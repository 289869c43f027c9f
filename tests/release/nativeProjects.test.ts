import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { RELEASE_ENVIRONMENT, runExpo } from './runExpo';

const APPLICATION_ID = 'app.caposaldo.field';
const DEVELOPMENT_CLIENT_KEY = 'NSLocalNetworkUsageDescription';
const PERMISSION_TEXT_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// Prebuild edits package.json, so it runs on a copy.
const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'caposaldo-prebuild-'));
let androidManifest;
let androidApplication;
let infoPlist;

function readProjectFile(relativePath: string): string {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  fs.symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(projectDirectory, ['prebuild', '--no-install']);

  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  androidApplication = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest).$;
  infoPlist = plist.parse(readProjectFile('ios/Caposaldo/Info.plist'));
}, 300_000);

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe('the Android manifest', () => {
  test('requests only the permissions that the app uses', () => {
    const permissions = androidManifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    // The camera needs WRITE_EXTERNAL_STORAGE before Android 10. Gradle merges CAMERA in from expo-image-picker.
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('registers the scheme of the sign-in redirect', () => {
    expect(AndroidConfig.Scheme.getSchemesFromManifest(androidManifest)).toEqual([APPLICATION_ID]);
  });

  test('holds the Maps key', () => {
    const key = AndroidConfig.Manifest.getMainApplicationMetaDataValue(
      androidManifest,
      'com.google.android.geo.API_KEY',
    );

    expect(key).toBe(RELEASE_ENVIRONMENT.GOOGLE_MAPS_ANDROID_API_KEY);
  });

  test('does not allow cleartext traffic', () => {
    expect(androidApplication['android:usesCleartextTraffic']).not.toBe('true');
  });

  test('does not allow backups', () => {
    expect(androidApplication['android:allowBackup']).toBe('false');
  });
});

describe('the iOS property list', () => {
  test('asks only for the camera, the photo library and the position in use', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.filter((key) => key !== DEVELOPMENT_CLIENT_KEY).sort()).toEqual(PERMISSION_TEXT_KEYS);
  });

  test("loses the development client's local network permission in a release build", () => {
    expect(readProjectFile('ios/Caposaldo.xcodeproj/project.pbxproj')).toContain(`Delete :${DEVELOPMENT_CLIENT_KEY}`);
  });

  test.each(PERMISSION_TEXT_KEYS)('translates %s into Italian', (key) => {
    expect(readProjectFile('ios/Caposaldo/Supporting/it.lproj/InfoPlist.strings')).toContain(key);
  });

  test('registers the scheme of the sign-in redirect', () => {
    expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(APPLICATION_ID);
  });

  test('does not allow cleartext traffic', () => {
    expect({ ...infoPlist.NSAppTransportSecurity }).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});

test('an Android build without a Maps key fails', () => {
  const args = ['prebuild', '--no-install', '--platform', 'android'];

  expect(() => runExpo(projectDirectory, args, { GOOGLE_MAPS_ANDROID_API_KEY: '' })).toThrow(
    'GOOGLE_MAPS_ANDROID_API_KEY must be set',
  );
});

test('a release build without an API address fails', () => {
  expect(() => runExpo(projectDirectory, ['config'], { EXPO_PUBLIC_API_URL: '' })).toThrow(
    'EXPO_PUBLIC_API_URL must be set',
  );
});
