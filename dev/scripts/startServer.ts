import { spawn } from 'node:child_process';

import { requirePython, ROOT_DIRECTORY } from './environment';

const server = spawn(requirePython(), ['-m', 'dev.server'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => server.kill(signal));
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
