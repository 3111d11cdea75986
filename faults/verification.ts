/** Compares a station's drives and phones with its ledger. */
import type { DriveFile } from '../dev/fakeDrive';
import { type Slot, SLOTS } from '../src/domain/slots';
import { getInspectionDelay, getInspectionStatus } from '../src/domain/status';
import { type KeptPhoto, type LedgerEntry, listSlotPhotos } from './Ledger';
import type { Phone } from './Phone';
import type { Station } from './Station';
import type { Violation } from './violations';

export async function checkDrives(station: Station): Promise<Violation[]> {
  const { ledger } = station;
  const listings = await station.listDriveFiles();
  const allFiles = listings.flat();
  const violations: Violation[] = [];
  const expectedPaths = new Set<string>();

  for (const entry of ledger.listAcceptedEntries()) {
    const slotViolations = SLOTS.flatMap((slot) => {
      const path = ledger.getDrivePath(entry, slot);
      expectedPaths.add(path);
      const kind = classifySlot(entry, slot, listChecksums(allFiles, path));
      return kind ? [{ kind, detail: path }] : [];
    });
    violations.push(...slotViolations);
    // Only a retake may reach another account than the rest of its inspection.
    const mustBeOnOneDrive = entry.state === 'accepted' && slotViolations.length === 0;
    if (mustBeOnOneDrive && !listings.some((files) => hasAllCurrentPhotos(files, entry)))
      violations.push({ kind: 'lost', detail: `no account has all photos of ${entry.plate}` });
  }

  for (const files of listings) {
    const unseenPaths = new Set(expectedPaths);
    for (const { path } of files) {
      if (!unseenPaths.delete(path)) violations.push({ kind: 'duplicated', detail: path });
    }
  }
  return violations;
}

/** Call this when a phone deletes `photo`: a drive must have it, or a retake of it, by then. */
export async function checkDeletion(station: Station, photo: KeptPhoto): Promise<Violation[]> {
  const entry = station.ledger.entries.get(photo.inspectionId)!;
  if (entry.state === 'discarded') return [];
  const path = station.ledger.getDrivePath(entry, photo.slot);
  const checksums = listChecksums((await station.listDriveFiles()).flat(), path);

  const photos = listSlotPhotos(entry, photo.slot);
  const deletedIndex = photos.indexOf(photo);
  const isOnDrive = checksums.some((checksum) => {
    const index = photos.findIndex(({ sha256 }) => sha256 === checksum);
    // Unknown content is a truncated write, which may be a later retake that is being delivered.
    return index === -1 ? deletedIndex > 0 : index <= deletedIndex;
  });
  const detail = `a phone deleted version ${photo.version} of ${path} before the drive had it`;
  return isOnDrive ? [] : [{ kind: 'lost', detail }];
}

/** `jobInspectionIds` lists the inspections that still have a delivery job on the server. */
export function checkCompletion(station: Station, jobInspectionIds: string[]): Violation[] {
  return station.ledger.listAcceptedEntries().flatMap((entry): Violation[] => {
    const symptoms = station.phones.flatMap((phone) => describeUnfinishedState(phone, entry) ?? []);
    if (jobInspectionIds.includes(entry.id)) symptoms.push('its delivery job remains');
    if (symptoms.length === 0) return [];
    return [{ kind: 'stuck', detail: `${entry.plate} (${entry.id}): ${symptoms.join('; ')}` }];
  });
}

function describeUnfinishedState(phone: Phone, entry: LedgerEntry): string | null {
  const inspection = phone.getInspections().get(entry.id);
  if (!inspection) return `${phone.name} does not list it`;
  const conditions = { hold: null, hasCloudLink: true };
  const status = getInspectionStatus(inspection, conditions);
  if (status !== 'uploaded') {
    const reason = getInspectionDelay(inspection, conditions)?.reason ?? 'no delay';
    return `${phone.name} shows ${status} (${reason})`;
  }
  const isCurrent = inspection.photos.every(
    ({ id, slot }) => id === listSlotPhotos(entry, slot)[0]!.id,
  );
  return isCurrent ? null : `${phone.name} shows an earlier version`;
}

function classifySlot(
  entry: LedgerEntry,
  slot: Slot,
  checksums: string[],
): Violation['kind'] | null {
  if (checksums.length === 0) return 'lost';
  const index = listSlotPhotos(entry, slot).findIndex(({ sha256 }) => checksums.includes(sha256));
  if (index === -1) return 'corrupted';
  return index > 0 ? 'stale' : null;
}

function hasAllCurrentPhotos(files: DriveFile[], entry: LedgerEntry): boolean {
  const checksums = new Set(files.map(({ sha256 }) => sha256));
  return SLOTS.every((slot) => checksums.has(listSlotPhotos(entry, slot)[0]!.sha256));
}

function listChecksums(files: DriveFile[], path: string): string[] {
  return files.filter((file) => file.path === path).map(({ sha256 }) => sha256);
}
