import { test as base, expect, type Page } from '@playwright/test';

import type { Conditions } from '../../dev/browser/conditions';
import type { Login } from '../../dev/logins';

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the app. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

interface OpenOptions {
  login?: Login;
  conditions?: Partial<Conditions>;
  path?: string;
}

/** Starts the app on a simulated phone, signed in when `login` is given. */
export async function openApp(page: Page, { login, conditions, path = '/' }: OpenOptions = {}) {
  await page.goto('/');
  await page.waitForFunction(() => 'rakurs' in window);
  if (conditions) await setConditions(page, conditions);
  if (login) {
    const { token, account } = login;
    await page.evaluate(
      (session) => window.rakurs.services.session.signIn(session.token, session.account),
      { token, account },
    );
  }
  if (path === '/') return;
  await page.goto(path);
  await page.waitForFunction(() => 'rakurs' in window);
}

export function setConditions(page: Page, conditions: Partial<Conditions>) {
  return page.evaluate((changes) => window.rakurs.setConditions(changes), conditions);
}

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Log' | 'Queue' | 'Subscription' | 'Settings') {
  return page.getByRole('tab', { name }).click();
}

/** Finds text on the current screen; the screens below it stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(getVisibleText(page, text).first()).toBeVisible();
}
