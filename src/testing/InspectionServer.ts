import type { Schemas } from '../api/types';
import type { RemoteInspection, RemotePhoto } from '../domain/inspection';
import { createProblemResponse, type Routes } from './stubServer';

const PAGE_SIZE = 50;

/** A stub of the inspection routes, for one station. A test plays the part of the delivery job. */
export class InspectionServer {
  readonly inspections = new Map<string, RemoteInspection>();
  /** Each request that carried a photo's bytes. */
  readonly uploads: { photoId: string; offset: number }[] = [];
  private changeCounter = 0;

  readonly routes = {
    'GET /inspections': (request) => this.listPage(new URL(request.url).searchParams),
    'GET /inspections/*': (request) =>
      this.inspections.get(parseId(request)) ?? createProblemResponse(404, 'notFound'),
    'PUT /inspections/*': async (request) => this.upsert(parseId(request), await request.json()),
    'DELETE /inspections/*': (request) =>
      this.inspections.delete(parseId(request))
        ? undefined
        : createProblemResponse(404, 'notFound'),
    'POST /inspections/*/retry': (request) =>
      this.updateInspection(parseId(request), { deliveryDelay: null }),
    'POST /inspections/*/photos/*': (request) => this.receiveBytes(request),
  } satisfies Routes;

  constructor(inspections: RemoteInspection[] = []) {
    inspections.forEach((inspection) => this.saveInspection(inspection));
  }

  /** An accepted inspection gets the next revision. */
  saveInspection(inspection: RemoteInspection) {
    this.changeCounter = Math.max(this.changeCounter, inspection.revision) + 1;
    const saved = { ...inspection, revision: inspection.acceptedAt ? this.changeCounter : 0 };
    this.inspections.set(saved.id, saved);
    return saved;
  }

  updateInspection(id: string, changes: Partial<RemoteInspection>) {
    return this.saveInspection({ ...this.inspections.get(id)!, ...changes });
  }

  updatePhoto(id: string, slot: RemotePhoto['slot'], changes: Partial<RemotePhoto>) {
    const { photos } = this.inspections.get(id)!;
    this.updateInspection(id, {
      photos: photos.map((photo) => (photo.slot === slot ? { ...photo, ...changes } : photo)),
    });
  }

  /** The drive confirms each photo that the server has in full. */
  deliverPhotos(id: string) {
    for (const { slot, state } of this.inspections.get(id)!.photos) {
      if (state === 'stored') this.updatePhoto(id, slot, { state: 'delivered' });
    }
  }

  /** With `maxByteCount`, keeps only the start of the body, as after a broken connection. */
  async receiveBytes(request: Request, maxByteCount = Infinity) {
    const { byteLength } = await request.arrayBuffer();
    const query = new URL(request.url).searchParams;
    const [photoId, offset] = [query.get('photoId')!, Number(query.get('offset'))];
    if (byteLength > 0) this.uploads.push({ photoId, offset });

    const inspection = this.inspections.get(parseId(request));
    if (!inspection) return createProblemResponse(404, 'notFound');
    const photo = inspection.photos.find(({ id }) => id === photoId);
    if (!photo) return createProblemResponse(409, 'photoSuperseded');
    if (photo.state !== 'receiving') return;
    if (offset > photo.receivedBytes) {
      const { receivedBytes } = photo;
      return createProblemResponse(409, 'offsetBeyondReceivedBytes', { receivedBytes });
    }
    const receivedBytes = offset + Math.min(byteLength, maxByteCount);
    const state = receivedBytes === photo.byteCount ? 'stored' : 'receiving';
    this.updatePhoto(inspection.id, photo.slot, { receivedBytes, state });
    if (state === 'receiving') return { receivedBytes };
  }

  private upsert(id: string, body: Required<Schemas['InspectionUpsert']>) {
    const { plateSearchKey, dateDirectoryName, fileNames, ...fields } = body;
    const stored = this.inspections.get(id);
    const photos = body.photos.map((photo): RemotePhoto => {
      const current = stored?.photos.find(({ slot }) => slot === photo.slot);
      if (current && !isLaterVersion(photo, current)) return current;
      return {
        authorId: null,
        ...photo,
        authorEmail: 'admin@example.com',
        state: 'receiving',
        receivedBytes: 0,
        earlierVersions: current ? [current, ...current.earlierVersions] : [],
      };
    });
    if (stored?.acceptedAt) return this.updateInspection(id, { photos });
    const serverFields = { revision: 0, destinations: [], deliveryDelay: null };
    const expertEmail = 'admin@example.com';
    return this.saveInspection({ ...fields, ...serverFields, id, expertEmail, photos });
  }

  private listPage(query: URLSearchParams): Schemas['InspectionPage'] {
    const accepted = [...this.inspections.values()].filter(({ acceptedAt }) => acceptedAt);
    const changedSince = query.get('changedSince');
    const matches = changedSince
      ? listChanged(accepted, Number(changedSince))
      : listOlder(accepted, query.get('before'));
    const items = matches.slice(0, PAGE_SIZE);
    const changeCursor = (changedSince && items.at(-1)?.revision) || this.changeCounter;
    return { items, hasMore: items.length === PAGE_SIZE, changeCursor };
  }
}

function parseId(request: Request) {
  return new URL(request.url).pathname.split('/')[2]!;
}

function isLaterVersion(photo: Schemas['PhotoUpsert'], other: RemotePhoto) {
  return (photo.version - other.version || photo.takenAt.localeCompare(other.takenAt)) > 0;
}

function listChanged(inspections: RemoteInspection[], changedSince: number) {
  return inspections
    .filter(({ revision }) => revision > changedSince)
    .sort((first, second) => first.revision - second.revision);
}

function listOlder(inspections: RemoteInspection[], beforeId: string | null) {
  inspections.sort((first, second) => second.entryStartedAt.localeCompare(first.entryStartedAt));
  return inspections.slice(inspections.findIndex(({ id }) => id === beforeId) + 1);
}
