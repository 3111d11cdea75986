import { setStringAsync } from 'expo-clipboard';
import { fireEvent, screen } from 'expo-router/testing-library';

import { parseInviteCode } from '../../domain/credentials';
import { buildAccount } from '../../testing/accounts';
import { pressButton } from '../../testing/actions';
import { buildUnsentInspection, storeInspections } from '../../testing/inspections';
import { renderApp } from '../../testing/renderApp';
import type { Routes } from '../../testing/stubServer';
import { createTestDevice } from '../../testing/testDevice';
import { darkPalette } from '../../theme';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const EXPERT = { id: 'user-2', email: 'expert@example.com' };

function renderSettings(routes: Routes = {}, account = buildAccount()) {
  return renderApp({ url: '/settings', routes, account });
}

test('an expert has no cloud link or team management', async () => {
  await renderSettings(
    {},
    buildAccount({ user: { role: 'expert' }, station: { inviteCode: null } }),
  );

  expect(await screen.findByText('Expert')).toBeOnTheScreen();
  expect(screen.queryByText('Cloud drive')).toBeNull();
  expect(screen.queryByText('Team')).toBeNull();
});

test.each([
  [{ cloudProvider: null, cloudState: null }, 'No cloud linked'],
  [{ cloudProvider: 'yandex', cloudState: 'relinkRequired' }, 'Yandex Disk · Relink cloud'],
  [{ cloudProvider: 'google', cloudState: 'full' }, 'Google Drive · Cloud full'],
] as const)('the cloud row describes %j', async (station, expectedText) => {
  await renderSettings({}, buildAccount({ station }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('copies the invite code', async () => {
  await renderSettings();

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('K7M4X9PA');
});

test('the shared invitation can be pasted as an invite code', async () => {
  const { device } = await renderSettings();

  await pressButton('Share');

  expect(parseInviteCode(device.shareText.mock.lastCall![0])).toBe('K7M4X9PA');
});

test('shows the new invite code after a confirmed regeneration', async () => {
  await renderSettings({
    'POST /station/invite-code': () => buildAccount({ station: { inviteCode: 'H3W9TC4D' } }),
  });
  await pressButton('Change the code');
  await screen.findByText('Change the invite code?');

  await pressButton('Change the code');

  expect(await screen.findByText('H3W9 TC4D')).toBeOnTheScreen();
});

test('a removed expert leaves the list', async () => {
  let experts = [EXPERT];
  await renderSettings({
    'GET /station/experts': () => experts,
    'DELETE /station/experts/user-2': () => {
      experts = [];
      return buildAccount();
    },
  });
  await pressButton('Remove expert@example.com');

  await pressButton('Remove expert');

  expect(await screen.findByText('No experts yet')).toBeOnTheScreen();
});

test('a failed removal is shown in its sheet', async () => {
  await renderSettings({ 'GET /station/experts': () => [EXPERT] });
  await pressButton('Remove expert@example.com');

  await pressButton('Remove expert');

  expect(await screen.findByText(/^Cannot reach the server/)).toBeOnTheScreen();
});

test('the list of experts loads after a retry', async () => {
  const routes: Routes = {};
  await renderSettings(routes);
  await screen.findByText('Could not load the experts');
  routes['GET /station/experts'] = () => [EXPERT];

  await pressButton(/Retry/);

  expect(await screen.findByText(EXPERT.email)).toBeOnTheScreen();
});

test('the theme applies at once', async () => {
  await renderSettings();

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkPalette.text,
  });
});

test('the theme also applies to the keyboard and system dialogs', async () => {
  const { device } = await renderSettings();

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(device.setNativeTheme).toHaveBeenLastCalledWith('dark');
});

test('the language applies at once', async () => {
  await renderSettings();

  fireEvent.press(await screen.findByRole('radio', { name: 'Русский' }));

  expect(await screen.findByRole('heading', { name: 'Настройки' })).toBeOnTheScreen();
});

test('shows the size of the photos on the phone', async () => {
  const device = createTestDevice();
  await storeInspections(device, [buildUnsentInspection()]);

  await renderApp({ url: '/settings', device });

  expect(await screen.findByText('3.4 MB')).toBeOnTheScreen();
});
