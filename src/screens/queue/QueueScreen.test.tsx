import { act, screen } from 'expo-router/testing-library';
import { unzipSync } from 'fflate';

import { Services } from '../../services/Services';
import { buildAccount } from '../../testing/accounts';
import { pressButton } from '../../testing/actions';
import {
  buildDraft,
  buildPhotos,
  buildSentInspection,
  captureDraft,
} from '../../testing/inspections';
import { renderInspections } from '../../testing/renderInspections';
import { createTestDevice } from '../../testing/testDevice';

const url = '/queue';

test('each photo says whether it is on the phone or on the server', async () => {
  const photos = [
    ...buildPhotos({ state: 'stored' }, 3),
    ...buildPhotos({ state: 'receiving' }).slice(3),
  ];

  await renderInspections([buildSentInspection({ photos })], { url });

  expect(screen.getAllByText('On our server, waiting for the drive')).toHaveLength(3);
  expect(screen.getAllByText(/^On this phone/)).toHaveLength(5);
});

test('a delayed delivery shows its attempts and the next one in station time', async () => {
  const deliveryDelay = {
    reason: 'driveUnavailable',
    attempts: 2,
    nextAttemptAt: '2027-01-09T11:40:00Z',
  } as const;

  await renderInspections([buildSentInspection({ deliveryDelay })], { url });

  expect(screen.getByText(/2 failed attempts, next at 14:40/)).toBeOnTheScreen();
});

test.each([
  ['their author, whose account was deleted with it', 'admin@example.com', 1],
  ['no other user', 'other@example.com', 0],
])('photos of a deleted station are offered to %s', async (_user, authorEmail, expectedCount) => {
  const photos = buildPhotos({ authorId: 'deleted-user', authorEmail }, 2);

  await renderInspections([buildDraft({ stationId: 'deleted-station', photos })], { url });

  expect(screen.queryAllByText('2 photos not uploaded')).toHaveLength(expectedCount);
});

test('photos taken for a previous station can be shared as an archive', async () => {
  const device = createTestDevice();
  const earlierServices = new Services(device);
  await earlierServices.session.signIn(
    'token',
    buildAccount({ station: { id: 'previous-station' } }),
  );
  await captureDraft(earlierServices, 2);
  await renderInspections([], { url, device });
  const sharedBytes = new Promise<Uint8Array>((resolve) =>
    device.shareFile.mockImplementation(async (_name, bytes) => resolve(bytes)),
  );

  await pressButton(/Share the photos/);

  expect(Object.keys(unzipSync(await act(() => sharedBytes)))).toEqual([
    expect.stringMatching(/_entry_01_v1\.jpg$/),
    expect.stringMatching(/_entry_02_v1\.jpg$/),
  ]);
});
