import type { Page } from '@playwright/test';

import { expect, getVisibleText, tapButton } from './app';

/** Starts an inspection from the Log, and keeps its first photo. */
export async function keepFirstPhoto(page: Page) {
  await tapButton(page, 'New inspection');
  await page.getByRole('textbox', { name: /plate/i }).fill('А123ВС 77');
  await tapButton(page, 'Start');
  await tapButton(page, 'Take photo');
  await tapButton(page, 'Keep');
  await expect(getVisibleText(page, /^Entry: rear/)).toBeVisible();
}
