import { del, entries, set } from 'idb-keyval';

import type { FileStore } from '../../src/device/types';
import { createMemoryFileStore } from '../memory/memoryFileStore';
import { getConditions } from './conditions';

/** Keeps files in memory, with a copy in IndexedDB that survives a reload. */
export async function createBrowserFileStore(): Promise<FileStore> {
  const contents = new Map(await entries<string, Uint8Array>());
  const memory = createMemoryFileStore(contents);
  const objectUrls = new WeakMap<Uint8Array, string>();
  return {
    ...memory,
    async writeFile(path, bytes) {
      if (bytes.length > getConditions().freeByteCount)
        throw new Error(`No space left: path=${path}`);
      await set(path, bytes);
      await memory.writeFile(path, bytes);
    },
    async deleteFile(path) {
      await del(path);
      await memory.deleteFile(path);
    },
    getUri(path) {
      const bytes = contents.get(path);
      if (!bytes) return 'data:,';
      if (!objectUrls.has(bytes))
        objectUrls.set(bytes, URL.createObjectURL(new Blob([bytes.slice()])));
      return objectUrls.get(bytes)!;
    },
    getFreeByteCount: () => getConditions().freeByteCount,
  };
}
