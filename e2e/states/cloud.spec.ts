import { FakeDriveAccount } from '../../dev/fakeDrive';
import { expectText, openApp, setConditions, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';
import { answerConsent, openConsentPage } from '../support/consent';
import { SERVER_URLS } from '../support/environment';
import { createAdministrator } from '../support/server';

const path = '/cloud-link';
const SETTINGS_URL = `${SERVER_URLS.apiUrl}/cloud`;

test('cloud: attempts to link', async ({ page }) => {
  await openApp(page, { login: await createAdministrator(), path });
  await expectText(page, 'Where should photos go?');
  await captureState(page, 'cloud', 'not-linked');

  const popup = await openConsentPage(page, 'Link Yandex Disk');
  await expectText(page, 'Waiting for your permission');
  await captureState(page, 'cloud', 'waiting');

  await popup.close();
  await expectText(page, 'Linking cancelled');
  await captureState(page, 'cloud', 'cancelled');

  await answerConsent(await openConsentPage(page, 'Link Yandex Disk'), 'Deny');
  await expectText(page, 'Access not allowed');
  await captureState(page, 'cloud', 'denied');

  await answerConsent(
    await openConsentPage(page, 'Link Google Drive'),
    'Continue without Drive access',
  );
  await expectText(page, /tick every permission/);
  await captureState(page, 'cloud', 'missing-scope');
});

test('cloud: a linked drive', async ({ page }) => {
  const login = await createAdministrator();
  const drive = await new FakeDriveAccount(SERVER_URLS, 'yandex').linkStation(login);
  await openApp(page, { login, path });
  await expectText(page, 'Linked');
  await captureState(page, 'cloud', 'linked');

  await tapButton(page, 'Change drive');
  await expectText(page, 'Link Google Drive');
  await captureState(page, 'cloud', 'change-drive');
  await tapButton(page, 'Close');

  await tapButton(page, /Root folder/);
  await expectText(page, 'Folder name');
  await captureState(page, 'cloud', 'root-directory');

  await page.getByLabel('Folder name').fill('Осмотры/2027');
  await tapButton(page, 'Save');
  await expectText(page, /no slash or colon/);
  await captureState(page, 'cloud', 'root-directory-invalid');

  await drive.injectFault({ kind: 'serverError' });
  await page.reload();
  await expectText(page, /drive is not answering/);
  await captureState(page, 'cloud', 'drive-down');

  await drive.revokeTokens();
  await page.reload();
  await expectText(page, 'Relink cloud');
  await captureState(page, 'cloud', 'relink');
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

  await expectText(page, 'Cloud full');
  await captureState(page, 'cloud', 'full');
});

test('cloud: loading, failed and offline', async ({ page }) => {
  await page.route(SETTINGS_URL, () => {});
  await openApp(page, { login: await createAdministrator(), path });
  await expectText(page, 'Skip');
  await captureState(page, 'cloud', 'loading');

  await page.route(SETTINGS_URL, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expectText(page, 'Could not load');
  await captureState(page, 'cloud', 'error');

  await page.route(SETTINGS_URL, (route) => route.abort());
  await setConditions(page, { connection: 'none' });
  await tapButton(page, 'Retry');
  await expectText(page, /Cannot reach the server/);
  await captureState(page, 'cloud', 'offline');
});
