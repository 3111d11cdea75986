import {
  createCamera,
  getScreenOffset,
  getWorldPoint,
  getZoomFocus,
  MAX_ZOOM,
  MIN_ZOOM,
  panCamera,
  zoomCamera,
} from './camera';
import { projectPoint } from './projection';

const CAMERA = createCamera({ lat: 55.75, lon: 37.62 });
const SIZE = { width: 360, height: 240 };

test('zooming keeps the point under the focus in place', () => {
  const focus = { x: 90, y: -40 };
  const point = getWorldPoint(CAMERA, focus);

  const offset = getScreenOffset(zoomCamera(CAMERA, 11, focus), point);

  expect(offset).toEqual({ x: expect.closeTo(90), y: expect.closeTo(-40) });
});

test.each([
  [-3, MIN_ZOOM],
  [30, MAX_ZOOM],
])('zoom %d is clamped to %d', (zoom, expectedZoom) => {
  expect(zoomCamera(CAMERA, zoom, { x: 0, y: 0 }).zoom).toBe(expectedZoom);
});

test('panning stops at the north edge of the world', () => {
  expect(panCamera(CAMERA, { x: 0, y: 1e9 }).y).toBe(0);
});

test('a point across the antimeridian is next to the camera', () => {
  const camera = createCamera({ lat: 65, lon: 179.9 });

  expect(getScreenOffset(camera, projectPoint({ lat: 65, lon: -179.9 })).x).toBeCloseTo(72.8, 1);
});

test('the zoom buttons focus on a visible pin', () => {
  expect(getZoomFocus(CAMERA, SIZE, { lat: 55.75, lon: 37.82 }).x).toBeCloseTo(72.8, 1);
});

test('the zoom buttons focus on the centre when the pin is off screen', () => {
  expect(getZoomFocus(CAMERA, SIZE, { lat: 59.94, lon: 30.31 })).toEqual({ x: 0, y: 0 });
});
