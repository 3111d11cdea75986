import type { Page } from '@playwright/test';

import { readSignInCode } from '../../dev/logins';
import { expect, tapButton } from './app';
import { SERVER_URLS } from './environment';

export function getCodeCells(page: Page) {
  return page.getByLabel('Digit of the code');
}

export async function submitEmail(page: Page, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByRole('checkbox').check();
  await tapButton(page, 'Get code');
}

/** Requests a code on the sign-in screen, and reads it from the development mailbox. */
export async function receiveCode(page: Page, email: string) {
  await submitEmail(page, email);
  await expect(getCodeCells(page).first()).toBeFocused();
  return readSignInCode(SERVER_URLS, email);
}

export async function completeSignIn(page: Page, email: string) {
  await page.keyboard.type(await receiveCode(page, email));
}
