import { createIndefiniteDelay, type Delay, isFailure, type QueueHold } from './delay';
import {
  hasUnsentRecord,
  type Inspection,
  isDraft,
  isOnDrive,
  isOnServer,
  type Photo,
} from './inspection';

export type InspectionStatus = 'draft' | 'waiting' | 'uploading' | 'uploaded' | 'error';
export type UploadState = 'local' | 'queued' | 'uploading' | 'uploaded' | 'failed';

export interface QueueConditions {
  hold: QueueHold | null;
  hasCloudLink: boolean;
}

export function getInspectionStatus(
  inspection: Inspection,
  conditions: QueueConditions,
): InspectionStatus {
  if (isDraft(inspection)) return 'draft';
  if (inspection.photos.every(isOnDrive)) return 'uploaded';
  const uploadStates = inspection.photos.map((photo) =>
    getUploadState(inspection, photo, conditions),
  );
  if (uploadStates.includes('failed')) return 'error';
  return uploadStates.includes('queued') ? 'waiting' : 'uploading';
}

export function getUploadState(
  inspection: Inspection,
  photo: Photo,
  conditions: QueueConditions,
): UploadState {
  if (isOnDrive(photo)) return 'uploaded';
  const delay = getPhotoDelay(inspection, photo, conditions);
  if (delay && isFailure(delay)) return 'failed';
  if (isDraft(inspection)) return 'local';
  return delay || isAwaitingAcknowledgement(inspection) ? 'queued' : 'uploading';
}

/** Returns the most serious of the delays of the inspection's photos. */
export function getInspectionDelay(
  inspection: Inspection,
  conditions: QueueConditions,
): Delay | null {
  const delays = inspection.photos.flatMap(
    (photo) => getPhotoDelay(inspection, photo, conditions) ?? [],
  );
  return delays.find(isFailure) ?? delays[0] ?? null;
}

/** Returns why `photo` is not moving towards the drive, or null if nothing stops it. */
function getPhotoDelay(
  inspection: Inspection,
  photo: Photo,
  { hold, hasCloudLink }: QueueConditions,
): Delay | null {
  if (isOnDrive(photo)) return null;
  // A draft's early transfer is invisible to the user, unless it finds that a retake is needed.
  if (isDraft(inspection))
    return photo.transferDelay?.reason === 'fileDamaged' ? photo.transferDelay : null;

  const deliveryDelay = inspection.isRetryRequested ? null : inspection.deliveryDelay;
  const delays = [photo.transferDelay, inspection.transferDelay, deliveryDelay].filter(
    (delay) => delay !== null,
  );
  const failure = delays.find(isFailure);
  if (failure) return failure;
  if (!isOnServer(photo) && photo.localPath === null) return createIndefiniteDelay('otherPhone');
  if (hold && (!isOnServer(photo) || isAwaitingAcknowledgement(inspection)))
    return createIndefiniteDelay(hold);
  return delays[0] ?? (hasCloudLink ? null : createIndefiniteDelay('noCloud'));
}

function isAwaitingAcknowledgement(inspection: Inspection): boolean {
  return inspection.isRetryRequested || hasUnsentRecord(inspection);
}
