import type { Schemas } from '../../api/types';
import { ReconnectBackoff } from '../ReconnectBackoff';

/** The server sends a heartbeat every 30 seconds, and Android never times a socket out by itself. */
const SILENCE_TIMEOUT_MS = 75_000;

export type SocketEvent = Schemas['ServerMessage']['type'] | 'disconnected';

/** Keeps a WebSocket to the server open. Returns a function that closes it for good. */
export function openEventSocket(
  apiUrl: string,
  token: string,
  onEvent: (event: SocketEvent) => void,
): () => void {
  const backoff = new ReconnectBackoff();
  let socket: WebSocket;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  function connectSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      backoff.recordSuccess();
      restartSilenceTimer();
      onEvent((JSON.parse(data) as Schemas['ServerMessage']).type);
    };
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = handleDisconnection;
    restartSilenceTimer();
  }

  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(handleDisconnection, SILENCE_TIMEOUT_MS);
  }

  function handleDisconnection(): void {
    closeSocket();
    backoff.scheduleRetry(connectSocket);
    onEvent('disconnected');
  }

  function closeSocket(): void {
    clearTimeout(silenceTimer);
    backoff.cancelRetry();
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  connectSocket();
  return closeSocket;
}
