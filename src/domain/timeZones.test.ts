import { findRussianTimeZone, getInitialTimeZone, RUSSIAN_TIME_ZONES } from './timeZones';

test.each(RUSSIAN_TIME_ZONES)(
  'the offset of $id matches the IANA database',
  ({ id, equivalentIds, utcOffsetHours }) => {
    for (const timeZone of [id, ...equivalentIds]) {
      const hour = new Date('2026-07-01T00:00:00Z').toLocaleString('en-GB', {
        timeZone,
        hour: 'numeric',
      });

      expect(Number(hour)).toBe(utcOffsetHours);
    }
  },
);

test('findRussianTimeZone resolves an equivalent zone', () => {
  expect(findRussianTimeZone('Asia/Novosibirsk')?.id).toBe('Asia/Krasnoyarsk');
});

test.each([
  ['Asia/Tomsk', 'Asia/Tomsk'],
  ['GMT+03:00', 'Europe/Moscow'],
  [null, 'Europe/Moscow'],
])('getInitialTimeZone maps %j to %j', (phoneTimeZone, expected) => {
  expect(getInitialTimeZone(phoneTimeZone)).toBe(expected);
});
