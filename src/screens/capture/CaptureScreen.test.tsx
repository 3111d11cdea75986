import { router as appRouter } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { advanceTime, pressButton } from '../../testing/actions';
import { recordAnnouncements } from '../../testing/announcements';
import { buildDraft, buildPhotos } from '../../testing/inspections';
import { renderInspections } from '../../testing/renderInspections';

async function renderCapture(photoCount: number, query = '') {
  const app = await renderInspections([buildDraft({ photos: buildPhotos({}, photoCount) })], {
    url: `/inspections/inspection-1/capture${query}`,
  });
  await screen.findByTestId('camera');
  return app;
}

async function shootAndKeep() {
  await pressButton('Take photo');
  await pressButton('Keep');
}

test('Keep moves to the next slot and announces it', async () => {
  const announcements = recordAnnouncements();
  await renderCapture(0);

  await shootAndKeep();

  expect(await screen.findByText('Entry: rear, plate visible')).toBeOnTheScreen();
  expect(announcements).toContain('Entry: rear, plate visible');
});

test('Retake in the preview deletes the picture', async () => {
  const { device } = await renderCapture(0);

  await pressButton('Take photo');
  await pressButton('Retake');

  expect(await device.files.listFileNames('photos')).toEqual([]);
});

test('Android back in the preview returns to the camera', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderCapture(0);
  await pressButton('Take photo');
  await screen.findByText('Keep');

  act(() => void addListener.mock.lastCall![1]({} as never));

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('the fourth entry photo asks before the exit starts', async () => {
  await renderCapture(3);

  await shootAndKeep();
  await pressButton('Shoot exit now');

  expect(screen.getByText('Exit: front, plate visible')).toBeOnTheScreen();
});

test('a link to a locked exit slot opens the first empty slot', async () => {
  await renderCapture(2, '?slot=exit-1');

  expect(screen.getByText('Entry: left side')).toBeOnTheScreen();
});

test('the eighth Keep opens the card with Accept', async () => {
  await renderCapture(7);

  await shootAndKeep();

  expect(await screen.findByRole('button', { name: 'Accept inspection' })).toBeOnTheScreen();
});

test('the self-timer releases the shutter after its delay', async () => {
  const { device } = await renderCapture(0);
  await pressButton('Self-timer: off');

  await pressButton('Take photo');
  for (const secondsLeft of ['5', '4', '3', '2', '1']) {
    expect(screen.getByText(secondsLeft)).toBeOnTheScreen();
    await advanceTime(1000);
  }

  expect(await screen.findByText('Keep')).toBeOnTheScreen();
  expect(device.playHaptic.mock.calls).toEqual([['shutter']]);
});

test('in landscape, the guide is upright and as wide as the long side of the frame', async () => {
  await renderCapture(0);
  const camera = screen.getByTestId('camera');
  fireEvent(camera, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });

  fireEvent(camera, 'rotationChange', 90);

  const [guide] = screen.getAllByTestId('slot-guide', { includeHiddenElements: true });
  expect(guide).toHaveStyle({ width: 520, transform: [{ rotate: '90deg' }] });
});

test('the camera is unmounted while another screen covers it', async () => {
  await renderCapture(0);

  act(() => appRouter.push('/privacy'));

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});
