import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '../api/ApiClient';
import type { Connection, HeadlessDevice } from '../device/types';
import { createPreferencesStore, type PreferencesStore } from '../stores/preferencesStore';
import { InspectionEditor } from './InspectionEditor';
import { UploadQueue } from './queue/UploadQueue';
import { Session } from './Session';
import { InspectionCache } from './storage/InspectionCache';
import { InspectionRepository } from './storage/InspectionRepository';
import { PhotoFiles } from './storage/PhotoFiles';
import { RecoveryRecords } from './storage/RecoveryRecords';
import { LogSync } from './sync/LogSync';

/** The app without its screens. An entry point creates one, for the UI and the background task. */
export class Services {
  readonly connectionStore = createStore<Connection>(() => 'none');
  readonly preferencesStore: PreferencesStore;
  readonly session: Session;
  readonly api: ApiClient;
  readonly photoFiles: PhotoFiles;
  readonly repository: InspectionRepository;
  readonly editor: InspectionEditor;
  readonly queue: UploadQueue;
  readonly logSync: LogSync;
  private loading?: Promise<unknown>;

  constructor(private readonly device: HeadlessDevice) {
    const cache = new InspectionCache(device.keyValueStore);
    this.preferencesStore = createPreferencesStore(device.keyValueStore);
    this.session = new Session(device);
    this.api = this.session.api;
    this.photoFiles = new PhotoFiles(device);
    this.repository = new InspectionRepository(
      cache,
      new RecoveryRecords(device.files),
      this.photoFiles,
    );
    const { api, repository, photoFiles, connectionStore, preferencesStore } = this;
    const sessionStore = this.session.store;
    this.editor = new InspectionEditor(repository, photoFiles, sessionStore, device.crypto);
    this.queue = new UploadQueue({
      api,
      repository,
      photoFiles,
      sessionStore,
      connectionStore,
      preferencesStore,
    });
    this.logSync = new LogSync(api, repository, cache, sessionStore);
    // The background task needs this too, so that Wi-Fi-only stops its uploads.
    device.network.subscribe((connection) => connectionStore.setState(connection));
  }

  /** Uses no network. Inspections load once; after a failure, the next call tries again. */
  async loadStoredState(): Promise<void> {
    this.loading ??= Promise.all([
      this.preferencesStore.persist.rehydrate(),
      this.repository.loadInspections(),
    ]).catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    await Promise.all([this.loading, this.session.restore()]);
    this.connectionStore.setState(await this.device.network.getConnection());
  }

  /** Runs the queue and fetches the server's changes. A part that fails is repeated by the next call. */
  async synchronize(): Promise<void> {
    await this.loadStoredState();
    const isOnline = this.connectionStore.getState() !== 'none';
    await Promise.allSettled([
      this.queue.run(),
      isOnline && this.session.refreshAccount(),
      isOnline && this.logSync.pullChanges(),
    ]);
    // The account or the changes may have given the queue more work.
    await this.queue.waitUntilIdle();
    await this.repository.deleteExpiredData();
  }
}
