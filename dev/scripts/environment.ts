import fs from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Keeps the Expo CLI from contacting Expo's servers or opening a browser. */
export const EXPO_OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Returns the interpreter of the server's virtual environment, or exits with the command that creates it. */
export function requirePython(): string {
  const pythonPath = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
  if (!fs.existsSync(pythonPath)) {
    console.error(
      'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock -e server',
    );
    process.exit(1);
  }
  return pythonPath;
}
