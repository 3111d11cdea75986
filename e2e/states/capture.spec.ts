import { expectText, setConditions, tapButton, test } from '../support/app';
import { captureState } from '../support/captureState';
import { openLinkedStation, shootPhotos, startInspection } from '../support/inspections';

test('from the permission request to a working camera', async ({ page }) => {
  await openLinkedStation(page, {
    conditions: { cameraPermission: 'undetermined', camera: 'broken' },
  });
  await startInspection(page, 'А123ВС 77');
  await expectText(page, 'Allow the camera');
  await captureState(page, 'capture', 'permission-request');

  await tapButton(page, 'Continue');
  await expectText(page, 'The camera did not start');
  await captureState(page, 'capture', 'camera-error');

  await setConditions(page, { camera: 'starting' });
  await tapButton(page, 'Retry');
  await expectText(page, 'Starting the camera…');
  await captureState(page, 'capture', 'camera-starting');

  await setConditions(page, { cameraPermission: 'denied' });
  await page.reload();
  await expectText(page, 'No access to the camera');
  await captureState(page, 'capture', 'denied');
});

test('the entry phase', async ({ page }) => {
  await openLinkedStation(page);
  await startInspection(page, 'А123ВС 77');
  await expectText(page, 'Entry: front, plate visible');
  await captureState(page, 'capture', 'first-slot');

  await tapButton(page, 'Take photo');
  await expectText(page, 'Keep');
  await captureState(page, 'capture', 'preview');

  await tapButton(page, 'Keep');
  await shootPhotos(page, 1);
  await page.getByRole('switch', { name: 'Torch' }).click();
  await captureState(page, 'capture', 'third-slot');

  await page.getByRole('tab', { name: 'Entry, rear' }).click();
  await expectText(page, 'A new photo replaces the current one');
  await captureState(page, 'capture', 'retake');

  await shootPhotos(page, 3);
  await expectText(page, 'Entry is finished');
  await captureState(page, 'capture', 'entry-complete');
});

test('a phone held in landscape', async ({ page }) => {
  await openLinkedStation(page, { conditions: { rotationDegrees: 90 } });
  await startInspection(page, 'А123ВС 77');
  await shootPhotos(page, 2);

  await expectText(page, 'Entry: left side');
  await captureState(page, 'capture', 'landscape');
});

test('countdown', async ({ page }) => {
  await openLinkedStation(page);
  await startInspection(page, 'А123ВС 77');
  await tapButton(page, 'Self-timer: off');
  await tapButton(page, 'Self-timer: 5 seconds');
  await tapButton(page, 'Take photo');

  await expectText(page, /^\d+$/);
  await captureState(page, 'capture', 'countdown');
});

test('saving', async ({ page }) => {
  await openLinkedStation(page);
  await startInspection(page, 'А123ВС 77');
  await expectText(page, 'Entry: front, plate visible');
  await setConditions(page, { freeByteCount: 0 });
  await tapButton(page, 'Take photo');
  await expectText(page, 'Could not save');
  await captureState(page, 'capture', 'save-failed');

  await page.evaluate(
    () => void (window.rakurs.device.files.writeFile = () => new Promise(() => {})),
  );
  await tapButton(page, 'Take photo');
  await expectText(page, 'Saving…');
  await captureState(page, 'capture', 'saving');
});
