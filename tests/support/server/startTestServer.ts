import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { requirePython, ROOT_DIRECTORY } from '../../../dev/scripts/environment';

/** Starts the real server on its own database and a free port, and sets TEST_API_URL and TEST_API_DATABASE_URL. */
export default async function startTestServer(): Promise<void> {
  const server = spawn(requirePython(), [path.join(__dirname, 'serve.py')], {
    env: { ...process.env, PYTHONPATH: ROOT_DIRECTORY },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(server, 'exit');
  const failure = exit.then(([exitCode]) => Promise.reject(new Error(`serve.py exited with code ${exitCode}`)));
  const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), failure]);

  const { apiUrl, databaseUrl } = JSON.parse(line);
  process.env.TEST_API_URL = apiUrl;
  process.env.TEST_API_DATABASE_URL = databaseUrl;
  // Jest loads its teardown as a separate module, which shares only globals with this one.
  globalThis.stopTestServer = async () => {
    server.stdin.end();
    await exit;
  };
}
