import { FakeDriveAccount } from '../dev/fakeDrive';
import { expect, expectText, openApp, tapButton, test } from './support/app';
import { answerConsent, openConsentPage } from './support/consent';
import { SERVER_URLS } from './support/environment';
import { createAdministrator } from './support/server';

const path = '/cloud-link';

for (const [providerName, accountLabel] of [
  ['Yandex Disk', 'station'],
  ['Google Drive', 'station@example.com'],
] as const) {
  test(`links ${providerName} through its consent page`, async ({ page }) => {
    await openApp(page, { login: await createAdministrator(), path });

    await answerConsent(await openConsentPage(page, `Link ${providerName}`), 'Allow');

    await expectText(page, accountLabel);
    await expectText(page, '10 GB free of 10 GB');
  });
}

test('denied consent leaves the station without a link', async ({ page }) => {
  const login = await createAdministrator();
  await openApp(page, { login, path });

  await answerConsent(await openConsentPage(page, 'Link Yandex Disk'), 'Deny');

  await expectText(page, 'Access not allowed');
  expect((await login.client.GET('/cloud')).data!.link).toBeNull();
});

test('relinks a drive whose access was revoked', async ({ page }) => {
  const login = await createAdministrator();
  const drive = await new FakeDriveAccount(SERVER_URLS, 'yandex').linkStation(login);
  await drive.revokeTokens();
  await openApp(page, { login, path });

  await answerConsent(await openConsentPage(page, 'Relink Yandex Disk'), 'Allow', drive.name);

  await expectText(page, 'Linked');
});

test('changes to the other provider', async ({ page }) => {
  const login = await createAdministrator();
  await new FakeDriveAccount(SERVER_URLS, 'yandex').linkStation(login);
  await openApp(page, { login, path });

  await tapButton(page, 'Change drive');
  await answerConsent(await openConsentPage(page, 'Link Google Drive'), 'Allow');

  await expectText(page, 'Open in Google Drive');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a changed root directory appears in the real path', async ({ page }) => {
  const login = await createAdministrator();
  await new FakeDriveAccount(SERVER_URLS, 'yandex').linkStation(login);
  await openApp(page, { login, path });

  await tapButton(page, /Root folder/);
  await page.getByLabel('Folder name').fill(' Техосмотр 2027 ');
  await tapButton(page, 'Save');

  await expectText(page, 'Приложения / Rakurs / Техосмотр 2027');
});
