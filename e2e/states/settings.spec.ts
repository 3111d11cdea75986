import { expect, getVisibleText, openApp, openTab, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';
import { seedInspection } from '../support/inspections';
import { createAdministrator, createExpert } from '../support/server';

test('settings of an administrator', async ({ page }) => {
  await openApp(page, { login: await createAdministrator(), path: '/settings' });
  await expect(getVisibleText(page, 'No experts yet')).toBeVisible();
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
  await expect(getVisibleText(page, expert.account.user.email)).toBeVisible();
  await captureState(page, 'settings', 'administrator');

  await tapButton(page, 'Change the code');
  await expect(getVisibleText(page, 'Change the invite code?')).toBeVisible();
  await captureState(page, 'settings', 'regenerate-code');

  await tapButton(page, 'Cancel');
  await tapButton(page, `Remove ${expert.account.user.email}`);
  await expect(getVisibleText(page, 'Remove this expert?')).toBeVisible();
  await captureState(page, 'settings', 'remove-expert');
});

test('team without a server', async ({ page }) => {
  await page.route('**/station/experts', (route) => route.abort());
  await openApp(page, { login: await createAdministrator(), path: '/settings' });
  await expect(getVisibleText(page, 'Could not load the experts')).toBeVisible();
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
  await expect(getVisibleText(page, '2 photos have not reached the drive')).toBeVisible();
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
  await expect(getVisibleText(page, 'Expert')).toBeVisible();
  await captureState(page, 'settings', 'expert');

  await tapButton(page, 'Request account deletion');
  await expect(getVisibleText(page, 'Delete your account?')).toBeVisible();
  await captureState(page, 'settings', 'delete-expert');

  await tapButton(page, 'Cancel');
  await tapButton(page, /ПТО «Северный»/);
  await expect(getVisibleText(page, /^Only the administrator/)).toBeVisible();
  await captureState(page, 'settings', 'station-summary');
});
