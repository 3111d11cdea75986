import { useStore } from 'zustand';

import { useServices } from '../contexts/AppContext';

export function useIsOffline(): boolean {
  return useStore(useServices().connectionStore, (connection) => connection === 'none');
}
