import type { Schemas } from '../api/types';

/** A WebSocket whose server side the test plays. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  readonly send = jest.fn();
  readonly close = jest.fn();
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static install() {
    FakeWebSocket.instances = [];
    globalThis.WebSocket = FakeWebSocket as unknown as typeof WebSocket;
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1)!;
  }

  receiveMessage(type: Schemas['ServerMessage']['type']) {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}
