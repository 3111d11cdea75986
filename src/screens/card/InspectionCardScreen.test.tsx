import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { buildAccount } from '../../testing/accounts';
import { pressButton } from '../../testing/actions';
import {
  buildDraft,
  buildPhotos,
  buildUnsentInspection,
  buildUploadedInspection,
} from '../../testing/inspections';
import { renderInspections } from '../../testing/renderInspections';

const url = '/inspections/inspection-1';

test('Accept works offline, and sends no request', async () => {
  const { requestLog } = await renderInspections([buildDraft({ photos: buildPhotos() })], { url });

  await pressButton('Accept inspection');

  expect(screen.getByText('Waiting')).toBeOnTheScreen();
  expect(requestLog).toEqual([]);
});

test('a failed Accept says so, and the inspection stays a draft', async () => {
  const { device } = await renderInspections([buildDraft({ photos: buildPhotos() })], { url });
  device.files.writeFile = () => Promise.reject(new Error('ENOSPC'));

  await pressButton('Accept inspection');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});

test('times are the station’s, also across midnight', async () => {
  const times = {
    utcOffsetMinutes: 600,
    entryStartedAt: '2027-01-09T13:59:00Z',
    exitFinishedAt: '2027-01-09T14:20:00Z',
  };

  await renderInspections([buildUnsentInspection(times)], { url });

  expect(screen.getByText('23:59 9 Jan')).toBeOnTheScreen();
  expect(screen.getByText('00:20 10 Jan')).toBeOnTheScreen();
});

test('an uploaded inspection opens its directory on the drive', async () => {
  await renderInspections([buildUploadedInspection()], { url });

  await pressButton('Open in Yandex Disk');

  expect(Linking.openURL).toHaveBeenCalledWith('https://disk.example/inspection');
});

test('deleting a draft deletes its photos and returns to the Log', async () => {
  const { device, router } = await renderInspections([buildDraft({ photos: buildPhotos({}, 2) })], {
    url,
  });

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await device.files.listFileNames('photos')).toEqual([]);
  expect(router.getPathname()).toBe('/');
});

test('a failed deletion says so, and keeps the photos', async () => {
  const { device } = await renderInspections([buildDraft({ photos: buildPhotos({}, 2) })], { url });
  device.files.writeFile = () => Promise.reject(new Error('ENOSPC'));

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await screen.findByText(/^Could not save/)).toBeOnTheScreen();
  expect(await device.files.listFileNames('photos')).toHaveLength(2);
});

test.each([
  ['their own draft', buildDraft(), 1],
  ['a colleague’s draft', buildDraft({ expertId: 'user-2' }), 0],
  ['an accepted inspection', buildUnsentInspection(), 0],
])('an expert’s right to delete %s', async (_subject, inspection, expectedButtonCount) => {
  await renderInspections([inspection], {
    url,
    account: buildAccount({ user: { role: 'expert' } }),
  });

  expect(screen.queryAllByRole('button', { name: /^Delete/ })).toHaveLength(expectedButtonCount);
});
