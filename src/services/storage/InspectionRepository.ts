import pLimit from 'p-limit';

import { type Inspection, listLocalPaths, type RemoteInspection } from '../../domain/inspection';
import { mergeInspection } from '../../domain/mergeInspection';
import {
  isCleanedUp,
  listEvictableInspections,
  listExpiredPaths,
  removeLocalPaths,
} from '../../domain/retention';
import { createInspectionStore, type InspectionMap } from '../../stores/inspectionStore';
import type { InspectionCache } from './InspectionCache';
import type { PhotoFiles } from './PhotoFiles';
import type { RecoveryRecords } from './RecoveryRecords';

type InspectionUpdate = (inspection: Inspection) => Inspection;

/** The only writer of inspections. Writes run one at a time, each on the result of the last. */
export class InspectionRepository {
  readonly store = createInspectionStore();
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly cache: InspectionCache,
    private readonly recoveryRecords: RecoveryRecords,
    private readonly photoFiles: PhotoFiles,
  ) {}

  getInspections(): InspectionMap {
    return this.store.getState().inspections;
  }

  async loadInspections(): Promise<void> {
    const inspections = await this.cache.loadInspections();
    const { records, hasUnreadableRecord } =
      await this.recoveryRecords.loadNewerRecords(inspections);
    this.store.setState({ inspections });
    await this.commitInspections(records);
    // An unreadable record may own any of the files.
    if (hasUnreadableRecord) return;
    await this.photoFiles.deleteFilesExcept(
      [...this.getInspections().values()].flatMap(listLocalPaths),
    );
  }

  addDraft(draft: Inspection): Promise<void> {
    return this.runExclusively(() => this.commitUserChange(draft));
  }

  /** Saves a user's change durably. If this rejects, nothing has changed. */
  saveUserChange(id: string, update: InspectionUpdate): Promise<void> {
    return this.runExclusively(() => {
      const inspection = this.getInspections().get(id);
      if (!inspection) throw new Error(`Inspection not found: id=${id}`);
      return this.commitUserChange(update(inspection));
    });
  }

  /** Saves queue progress, which the server can tell again. */
  saveQueueState(id: string, update: InspectionUpdate): Promise<void> {
    return this.runExclusively(() => {
      const inspection = this.getInspections().get(id);
      return this.commitInspections(inspection ? [update(inspection)] : []);
    });
  }

  /** `inspectionsAtRequest` is the result of `getInspections` from before the request was sent. */
  mergeResponse(
    remoteInspections: RemoteInspection[],
    inspectionsAtRequest: InspectionMap,
  ): Promise<void> {
    return this.runExclusively(() =>
      this.commitInspections(
        remoteInspections.map((remote) =>
          mergeInspection({
            remote,
            local: this.getInspections().get(remote.id),
            localAtRequest: inspectionsAtRequest.get(remote.id),
            now: Date.now(),
          }),
        ),
      ),
    );
  }

  removeInspection(id: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.cache.deleteInspections([id]);
      await this.recoveryRecords.deleteRecords(id);
      const inspections = new Map(this.getInspections());
      inspections.delete(id);
      this.store.setState({ inspections });
    });
  }

  /** Deletes photos past their retention, and trims the cache. Evicted inspections stay in memory. */
  deleteExpiredData(): Promise<void> {
    return this.runExclusively(async () => {
      const inspections = [...this.getInspections().values()];
      await this.commitInspections(
        inspections.filter((inspection) => listExpiredPaths(inspection, Date.now()).length > 0),
      );
      await this.cache.deleteInspections(
        listEvictableInspections(this.getInspections().values()).map(({ id }) => id),
      );
    });
  }

  private async commitUserChange(inspection: Inspection): Promise<void> {
    // A plain counter would restart while AsyncStorage is unreadable, and lose to its older copy later.
    const localRevision = Math.max(inspection.localRevision + 1, Date.now());
    const changed = { ...inspection, localRevision };
    await this.recoveryRecords.writeRecord(changed);
    await this.commitInspections([changed]);
  }

  private async commitInspections(changed: Inspection[]): Promise<void> {
    if (changed.length === 0) return;
    const retained = await Promise.all(
      changed.map((inspection) => this.deleteExpiredFiles(inspection)),
    );
    const inspections = new Map(this.getInspections());
    retained.forEach((inspection) => inspections.set(inspection.id, inspection));
    this.store.setState({ inspections });
    await this.cache.saveInspections(retained);
  }

  private async deleteExpiredFiles(inspection: Inspection): Promise<Inspection> {
    const expiredPaths = listExpiredPaths(inspection, Date.now());
    await this.photoFiles.deleteFiles(expiredPaths);
    const retained = removeLocalPaths(inspection, expiredPaths);
    if (isCleanedUp(retained)) await this.recoveryRecords.deleteRecords(inspection.id);
    return retained;
  }
}
