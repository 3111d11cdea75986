import type { Page } from '@playwright/test';

/** Leaves matching requests unanswered. Returns a function that makes them, and later ones, fail. */
export async function holdRequests(page: Page, url: RegExp) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, (route) => failure.then(() => route.abort()));
  return failRequests;
}
