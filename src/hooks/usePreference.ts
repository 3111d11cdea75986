import { useStore } from 'zustand';

import { useServices } from '../contexts/AppContext';
import type { Preferences } from '../stores/preferencesStore';

export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const { preferencesStore } = useServices();
  const value = useStore(preferencesStore, (preferences) => preferences[key]);
  return [value, (newValue) => preferencesStore.setState({ [key]: newValue })];
}
