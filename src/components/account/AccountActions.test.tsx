import { screen } from 'expo-router/testing-library';

import { buildAccount } from '../../testing/accounts';
import { fillField, pressButton } from '../../testing/actions';
import { buildUnsentInspection, storeInspections } from '../../testing/inspections';
import { renderApp } from '../../testing/renderApp';
import { createProblemResponse, type Routes } from '../../testing/stubServer';
import { createTestDevice } from '../../testing/testDevice';

const STATION_DELETION_ROUTES: Routes = {
  'GET /account/deletion': () => ({ undeliveredPhotoCount: 11 }),
  'POST /account/deletion': async (request) =>
    (await request.json()).stationName === 'ПТО Северный'
      ? undefined
      : createProblemResponse(400, 'stationNameMismatch'),
};

async function openDeletionSheet(routes: Routes, account = buildAccount()) {
  const app = await renderApp({ url: account.station ? '/settings' : '/', account, routes });
  await pressButton('Request account deletion');
  return app;
}

test('sign-out works without a server', async () => {
  const { router, device } = await renderApp({ url: '/settings' });
  await pressButton('Sign out');
  await screen.findByText('Sign out?');

  await pressButton('Sign out');

  expect(router.getPathname()).toBe('/sign-in');
  expect(await device.tokenStore.readToken()).toBeNull();
});

test.each([
  ['an expert', buildAccount({ user: { role: 'expert' } })],
  ['a user without a station', buildAccount({ station: null })],
])('%s is signed out after deleting their account', async (_, account) => {
  const { router, requestLog } = await openDeletionSheet(
    { 'POST /account/deletion': () => {} },
    account,
  );

  await pressButton('Delete account');

  expect(requestLog).toContain('POST /account/deletion');
  expect(router.getPathname()).toBe('/sign-in');
});

test('a failed deletion keeps the session', async () => {
  const { router } = await openDeletionSheet({}, buildAccount({ user: { role: 'expert' } }));

  await pressButton('Delete account');

  expect(await screen.findByText(/^Cannot reach the server/)).toBeOnTheScreen();
  expect(router.getPathname()).toBe('/settings');
});

test('station deletion counts the undelivered photos', async () => {
  await openDeletionSheet(STATION_DELETION_ROUTES);

  expect(await screen.findByText('11 photos have not reached the drive')).toBeOnTheScreen();
});

test('station deletion says when the count is unavailable', async () => {
  await openDeletionSheet({});

  expect(await screen.findByText(/^Could not check for photos/)).toBeOnTheScreen();
});

test.each([
  ['ПТО Южный', /^The name does not match/],
  ['ПТО Северный', 'Get code'],
])('station deletion with the name %j shows %s', async (typedName, expectedText) => {
  await openDeletionSheet(STATION_DELETION_ROUTES);
  await screen.findByText(/^11 photos/);
  fillField('Station name', typedName);

  await pressButton('Delete account and station');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('sign-out warns about unsent photos', async () => {
  const device = createTestDevice();
  await storeInspections(device, [buildUnsentInspection()]);
  await renderApp({ url: '/settings', device });

  await pressButton('Sign out');

  expect(screen.getByText('8 photos have not reached the drive')).toBeOnTheScreen();
});
