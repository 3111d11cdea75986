import type { Page } from '@playwright/test';

import { FakeDriveAccount } from '../../dev/fakeDrive';
import type { CloudProvider } from '../../src/api/types';
import { expect, openApp, tapButton } from './app';
import { SERVER_URLS } from './environment';
import { createAdministrator } from './server';

type OpenOptions = Omit<NonNullable<Parameters<typeof openApp>[1]>, 'login'> & {
  provider?: CloudProvider;
};

/** Opens the Log of a new station that is linked to a fake drive. */
export async function openLinkedStation(
  page: Page,
  { provider = 'yandex', ...options }: OpenOptions = {},
) {
  const login = await createAdministrator();
  const drive = await new FakeDriveAccount(SERVER_URLS, provider).linkStation(login);
  login.account = (await login.client.GET('/account')).data!;
  await openApp(page, { login, ...options });
  return { login, drive };
}

export async function startInspection(page: Page, plate: string) {
  await tapButton(page, 'New inspection');
  await expect(page.getByRole('textbox', { name: 'Plate', exact: true })).toBeFocused();
  await page.keyboard.insertText(plate);
  await tapButton(page, 'Start');
}

export async function shootPhotos(page: Page, count: number) {
  for (let index = 0; index < count; index++) {
    await tapButton(page, 'Take photo');
    await tapButton(page, 'Keep');
  }
}

/** Goes from the Log through all eight photos to the card. */
export async function shootInspection(page: Page, plate: string) {
  await startInspection(page, plate);
  await shootPhotos(page, 4);
  await tapButton(page, 'Shoot exit now');
  await shootPhotos(page, 4);
}

/** Creates an inspection through the app's services, where the screens are not the test's subject. */
export function seedInspection(
  page: Page,
  plate: string,
  stage: number | 'accepted',
  note: string | null = null,
) {
  return page.evaluate((options) => window.rakurs.addInspection(options), { plate, stage, note });
}

export async function openCard(page: Page, plate: string) {
  await page
    .getByRole('button', { name: `Plate ${plate}` })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Inspection', exact: true })).toBeVisible();
}
