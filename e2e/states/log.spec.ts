import type { Page } from '@playwright/test';

import { expect, expectText, openApp, setConditions, tapButton, test } from '../support/app';
import { insertUploadedInspections } from '../support/archive';
import { captureState } from '../support/captureState';
import { holdRequests } from '../support/holdRequests';
import { openLinkedStation, seedInspection } from '../support/inspections';
import { createAdministrator, createExpert, setTrialDaysLeft } from '../support/server';

function expectRow(page: Page, plate: string, status: string) {
  return expect(page.getByRole('button', { name: `Plate ${plate} ${status}` })).toBeVisible();
}

test('first load, and no cloud', async ({ page }) => {
  const failRequests = await holdRequests(page, /\/inspections$/);
  await openApp(page, { login: await createAdministrator() });
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureState(page, 'log', 'loading');

  failRequests();
  await expectText(page, 'Could not load older inspections');
  await captureState(page, 'log', 'load-failed');

  await page.unrouteAll();
  await page.reload();
  await expectText(page, 'No inspections yet');
  await captureState(page, 'log', 'no-cloud');
});

test('a working day', async ({ page }) => {
  const { drive } = await openLinkedStation(page);
  await expectText(page, 'No inspections yet');
  await captureState(page, 'log', 'empty');

  await seedInspection(page, 'О615РУ 197', 'accepted');
  await seedInspection(page, 'WI AB 12345', 'accepted');
  await expectRow(page, 'WI AB 12345', 'Uploaded');
  await drive.pauseRequests();
  await seedInspection(page, 'Е907ТХ 50', 'accepted');
  await seedInspection(page, 'А123ВС 77', 4);
  await expectRow(page, 'Е907ТХ 50', 'Uploading');
  await captureState(page, 'log', 'filled');

  await setConditions(page, { connection: 'none' });
  await seedInspection(page, 'К482МН 799', 'accepted');
  await expectRow(page, 'К482МН 799', 'Waiting');
  await captureState(page, 'log', 'offline');

  await drive.injectFault({ kind: 'full' });
  await drive.resumeRequests();
  await setConditions(page, { connection: 'wifi' });
  await expectRow(page, 'К482МН 799', 'Error');
  await expectText(page, 'Cloud full');
  await captureState(page, 'log', 'cloud-full');

  await page.getByLabel('Search by plate').fill('999');
  await expectText(page, 'Nothing found');
  await captureState(page, 'log', 'no-match');
});

test('relink needed', async ({ page }) => {
  const { drive } = await openLinkedStation(page);
  await drive.revokeTokens();
  await seedInspection(page, 'К482МН 799', 'accepted');

  await expectText(page, 'Relink cloud');
  await captureState(page, 'log', 'relink');
});

test('the end of the trial', async ({ page }) => {
  const { login } = await openLinkedStation(page);
  await seedInspection(page, 'О615РУ 197', 'accepted');
  setTrialDaysLeft(login, 3);
  await page.reload();
  await expectText(page, 'The trial ends in 3 days');
  await captureState(page, 'log', 'trial-reminder');

  setTrialDaysLeft(login, -1);
  await page.reload();
  await expectText(page, 'Read-only mode');
  await captureState(page, 'log', 'read-only');

  await tapButton(page, 'New inspection');
  await expectText(page, 'Not now');
  await captureState(page, 'log', 'renew-prompt');

  await openApp(page, { login: await createExpert(login) });
  await tapButton(page, 'New inspection');
  await expectText(page, /^Ask your administrator/);
  await captureState(page, 'log', 'renew-prompt-expert');
});

test('search beyond the cache', async ({ page }) => {
  const login = await createAdministrator();
  insertUploadedInspections(login, 1100);
  await openApp(page, { login });
  await page.waitForFunction(
    () => window.rakurs.services.repository.getInspections().size === 1000,
  );
  const failRequests = await holdRequests(page, /search=/);

  await page.getByLabel('Search by plate').fill('ab1099');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureState(page, 'log', 'loading-older');

  failRequests();
  await expectText(page, 'Could not load older inspections');
  await captureState(page, 'log', 'older-failed');

  await page.unrouteAll();
  await tapButton(page, /Retry$/);
  await expectRow(page, 'АВ1099 77', 'Uploaded');
});
