import { buildAccount } from '../testing/accounts';
import {
  buildDraft,
  buildPhoto,
  buildSentInspection,
  buildUnsentInspection,
  buildUploadedInspection,
} from '../testing/inspections';
import { addFailedAttempt, createIndefiniteDelay } from './delay';
import type { Inspection, Photo } from './inspection';
import { getNextDueMs, listQueuedInspections, planTasks } from './queuePlan';

const NOW = Date.parse('2027-01-09T12:00:00Z');

function buildWithPhoto(changes: Partial<Photo>) {
  return buildDraft({ photos: [buildPhoto('entry-1', { state: 'receiving', ...changes })] });
}

function listTaskKinds(inspection: Inspection, { isStale = false, now = NOW } = {}) {
  const staleInspectionIds = new Set(isStale ? [inspection.id] : []);
  const context = { user: buildAccount().user, staleInspectionIds, now };
  return planTasks(inspection, context).map(({ kind }) => kind);
}

test('the queue has accepted inspections before drafts, oldest first', () => {
  const inspections = [
    buildUnsentInspection({ id: 'newer', entryStartedAt: '2027-01-03T00:00:00Z' }),
    buildDraft({ id: 'draft', entryStartedAt: '2027-01-01T00:00:00Z' }),
    buildUnsentInspection({ id: 'older', entryStartedAt: '2027-01-02T00:00:00Z' }),
  ];

  const queued = listQueuedInspections(inspections, 'station-1');

  expect(queued.map(({ id }) => id)).toEqual(['older', 'newer', 'draft']);
});

test("the queue omits uploaded inspections, a colleague's and another station's", () => {
  const inspections = [
    buildUploadedInspection(),
    buildSentInspection({ localRevision: 0 }),
    buildUnsentInspection({ stationId: 'station-2' }),
  ];

  expect(listQueuedInspections(inspections, 'station-1')).toEqual([]);
});

test('a draft without photos needs no request', () => {
  expect(listTaskKinds(buildDraft(), { isStale: true })).toEqual([]);
});

test("a photo's record precedes its bytes", () => {
  expect(listTaskKinds(buildWithPhoto({ state: 'unannounced' }))).toEqual(['put']);
});

test('a new run asks for the offsets before it resumes a transfer', () => {
  expect(listTaskKinds(buildWithPhoto({}), { isStale: true })).toEqual(['refresh']);
});

test("another phone's photo is not transferred", () => {
  expect(listTaskKinds(buildWithPhoto({ localPath: null }))).toEqual([]);
});

test('a backoff ends when the clock has been set back', () => {
  const inspection = buildWithPhoto({ transferDelay: addFailedAttempt(null, NOW) });

  expect(listTaskKinds(inspection)).toEqual([]);
  expect(listTaskKinds(inspection, { now: NOW - 60 * 60_000 })).toEqual(['transfer']);
});

test('the next due time is that of the earliest running backoff', () => {
  const inspections = [
    buildWithPhoto({ transferDelay: createIndefiniteDelay('fileDamaged') }),
    buildWithPhoto({ transferDelay: addFailedAttempt(null, NOW - 20_000) }),
    buildDraft({ transferDelay: addFailedAttempt(null, NOW) }),
  ];

  expect(getNextDueMs(inspections, NOW)).toBe(40_000);
});
