import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { HeadlessDevice } from '../src/device/types';
import { Services } from '../src/services/Services';
import { watchForChanges } from '../src/services/sync/watchForChanges';
import type { FaultCounter } from './FaultCounter';
import type { Random } from './Random';

/** Applies before and after each storage write. */
const CRASH_PROBABILITY = 0.003;

export class DiskFullError extends Error {}

/** One launch of the app. After a crash it makes no further storage write or request. */
export class AppProcess {
  readonly services: Services;
  hasCrashed = false;
  private stopWatching?: () => void;

  constructor(
    private readonly device: HeadlessDevice,
    private readonly faultCounter: FaultCounter,
    private readonly random: Random,
    private readonly onCrash: () => void,
  ) {
    this.services = new Services(this.createFaultyDevice());
  }

  /** Does what the UI does when it mounts. */
  async start(): Promise<void> {
    await this.services.loadStoredState();
    this.stopWatching = watchForChanges(this.services, this.device);
  }

  private createFaultyDevice(): HeadlessDevice {
    const { apiUrl, files, keyValueStore } = this.device;
    const getApiUrl = (): string => {
      if (this.hasCrashed) throw new Error('A crashed app cannot make a request');
      return apiUrl;
    };
    return {
      ...this.device,
      // Every request reads this first.
      get apiUrl() {
        return getApiUrl();
      },
      files: {
        ...files,
        writeFile: this.addFaults(files.writeFile),
        deleteFile: this.addFaults(files.deleteFile),
      },
      keyValueStore: {
        ...keyValueStore,
        setItem: this.addFaults(keyValueStore.setItem),
        removeItem: this.addFaults(keyValueStore.removeItem),
        multiSet: this.addFaults(keyValueStore.multiSet),
        multiRemove: this.addFaults(keyValueStore.multiRemove),
      },
    };
  }

  private addFaults<Arguments extends unknown[]>(
    write: (...values: Arguments) => Promise<void>,
  ): typeof write {
    return async (...values) => {
      await this.passCrashPoint();
      if (this.faultCounter.drawFault('phone.failedWrite', 0.003, this.random))
        throw new DiskFullError('Injected storage failure');
      await write(...values);
      await this.passCrashPoint();
    };
  }

  /** Never resolves after a crash. */
  private async passCrashPoint(): Promise<void> {
    await yieldToEventLoop();
    if (
      !this.hasCrashed &&
      this.faultCounter.drawFault('phone.restart', CRASH_PROBABILITY, this.random)
    ) {
      this.hasCrashed = true;
      // Closes the socket and aborts the queue's requests, as the operating system would.
      this.stopWatching?.();
      this.onCrash();
    }
    if (this.hasCrashed) await new Promise(() => {});
  }
}
