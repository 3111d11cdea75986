/** What the experts kept, and where it belongs. It uses none of the app's naming or merge rules. */
import type { Inspection } from '../src/domain/inspection';
import type { Slot } from '../src/domain/slots';
import type { InspectionMap } from '../src/stores/inspectionStore';

export interface KeptPhoto {
  id: string;
  inspectionId: string;
  slot: Slot;
  takenAt: string;
  sha256: string;
  version: number;
}

export interface LedgerEntry extends Pick<Inspection, 'id' | 'plate' | 'entryStartedAt'> {
  state: 'draft' | 'discarded' | 'accepted' | 'retaken';
  photos: KeptPhoto[];
}

export class Ledger {
  readonly entries = new Map<string, LedgerEntry>();
  readonly keptPhotosBySha256 = new Map<string, KeptPhoto>();
  private readonly capturedPhotos = new Set<Omit<KeptPhoto, 'version'>>();
  /** Swedish dates look like `2027-01-09 14:05`. */
  private readonly timeFormat: Intl.DateTimeFormat;

  constructor(timeZone: string) {
    const options = { timeZone, dateStyle: 'short', timeStyle: 'short' } as const;
    this.timeFormat = new Intl.DateTimeFormat('sv', options);
  }

  addDraft({ id, plate, entryStartedAt }: Inspection): LedgerEntry {
    const entry: LedgerEntry = { id, plate, entryStartedAt, state: 'draft', photos: [] };
    this.entries.set(id, entry);
    return entry;
  }

  addCapturedPhoto(photo: Omit<KeptPhoto, 'version'>): void {
    this.capturedPhotos.add(photo);
  }

  /** A photo counts as kept once a phone has shown it in its slot, even if the app crashes next. */
  recordShownPhotos(inspections: InspectionMap): void {
    for (const captured of this.capturedPhotos) {
      const photos = inspections.get(captured.inspectionId)?.photos;
      const shown = photos?.find(({ id }) => id === captured.id);
      if (!shown) continue;
      const photo = { ...captured, version: shown.version };
      this.capturedPhotos.delete(captured);
      this.keptPhotosBySha256.set(photo.sha256, photo);
      this.entries.get(photo.inspectionId)!.photos.push(photo);
    }
  }

  listAcceptedEntries(): LedgerEntry[] {
    const entries = [...this.entries.values()];
    return entries.filter(({ state }) => state === 'accepted' || state === 'retaken');
  }

  getDrivePath({ plate, entryStartedAt }: LedgerEntry, slot: Slot): string {
    const stationTime = this.timeFormat.format(new Date(entryStartedAt));
    const [date, time] = stationTime.replace(':', '').split(' ') as [string, string];
    const fileName = `${date.replaceAll('-', '')}-${time}_${plate}_${slot.replace('-', '_0')}.jpg`;
    return `Inspections/${date}/${plate}_${time}/${fileName}`.replaceAll(' ', '');
  }
}

/** Returns the slot's photos by descending (`version`, `takenAt`, `id`); the first is current. */
export function listSlotPhotos({ photos }: LedgerEntry, slot: Slot): KeptPhoto[] {
  return photos
    .filter((photo) => photo.slot === slot)
    .sort(
      (first, second) =>
        second.version - first.version ||
        (second.takenAt + second.id > first.takenAt + first.id ? 1 : -1),
    );
}
