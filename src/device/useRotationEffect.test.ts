import { getRotationDegrees } from './useRotationEffect';

test.each([
  ['upright', 0, { x: 0.4, y: -9.7 }],
  ['with its top to the left', 90, { x: -9.5, y: -1 }],
  ['upside down', 180, { x: 0, y: 9.8 }],
  ['with its top to the right', 270, { x: 9.5, y: 1 }],
  ['diagonally', null, { x: -6.9, y: -6.9 }],
  ['flat', null, { x: 0.2, y: -0.5 }],
])('a phone held %s has the rotation %s', (_position, expected, gravity) => {
  expect(getRotationDegrees(gravity)).toBe(expected);
});
