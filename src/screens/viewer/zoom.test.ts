import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from './zoom';

const viewport = { width: 400, height: 300 };

test('zooming keeps the point under the fingers in position', () => {
  expect(zoomTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 100 }, viewport)).toEqual({
    x: -100,
    y: 50,
    scale: 2,
  });
});

test('pinching out stops at the whole photo', () => {
  expect(zoomTransform({ x: 50, y: 50, scale: 2 }, 0.1, { x: 0, y: 0 }, viewport).scale).toBe(1);
});

test('panning stops at the edge', () => {
  expect(panTransform({ x: 0, y: 0, scale: 2 }, { x: 999, y: -999 }, viewport)).toEqual({
    x: 200,
    y: -150,
    scale: 2,
  });
});
