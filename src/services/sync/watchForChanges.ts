import type { HeadlessDevice } from '../../device/types';
import type { Services } from '../Services';
import { openEventSocket, type SocketEvent } from './eventSocket';

const SYNC_INTERVAL_MS = 5 * 60_000;

/** Synchronizes on sign-in, network return, server events and a timer. Returns a function that stops. */
export function watchForChanges(services: Services, device: HeadlessDevice): () => void {
  const { session, connectionStore, logSync } = services;
  let connectionKey = '';
  let hasPullFailed = false;
  let isSocketConnected = false;
  let closeSocket: (() => void) | undefined;

  async function pullChanges(): Promise<void> {
    const [result] = await Promise.allSettled([logSync.pullChanges()]);
    hasPullFailed = result.status === 'rejected';
  }

  function handleSocketEvent(event: SocketEvent): void {
    if (event === 'accountChanged') void services.synchronize();
    if (event === 'inspectionsChanged' || (event === 'heartbeat' && hasPullFailed))
      void pullChanges();
    // Where a network blocks WebSockets, each failed connection serves as a poll.
    if (event === 'ready' || (event === 'disconnected' && !isSocketConnected))
      void Promise.allSettled([session.refreshAccount(), pullChanges()]);
    isSocketConnected = event !== 'disconnected';
  }

  function reconnectIfChanged(): void {
    const { token, account } = session.store.getState();
    const connection = connectionStore.getState();
    const newConnectionKey = [token, account?.user.id, account?.station?.id, connection].join();
    if (newConnectionKey === connectionKey) return;
    connectionKey = newConnectionKey;
    closeSocket?.();
    // When the cached account is lost, the socket's events repeat the request for it.
    const canConnect = token && (account === null || account.station) && connection !== 'none';
    closeSocket = canConnect ? openEventSocket(device.apiUrl, token, handleSocketEvent) : undefined;
    void services.synchronize();
  }

  const syncTimer = setInterval(() => void services.synchronize(), SYNC_INTERVAL_MS);
  const subscriptions = [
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
