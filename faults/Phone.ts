import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { MemoryDevice } from '../dev/memory/memoryDevice';
import type { Account } from '../src/api/types';
import type { Services } from '../src/services/Services';
import type { InspectionMap } from '../src/stores/inspectionStore';
import { AppProcess, DiskFullError } from './AppProcess';
import type { FaultCounter } from './FaultCounter';
import type { Random } from './Random';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 60_000;
const MAX_RESTART_DELAY_MS = 300;
const MAX_OFFLINE_MS = 4000;

/** A phone that starts the app again after each crash. */
export class Phone {
  private readonly events = new EventEmitter<{ crash: [] }>();
  private app!: AppProcess;
  private isLoaded = false;

  constructor(
    readonly name: string,
    readonly device: MemoryDevice,
    private readonly faultCounter: FaultCounter,
    private readonly random: Random,
    private readonly onInspectionsChange: (inspections: InspectionMap) => void,
  ) {}

  async startApp(): Promise<void> {
    const { device, faultCounter, random } = this;
    this.app = new AppProcess(device, faultCounter, random, () => void this.restartApp());
    const { store } = this.app.services.repository;
    store.subscribe(({ inspections }) => this.onInspectionsChange(inspections));
    await this.app.start();
    this.isLoaded = true;
  }

  getAccount(): Account | null {
    return this.app.services.session.store.getState().account;
  }

  getInspections(): InspectionMap {
    return this.app.services.repository.getInspections();
  }

  /** Runs a user's action, and repeats it after a crash or a failed save, as the user would. */
  async performAction<Result>(action: (services: Services) => Promise<Result>): Promise<Result> {
    for (;;) {
      if (!(await waitUntil(() => this.isUsable(), START_TIMEOUT_MS)))
        throw new Error(`The app on ${this.name} did not start within ${START_TIMEOUT_MS} ms`);
      const outcome = await this.attemptAction(action);
      if (outcome) return outcome.result;
    }
  }

  async disconnectBriefly(): Promise<void> {
    this.device.setConnection('none');
    await sleep(this.random.drawInteger(0, MAX_OFFLINE_MS));
    this.device.setConnection(this.random.pickItem(['wifi', 'cellular']));
  }

  private attemptAction<Result>(
    action: (services: Services) => Promise<Result>,
  ): Promise<{ result: Result } | null> {
    return new Promise((resolve, reject) => {
      const handleCrash = (): void => resolve(null);
      this.events.once('crash', handleCrash);
      action(this.app.services)
        .then((result) => resolve({ result }))
        .catch((error) => (error instanceof DiskFullError ? resolve(null) : reject(error)))
        .finally(() => this.events.off('crash', handleCrash));
    });
  }

  private isUsable(): boolean {
    return this.isLoaded && this.getAccount() !== null;
  }

  private async restartApp(): Promise<void> {
    this.isLoaded = false;
    this.events.emit('crash');
    await sleep(this.random.drawInteger(0, MAX_RESTART_DELAY_MS));
    const { keyValueStore } = this.device;
    if (this.faultCounter.drawFault('phone.emptyAsyncStorage', 0.25, this.random))
      await keyValueStore.multiRemove(await keyValueStore.getAllKeys());
    await this.startApp();
  }
}
