import * as fc from 'fast-check';

import {
  buildDraft,
  buildPhoto,
  buildPhotos,
  buildSentInspection,
  buildUnsentInspection,
  convertToRemote,
} from '../testing/inspections';
import { type Inspection, listLocalPaths, type Photo } from './inspection';
import { mergeInspection } from './mergeInspection';
import { type Slot, SLOTS } from './slots';

function applyResponse(response: Inspection, local: Inspection, localAtRequest = local) {
  return mergeInspection({ remote: convertToRemote(response), local, localAtRequest, now: 0 });
}

function buildWithPhoto(changes: Partial<Photo>, revision = 1) {
  return buildSentInspection({ revision, photos: [buildPhoto('entry-1', changes)] });
}

test("a draft's response does not undo a later plate correction or Accept", () => {
  const draft = buildDraft({ photos: buildPhotos() });
  const local = buildUnsentInspection({ plate: 'В456ОР 99' });

  expect(applyResponse(draft, local, draft)).toMatchObject({
    plate: 'В456ОР 99',
    acceptedAt: local.acceptedAt,
  });
});

test('a response does not undo a transfer that completed during its request', () => {
  const receiving = buildWithPhoto({ state: 'receiving' });

  const merged = applyResponse(receiving, buildWithPhoto({ state: 'stored' }), receiving);

  expect(merged.photos[0]?.state).toBe('stored');
});

test('a retake that a restored server lacks is announced again', () => {
  const local = buildWithPhoto({ version: 2, state: 'stored' }, 9);

  const merged = applyResponse(buildWithPhoto({ state: 'archived' }, 3), local);

  expect(merged.photos[0]).toMatchObject({ version: 2, state: 'unannounced' });
});

test('the expert is told when a concurrent retake wins over one that the drive had', () => {
  const local = buildWithPhoto({ id: 'a', version: 2, state: 'archived' });

  const merged = applyResponse(buildWithPhoto({ id: 'b', version: 2 }, 2), local);

  expect(merged.overriddenSlots).toEqual(['entry-1']);
});

test("a colleague's ordinary retake of an uploaded photo is no conflict", () => {
  const local = buildWithPhoto({ state: 'archived' });

  expect(applyResponse(buildWithPhoto({ version: 2 }, 2), local).overriddenSlots).toEqual([]);
});

describe('for any states of the phone and the server', () => {
  const PARAMETERS = { seed: 1, numRuns: 200 };

  /** An ID sorts as (`version`, `takenAt`, `id`) does. */
  function createPhotoArbitrary(slot: Slot) {
    const states = ['unannounced', 'receiving', 'stored', 'delivered', 'archived'] as const;
    return fc
      .tuple(
        fc.integer({ min: 1, max: 2 }),
        fc.constantFrom('2027-01-09T11:00:00Z', '2027-01-09T12:00:00Z'),
        fc.constantFrom('B', 'a'),
        fc.constantFrom(...states),
      )
      .map(([version, takenAt, suffix, state]) =>
        buildPhoto(slot, { id: [slot, version, takenAt, suffix].join(), version, takenAt, state }),
      );
  }

  function createInspectionArbitrary(revision: number) {
    return fc
      .tuple(...SLOTS.map(createPhotoArbitrary))
      .map((photos) => buildSentInspection({ revision, photos }));
  }

  function checkProperty(check: (local: Inspection, older: Inspection, newer: Inspection) => void) {
    const [local, older, newer] = [1, 2, 3].map(createInspectionArbitrary);
    fc.assert(fc.property(local!, older!, newer!, check), PARAMETERS);
  }

  test('the greatest (version, takenAt, id) of each slot is current', () =>
    checkProperty((local, response) => {
      const expectedIds = SLOTS.map((_, index) =>
        [local.photos[index]!.id, response.photos[index]!.id].sort().at(-1),
      );
      expect(applyResponse(response, local).photos.map(({ id }) => id)).toEqual(expectedIds);
    }));

  test('every local file stays referenced', () =>
    checkProperty((local, response) => {
      const paths = listLocalPaths(applyResponse(response, local));
      expect(paths.sort()).toEqual(listLocalPaths(local).sort());
    }));

  test("a photo has the server's state, or is unannounced if the server lacks it", () =>
    checkProperty((local, response) => {
      const remotePhotos = convertToRemote(response).photos;
      for (const photo of applyResponse(response, local).photos) {
        const remotePhoto = remotePhotos.find(({ id }) => id === photo.id);
        expect(photo.state).toBe(remotePhoto?.state ?? 'unannounced');
      }
    }));

  test('a repeated response changes nothing', () =>
    checkProperty((local, response) => {
      const merged = applyResponse(response, local);
      expect(applyResponse(response, merged)).toEqual(merged);
    }));

  test('a response that a newer one has overtaken changes nothing', () =>
    checkProperty((local, older, newer) => {
      const merged = applyResponse(newer, local);
      expect(applyResponse(older, merged, local)).toEqual(merged);
    }));
});
