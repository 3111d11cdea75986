import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The last variant is the one that the steps of a test run in. */
const VARIANTS = [
  { name: 'ru-dark', language: 'ru', theme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'ru-small', language: 'ru', theme: 'light', viewport: { width: 360, height: 640 } },
  {
    name: 'en-light',
    language: 'system',
    theme: 'system',
    viewport: { width: 390, height: 844 },
  },
] as const;

const LAYOUT_DELAY_MS = 250;

/**
 * Checks the current state's accessibility. With `SCREENSHOT_DIRECTORY` set, also saves it in each
 * variant as `<screen>-<state>.<variant>.png`; `screen` has no hyphen.
 */
export async function captureState(page: Page, screen: string, state: string) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  for (const { name, language, theme, viewport } of directory ? VARIANTS : []) {
    await page.setViewportSize(viewport);
    await page.evaluate(
      (preferences) => window.rakurs.services.preferencesStore.setState(preferences),
      { language, theme },
    );
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: `${directory}/${screen}-${state}.${name}.png` });
  }
  await assertAccessible(page, `${screen}-${state}`);
}

async function assertAccessible(page: Page, stateName: string) {
  // That rule is about scrolling with a desktop keyboard, which no native scroll view needs.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect.soft(seriousViolations, stateName).toEqual([]);
}
