import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { EXPO_OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from '../../../dev/scripts/environment';
import startTestServer from '../server/startTestServer';
import stopTestServer from '../server/stopTestServer';

function exportPreview(outputDirectory: string): void {
  const options = ['--platform', 'web', '--no-minify', '--max-workers', '2', '--output-dir', outputDirectory];
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
    env: { ...process.env, ...EXPO_OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Exports the preview and serves it from the test server. An export in PREVIEW_EXPORT_DIRECTORY is reused and kept. */
export default async function setUpBrowserTests() {
  const isTemporary = !process.env.PREVIEW_EXPORT_DIRECTORY;
  const exportDirectory =
    process.env.PREVIEW_EXPORT_DIRECTORY || fs.mkdtempSync(path.join(os.tmpdir(), 'caposaldo-preview-'));
  if (!fs.existsSync(path.join(exportDirectory, 'index.html'))) exportPreview(exportDirectory);
  process.env.PREVIEW_EXPORT_DIRECTORY = exportDirectory;
  await startTestServer();

  return async () => {
    await stopTestServer();
    if (isTemporary) fs.rmSync(exportDirectory, { recursive: true });
  };
}
