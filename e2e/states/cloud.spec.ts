import type { Page } from '@playwright/test';

import { FakeDriveAccount } from '../../dev/fakeDrive';
import { expect, getVisibleText, openApp, setConditions, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';
import { answerConsent, openConsentPage } from '../support/consent';
import { SERVER_URLS } from '../support/environment';
import { createAdministrator } from '../support/server';

const path = '/cloud-link';
const SETTINGS_URL = `${SERVER_URLS.apiUrl}/cloud`;

async function captureWithText(page: Page, state: string, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureState(page, 'cloud', state);
}

test('cloud: attempts to link', async ({ page }) => {
  await openApp(page, { login: await createAdministrator(), path });
  await captureWithText(page, 'not-linked', 'Where should photos go?');

  const popup = await openConsentPage(page, 'Link Yandex Disk');
  await captureWithText(page, 'waiting', 'Waiting for your permission');

  await popup.close();
  await captureWithText(page, 'cancelled', 'Linking cancelled');

  await answerConsent(await openConsentPage(page, 'Link Yandex Disk'), 'Deny');
  await captureWithText(page, 'denied', 'Access not allowed');

  await answerConsent(
    await openConsentPage(page, 'Link Google Drive'),
    'Continue without Drive access',
  );
  await captureWithText(page, 'missing-scope', /tick every permission/);
});

test('cloud: a linked drive', async ({ page }) => {
  const login = await createAdministrator();
  const drive = await new FakeDriveAccount(SERVER_URLS, 'yandex').linkStation(login);
  await openApp(page, { login, path });
  await captureWithText(page, 'linked', 'Linked');

  await tapButton(page, 'Change drive');
  await captureWithText(page, 'change-drive', 'Link Google Drive');
  await tapButton(page, 'Close');

  await tapButton(page, /Root folder/);
  await captureWithText(page, 'root-directory', 'Folder name');

  await page.getByLabel('Folder name').fill('Осмотры/2027');
  await tapButton(page, 'Save');
  await captureWithText(page, 'root-directory-invalid', /no slash or colon/);

  await drive.injectFault({ kind: 'serverError' });
  await page.reload();
  await captureWithText(page, 'drive-down', /drive is not answering/);

  await drive.revokeTokens();
  await page.reload();
  await captureWithText(page, 'relink', 'Relink cloud');
});

test('cloud: a full drive', async ({ page }) => {
  const login = await createAdministrator();
  await new FakeDriveAccount(
    SERVER_URLS,
    'google',
    'inspection.station.north.office@example.com',
  ).linkStation(login);
  const { data } = await login.client.GET('/cloud');
  // Filling the fake would take 15 GB of memory.
  const space = { usedBytes: 15 * 1024 ** 3, totalBytes: 15 * 1024 ** 3 };
  const json = { ...data, link: { ...data!.link, state: 'full', space } };
  await page.route(SETTINGS_URL, (route) => route.fulfill({ json }));

  await openApp(page, { login, path });

  await captureWithText(page, 'full', 'Cloud full');
});

test('cloud: loading, failed and offline', async ({ page }) => {
  await page.route(SETTINGS_URL, () => {});
  await openApp(page, { login: await createAdministrator(), path });
  await captureWithText(page, 'loading', 'Skip');

  await page.route(SETTINGS_URL, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await captureWithText(page, 'error', 'Could not load');

  await page.route(SETTINGS_URL, (route) => route.abort());
  await setConditions(page, { connection: 'none' });
  await tapButton(page, 'Retry');
  await captureWithText(page, 'offline', /Cannot reach the server/);
});
