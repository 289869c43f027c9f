import { createStore, del, get, promisifyRequest, set, values } from 'idb-keyval';

import type { FileStorage } from '../../../src/platform/types';
import { useDeviceState } from './deviceState';
import { trackActivity } from './storageActivity';

const DOCUMENT_DIRECTORY = '/documents/';

/** Maps a file's path to its bytes. A directory exists as long as a path starts with it. */
const files = createStore('preview.files', 'files');
const objectUrls = new Map<string, string>();
let usedBytes: Promise<number> | null = null;

function getDescendantRange(path: string): IDBKeyRange {
  return IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
}

function findBytes(path: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
  return trackActivity(get(path, files));
}

async function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await findBytes(path);
  if (!bytes) throw new Error(`File ${path} does not exist`);
  return bytes;
}

function getUsedBytes(): Promise<number> {
  usedBytes ??= values<Uint8Array>(files).then((contents) => contents.reduce((sum, { length }) => sum + length, 0));
  return usedBytes;
}

async function getAvailableBytes(): Promise<number | null> {
  const { storageCapacityBytes } = useDeviceState.getState();
  return storageCapacityBytes === null ? null : Math.max(0, storageCapacityBytes - (await getUsedBytes()));
}

async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  const availableBytes = await getAvailableBytes();
  if (availableBytes !== null && bytes.length > availableBytes) {
    throw new Error(`No space left on device for ${bytes.length} bytes at ${path}`);
  }
  usedBytes = getUsedBytes().then((byteCount) => byteCount + bytes.length);
  await set(path, bytes, files);
  objectUrls.delete(path);
}

async function findObjectUrl(path: string): Promise<string | null> {
  if (!objectUrls.has(path)) {
    const bytes = await findBytes(path);
    if (bytes) objectUrls.set(path, URL.createObjectURL(new Blob([bytes])));
  }
  return objectUrls.get(path) ?? null;
}

/** Returns a URL for a stored file given as an absolute path or a `file://` URI, or null if there is none. */
export function findStoredFileUrl(location: string): Promise<string | null> {
  return findObjectUrl(decodeURI(location).replace('file://', '').replace(DOCUMENT_DIRECTORY, ''));
}

export const fileStorage: FileStorage = {
  readBytes,
  writeBytes,
  getAvailableBytes,
  getAbsolutePath: (path) => DOCUMENT_DIRECTORY + path,
  // As on a phone, a missing file has a URI that fails to load.
  getUri: async (path) => (await findObjectUrl(path)) ?? 'data:,',
  getSize: async (path) => (await findBytes(path))?.length ?? null,

  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
  },

  async listDirectory(path) {
    const keys = await files('readonly', (store) => promisifyRequest(store.getAllKeys(getDescendantRange(path))));
    const names = keys.map((key) =>
      String(key)
        .slice(path.length + 1)
        .replace(/\/.*/, ''),
    );
    return [...new Set(names)];
  },

  async deletePath(path) {
    await del(path, files);
    await files('readwrite', (store) => promisifyRequest(store.delete(getDescendantRange(path))));
    objectUrls.clear();
    usedBytes = null;
  },

  async appendToFormData(formData, fieldName, path, mimeType) {
    formData.append(fieldName, new Blob([await readBytes(path)], { type: mimeType }), path.replace(/.*\//, ''));
  },
};
