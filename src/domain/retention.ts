/** What the phone keeps, and for how long. */
import {
  findPhoto,
  type Inspection,
  isDraft,
  isOnDrive,
  listLocalPaths,
  sortNewestFirst,
} from './inspection';

const PHOTO_RETENTION_MS = 7 * 24 * 60 * 60_000;
export const CACHED_INSPECTION_COUNT = 1000;

export function listExpiredPaths(inspection: Inspection, now: number): string[] {
  const { uploadedAt, isDeleted, replacedFiles } = inspection;
  const isDiscardedDraft = isDeleted && isDraft(inspection);
  const isPastRetention =
    uploadedAt !== null && (isDeleted || now - Date.parse(uploadedAt) >= PHOTO_RETENTION_MS);
  if (isDiscardedDraft || isPastRetention) return listLocalPaths(inspection);
  return replacedFiles
    .filter(({ slot }) => isOnDrive(findPhoto(inspection, slot)!))
    .map(({ localPath }) => localPath);
}

export function removeLocalPaths(inspection: Inspection, paths: (string | null)[]): Inspection {
  return {
    ...inspection,
    photos: inspection.photos.map((photo) =>
      paths.includes(photo.localPath) ? { ...photo, localPath: null } : photo,
    ),
    replacedFiles: inspection.replacedFiles.filter(({ localPath }) => !paths.includes(localPath)),
  };
}

/** Whether the inspection is on the drive and has no file left on this phone. */
export function isCleanedUp(inspection: Inspection): boolean {
  return inspection.uploadedAt !== null && listLocalPaths(inspection).length === 0;
}

/** Returns the inspections beyond the cache that the server can supply again. */
export function listEvictableInspections(inspections: Iterable<Inspection>): Inspection[] {
  return sortNewestFirst(inspections)
    .slice(CACHED_INSPECTION_COUNT)
    .filter((inspection) => isCleanedUp(inspection) && !inspection.isDeleted);
}
