import type { RequestOptions } from '../../api/ApiClient';
import { ApiError, getErrorCode, NetworkError, type RequestErrorCode } from '../../api/errors';
import { addFailedAttempt, createIndefiniteDelay } from '../../domain/delay';
import type { Photo } from '../../domain/inspection';
import type { TransferTask } from '../../domain/queuePlan';
import type { QueueDependencies } from './types';

export interface TransferOptions extends RequestOptions {
  /** `sentByteCount` counts from the start of the file. */
  onProgress(sentByteCount: number): void;
  /** Called when the bytes stop flowing, so that another photo can use the uplink. */
  onUploadEnd(): void;
}

/** After these, the server may hold more or fewer bytes than the phone believes. */
const INTERRUPTION_CODES: RequestErrorCode[] = [
  'unreachable',
  'timeout',
  'requestTimeout',
  'offsetBeyondReceivedBytes',
];
const INVALID_FILE_CODES: RequestErrorCode[] = ['unsupportedMediaType', 'payloadTooLarge'];

const DAMAGED_FILE: Partial<Photo> = {
  receivedBytes: 0,
  transferDelay: createIndefiniteDelay('fileDamaged'),
};

/** Sends the rest of a photo, and returns the changes to its state. Rejects if it made no progress. */
export async function transferPhoto(
  dependencies: QueueDependencies,
  task: TransferTask,
  options: TransferOptions,
): Promise<Partial<Photo>> {
  const { photoFiles } = dependencies;
  const { photo } = task;
  if (!photoFiles.hasExpectedSize(photo)) return DAMAGED_FILE;
  try {
    const receivedBytes = await sendRemainingBytes(dependencies, task, options);
    return receivedBytes < photo.byteCount
      ? { receivedBytes }
      : { receivedBytes, state: 'stored', transferDelay: null };
  } catch (error) {
    const code = getErrorCode(error);
    if (INVALID_FILE_CODES.includes(code)) return DAMAGED_FILE;
    if (code !== 'checksumMismatch') throw error;
    if (!(await photoFiles.readIntactFile(photo))) return DAMAGED_FILE;
    return { receivedBytes: 0, transferDelay: addFailedAttempt(photo.transferDelay, Date.now()) };
  }
}

/** Returns the server's new offset, which equals `byteCount` only for a complete photo. */
async function sendRemainingBytes(
  dependencies: QueueDependencies,
  task: TransferTask,
  options: TransferOptions,
): Promise<number> {
  const { id, slot, localPath, byteCount, receivedBytes: offset } = task.photo;
  if (offset === byteCount) return requestCompletion(dependencies, task, options);
  try {
    await dependencies.api.uploadJpeg(
      `/inspections/${task.inspection.id}/photos/${slot}?photoId=${id}&offset=${offset}`,
      {
        path: localPath!,
        offset,
        onProgress: (sentByteCount) => options.onProgress(offset + sentByteCount),
      },
      options,
    );
    return byteCount;
  } catch (error) {
    if (!INTERRUPTION_CODES.includes(getErrorCode(error))) throw error;
    options.onUploadEnd();
    const receivedBytes = await requestCompletion(dependencies, task, options);
    if (receivedBytes === offset) throw error;
    return receivedBytes;
  }
}

/** An empty request at the end of the file completes the photo, or tells how much is missing. */
async function requestCompletion(
  { api }: QueueDependencies,
  { inspection, photo }: TransferTask,
  options: RequestOptions,
): Promise<number> {
  const params = {
    path: { id: inspection.id, slot: photo.slot },
    query: { photoId: photo.id, offset: photo.byteCount },
  };
  try {
    const body = await api.request(
      (client) => client.POST('/inspections/{id}/photos/{slot}', { params }),
      options,
    );
    // The server answers this request without a body, unlike a captive portal.
    if (body !== undefined) throw new NetworkError('unreachable');
    return photo.byteCount;
  } catch (error) {
    if (error instanceof ApiError && error.problem.receivedBytes !== undefined)
      return error.problem.receivedBytes;
    throw error;
  }
}
