import type { Schemas } from '../api/types';
import type { Delay } from './delay';
import { getSlotPhase, listPhaseSlots, type Slot, SLOTS } from './slots';

export type RemoteInspection = Schemas['Inspection'];
export type RemotePhoto = Schemas['Photo'];

export interface Photo extends Omit<RemotePhoto, 'state'> {
  /** With `unannounced`, the server has not heard of the photo yet. */
  state: 'unannounced' | RemotePhoto['state'];
  /** Null for another phone's photo, and after local cleanup. */
  localPath: string | null;
  transferDelay: Delay | null;
}

/** The server's inspection, with this phone's own changes and queue state on top. */
export interface Inspection extends Omit<RemoteInspection, 'photos'> {
  /** The current photo of each filled slot, in slot order. */
  photos: Photo[];
  /** Files of earlier versions, kept until the drive confirms their slot's current photo. */
  replacedFiles: { slot: Slot; localPath: string }[];
  /** Slots where a colleague's retake won over one taken on this phone. */
  overriddenSlots: Slot[];
  /** Grows with each of the user's changes on this phone; 0 for an inspection that is only cached here. */
  localRevision: number;
  /** Applies to sending the record; each photo has its own. */
  transferDelay: Delay | null;
  isRetryRequested: boolean;
  /** A deleted draft waits for its DELETE request; a deleted accepted inspection is only hidden. */
  isDeleted: boolean;
  /** When this phone learned that the drive has all eight current photos. */
  uploadedAt: string | null;
}

export const INITIAL_LOCAL_STATE: Omit<Inspection, keyof RemoteInspection> = {
  replacedFiles: [],
  overriddenSlots: [],
  localRevision: 0,
  transferDelay: null,
  isRetryRequested: false,
  isDeleted: false,
  uploadedAt: null,
};

export function findPhoto(inspection: Inspection | undefined, slot: Slot): Photo | undefined {
  return inspection?.photos.find((photo) => photo.slot === slot);
}

export function findFirstEmptySlot(inspection: Inspection): Slot | undefined {
  return SLOTS.find((slot) => !findPhoto(inspection, slot));
}

/** Exit slots unlock once every entry slot has a photo. */
export function isSlotLocked(inspection: Inspection, slot: Slot): boolean {
  return (
    getSlotPhase(slot) === 'exit' &&
    listPhaseSlots('entry').some((entrySlot) => !findPhoto(inspection, entrySlot))
  );
}

export function isDraft(inspection: Inspection): boolean {
  return inspection.acceptedAt === null;
}

export function isOnServer({ state }: Pick<Photo, 'state'>): boolean {
  return state !== 'unannounced' && state !== 'receiving';
}

export function isOnDrive({ state }: Photo): boolean {
  return state === 'delivered' || state === 'archived';
}

/** Whether the server lacks a photo's record, or the acceptance. */
export function hasUnsentRecord(inspection: Inspection): boolean {
  const isAcceptanceUnsent = !isDraft(inspection) && !isAcceptedOnServer(inspection);
  return isAcceptanceUnsent || inspection.photos.some((photo) => photo.state === 'unannounced');
}

function isAcceptedOnServer(inspection: Inspection): boolean {
  return inspection.revision > 0;
}

/** Returns the photos that cannot reach the drive without this phone. */
export function listUnsentPhotos(inspection: Inspection): Photo[] {
  return inspection.photos.filter(
    (photo) => photo.localPath !== null && !(isOnServer(photo) && isAcceptedOnServer(inspection)),
  );
}

export function countPendingPhotos(inspections: Inspection[]): number {
  return inspections.flatMap(({ photos }) => photos).filter((photo) => !isOnDrive(photo)).length;
}

export function listLocalPaths({ photos, replacedFiles }: Inspection): string[] {
  return [...photos, ...replacedFiles].flatMap(({ localPath }) => localPath ?? []);
}

export function sortNewestFirst(inspections: Iterable<Inspection>): Inspection[] {
  return Array.from(inspections, (inspection) => ({
    inspection,
    startTime: Date.parse(inspection.entryStartedAt),
  }))
    .sort((first, second) => second.startTime - first.startTime)
    .map(({ inspection }) => inspection);
}
