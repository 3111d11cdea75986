import { fireEvent, screen } from 'expo-router/testing-library';

import { buildAccount } from '../../testing/accounts';
import { advanceTime, fillField, pressButton } from '../../testing/actions';
import {
  buildDraft,
  buildPhotos,
  buildUnsentInspection,
  buildUploadedInspection,
  convertToRemote,
} from '../../testing/inspections';
import { renderInspections } from '../../testing/renderInspections';

const INSPECTIONS = [
  buildUploadedInspection({
    id: 'uploaded',
    plate: 'О615РУ 197',
    entryStartedAt: '2027-01-09T08:00:00Z',
  }),
  buildUnsentInspection({
    id: 'waiting',
    plate: 'К482МН 799',
    entryStartedAt: '2027-01-09T09:00:00Z',
  }),
  buildDraft({ id: 'draft', entryStartedAt: '2027-01-09T07:00:00Z', photos: buildPhotos({}, 4) }),
];
const ENDED_ACCOUNT = buildAccount({ station: { trialEndsAt: '2020-01-01T00:00:00Z' } });

function listPlates() {
  return screen
    .queryAllByLabelText(/^Plate/)
    .map((badge) => badge.props['aria-label'].slice('Plate '.length));
}

test('drafts come first, then the newest inspection', async () => {
  await renderInspections(INSPECTIONS);

  expect(listPlates()).toEqual(['А123ВС 77', 'К482МН 799', 'О615РУ 197']);
});

test('a filter chip shows its count and narrows the list', async () => {
  await renderInspections(INSPECTIONS);

  fireEvent.press(screen.getByRole('radio', { name: 'Waiting 1' }));

  expect(listPlates()).toEqual(['К482МН 799']);
});

test('search finds a Cyrillic plate typed in Latin letters', async () => {
  await renderInspections(INSPECTIONS);

  fillField('Search by plate', '615 py');
  await advanceTime(200);

  expect(listPlates()).toEqual(['О615РУ 197']);
});

test('the offline banner counts the photos that wait on the phone', async () => {
  await renderInspections(INSPECTIONS);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('12 photos waiting on this phone')).toBeOnTheScreen();
});

test('a draft’s action opens the camera at its next slot', async () => {
  await renderInspections(INSPECTIONS);

  await pressButton('Shoot exit');

  expect(await screen.findByText('Exit: front, plate visible')).toBeOnTheScreen();
});

test('after the trial, New inspection leads to renewal', async () => {
  const { router } = await renderInspections(INSPECTIONS, { account: ENDED_ACCOUNT });

  await pressButton('New inspection');
  await pressButton('Renew');

  expect(router.getPathname()).toBe('/subscription');
});

test('after the trial, a link cannot open New inspection', async () => {
  await renderInspections(INSPECTIONS, { account: ENDED_ACCOUNT, url: '/new-inspection' });

  expect(screen.getByRole('heading', { name: 'Log' })).toBeOnTheScreen();
});

test('the end of a full cache continues with older inspections from the server', async () => {
  const cached = Array.from({ length: 1000 }, (_, index) =>
    buildUploadedInspection({ id: `cached-${index}` }),
  );
  const older = convertToRemote(
    buildUploadedInspection({ id: 'older', entryStartedAt: '2026-01-09T08:00:00Z' }),
  );
  const { services } = await renderInspections(cached, {
    routes: {
      'GET /inspections': ({ url }) => ({
        items: url.includes('before=cached-999') ? [older] : [],
        hasMore: false,
        changeCursor: 1,
      }),
    },
  });

  fireEvent(screen.getByLabelText('Search by plate'), 'endReached');
  await advanceTime();

  expect(services.repository.getInspections().has('older')).toBe(true);
});
