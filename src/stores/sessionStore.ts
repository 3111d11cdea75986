import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Account, ErrorCode } from '../api/types';

export interface SessionState {
  token: string | null;
  /** The last account that the server sent. It can be null beside a token when the cache was lost. */
  account: Account | null;
  /** The server's clock minus this phone's; 0 until measured. */
  clockOffsetMs: number;
  /** Why the server ended the last session; null after a sign-out by the user. */
  signOutReason: ErrorCode | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    token: null,
    account: null,
    clockOffsetMs: 0,
    signOutReason: null,
  }));
}
