import {
  expect,
  expectText,
  getVisibleText,
  openApp,
  openTab,
  tapButton,
  test,
} from '../support/app';
import { captureState } from '../support/captureState';
import { seedInspection } from '../support/inspections';
import { createAdministrator, createExpert } from '../support/server';

test('settings of an administrator', async ({ page }) => {
  await openApp(page, { login: await createAdministrator(), path: '/settings' });
  await expectText(page, 'No experts yet');
  await captureState(page, 'settings', 'no-experts');

  await getVisibleText(page, /^Rakurs, version \d/).scrollIntoViewIfNeeded();
  await captureState(page, 'settings', 'preferences');

  await tapButton(page, /ПТО «Северный»/);
  await expect(page.getByLabel('Station name')).toBeVisible();
  await captureState(page, 'settings', 'station-form');
});

test('team', async ({ page }) => {
  const login = await createAdministrator();
  const [expert] = await Promise.all([createExpert(login), createExpert(login)]);
  await openApp(page, { login, path: '/settings' });
  await expectText(page, expert.account.user.email);
  await captureState(page, 'settings', 'administrator');

  await tapButton(page, 'Change the code');
  await expectText(page, 'Change the invite code?');
  await captureState(page, 'settings', 'regenerate-code');

  await tapButton(page, 'Cancel');
  await tapButton(page, `Remove ${expert.account.user.email}`);
  await expectText(page, 'Remove this expert?');
  await captureState(page, 'settings', 'remove-expert');
});

test('team without a server', async ({ page }) => {
  await page.route('**/station/experts', (route) => route.abort());
  await openApp(page, { login: await createAdministrator(), path: '/settings' });
  await expectText(page, 'Could not load the experts');
  await captureState(page, 'settings', 'experts-error');

  await page.route('**/station/experts', () => {});
  await tapButton(page, /Retry/);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'settings', 'experts-loading');
});

test('sign-out and deletion with unsent photos', async ({ page }) => {
  await page.route('**/photos/*', (route) => route.abort());
  await openApp(page, { login: await createAdministrator() });
  await seedInspection(page, 'А123ВС 77', 2);
  await openTab(page, 'Settings');

  await tapButton(page, 'Sign out');
  await expectText(page, '2 photos have not reached the drive');
  await captureState(page, 'settings', 'sign-out');

  await tapButton(page, 'Cancel');
  await tapButton(page, 'Request account deletion');
  await expect(page.getByRole('button', { name: 'Delete account and station' })).toBeEnabled();
  await captureState(page, 'settings', 'delete-station');
});

test('settings of an expert', async ({ page }) => {
  await openApp(page, {
    login: await createExpert(await createAdministrator()),
    path: '/settings',
  });
  await expectText(page, 'Expert');
  await captureState(page, 'settings', 'expert');

  await tapButton(page, 'Request account deletion');
  await expectText(page, 'Delete your account?');
  await captureState(page, 'settings', 'delete-expert');

  await tapButton(page, 'Cancel');
  await tapButton(page, /ПТО «Северный»/);
  await expectText(page, /^Only the administrator/);
  await captureState(page, 'settings', 'station-summary');
});
