import { mkdirSync, readdirSync, rmSync } from 'node:fs';

import { FakeDriveAccount } from '../../dev/fakeDrive';
import {
  expect,
  expectText,
  getVisibleText,
  openApp,
  openTab,
  setConditions,
  test,
} from '../support/app';
import { captureState } from '../support/captureState';
import { SERVER_URLS } from '../support/environment';
import { openLinkedStation, seedInspection } from '../support/inspections';
import { createAdministrator } from '../support/server';

const PLATE = 'К482МН 799';

test('holds and failures on the phone', async ({ page }) => {
  await openLinkedStation(page, { conditions: { connection: 'none' } });
  await openTab(page, 'Queue');
  await expectText(page, 'Everything is uploaded');
  await captureState(page, 'queue', 'all-uploaded');

  await seedInspection(page, PLATE, 'accepted');
  await expectText(page, 'Offline');
  await captureState(page, 'queue', 'offline');

  await page.getByRole('switch').click();
  await setConditions(page, { connection: 'cellular' });
  await expectText(page, 'Waiting for Wi-Fi');
  await captureState(page, 'queue', 'wifi-hold');

  await page.evaluate(() => {
    window.rakurs.device.uploadFile = async ({ url, onProgress }) => {
      if (url.includes('entry-1')) return { status: 503, body: '' };
      onProgress(60_000);
      return new Promise(() => {});
    };
  });
  await setConditions(page, { connection: 'wifi' });
  await expectText(page, 'Upload interrupted');
  await captureState(page, 'queue', 'progress-and-backoff');
});

test('no cloud', async ({ page }) => {
  await openApp(page, { login: await createAdministrator() });
  await seedInspection(page, PLATE, 'accepted');
  await openTab(page, 'Queue');

  await expect(getVisibleText(page, 'On our server, waiting for the drive')).toHaveCount(8);
  await captureState(page, 'queue', 'no-cloud');
});

test('failed delivery', async ({ page }) => {
  const { drive } = await openLinkedStation(page);
  await drive.injectFault({ kind: 'full', pathContains: 'exit' });
  await seedInspection(page, PLATE, 'accepted');
  await openTab(page, 'Queue');

  await expectText(page, 'Error');
  await captureState(page, 'queue', 'failed');
});

test('a fault on the server', async ({ page }) => {
  const login = await createAdministrator();
  await openApp(page, { login });
  await seedInspection(page, PLATE, 'accepted');
  await openTab(page, 'Queue');
  await expect(getVisibleText(page, 'On our server, waiting for the drive')).toHaveCount(8);
  const directory = `.data/e2e/photos/originals/${login.account.station!.id}`;
  const unreadablePath = `${directory}/${readdirSync(directory)[0]}`;
  rmSync(unreadablePath);
  mkdirSync(unreadablePath);

  await new FakeDriveAccount(SERVER_URLS, 'yandex').linkStation(login);

  await expectText(page, 'A fault on our server');
  await captureState(page, 'queue', 'server-error');
});
