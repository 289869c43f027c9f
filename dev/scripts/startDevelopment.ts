import concurrently from 'concurrently';

import { EXPO_OFFLINE_ENVIRONMENT, requirePython, ROOT_DIRECTORY } from './environment';

const API_HOST = process.env.API_HOST ?? '127.0.0.1';
const API_PORT = process.env.API_PORT ?? '8000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const apiUrl = `http://${API_HOST === '0.0.0.0' ? '127.0.0.1' : API_HOST}:${API_PORT}`;
const env = { ...EXPO_OFFLINE_ENVIRONMENT, EXPO_PUBLIC_DEV_API_URL: apiUrl };
const pythonPath = requirePython();

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro for phones  http://localhost:${METRO_PORT}
  API               ${apiUrl}
`);

const { result } = concurrently(
  [
    { name: 'api', command: `"${pythonPath}" -m dev.server` },
    { name: 'phone', command: `expo start dev/phone --dev-client --port ${METRO_PORT}`, env },
    { name: 'preview', command: `expo start dev/preview --web --port ${PREVIEW_PORT}`, env },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['blue', 'green', 'magenta'] },
);

result.catch(() => (process.exitCode = 1));
