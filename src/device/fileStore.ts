import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from './types';

export function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** On a nearly full disk, Android writes only a part of `bytes` and reports no error. */
export function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.length) {
    throw new Error(`Incomplete write: size=${file.size}, expected=${bytes.length}`);
  }
}

export const fileStore: FileStore = {
  async writeFile(path, bytes) {
    // `write` works in place, so a crash could truncate the file; a rename cannot.
    const temporaryPath = `${path}.${randomUUID()}.tmp`;
    const temporaryFile = getDocumentFile(temporaryPath);
    try {
      temporaryFile.create({ intermediates: true });
      writeAllBytes(temporaryFile, bytes);
      await temporaryFile.move(getDocumentFile(path), { overwrite: true });
    } catch (error) {
      deleteIfPresent(getDocumentFile(temporaryPath));
      throw error;
    }
  },

  async readFile(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.bytes() : null;
  },

  async deleteFile(path) {
    deleteIfPresent(getDocumentFile(path));
  },

  async listFileNames(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  getByteCount(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.size : null;
  },

  getUri: (path) => getDocumentFile(path).uri,

  getFreeByteCount: () => Paths.availableDiskSpace,
};
