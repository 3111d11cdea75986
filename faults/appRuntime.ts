/** The globals that the app's services see. The test itself uses `node:timers`, in real time. */
import timers from 'node:timers';

import { WebSocket } from 'ws';

/** Moderate, so that a request to a busy machine can still finish before its timeout. */
const TIMEOUT_SPEEDUP = 4;
const MAX_TIMEOUT_MS = 6000;
const INTERVAL_SPEEDUP = 20;
/** The longest backoff, 16 minutes, is over when its timer fires. */
const CLOCK_SPEEDUP = 160;

let clockOffsetMs = 0;

export function prepareAppRuntime(): void {
  Object.assign(globalThis, {
    WebSocket,
    setTimeout: (callback: () => void, delayMs = 0, ...rest: []) =>
      timers.setTimeout(callback, Math.min(delayMs / TIMEOUT_SPEEDUP, MAX_TIMEOUT_MS), ...rest),
    setInterval: (callback: () => void, delayMs = 0, ...rest: []) =>
      timers.setInterval(callback, delayMs / INTERVAL_SPEEDUP, ...rest),
  });
  Date.now = () =>
    Math.floor(performance.timeOrigin + performance.now() * CLOCK_SPEEDUP + clockOffsetMs);
}

export function advanceAppClock(durationMs: number): void {
  clockOffsetMs += durationMs;
}
