import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStorage } from '../../src/platform/types';

/** Stores files under `rootDirectory`. A write that exceeds `availableBytes` fails like a full disk. */
export class NodeFileStorage implements FileStorage {
  /** Decreases with every write. Null stands for a system that does not report its free space. */
  availableBytes: number | null = 10_000_000_000;

  constructor(private readonly rootDirectory: string) {}

  getAbsolutePath(relativePath: string) {
    return path.join(this.rootDirectory, relativePath);
  }

  async getUri(relativePath: string) {
    return pathToFileURL(this.getAbsolutePath(relativePath)).href;
  }

  async getSize(relativePath: string) {
    return fs.statSync(this.getAbsolutePath(relativePath), { throwIfNoEntry: false })?.size ?? null;
  }

  async readBytes(relativePath: string) {
    return new Uint8Array(fs.readFileSync(this.getAbsolutePath(relativePath)));
  }

  async writeBytes(relativePath: string, bytes: Uint8Array) {
    if (this.availableBytes !== null) {
      if (bytes.length > this.availableBytes) throw new Error(`ENOSPC: no space left on device, write ${relativePath}`);
      this.availableBytes -= bytes.length;
    }
    const absolutePath = this.getAbsolutePath(relativePath);
    fs.mkdirSync(path.dirname(absolutePath), { recursive: true });
    fs.writeFileSync(absolutePath, bytes);
  }

  async importFile(sourceUri: string, relativePath: string) {
    const sourcePath = fileURLToPath(sourceUri);
    await this.writeBytes(relativePath, fs.readFileSync(sourcePath));
    fs.rmSync(sourcePath);
  }

  async listDirectory(relativePath: string) {
    const absolutePath = this.getAbsolutePath(relativePath);
    return fs.existsSync(absolutePath) ? fs.readdirSync(absolutePath) : [];
  }

  async deletePath(relativePath: string) {
    fs.rmSync(this.getAbsolutePath(relativePath), { recursive: true, force: true });
  }

  async getAvailableBytes() {
    return this.availableBytes;
  }

  async appendToFormData(formData: FormData, fieldName: string, relativePath: string, mimeType: string) {
    const blob = new Blob([await this.readBytes(relativePath)], { type: mimeType });
    formData.append(fieldName, blob, path.basename(relativePath));
  }
}
