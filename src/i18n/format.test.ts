import { toStationTime } from '../domain/stationTime';
import { en } from './locales/en';
import { ru } from './locales/ru';

test.each([
  [1, 'через 1 день'],
  [3, 'через 3 дня'],
  [11, 'через 11 дней'],
  [21, 'через 21 день'],
])('Russian has the plural form for %d', (dayCount, expected) => {
  expect(ru.log.accessEnding.paid(dayCount)).toContain(expected);
});

test('a Russian date has the month in the genitive', () => {
  expect(ru.format.date(toStationTime('2027-02-09T00:00:00Z', 180))).toBe('9 февраля 2027');
});

test('prices follow the language', () => {
  expect([ru, en].map(({ format }) => format.price(990_000))).toEqual([
    '9\u00a0900\u00a0₽',
    '9,900\u00a0₽',
  ]);
});

test.each([
  [0, '0\u00a0КБ'],
  [460_800, '450\u00a0КБ'],
  [1.5 * 1024 ** 3, '1,5\u00a0ГБ'],
])('%d bytes read as %s', (byteCount, expected) => {
  expect(ru.format.byteCount(byteCount)).toBe(expected);
});
