import { FakeWebSocket } from '../../testing/FakeWebSocket';
import { openEventSocket } from './eventSocket';

const handleEvent = jest.fn();
let closeSocket: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  handleEvent.mockClear();
  FakeWebSocket.install();
  closeSocket = openEventSocket('https://api.example.com', 'secret', handleEvent);
});

afterEach(() => closeSocket());

/** Breaks the connection, and returns the time until the next one. */
function measureReconnectDelay() {
  const startTime = Date.now();
  FakeWebSocket.getLatest().onclose!();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

test('sends the token in the first message, not in the URL', () => {
  const socket = FakeWebSocket.getLatest();

  socket.onopen!();

  expect(socket.url).toBe('wss://api.example.com/events');
  expect(socket.send.mock.calls).toEqual([['{"token":"secret"}']]);
});

test('reports messages and disconnections', () => {
  FakeWebSocket.getLatest().receiveMessage('inspectionsChanged');
  FakeWebSocket.getLatest().onclose!();

  expect(handleEvent.mock.calls).toEqual([['inspectionsChanged'], ['disconnected']]);
});

test('reconnects with a delay that doubles up to 30 seconds', () => {
  expect(Array.from({ length: 9 }, measureReconnectDelay)).toEqual([
    250, 500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

test('a message resets the reconnection delay', () => {
  measureReconnectDelay();
  FakeWebSocket.getLatest().receiveMessage('ready');

  expect(measureReconnectDelay()).toBe(250);
});

test('replaces a socket that has been silent for 75 seconds', () => {
  const socket = FakeWebSocket.getLatest();
  jest.advanceTimersByTime(30_000);
  socket.receiveMessage('heartbeat');

  jest.advanceTimersByTime(74_999);
  expect(socket.close).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1000);
  expect(socket.close).toHaveBeenCalled();
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('does not reconnect after it was closed', () => {
  FakeWebSocket.getLatest().onclose!();

  closeSocket();
  jest.advanceTimersByTime(100_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});
