import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../../api/ApiClient';
import type { Connection } from '../../device/types';
import type { PreferencesStore } from '../../stores/preferencesStore';
import type { SessionStore } from '../../stores/sessionStore';
import type { InspectionRepository } from '../storage/InspectionRepository';
import type { PhotoFiles } from '../storage/PhotoFiles';

export interface QueueDependencies {
  api: ApiClient;
  repository: InspectionRepository;
  photoFiles: PhotoFiles;
  sessionStore: SessionStore;
  connectionStore: StoreApi<Connection>;
  preferencesStore: PreferencesStore;
}
