import {
  buildDraft,
  buildPhoto,
  buildPhotos,
  buildSentInspection,
  buildUnsentInspection,
  buildUploadedInspection,
} from '../testing/inspections';
import type { Inspection, Photo } from './inspection';
import {
  getInspectionDelay,
  getInspectionStatus,
  getUploadState,
  type QueueConditions,
} from './status';

const ONLINE: QueueConditions = { hold: null, hasCloudLink: true };
const OFFLINE: QueueConditions = { hold: 'offline', hasCloudLink: true };

function buildDelay<const Reason>(reason: Reason, attempts: number) {
  return { reason, attempts, nextAttemptAt: null };
}

/** The drive has the other seven photos. */
function buildWithLastPhoto(changes: Partial<Photo>) {
  const photos = [...buildPhotos({ state: 'delivered' }, 7), buildPhoto('exit-4', changes)];
  return buildSentInspection({ photos });
}

function describeStatus(inspection: Inspection, conditions = ONLINE) {
  const reason = getInspectionDelay(inspection, conditions)?.reason;
  return [getInspectionStatus(inspection, conditions), ...(reason ? [reason] : [])].join(': ');
}

test('a draft hides the failures of its early transfer', () => {
  const photos = buildPhotos({ transferDelay: buildDelay('transferFailed', 5) });
  const draft = buildDraft({ photos });

  expect(describeStatus(draft, OFFLINE)).toBe('draft');
  expect(getUploadState(draft, photos[0]!, OFFLINE)).toBe('local');
});

test("a draft's damaged photo is failed", () => {
  const photo = buildPhoto('entry-1', { transferDelay: buildDelay('fileDamaged', 0) });

  expect(getUploadState(buildDraft({ photos: [photo] }), photo, ONLINE)).toBe('failed');
});

test('an inspection waits until the server has acknowledged Accept', () => {
  const photos = buildPhotos({ state: 'stored' });

  expect(describeStatus(buildUnsentInspection({ photos }))).toBe('waiting');
});

test.each([
  ['unannounced', 'waiting'],
  ['receiving', 'uploading'],
  ['stored', 'uploading'],
  ['delivered', 'uploaded'],
  ['archived', 'uploaded'],
] as const)('with the eighth photo %s, the status is %s', (state, expected) => {
  expect(describeStatus(buildWithLastPhoto({ state }))).toBe(expected);
});

test('an uploaded inspection ignores holds and earlier failures', () => {
  const inspection = buildUploadedInspection({ deliveryDelay: buildDelay('cloudFull', 1) });

  expect(describeStatus(inspection, { hold: 'offline', hasCloudLink: false })).toBe('uploaded');
});

test.each(['offline', 'wifiOnly', 'signedOut', 'serverUnreachable'] as const)(
  'the hold %s makes an unsent photo wait',
  (hold) => {
    const inspection = buildWithLastPhoto({ state: 'receiving' });

    expect(describeStatus(inspection, { ...ONLINE, hold })).toBe(`waiting: ${hold}`);
  },
);

test("the phone's hold does not affect photos that the server has", () => {
  expect(describeStatus(buildSentInspection(), OFFLINE)).toBe('uploading');
});

test('photos wait while no cloud is linked', () => {
  const conditions = { ...ONLINE, hasCloudLink: false };

  expect(describeStatus(buildSentInspection(), conditions)).toBe('waiting: noCloud');
});

test('an unsent photo of a colleague waits for that phone', () => {
  const inspection = buildWithLastPhoto({ state: 'receiving', localPath: null });

  expect(describeStatus(inspection)).toBe('waiting: otherPhone');
});

test.each([
  ['driveUnavailable', 4, 'waiting'],
  ['driveUnavailable', 5, 'error'],
  ['noCloud', 0, 'waiting'],
  ['relinkCloud', 0, 'error'],
  ['cloudFull', 1, 'error'],
  ['cloudUploadLimit', 1, 'error'],
  ['driveRejected', 1, 'error'],
] as const)('the delivery delay %s after %i attempts gives %s', (reason, attempts, expected) => {
  const inspection = buildSentInspection({ deliveryDelay: buildDelay(reason, attempts) });

  expect(describeStatus(inspection)).toBe(`${expected}: ${reason}`);
});

test('one failed photo makes the inspection an error, also offline', () => {
  const transferDelay = buildDelay('transferFailed', 5);
  const photos = [
    ...buildPhotos({ state: 'receiving' }, 7),
    buildPhoto('exit-4', { state: 'receiving', transferDelay }),
  ];

  expect(describeStatus(buildSentInspection({ photos }), OFFLINE)).toBe('error: transferFailed');
});

test('Retry returns an error to waiting until the server acknowledges it', () => {
  const deliveryDelay = buildDelay('cloudFull', 1);

  expect(describeStatus(buildSentInspection({ deliveryDelay, isRetryRequested: true }))).toBe(
    'waiting',
  );
});
