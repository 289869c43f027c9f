import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../types';

/** A tile package is `<z>/<x>/<y>`, so two levels down one call deletes one column of tiles. */
const DELETION_SPLIT_DEPTH = 2;

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** `Directory.delete` blocks the JavaScript thread, so a tree is deleted in parts with a yield after each. */
async function deleteDirectory(directory: Directory, splitDepth: number): Promise<void> {
  if (splitDepth > 0) {
    for (const entry of directory.list()) {
      if (entry instanceof Directory) await deleteDirectory(entry, splitDepth - 1);
    }
  }
  directory.delete();
  await new Promise((resolve) => setTimeout(resolve, 0));
}

export const fileStorage: FileStorage = {
  getAbsolutePath: (path) => decodeURIComponent(Paths.join(Paths.document, path).replace('file://', '')),

  getUri: async (path) => getFile(path).uri,

  async getSize(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  readBytes: async (path) => getFile(path).bytes(),

  async writeBytes(path, bytes) {
    const file = getFile(path);
    createParentDirectory(file);
    file.write(bytes);
  },

  async importFile(sourceUri, path) {
    const file = getFile(path);
    createParentDirectory(file);
    await new File(sourceUri).move(file, { overwrite: true });
  },

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deletePath(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (!exists) return;
    if (isDirectory) await deleteDirectory(new Directory(Paths.document, path), DELETION_SPLIT_DEPTH);
    else getFile(path).delete();
  },

  // iOS can return null despite the declared type.
  getAvailableBytes: async () => Paths.availableDiskSpace ?? null,

  async appendToFormData(formData, fieldName, path, mimeType) {
    const { uri, name } = getFile(path);
    // React Native's XMLHttpRequest streams a part of this shape from disk; the DOM types do not describe it.
    formData.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
};
