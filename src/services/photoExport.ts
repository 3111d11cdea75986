/** Prepares photos for the share sheet. */
import { zipSync } from 'fflate';

import { NetworkError } from '../api/errors';
import { getDateDirectoryName, getFileName } from '../domain/fileNames';
import type { Inspection, Photo } from '../domain/inspection';
import type { Services } from './Services';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Returns the photo's bytes from this phone, or else from the server. */
export async function loadPhotoBytes(
  { api, photoFiles }: Services,
  inspectionId: string,
  photo: Photo,
): Promise<Uint8Array> {
  const localBytes = await photoFiles.readIntactFile(photo);
  if (localBytes) return localBytes;
  const params = { path: { id: inspectionId, slot: photo.slot }, query: { photoId: photo.id } };
  const buffer = await api.request(
    (client) => client.GET('/inspections/{id}/photos/{slot}', { params, parseAs: 'arrayBuffer' }),
    {
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    },
  );
  // After a broken connection, Android resolves with the part that arrived.
  if (buffer.byteLength !== photo.byteCount) throw new NetworkError('unreachable');
  return new Uint8Array(buffer);
}

/** Returns a ZIP archive of the local photos of `inspections`, laid out as on the drive. */
export async function archiveLocalPhotos(
  { photoFiles }: Services,
  inspections: Inspection[],
): Promise<Uint8Array> {
  const entries: Record<string, Uint8Array> = {};
  for (const inspection of inspections) {
    // The ID separates two inspections of one plate in one minute.
    const directory = `${getDateDirectoryName(inspection)}/${inspection.directoryName}_${inspection.id.slice(0, 4)}`;
    for (const photo of inspection.photos) {
      const bytes = await photoFiles.readIntactFile(photo);
      if (bytes) entries[`${directory}/${getFileName(inspection, photo)}`] = bytes;
    }
  }
  return zipSync(entries, { level: 0 });
}
