import type {
  Connection,
  CryptoProvider,
  HeadlessDevice,
  KeyValueStore,
  TokenStore,
} from '../../src/device/types';
import { createMemoryFileStore } from './memoryFileStore';

export interface MemoryDevice extends HeadlessDevice {
  setConnection(connection: Connection): void;
}

export const webCrypto: CryptoProvider = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>),
};

export function createPlainTokenStore(keyValueStore: KeyValueStore): TokenStore {
  const key = 'dev-session-token';
  return {
    readToken: () => keyValueStore.getItem(key),
    writeToken: (token) => keyValueStore.setItem(key, token),
    deleteToken: () => keyValueStore.removeItem(key),
  };
}

function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** A phone without a screen, for running the services under Node. */
export function createMemoryDevice(apiUrl: string): MemoryDevice {
  const files = createMemoryFileStore();
  const listeners = new Set<(connection: Connection) => void>();
  let currentConnection: Connection = 'wifi';
  return {
    apiUrl,
    files,
    keyValueStore: createMemoryKeyValueStore(),
    tokenStore: createPlainTokenStore(createMemoryKeyValueStore()),
    crypto: webCrypto,
    network: {
      getConnection: async () => currentConnection,
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    setConnection(connection) {
      currentConnection = connection;
      listeners.forEach((listener) => listener(connection));
    },
    async uploadFile({ url, headers, path, offset, signal }) {
      const body = (await files.readFile(path))!.slice(offset);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
  };
}
