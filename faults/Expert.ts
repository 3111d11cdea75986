import { setTimeout as sleep } from 'node:timers/promises';

import { type Slot, SLOTS } from '../src/domain/slots';
import { computeSha256, takePicture } from './camera';
import { injectLateWrite } from './driveFaults';
import type { FaultCounter } from './FaultCounter';
import type { LedgerEntry } from './Ledger';
import type { Phone } from './Phone';
import type { Random } from './Random';
import type { Station } from './Station';
import { waitUntil } from './waitUntil';

/** Limits the backlog, so that most uploads happen while the faults last on any machine. */
const MAX_UNFINISHED_COUNT = 5;
const WAIT_TIMEOUT_MS = 10_000;

/** The user of one phone. */
export class Expert {
  private readonly acceptedEntries: LedgerEntry[] = [];

  constructor(
    private readonly station: Station,
    private readonly phone: Phone,
    private readonly faultCounter: FaultCounter,
    private readonly random: Random,
  ) {}

  async inspectVehicles(plates: string[]): Promise<void> {
    const followUps = [];
    for (const plate of plates) {
      await waitUntil(() => this.countUnfinished() < MAX_UNFINISHED_COUNT, WAIT_TIMEOUT_MS);
      const random = this.random.createChild(plate);
      if (this.faultCounter.drawFault('phone.offline', 0.15, random))
        followUps.push(this.phone.disconnectBriefly());
      if (this.faultCounter.drawFault('user.deleteDraft', 0.1, random))
        await this.discardDraft(await this.captureDraft(plate, SLOTS.slice(0, 3), random));

      const entry = await this.captureDraft(plate, SLOTS, random);
      await this.acceptInspection(entry);
      followUps.push(this.reviseInspection(entry, random));
    }
    await Promise.all(followUps);
  }

  private async captureDraft(
    plate: string,
    slots: readonly Slot[],
    random: Random,
  ): Promise<LedgerEntry> {
    const draft = await this.phone.performAction(async ({ editor, repository }) => {
      const id = await editor.startInspection({ plate, note: null });
      return repository.getInspections().get(id)!;
    });
    const entry = this.station.ledger.addDraft(draft);
    for (const slot of slots) {
      do {
        await this.keepPhoto(this.phone, entry, slot);
        await sleep(random.drawInteger(0, 400));
      } while (this.faultCounter.drawFault('retake.draft', 0.04, random));
    }
    return entry;
  }

  private async acceptInspection(entry: LedgerEntry): Promise<void> {
    await this.phone.performAction(async ({ editor, repository }) => {
      // A draft that has lost a photo cannot be accepted, and is reported as missing from the drive.
      if (repository.getInspections().get(entry.id)?.photos.length === SLOTS.length)
        await editor.acceptInspection(entry.id);
    });
    entry.state = 'accepted';
    this.acceptedEntries.push(entry);
  }

  private async discardDraft(entry: LedgerEntry): Promise<void> {
    entry.state = 'discarded';
    await this.deleteInspection(entry);
  }

  /** What may follow Accept: retakes of one slot from either phone, and a local deletion. */
  private async reviseInspection(entry: LedgerEntry, random: Random): Promise<void> {
    const { phones, drives, ledger } = this.station;
    const slot = random.pickItem(SLOTS);
    for (let count = random.pickItem([0, 0, 1, 1, 2, 3]); count > 0; count--) {
      await sleep(random.drawInteger(0, 3000));
      if (count > 1 && random.drawBoolean(0.5))
        await injectLateWrite(
          drives[0]!,
          ledger.getDrivePath(entry, slot),
          this.faultCounter,
          random,
        );
      const retakingPhones = random.shuffleItems(phones).slice(0, random.pickItem([1, 1, 2]));
      await Promise.all(retakingPhones.map((phone) => this.retakePhoto(phone, entry, slot)));
    }
    // An earlier inspection, whose photos the phone may have cleaned up.
    if (random.drawBoolean(0.15))
      await this.retakePhoto(this.phone, random.pickItem(this.acceptedEntries), slot);
    if (this.phone === phones[0] && this.faultCounter.drawFault('user.deleteAccepted', 0.2, random))
      await this.deleteInspection(entry);
  }

  private async retakePhoto(phone: Phone, entry: LedgerEntry, slot: Slot): Promise<void> {
    if (!(await waitUntil(() => phone.getInspections().has(entry.id), WAIT_TIMEOUT_MS))) return;
    const timing = isUploaded(phone, entry) ? 'afterUpload' : 'duringUpload';
    entry.state = 'retaken';
    if (!(await this.keepPhoto(phone, entry, slot))) return;
    this.faultCounter.countFault(`retake.${timing}`);
    if (phone !== this.phone) this.faultCounter.countFault('retake.secondPhone');
  }

  /** Returns false if the phone's Log does not show the inspection. */
  private keepPhoto(phone: Phone, { id }: LedgerEntry, slot: Slot): Promise<boolean> {
    return phone.performAction(async ({ editor, repository }) => {
      const inspection = repository.getInspections().get(id);
      if (!inspection || inspection.isDeleted) return false;
      const picture = await editor.capturePicture(inspection, takePicture);
      const sha256 = computeSha256((await phone.device.files.readFile(picture.localPath))!);
      this.station.ledger.addCapturedPhoto({ ...picture, inspectionId: id, slot, sha256 });
      await editor.keepPicture(id, slot, picture);
      return true;
    });
  }

  private deleteInspection({ id }: LedgerEntry): Promise<void> {
    return this.phone.performAction(async ({ editor, repository }) => {
      if (repository.getInspections().has(id)) await editor.deleteInspection(id);
    });
  }

  private countUnfinished(): number {
    return this.acceptedEntries.filter((entry) => !isUploaded(this.phone, entry)).length;
  }
}

function isUploaded(phone: Phone, { id }: LedgerEntry): boolean {
  return Boolean(phone.getInspections().get(id)?.uploadedAt);
}
