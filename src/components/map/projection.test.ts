import * as fc from 'fast-check';

import { getMetersPerDp, projectPoint, unprojectPoint } from './projection';

test('the origin of latitude and longitude projects to the centre of the world', () => {
  expect(projectPoint({ lat: 0, lon: 0 })).toEqual({ x: 0.5, y: 0.5 });
});

test('Red Square projects into the standard tile 10/619/320', () => {
  const { x, y } = projectPoint({ lat: 55.7539, lon: 37.6208 });

  expect([Math.floor(x * 1024), Math.floor(y * 1024)]).toEqual([619, 320]);
});

test('unprojectPoint inverts projectPoint', () => {
  const points = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(points, (point) => {
      expect(unprojectPoint(projectPoint(point))).toEqual({
        lat: expect.closeTo(point.lat, 8),
        lon: expect.closeTo(point.lon, 8),
      });
    }),
    { seed: 1 },
  );
});

test('a pole projects to the edge of the world', () => {
  expect(projectPoint({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 6);
});

test('a point east of the antimeridian gets a western longitude', () => {
  expect(unprojectPoint({ x: 1.025, y: 0.25 }).lon).toBeCloseTo(-171);
});

test('the scale at 60° is half of the scale at the equator', () => {
  expect(getMetersPerDp(projectPoint({ lat: 60, lon: 30 }), 0)).toBeCloseTo(156_543 / 2, 0);
});
