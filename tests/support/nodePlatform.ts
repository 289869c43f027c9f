import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { SecureStorage, ServicePlatform, SqliteConnection } from '../../src/platform/types';
import { NodeFileStorage } from './NodeFileStorage';
import { openNodeDatabase } from './nodeSqlite';

export interface NodePlatform extends ServicePlatform {
  fileStorage: NodeFileStorage;
  /** Holds the databases and the files. Pass it to another platform to simulate a restart. */
  rootDirectory: string;
  /** Writes `bytes` outside the file storage, as the camera does, and returns the URI. */
  createTemporaryFile(bytes: Uint8Array): string;
  /** Closes the databases and deletes `rootDirectory`. */
  dispose(): Promise<void>;
}

function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** Returns one simulated device. `apiBaseUrl` defaults to the test server of an integration run. */
export function createNodePlatform(overrides: Partial<NodePlatform> = {}): NodePlatform {
  const rootDirectory = overrides.rootDirectory ?? fs.mkdtempSync(path.join(os.tmpdir(), 'caposaldo-device-'));
  const connections: SqliteConnection[] = [];

  return {
    rootDirectory,
    apiBaseUrl: process.env.TEST_API_URL ?? 'http://127.0.0.1:0',
    httpAdapter: 'http',
    fileStorage: new NodeFileStorage(path.join(rootDirectory, 'documents')),
    secureStorage: createMemorySecureStorage(),
    crypto: {
      createUuid: () => randomUUID(),
      computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    },
    async openDatabase(name) {
      const connection = openNodeDatabase(path.join(rootDirectory, name));
      connections.push(connection);
      return connection;
    },
    createTemporaryFile(bytes) {
      const filePath = path.join(rootDirectory, `${randomUUID()}.jpg`);
      fs.writeFileSync(filePath, bytes);
      return pathToFileURL(filePath).href;
    },
    async dispose() {
      await Promise.all(connections.map((connection) => connection.closeAsync()));
      fs.rmSync(rootDirectory, { recursive: true, force: true });
    },
    ...overrides,
  };
}
