import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';

import { TilePinMap } from '../../src/components/map/TilePinMap';
import type {
  Connection,
  Device,
  FileUpload,
  NetworkMonitor,
  Permission,
} from '../../src/device/types';
import { createPlainTokenStore, webCrypto } from '../memory/memoryDevice';
import { createBrowserFileStore } from './browserFileStore';
import { CONDITIONS_EVENT, getConditions, setConditions } from './conditions';
import { SceneCamera } from './SceneCamera';

export async function createBrowserDevice(apiUrl: string): Promise<Device> {
  const files = await createBrowserFileStore();
  return {
    apiUrl,
    files,
    keyValueStore: AsyncStorage,
    tokenStore: createPlainTokenStore(AsyncStorage),
    network: browserNetwork,
    crypto: webCrypto,
    uploadFile: async (upload) => sendBytes(upload, (await files.readFile(upload.path))!),
    Camera: SceneCamera,
    cameraPermission: createSimulatedPermission('cameraPermission'),
    location: {
      permission: createSimulatedPermission('locationPermission'),
      async getFix() {
        const { fix } = getConditions();
        if (fix === 'pending') return new Promise(() => {});
        return fix && { ...fix, timestamp: Date.now() };
      },
    },
    PinMap: TilePinMap,
    playHaptic: () => {},
    setNativeTheme: () => {},
    openSystemSettings() {
      setConditions({ cameraPermission: 'granted', locationPermission: 'granted' });
      // The app sees this event as a return to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    async shareFile(fileName, bytes) {
      const href = URL.createObjectURL(new Blob([bytes.slice()]));
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
    shareText: async (text) => void (await setStringAsync(text)),
  };
}

function createSimulatedPermission(name: 'cameraPermission' | 'locationPermission'): Permission {
  return {
    getStatus: async () => getConditions()[name],
    async request() {
      if (getConditions()[name] === 'undetermined') setConditions({ [name]: 'granted' });
      return getConditions()[name];
    },
  };
}

function getConnection(): Connection {
  return navigator.onLine ? getConditions().connection : 'none';
}

const browserNetwork: NetworkMonitor = {
  getConnection: async () => getConnection(),
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline', CONDITIONS_EVENT]) {
      addEventListener(eventName, () => listener(getConnection()), { signal: subscription.signal });
    }
    return () => subscription.abort();
  },
};

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
function sendBytes(
  { url, headers, offset, signal, onProgress }: FileUpload,
  bytes: Uint8Array,
): ReturnType<Device['uploadFile']> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = (event) => onProgress(event.loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = (event) =>
      reject(new Error(`Upload ended with ${event.type}`));
    signal.addEventListener('abort', () => request.abort());
    request.send(bytes.slice(offset));
  });
}
