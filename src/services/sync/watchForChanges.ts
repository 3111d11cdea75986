import type { HeadlessDevice } from '../../device/types';
import type { Services } from '../Services';
import { openEventSocket, type SocketEvent } from './eventSocket';

const SYNC_INTERVAL_MS = 5 * 60_000;
/** Photos have priority on the uplink: during a transfer, reported changes wait at most this long. */
const MAX_DEFERRAL_MS = 15_000;

/** Synchronizes on sign-in, network return, server events and a timer. Returns a function that stops. */
export function watchForChanges(services: Services, device: HeadlessDevice): () => void {
  const { session, connectionStore, logSync, queue } = services;
  let connectionKey = '';
  let hasPullFailed = false;
  let isAccountStale = false;
  let isSocketConnected = false;
  let pullTimer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: (() => void) | undefined;

  async function pullChanges(): Promise<void> {
    clearTimeout(pullTimer);
    pullTimer = undefined;
    const [result] = await Promise.allSettled([logSync.pullChanges()]);
    hasPullFailed = result.status === 'rejected';
  }

  function sendDeferredRequests(): void {
    if (queue.store.getState().isTransferring) return;
    if (pullTimer !== undefined) void pullChanges();
    if (isAccountStale) session.refreshAccount().catch(() => {});
    isAccountStale = false;
  }

  function handleSocketEvent(event: SocketEvent): void {
    // Where a network blocks WebSockets, each failed connection serves as a poll.
    const mayHaveMissedEvents =
      event === 'ready' || (event === 'disconnected' && !isSocketConnected);
    const hasChanges = event === 'inspectionsChanged' || (event === 'heartbeat' && hasPullFailed);
    isSocketConnected = event !== 'disconnected';
    isAccountStale ||= mayHaveMissedEvents;
    if (event === 'accountChanged') void services.synchronize();
    if (mayHaveMissedEvents || hasChanges) pullTimer ??= setTimeout(pullChanges, MAX_DEFERRAL_MS);
    sendDeferredRequests();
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
    queue.store.subscribe(sendDeferredRequests),
  ];
  reconnectIfChanged();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearInterval(syncTimer);
    closeSocket?.();
    clearTimeout(pullTimer);
    queue.stop();
  };
}
