import type { RequestOptions } from '../../api/ApiClient';
import { getErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { getDateDirectoryName, getDriveFileName } from '../../domain/fileNames';
import type { Inspection, RemoteInspection } from '../../domain/inspection';
import { forgetServerState } from '../../domain/mergeInspection';
import { getPlateSearchKey } from '../../domain/plate';
import type { RecordTask } from '../../domain/queuePlan';
import { SLOTS } from '../../domain/slots';
import type { QueueDependencies } from './types';

/** Runs one request about an inspection's record, and applies the response. */
export async function sendRecord(
  dependencies: QueueDependencies,
  task: RecordTask,
  options: RequestOptions,
): Promise<void> {
  const { repository } = dependencies;
  const { id } = task.inspection;
  const inspectionsAtRequest = repository.getInspections();
  const remote = await sendRequest(dependencies, task, options).catch((error: unknown) => {
    if (getErrorCode(error) !== 'notFound' || task.kind === 'put') throw error;
  });

  if (task.kind === 'delete') return repository.removeInspection(id);
  if (remote) await repository.mergeResponse([remote], inspectionsAtRequest);
  else await repository.saveQueueState(id, forgetServerState);
  if (task.kind !== 'retry' && task.inspection.transferDelay === null) return;
  await repository.saveQueueState(id, (inspection) => ({
    ...inspection,
    transferDelay: null,
    isRetryRequested: inspection.isRetryRequested && task.kind !== 'retry',
  }));
}

function sendRequest(
  { api }: QueueDependencies,
  { kind, inspection }: RecordTask,
  options: RequestOptions,
): Promise<RemoteInspection | undefined> {
  const params = { path: { id: inspection.id } };
  switch (kind) {
    case 'put':
      return api.request(
        (client) => client.PUT('/inspections/{id}', { params, body: buildUpsert(inspection) }),
        options,
      );
    case 'retry':
      return api.request((client) => client.POST('/inspections/{id}/retry', { params }), options);
    case 'refresh':
      return api.request((client) => client.GET('/inspections/{id}', { params }), options);
    case 'delete':
      return api.request((client) => client.DELETE('/inspections/{id}', { params }), options);
  }
}

export function buildUpsert(inspection: Inspection): Schemas['InspectionUpsert'] {
  return {
    stationId: inspection.stationId,
    expertId: inspection.expertId,
    plate: inspection.plate,
    plateSearchKey: getPlateSearchKey(inspection.plate),
    note: inspection.note,
    entryStartedAt: inspection.entryStartedAt,
    exitFinishedAt: inspection.exitFinishedAt,
    acceptedAt: inspection.acceptedAt,
    utcOffsetMinutes: inspection.utcOffsetMinutes,
    lat: inspection.lat,
    lon: inspection.lon,
    distanceMeters: inspection.distanceMeters,
    dateDirectoryName: getDateDirectoryName(inspection),
    directoryName: inspection.directoryName,
    fileNames: SLOTS.map((slot) => getDriveFileName(inspection, slot)),
    photos: inspection.photos.map(
      ({ id, slot, version, takenAt, byteCount, sha256, authorId }) => ({
        id,
        slot,
        version,
        takenAt,
        byteCount,
        sha256,
        authorId,
      }),
    ),
  };
}
