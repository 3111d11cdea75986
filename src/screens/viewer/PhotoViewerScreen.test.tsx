import { screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, pressButton } from '../../testing/actions';
import { buildUploadedInspection } from '../../testing/inspections';
import { renderInspections } from '../../testing/renderInspections';

function renderViewer(downloadedByteCount = 450_000) {
  return renderInspections([buildUploadedInspection()], {
    url: '/inspections/inspection-1/viewer?slot=entry-2',
    routes: {
      'GET /inspections/*/photos/*': () => new Response(new Uint8Array(downloadedByteCount)),
    },
  });
}

test.each([
  [-100, 'Entry, left'],
  [100, 'Entry, front'],
  [-20, 'Entry, rear'],
])('a swipe by %d points shows "%s"', async (translationX, expectedHeading) => {
  await renderViewer();

  fireGestureHandler(getByGestureTestId('photo-pan'), [{ translationX }]);
  await advanceTime();

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('Share downloads a photo that is no longer on the phone', async () => {
  const { device } = await renderViewer();

  await pressButton('Share');

  expect(device.shareFile.mock.calls.map(([name, bytes]) => [name, bytes.length])).toEqual([
    ['20270109-1405_А123ВС77_entry_02_v1.jpg', 450_000],
  ]);
});

test('a truncated download is never shared', async () => {
  const { device } = await renderViewer(1000);

  await pressButton('Share');

  expect(await screen.findByText(/^Could not get the photo/)).toBeOnTheScreen();
  expect(device.shareFile).not.toHaveBeenCalled();
});
