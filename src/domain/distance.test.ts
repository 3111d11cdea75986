import { isAwayFromStation, measureStationDistance } from './distance';

const station = { lat: 55, lon: 37 };
const fix = { lat: 55.01, lon: 37, accuracyMeters: 0, timestamp: 0 };

test('a hundredth of a degree of latitude is 1,112 m', () => {
  expect(measureStationDistance(fix, station, 0)).toBe(1112);
});

test('the accuracy of the fix is subtracted', () => {
  expect(measureStationDistance({ ...fix, accuracyMeters: 1000 }, station, 0)).toBe(112);
});

test('an old fix gives no distance', () => {
  expect(measureStationDistance(fix, station, 3 * 60_000)).toBeNull();
});

test('the warning starts beyond 500 m', () => {
  expect([500, 501].map(isAwayFromStation)).toEqual([false, true]);
});
