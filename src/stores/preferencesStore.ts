import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../device/types';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'ru' | 'en';
  isWifiOnly: boolean;
  isTorchOn: boolean;
  selfTimerSeconds: 0 | 5 | 10;
}

export type PreferencesStore = Mutate<StoreApi<Preferences>, [['zustand/persist', unknown]]>;

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: 'system',
  isWifiOnly: false,
  isTorchOn: false,
  selfTimerSeconds: 0,
};

export function createPreferencesStore(keyValueStore: KeyValueStore): PreferencesStore {
  return createStore(
    persist<Preferences, [], [], unknown>(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => keyValueStore),
      skipHydration: true,
    }),
  );
}
