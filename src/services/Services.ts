import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../api/ApiClient';
import type { Connection, HeadlessDevice } from '../device/types';
import { createPreferencesStore, type PreferencesStore } from '../stores/preferencesStore';
import { Session } from './Session';

/** The app without its screens. An entry point creates one, for the UI and the background task. */
export class Services {
  readonly connectionStore = createStore<Connection>(() => 'none');
  readonly preferencesStore: PreferencesStore;
  readonly session: Session;
  readonly api: ApiClient;
  private loading?: Promise<unknown>;

  constructor(private readonly device: HeadlessDevice) {
    this.preferencesStore = createPreferencesStore(device.keyValueStore);
    this.session = new Session(device);
    this.api = this.session.api;
  }

  async loadStoredState(): Promise<void> {
    this.loading ??= Promise.all([this.preferencesStore.persist.rehydrate()]);
    const [connection] = await Promise.all([
      this.device.network.getConnection(),
      this.session.restore(),
      this.loading,
    ]);
    this.connectionStore.setState(connection);
  }

  async synchronize(): Promise<void> {
    await this.loadStoredState();
    await Promise.allSettled([this.session.refreshAccount()]);
  }

  startWatching(): () => void {
    return this.device.network.subscribe((connection) => this.connectionStore.setState(connection));
  }
}
