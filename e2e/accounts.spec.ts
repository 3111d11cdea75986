import {
  expect,
  expectText,
  getVisibleText,
  openApp,
  openTab,
  tapButton,
  test,
} from './support/app';
import { shootPhotos, startInspection } from './support/inspections';
import { createAddress, createAdministrator, createExpert } from './support/server';
import { completeSignIn, receiveCode } from './support/signIn';

test('acceptance 1: a new station has an empty log and 30 trial days', async ({ page }) => {
  await openApp(page);
  await completeSignIn(page, createAddress('admin'));

  await tapButton(page, /Create a station/);
  await page.getByLabel('Station name').fill('ПТО «Восточный»');
  await page.getByRole('img', { name: 'Map with the station pin' }).click();
  await expect(page.getByLabel('Coordinates')).not.toBeEmpty();
  await tapButton(page, 'Create station');
  await tapButton(page, /^Skip/);

  await expectText(page, 'No inspections yet');
  await expect(page.getByRole('button', { name: 'New inspection' })).toBeVisible();
  await openTab(page, 'Subscription');
  await expectText(page, '30');
});

test('acceptance 10: an expert who joined has no management settings, and can capture', async ({
  page,
}) => {
  const { inviteCode } = (await createAdministrator()).account.station!;
  await openApp(page);
  await completeSignIn(page, createAddress('expert'));
  await tapButton(page, /Join with an invite code/);
  await page.getByLabel('Invite code').fill(` ${inviteCode!.toLowerCase()} `);
  await tapButton(page, 'Join station');

  await openTab(page, 'Settings');

  await expectText(page, 'Expert');
  await expect(getVisibleText(page, /Cloud drive|Team/)).toHaveCount(0);
  await openTab(page, 'Log');
  await startInspection(page, 'А123ВС 77');
  await shootPhotos(page, 1);
  await expectText(page, /^Entry: rear/);
});

test('a pasted code signs a member in to the log', async ({ page }) => {
  const { email } = (await createAdministrator()).account.user;
  await openApp(page);

  await page.keyboard.insertText(`${await receiveCode(page, email)} `);

  await expect(page.getByRole('heading', { name: 'Log' })).toBeVisible();
});

test('an address with a plus sign and a Cyrillic domain signs in', async ({ page }) => {
  const email = `admin+${Date.now()}@пример.рф`;
  await openApp(page);

  await completeSignIn(page, email);

  await expect(page.getByRole('heading', { name: 'Your station' })).toBeVisible();
  await expectText(page, email);
});

test('removal signs the expert out at once', async ({ page, browser }) => {
  const administrator = await createAdministrator();
  const expert = await createExpert(administrator);
  const expertPage = await browser.newPage();
  await openApp(expertPage, { login: expert, path: '/settings' });
  await openApp(page, { login: administrator, path: '/settings' });

  await tapButton(page, `Remove ${expert.account.user.email}`);
  await tapButton(page, 'Remove expert');

  await expectText(page, 'No experts yet');
  await expectText(expertPage, 'You were removed from the station');
  await expertPage.close();
});

test('the administrator edits the station', async ({ page }) => {
  const administrator = await createAdministrator();
  await openApp(page, { login: administrator, path: '/settings' });
  await tapButton(page, /ПТО «Северный»/);

  await page.getByLabel('Coordinates').fill('43,1155 131,8855');
  await tapButton(page, /Time zone/);
  await page.getByRole('radio', { name: 'Vladivostok' }).click();
  await tapButton(page, 'Save');

  await expectText(page, '43.115500, 131.885500');
  const { data } = await administrator.client.GET('/account');
  expect(data!.station!.utcOffsetMinutes).toBe(600);
});

test('a deleted administrator signs up as a new user', async ({ page }) => {
  const administrator = await createAdministrator();
  await openApp(page, { login: administrator, path: '/settings' });
  await tapButton(page, 'Request account deletion');
  await page.getByLabel('Station name').fill('пто северный');
  await tapButton(page, 'Delete account and station');

  await completeSignIn(page, administrator.account.user.email);

  await expect(page.getByRole('heading', { name: 'Your station' })).toBeVisible();
});
