import { getErrorCode } from '../../api/errors';
import { addFailedAttempt, createServerHold, type Delay } from '../../domain/delay';
import { findPhoto, type Photo } from '../../domain/inspection';
import type { QueueTask, TransferTask } from '../../domain/queuePlan';
import { sendRecord } from './sendRecord';
import { type TransferOptions, transferPhoto } from './transferPhoto';
import type { QueueDependencies } from './types';

const REQUEST_TIMEOUT_MS = 60_000;

/**
 * - `finished`: the result, or the delay after a failure, is saved.
 * - `outdated`: the server knows the inspection differently, so it needs a refresh.
 * - `unreachable`: nothing is saved, and no attempt is counted.
 */
export type TaskOutcome = 'finished' | 'outdated' | 'unreachable';

/** Runs `task` and applies the attempt policy to its result. */
export async function runTask(
  dependencies: QueueDependencies,
  task: QueueTask,
  callbacks: TransferOptions,
): Promise<TaskOutcome> {
  const options = { ...callbacks, timeoutMs: REQUEST_TIMEOUT_MS };
  try {
    if (task.kind === 'transfer')
      await savePhotoState(dependencies, task, await transferPhoto(dependencies, task, options));
    else await sendRecord(dependencies, task, options);
    return 'finished';
  } catch (error) {
    return handleFailure(dependencies, task, error);
  }
}

async function handleFailure(
  dependencies: QueueDependencies,
  task: QueueTask,
  error: unknown,
): Promise<TaskOutcome> {
  const code = getErrorCode(error);
  switch (code) {
    case 'unreachable':
      return 'unreachable';
    // The session has ended, which holds the whole queue.
    case 'unauthenticated':
    case 'removedFromStation':
      return 'finished';
    case 'subscriptionExpired':
    case 'storageLimitReached':
    case 'notStationMember':
      await saveDelay(dependencies, task, createServerHold(code, Date.now()));
      return 'finished';
    default: {
      const delay = addFailedAttempt(getCurrentDelay(dependencies, task), Date.now());
      await saveDelay(dependencies, task, delay);
      return code === 'photoSuperseded' || code === 'notFound' ? 'outdated' : 'finished';
    }
  }
}

/** Differs from the delay in `task` when Retry was pressed during the request. */
function getCurrentDelay({ repository }: QueueDependencies, task: QueueTask): Delay | null {
  const inspection = repository.getInspections().get(task.inspection.id);
  const subject = task.kind === 'transfer' ? findPhoto(inspection, task.photo.slot) : inspection;
  return subject?.transferDelay ?? null;
}

function saveDelay(
  dependencies: QueueDependencies,
  task: QueueTask,
  transferDelay: Delay,
): Promise<void> {
  if (task.kind === 'transfer') return savePhotoState(dependencies, task, { transferDelay });
  return dependencies.repository.saveQueueState(task.inspection.id, (inspection) => ({
    ...inspection,
    transferDelay,
  }));
}

/** A photo that has been retaken or confirmed meanwhile is left as it is. */
function savePhotoState(
  { repository }: QueueDependencies,
  task: TransferTask,
  changes: Partial<Photo>,
): Promise<void> {
  return repository.saveQueueState(task.inspection.id, (inspection) => ({
    ...inspection,
    photos: inspection.photos.map((photo) =>
      photo.id === task.photo.id && photo.state === 'receiving' ? { ...photo, ...changes } : photo,
    ),
  }));
}
