/** What a user can do to an inspection, as pure functions. */
import type { Station, User } from '../api/types';
import { getDirectoryName } from './fileNames';
import { findPhoto, INITIAL_LOCAL_STATE, type Inspection, isDraft, type Photo } from './inspection';
import { type Slot, SLOTS } from './slots';

export type DraftDetails = Pick<Inspection, 'plate' | 'note'>;

/** A saved JPEG that the user has not kept yet. */
export type Picture = Pick<Photo, 'id' | 'takenAt' | 'byteCount' | 'sha256'> & {
  localPath: string;
};

export function createDraft(
  id: string,
  details: DraftDetails,
  station: Station,
  expert: User,
  now: number,
): Inspection {
  const start = {
    ...details,
    entryStartedAt: new Date(now).toISOString(),
    utcOffsetMinutes: station.utcOffsetMinutes,
  };
  return {
    ...INITIAL_LOCAL_STATE,
    ...start,
    id,
    stationId: station.id,
    expertId: expert.id,
    expertEmail: expert.email,
    lat: station.lat,
    lon: station.lon,
    distanceMeters: null,
    directoryName: getDirectoryName(start),
    exitFinishedAt: null,
    acceptedAt: null,
    revision: 0,
    photos: [],
    destinations: [],
    deliveryDelay: null,
  };
}

export function editDraft(inspection: Inspection, details: DraftDetails): Inspection {
  if (!isDraft(inspection))
    throw new Error(`Cannot edit an accepted inspection: id=${inspection.id}`);
  const edited = { ...inspection, ...details };
  return { ...edited, directoryName: getDirectoryName(edited) };
}

/** Makes `picture` the current photo of `slot`. In a filled slot, that is a retake. */
export function keepPicture(
  inspection: Inspection,
  slot: Slot,
  picture: Picture,
  author: User,
): Inspection {
  const previous = findPhoto(inspection, slot);
  if (previous?.id === picture.id) return inspection;
  const keptPhoto: Photo = {
    ...picture,
    slot,
    version: (previous?.version ?? 0) + 1,
    authorId: author.id,
    authorEmail: author.email,
    state: 'unannounced',
    receivedBytes: 0,
    transferDelay: null,
    earlierVersions: previous ? listVersions(previous) : [],
  };
  const photos = SLOTS.flatMap((other) =>
    other === slot ? keptPhoto : (findPhoto(inspection, other) ?? []),
  );
  const replacedFiles = previous?.localPath ? [{ slot, localPath: previous.localPath }] : [];
  return {
    ...inspection,
    photos,
    replacedFiles: [...inspection.replacedFiles, ...replacedFiles],
    overriddenSlots: inspection.overriddenSlots.filter((other) => other !== slot),
    exitFinishedAt:
      inspection.exitFinishedAt ?? (photos.length === SLOTS.length ? picture.takenAt : null),
    uploadedAt: null,
  };
}

/** Returns the photo's own version and the earlier ones, newest first. */
export function listVersions({
  id,
  version,
  takenAt,
  authorId,
  authorEmail,
  earlierVersions,
}: Photo): Photo['earlierVersions'] {
  return [{ id, version, takenAt, authorId, authorEmail }, ...earlierVersions];
}

export function acceptInspection(inspection: Inspection, now: number): Inspection {
  if (inspection.photos.length < SLOTS.length) {
    throw new Error(`Cannot accept with ${inspection.photos.length} of ${SLOTS.length} photos`);
  }
  if (!isDraft(inspection)) return inspection;
  // The user never saw the failures of the draft's early transfer, so they no longer count.
  return { ...requestRetry(inspection), acceptedAt: new Date(now).toISOString() };
}

/** Resets the attempts on both hops. */
export function requestRetry(inspection: Inspection): Inspection {
  return {
    ...inspection,
    transferDelay: null,
    isRetryRequested: inspection.deliveryDelay !== null,
    photos: inspection.photos.map((photo) => ({ ...photo, transferDelay: null })),
  };
}

export function canDeleteInspection(inspection: Inspection, user: User): boolean {
  return user.role === 'admin' || (isDraft(inspection) && inspection.expertId === user.id);
}
