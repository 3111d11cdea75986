import type { HeadlessDevice } from '../device/types';
import { getDirectoryName } from '../domain/fileNames';
import type { Inspection, Photo, RemoteInspection } from '../domain/inspection';
import { createDraft } from '../domain/inspectionChanges';
import { type Slot, SLOTS } from '../domain/slots';
import type { Services } from '../services/Services';
import { InspectionCache } from '../services/storage/InspectionCache';
import { buildAccount } from './accounts';
import { TEST_IMAGE } from './testDevice';

const PLATE = 'А123ВС 77';
/** 14:05 at the station. */
const STARTED_AT = '2027-01-09T11:05:00.000Z';
const FINISHED_AT = '2027-01-09T11:35:00.000Z';

/** A photo that was kept on this phone, and that the server has not heard of. */
export function buildPhoto(slot: Slot, changes: Partial<Photo> = {}): Photo {
  const id = changes.id ?? `${slot}-v${changes.version ?? 1}`;
  return {
    id,
    slot,
    version: 1,
    takenAt: STARTED_AT,
    authorId: 'user-1',
    authorEmail: 'admin@example.com',
    byteCount: 450_000,
    sha256: '0'.repeat(64),
    state: 'unannounced',
    receivedBytes: 0,
    earlierVersions: [],
    localPath: `photos/${id}.jpg`,
    transferDelay: null,
    ...changes,
  };
}

export function buildPhotos(changes: Partial<Photo> = {}, photoCount: number = SLOTS.length) {
  return SLOTS.slice(0, photoCount).map((slot) => buildPhoto(slot, changes));
}

/** A draft without photos. */
export function buildDraft(changes: Partial<Inspection> = {}): Inspection {
  const { station, user } = buildAccount();
  const details = { plate: PLATE, note: null };
  const draft = createDraft('inspection-1', details, station!, user, Date.parse(STARTED_AT));
  const directoryName = getDirectoryName({ ...draft, ...changes });
  return { ...draft, directoryName, localRevision: 1, ...changes };
}

/** Accepted on this phone; the server has not heard of it. */
export function buildUnsentInspection(changes: Partial<Inspection> = {}) {
  const times = { exitFinishedAt: FINISHED_AT, acceptedAt: FINISHED_AT };
  return buildDraft({ ...times, photos: buildPhotos(), ...changes });
}

/** The server has the acceptance and all eight photos; the drive has none. */
export function buildSentInspection(changes: Partial<Inspection> = {}) {
  const photos = buildPhotos({ state: 'stored', receivedBytes: 450_000 });
  return buildUnsentInspection({ revision: 1, photos, ...changes });
}

/** On the drive, with no file left on this phone. */
export function buildUploadedInspection(changes: Partial<Inspection> = {}) {
  const destination = {
    provider: 'yandex' as const,
    accountLabel: 'station-login',
    path: 'Apps/Rakurs/Inspections/2027-01-09/А123ВС77_1405',
    webUrl: 'https://disk.example/inspection',
    slots: [...SLOTS],
  };
  return buildSentInspection({
    revision: 2,
    photos: buildPhotos({ state: 'archived', receivedBytes: 450_000, localPath: null }),
    destinations: [destination],
    uploadedAt: FINISHED_AT,
    ...changes,
  });
}

/** Returns uploaded inspections that started a minute apart, newest first. */
export function buildLog(inspectionCount: number) {
  return Array.from({ length: inspectionCount }, (_, index) =>
    buildUploadedInspection({
      id: `log-${index}`,
      entryStartedAt: new Date(Date.parse(STARTED_AT) - index * 60_000).toISOString(),
    }),
  );
}

/** Drops the fields that only the phone has. */
export function convertToRemote({
  photos,
  replacedFiles,
  overriddenSlots,
  localRevision,
  transferDelay,
  isRetryRequested,
  isDeleted,
  uploadedAt,
  ...fields
}: Inspection): RemoteInspection {
  return {
    ...fields,
    photos: photos.map(({ localPath, transferDelay, state, ...photo }) => ({
      ...photo,
      state: state === 'unannounced' ? 'receiving' : state,
    })),
  };
}

/** Stores `inspections`, and a file for each local photo, for services that load afterwards. */
export async function storeInspections(device: HeadlessDevice, inspections: Inspection[]) {
  await new InspectionCache(device.keyValueStore).saveInspections(inspections);
  for (const { localPath, byteCount } of inspections.flatMap(({ photos }) => photos)) {
    if (localPath) await device.files.writeFile(localPath, new Uint8Array(byteCount));
  }
}

/** Presses the shutter and Keep. */
export async function keepPhoto({ editor, repository }: Services, id: string, slot: Slot) {
  const inspection = repository.getInspections().get(id)!;
  const picture = await editor.capturePicture(inspection, async () => TEST_IMAGE);
  await editor.keepPicture(id, slot, picture);
  return picture;
}

/** Starts a draft through the real editor, fills its first slots, and returns its ID. */
export async function captureDraft(services: Services, photoCount: number, plate = PLATE) {
  const id = await services.editor.startInspection({ plate, note: null });
  for (const slot of SLOTS.slice(0, photoCount)) await keepPhoto(services, id, slot);
  return id;
}

export async function captureAndAccept(services: Services, plate = PLATE) {
  const id = await captureDraft(services, SLOTS.length, plate);
  await services.editor.acceptInspection(id);
  return id;
}
