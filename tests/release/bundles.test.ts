import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/environment';
import { runExpo } from './runExpo';

const EXPORT_TIMEOUT_MS = 900_000;
const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'caposaldo-bundles-'));

function listBundledModules(platform: string): string[] {
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  const sourceMapPath = path.join(outputDirectory, `${metadata.fileMetadata[platform].bundle}.map`);
  return JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')).sources;
}

beforeAll(() => {
  // The Hermes compiler has no Linux binary for Arm.
  const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(ROOT_DIRECTORY, ['export', ...bytecodeOptions, '--output-dir', outputDirectory, '--source-maps']);
}, EXPORT_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  test('contains the native platform', () => {
    expect(listBundledModules(platform)).toContain('/src/platform/createNativePlatform.ts');
  });

  test('contains nothing from dev/ or tests/', () => {
    expect(listBundledModules(platform).filter((name) => /^\/(dev|tests)\//.test(name))).toEqual([]);
  });

  test("contains none of the preview's libraries", () => {
    const previewLibrary = /\/node_modules\/(leaflet|react-native-web|idb-keyval)\//;

    expect(listBundledModules(platform).filter((name) => previewLibrary.test(name))).toEqual([]);
  });
});
