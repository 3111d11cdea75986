import type { Station, User } from '../api/types';
import type { CapturedImage, CryptoProvider } from '../device/types';
import type { Inspection } from '../domain/inspection';
import * as changes from '../domain/inspectionChanges';
import type { Slot } from '../domain/slots';
import type { SessionStore } from '../stores/sessionStore';
import { encodePhoto } from './capture/encodePhoto';
import { generateId } from './generateId';
import type { InspectionRepository } from './storage/InspectionRepository';
import type { PhotoFiles } from './storage/PhotoFiles';

/** The expert's actions. None uses the network: the queue observes the repository. */
export class InspectionEditor {
  constructor(
    private readonly repository: InspectionRepository,
    private readonly photoFiles: PhotoFiles,
    private readonly sessionStore: SessionStore,
    private readonly crypto: CryptoProvider,
  ) {}

  /** Returns the new draft's ID at once; `distanceMeasurement` is added whenever it resolves. */
  async startInspection(
    details: changes.DraftDetails,
    distanceMeasurement?: Promise<number | null>,
  ): Promise<string> {
    const { station, user } = this.getMembership();
    const draft = changes.createDraft(generateId(this.crypto), details, station, user, Date.now());
    await this.repository.addDraft(draft);
    void distanceMeasurement?.then((distanceMeters) =>
      this.repository.saveQueueState(draft.id, (inspection) => ({ ...inspection, distanceMeters })),
    );
    return draft.id;
  }

  editDraft(id: string, details: changes.DraftDetails): Promise<void> {
    return this.repository.saveUserChange(id, (inspection) =>
      changes.editDraft(inspection, details),
    );
  }

  /** The shutter: saves the finished JPEG for the preview. */
  async capturePicture(
    inspection: Inspection,
    takePicture: () => Promise<CapturedImage>,
  ): Promise<changes.Picture> {
    const takenAt = new Date().toISOString();
    const bytes = await encodePhoto(await takePicture(), { ...inspection, takenAt });
    return this.photoFiles.savePicture(bytes, takenAt);
  }

  keepPicture(id: string, slot: Slot, picture: changes.Picture): Promise<void> {
    return this.repository.saveUserChange(id, (inspection) =>
      changes.keepPicture(inspection, slot, picture, this.getMembership().user),
    );
  }

  acceptInspection(id: string): Promise<void> {
    return this.repository.saveUserChange(id, (inspection) =>
      changes.acceptInspection(inspection, Date.now()),
    );
  }

  retryInspection(id: string): Promise<void> {
    return this.repository.saveUserChange(id, changes.requestRetry);
  }

  deleteInspection(id: string): Promise<void> {
    return this.repository.saveUserChange(id, (inspection) => ({ ...inspection, isDeleted: true }));
  }

  dismissOverriddenSlots(id: string): Promise<void> {
    return this.repository.saveQueueState(id, (inspection) => ({
      ...inspection,
      overriddenSlots: [],
    }));
  }

  private getMembership(): { station: Station; user: User } {
    const { account } = this.sessionStore.getState();
    if (!account?.station) throw new Error('The session has no station');
    return { station: account.station, user: account.user };
  }
}
