import { createStore, type StoreApi } from 'zustand/vanilla';

import type { QueueHold } from '../domain/delay';

interface QueueState {
  hold: QueueHold | null;
  isTransferring: boolean;
  /** The progress of each running transfer, by photo ID. It is apart from the inspections, so that it re-renders only its own row. */
  sentByteCounts: Record<string, number>;
}

export function createQueueStore(): StoreApi<QueueState> {
  return createStore<QueueState>(() => ({ hold: null, isTransferring: false, sentByteCounts: {} }));
}
