import type { User } from '../api/types';
import { getRemainingDelayMs } from './delay';
import {
  hasUnsentRecord,
  type Inspection,
  isDraft,
  type Photo,
  sortNewestFirst,
} from './inspection';
import { canDeleteInspection } from './inspectionChanges';

export interface RecordTask {
  kind: 'put' | 'retry' | 'refresh' | 'delete';
  inspection: Inspection;
}

export interface TransferTask {
  kind: 'transfer';
  inspection: Inspection;
  photo: Photo;
}

export type QueueTask = RecordTask | TransferTask;

interface PlanContext {
  user: User;
  /** Inspections that this queue run has yet to compare with the server. */
  staleInspectionIds: ReadonlySet<string>;
  now: number;
}

/** Returns this phone's unfinished inspections in queue order: accepted before drafts, oldest first. */
export function listQueuedInspections(
  inspections: Iterable<Inspection>,
  stationId: string | undefined,
): Inspection[] {
  const queued = sortNewestFirst(
    [...inspections].filter(
      (inspection) =>
        inspection.uploadedAt === null &&
        inspection.localRevision > 0 &&
        inspection.stationId === stationId,
    ),
  ).reverse();
  return [...queued.filter((inspection) => !isDraft(inspection)), ...queued.filter(isDraft)];
}

/** Returns the requests that `inspection` needs now. */
export function planTasks(inspection: Inspection, context: PlanContext): QueueTask[] {
  const kind = getRecordTaskKind(inspection, context);
  const recordTasks = kind ? [{ kind, inspection }] : [];
  // A refresh brings the offsets at which the transfers resume.
  if (kind === 'refresh' || (inspection.isDeleted && isDraft(inspection))) return recordTasks;
  const transferTasks = inspection.photos
    .filter((photo) => photo.state === 'receiving' && photo.localPath !== null)
    .filter((photo) => getRemainingDelayMs(photo.transferDelay, context.now) === 0)
    .map((photo): TransferTask => ({ kind: 'transfer', inspection, photo }));
  return [...recordTasks, ...transferTasks];
}

/** Returns the time until the first backoff or hold ends, or Infinity. */
export function getNextDueMs(inspections: Inspection[], now: number): number {
  return inspections
    .flatMap((inspection) => [inspection, ...inspection.photos])
    .reduce(
      (shortestMs, { transferDelay }) =>
        Math.min(shortestMs, getRemainingDelayMs(transferDelay, now) || Infinity),
      Infinity,
    );
}

function getRecordTaskKind(
  inspection: Inspection,
  { user, staleInspectionIds, now }: PlanContext,
): RecordTask['kind'] | null {
  const { transferDelay } = inspection;
  const isStale = staleInspectionIds.has(inspection.id);
  // A new run may follow a renewal, so it tests a hold at once. It never shortens a backoff.
  const shouldTestHold = isStale && transferDelay?.attempts === 0;
  if (getRemainingDelayMs(transferDelay, now) > 0 && !shouldTestHold) return null;

  if (inspection.isDeleted && isDraft(inspection))
    return canDeleteInspection(inspection, user) ? 'delete' : null;
  if (hasUnsentRecord(inspection)) return 'put';
  if (inspection.isRetryRequested) return 'retry';
  return inspection.photos.length > 0 && (isStale || transferDelay) ? 'refresh' : null;
}
