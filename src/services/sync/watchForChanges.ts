import type { HeadlessDevice } from '../../device/types';
import type { Services } from '../Services';
import { openEventSocket, type SocketEvent } from './eventSocket';

const SYNC_INTERVAL_MS = 5 * 60_000;

/** Synchronizes on sign-in, network return, server events and a timer. Returns a function that stops. */
export function watchForChanges(services: Services, device: HeadlessDevice): () => void {
  const { session, connectionStore, logSync } = services;
  let connectionKey = '';
  let closeSocket: (() => void) | undefined;

  function handleSocketEvent(event: SocketEvent): void {
    if (event === 'accountChanged') void services.synchronize();
    if (event === 'inspectionsChanged') void Promise.allSettled([logSync.pullChanges()]);
    // Where a network blocks WebSockets, each failed connection serves as a poll.
    if (event === 'ready' || event === 'disconnected')
      void Promise.allSettled([session.refreshAccount(), logSync.pullChanges()]);
  }

  function reconnectIfChanged(): void {
    const { token, account } = session.store.getState();
    const connection = connectionStore.getState();
    const newConnectionKey = [token, account?.station?.id, connection].join();
    if (newConnectionKey === connectionKey) return;
    connectionKey = newConnectionKey;
    closeSocket?.();
    const canConnect = token && account?.station && connection !== 'none';
    closeSocket = canConnect ? openEventSocket(device.apiUrl, token, handleSocketEvent) : undefined;
    void services.synchronize();
  }

  const syncTimer = setInterval(() => void services.synchronize(), SYNC_INTERVAL_MS);
  const subscriptions = [
    device.network.subscribe((connection) => connectionStore.setState(connection)),
    connectionStore.subscribe(reconnectIfChanged),
    session.store.subscribe(reconnectIfChanged),
  ];
  reconnectIfChanged();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(syncTimer);
    closeSocket?.();
    services.queue.stop();
  };
}
