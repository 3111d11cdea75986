import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderPinMap } from '../../testing/renderPinMap';
import { TilePinMap } from './TilePinMap';

const MOSCOW = { lat: 55.75, lon: 37.62 };
const CENTER = { x: 180, y: 120 };
/** 100 dp east of `MOSCOW` at zoom 9. */
const EAST_OF_MOSCOW = { lat: 55.75, lon: 37.894658 };

jest.useFakeTimers();

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function fireGesture(testId: string, events: object[]) {
  // GestureDetector applies the callbacks of the latest render asynchronously.
  await act(() => jest.advanceTimersByTimeAsync(0));
  act(() => fireGestureHandler(getByGestureTestId(testId), events));
  await finishAnimations();
}

async function fireTap(testId: string, position: { x: number; y: number }) {
  await fireGesture(
    testId,
    [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, ...position })),
  );
}

async function dragHorizontally(start: { x: number; y: number }, translationX: number) {
  const end = { x: start.x + translationX, y: start.y, translationX, velocityX: 0 };
  await fireGesture('map-pan', [
    { state: State.BEGAN, ...start, translationX: 0 },
    { state: State.ACTIVE, ...start, translationX: 0 },
    end,
    { state: State.END, ...end },
  ]);
}

test('without a point, the map shows Russia and asks for a tap', () => {
  renderPinMap(TilePinMap, null);

  expect(screen.getByText('Moscow')).toBeOnTheScreen();
  expect(screen.getByText('Novosibirsk')).toBeOnTheScreen();
  expect(screen.getByText('Tap the map to place the pin')).toBeOnTheScreen();
});

test('town names follow the language', () => {
  renderPinMap(TilePinMap, MOSCOW, 'ru');

  expect(screen.getByText('Химки')).toBeOnTheScreen();
});

test('the map credits its data', () => {
  renderPinMap(TilePinMap, null);

  expect(screen.getByText('Natural Earth · GeoNames (CC BY 4.0)')).toBeOnTheScreen();
});

test('a tap reports the point under the finger', async () => {
  const { onPointChange } = renderPinMap(TilePinMap, MOSCOW);

  await fireTap('map-tap', { x: CENTER.x + 100, y: CENTER.y });

  expect(onPointChange.mock.calls).toEqual([[EAST_OF_MOSCOW]]);
});

test('dragging the head of the pin reports the point under its tip', async () => {
  const { onPointChange } = renderPinMap(TilePinMap, MOSCOW);

  await dragHorizontally({ x: CENTER.x, y: CENTER.y - 28 }, 100);

  expect(onPointChange.mock.calls).toEqual([[EAST_OF_MOSCOW]]);
});

test('dragging elsewhere pans the map and reports no point', async () => {
  const { onPointChange } = renderPinMap(TilePinMap, MOSCOW);

  await dragHorizontally({ x: 300, y: 200 }, -100);
  await fireTap('map-tap', CENTER);

  expect(onPointChange.mock.calls).toEqual([[EAST_OF_MOSCOW]]);
});

test('a pinch of scale 4 quarters the distance that 100 dp covers', async () => {
  const { onPointChange } = renderPinMap(TilePinMap, MOSCOW);
  const focus = { focalX: CENTER.x, focalY: CENTER.y };

  await fireGesture(
    'map-pinch',
    [1, 1, 4].map((scale) => ({ ...focus, scale })),
  );
  await fireTap('map-tap', { x: CENTER.x + 100, y: CENTER.y });

  expect(onPointChange.mock.calls).toEqual([[{ lat: 55.75, lon: 37.688665 }]]);
});

test('a double tap halves the distance that 100 dp covers', async () => {
  const { onPointChange } = renderPinMap(TilePinMap, MOSCOW);

  await fireTap('map-double-tap', CENTER);
  await fireTap('map-tap', { x: CENTER.x + 100, y: CENTER.y });

  expect(onPointChange.mock.calls).toEqual([[{ lat: 55.75, lon: 37.757329 }]]);
});

test('zooming out of town zoom asks to zoom in and adjust the pin', async () => {
  renderPinMap(TilePinMap, MOSCOW);
  expect(screen.queryByText('Zoom in and adjust the pin')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
  await finishAnimations();

  expect(screen.getByText('Zoom in and adjust the pin')).toBeOnTheScreen();
});

test('the map moves to a point that was set from outside', async () => {
  const { setPoint } = renderPinMap(TilePinMap, null);

  setPoint(MOSCOW);
  await finishAnimations();

  expect(screen.getByText('Khimki')).toBeOnTheScreen();
});

test('the map does not move when its own point is passed back', async () => {
  const { onPointChange, setPoint } = renderPinMap(TilePinMap, null);
  await fireTap('map-tap', CENTER);

  setPoint(onPointChange.mock.lastCall![0]);
  await finishAnimations();

  expect(screen.getByText('Moscow')).toBeOnTheScreen();
});
