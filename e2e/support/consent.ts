import type { Page } from '@playwright/test';

import { tapButton } from './app';

export async function openConsentPage(page: Page, buttonName: string) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), tapButton(page, buttonName)]);
  return popup;
}

/** Without `accountName`, answers for the consent page's first account. */
export async function answerConsent(popup: Page, decision: string, accountName = '') {
  await popup.getByLabel('Another account').fill(accountName);
  await Promise.all([popup.waitForEvent('close'), tapButton(popup, decision)]);
}
