const INITIAL_DELAY_MS = 250;
const MAX_DELAY_MS = 30_000;

/** Spaces out tries to reach the server: from a quarter of a second, doubling up to 30 seconds. */
export class ReconnectBackoff {
  failureCount = 0;
  private timer?: ReturnType<typeof setTimeout>;

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  /** Calls `retry` after the next delay. Failures during one delay count once. */
  scheduleRetry(retry: () => void): void {
    if (this.isWaiting) return;
    this.timer = setTimeout(
      () => {
        this.timer = undefined;
        retry();
      },
      Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS),
    );
    this.failureCount += 1;
  }

  cancelRetry(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  recordSuccess(): void {
    this.cancelRetry();
    this.failureCount = 0;
  }
}
