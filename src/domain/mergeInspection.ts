import {
  findPhoto,
  INITIAL_LOCAL_STATE,
  type Inspection,
  isOnDrive,
  isOnServer,
  type Photo,
  type RemoteInspection,
  type RemotePhoto,
} from './inspection';
import { SLOTS } from './slots';

interface MergeInput {
  remote: RemoteInspection;
  local: Inspection | undefined;
  /** `local` as it was when the request began. Whatever changed since is newer than `remote`. */
  localAtRequest: Inspection | undefined;
  now: number;
}

/** Applies a server response, keeping every local change that the server has not seen. */
export function mergeInspection({ remote, local, localAtRequest, now }: MergeInput): Inspection {
  // A lower revision is a late response, unless the server really went back, as after a restore.
  if (local && remote.revision < local.revision && local.revision !== localAtRequest?.revision)
    return local;

  const photos = SLOTS.flatMap((slot) => {
    const remotePhoto = remote.photos.find((photo) => photo.slot === slot);
    return mergePhoto(remotePhoto, findPhoto(local, slot), findPhoto(localAtRequest, slot)) ?? [];
  });
  const supersededPhotos = (local?.photos ?? []).filter(
    (photo): photo is Photo & { localPath: string } =>
      photo.localPath !== null && !photos.some(({ id }) => id === photo.id),
  );
  // The phone owns a draft's fields, and the server those of an accepted inspection.
  const merged =
    local && remote.acceptedAt === null
      ? { ...local, revision: remote.revision }
      : { ...INITIAL_LOCAL_STATE, ...local, ...remote };
  // An equal version means that the colleague retook the slot without having seen this photo.
  const overriddenPhotos = supersededPhotos.filter(
    (photo) =>
      !isOnDrive(photo) ||
      photos.some(({ slot, version }) => slot === photo.slot && version === photo.version),
  );
  const isUploaded = photos.length === SLOTS.length && photos.every(isOnDrive);
  return {
    ...merged,
    photos,
    replacedFiles: [
      ...merged.replacedFiles,
      ...supersededPhotos.map(({ slot, localPath }) => ({ slot, localPath })),
    ],
    overriddenSlots: [...merged.overriddenSlots, ...overriddenPhotos.map(({ slot }) => slot)],
    uploadedAt: isUploaded ? (merged.uploadedAt ?? new Date(now).toISOString()) : null,
    // The queue no longer visits an uploaded inspection, and a retake must not inherit these.
    ...(isUploaded && { transferDelay: null, isRetryRequested: false }),
  };
}

/** Prepares an inspection that the server no longer has for sending from the start. */
export function forgetServerState(inspection: Inspection): Inspection {
  return {
    ...inspection,
    revision: 0,
    deliveryDelay: null,
    isRetryRequested: false,
    photos: inspection.photos.map(markUnannounced),
  };
}

function mergePhoto(
  remote: RemotePhoto | undefined,
  local: Photo | undefined,
  localAtRequest: Photo | undefined,
): Photo | undefined {
  if (!remote || (local && isNewerPhoto(local, remote))) return local && markUnannounced(local);
  if (local?.id !== remote.id) return { ...remote, localPath: null, transferDelay: null };
  if (isOnServer(remote)) return { ...local, ...remote, transferDelay: null };
  const wasOnServerAtRequest = localAtRequest?.id === local.id && isOnServer(localAtRequest);
  const hasCompletedDuringRequest = isOnServer(local) && !wasOnServerAtRequest;
  return hasCompletedDuringRequest ? local : { ...local, ...remote };
}

function markUnannounced(photo: Photo): Photo {
  return { ...photo, state: 'unannounced', receivedBytes: 0, transferDelay: null };
}

/** Orders by (`version`, `takenAt`, `id`), as the server does. */
function isNewerPhoto(photo: Photo, other: RemotePhoto): boolean {
  const difference =
    photo.version - other.version || Date.parse(photo.takenAt) - Date.parse(other.takenAt);
  return difference === 0 ? photo.id > other.id : difference > 0;
}
