import { useStore } from 'zustand';

import { useServices } from '../contexts/AppContext';
import type { SessionState } from '../stores/sessionStore';

export function useSession<Value>(select: (session: SessionState) => Value): Value {
  return useStore(useServices().session.store, select);
}
