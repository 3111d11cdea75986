import type { FileStore } from '../../src/device/types';

export function createMemoryFileStore(contents = new Map<string, Uint8Array>()): FileStore {
  return {
    writeFile: async (path, bytes) => void contents.set(path, bytes),
    readFile: async (path) => contents.get(path) ?? null,
    deleteFile: async (path) => void contents.delete(path),
    listFileNames: async (directory) =>
      [...contents.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    getByteCount: (path) => contents.get(path)?.length ?? null,
    getUri: (path) => `memory:///${path}`,
    getFreeByteCount: () => null,
  };
}
