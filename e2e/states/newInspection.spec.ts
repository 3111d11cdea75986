import { expectText, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';
import { openLinkedStation, seedInspection } from '../support/inspections';

test('typing a plate', async ({ page }) => {
  const plateField = page.getByRole('textbox', { name: 'Plate', exact: true });
  await openLinkedStation(page);
  await seedInspection(page, 'А123ВС 77', 0);
  await tapButton(page, 'New inspection');
  await expectText(page, 'Start');
  await captureState(page, 'newInspection', 'empty');

  await plateField.fill('а1');
  await tapButton(page, 'Start');
  await expectText(page, 'Enter at least 4 characters');
  await captureState(page, 'newInspection', 'invalid-plate');

  await plateField.fill('a123bc77');
  await expectText(page, /^This plate already came in today/);
  await captureState(page, 'newInspection', 'duplicate');

  await plateField.fill('К482МН 799');
  await page.getByLabel('Note (optional)').fill('Повторный осмотр');
  await captureState(page, 'newInspection', 'filled');

  await tapButton(page, 'Back');
  await expectText(page, 'Leave without saving?');
  await captureState(page, 'newInspection', 'discard');
});

test('away from the station', async ({ page }) => {
  await openLinkedStation(page, {
    conditions: { fix: { lat: 55.9, lon: 37.545, accuracyMeters: 20 } },
  });
  await tapButton(page, 'New inspection');

  await expectText(page, 'You seem to be away from the station');
  await captureState(page, 'newInspection', 'away');
});

test('low storage', async ({ page }) => {
  await openLinkedStation(page, { conditions: { freeByteCount: 150e6 } });
  await tapButton(page, 'New inspection');

  await expectText(page, 'Phone storage is low');
  await captureState(page, 'newInspection', 'low-storage');
});

test('wrong clock', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 12 * 60_000);
  await openLinkedStation(page);
  await tapButton(page, 'New inspection');

  await expectText(page, 'The phone’s clock is wrong');
  await captureState(page, 'newInspection', 'wrong-clock');
});
