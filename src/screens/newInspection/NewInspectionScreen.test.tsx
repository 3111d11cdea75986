import { screen } from 'expo-router/testing-library';

import { advanceTime, fillField, pressButton } from '../../testing/actions';
import { buildDraft } from '../../testing/inspections';
import { renderInspections } from '../../testing/renderInspections';
import { createTestDevice } from '../../testing/testDevice';
import { DAY_MS } from '../../testing/TestPhone';

const url = '/new-inspection';

test('Start saves a draft with the station’s point and opens the first slot', async () => {
  const { services } = await renderInspections([], { url });

  fillField('Plate', 'a123bc-77');
  fillField('Note (optional)', ' Повторный осмотр ');
  await pressButton('Start');

  expect(await screen.findByText('Entry: front, plate visible')).toBeOnTheScreen();
  expect([...services.repository.getInspections().values()]).toMatchObject([
    { plate: 'А123ВС 77', note: 'Повторный осмотр', lat: 55.879412, lon: 37.545108 },
  ]);
});

test('an invalid plate names the cause and starts nothing', async () => {
  const { services } = await renderInspections([], { url });

  fillField('Plate', 'А123/77');
  await pressButton('Start');

  expect(screen.getByText('Use only letters, digits and spaces')).toBeOnTheScreen();
  expect(services.repository.getInspections().size).toBe(0);
});

test.each([
  ['today', 0, 1],
  ['yesterday', DAY_MS, 0],
])('the duplicate hint for the same plate %s', async (_day, ageMs, expectedCount) => {
  await renderInspections(
    [buildDraft({ entryStartedAt: new Date(Date.now() - ageMs).toISOString() })],
    { url },
  );

  fillField('Plate', 'a123bc77');

  expect(screen.queryAllByText(/already came in today/)).toHaveLength(expectedCount);
});

test('a position that arrives after Start is still recorded', async () => {
  const device = createTestDevice();
  const fix = { lat: 55.889412, lon: 37.545108, accuracyMeters: 12 };
  device.location.getFix.mockImplementation(
    () =>
      new Promise((resolve) => setTimeout(() => resolve({ ...fix, timestamp: Date.now() }), 5000)),
  );
  const { services } = await renderInspections([], { url, device });

  fillField('Plate', 'А123ВС77');
  await pressButton('Start');
  await advanceTime(5000);

  expect([...services.repository.getInspections().values()]).toMatchObject([
    { distanceMeters: 1100 },
  ]);
});

test('denied location is not asked for again', async () => {
  const device = createTestDevice();
  device.location.permission.getStatus.mockResolvedValue('denied');

  await renderInspections([], { url, device });

  expect(device.location.permission.request).not.toHaveBeenCalled();
});

test.each([
  [199, 1],
  [200, 0],
])('%d MB of free space give %d storage warnings', async (megabytes, expectedCount) => {
  const device = createTestDevice();
  device.files.getFreeByteCount = () => megabytes * 1024 ** 2;

  await renderInspections([], { url, device });

  expect(screen.queryAllByText('Phone storage is low')).toHaveLength(expectedCount);
});
