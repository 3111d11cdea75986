import * as fc from 'fast-check';

import { getPlateSearchKey, normalizePlate, parseRussianPlate, validatePlate } from './plate';

test.each([
  ['а123вс 77', 'А123ВС 77'],
  ['a123bc77', 'А123ВС77'],
  ['  А 123  ВС\t777 ', 'А 123 ВС 777'],
  ['А123ВС\u00a077', 'А123ВС 77'],
  ['а123вс-77', 'А123ВС 77'],
  ['А123ВС–77', 'А123ВС 77'],
  ['a123bc 77 rus', 'А123ВС 77'],
  ['А123ВС77RUS', 'А123ВС77'],
  ['\u200bА123ВС77', 'А123ВС77'],
  ['ab123 77', 'АВ123 77'],
  ['ab1234 77', 'АВ1234 77'],
  ['1234ab 77', '1234АВ 77'],
  ['ab123c 77', 'АВ123С 77'],
  ['ab12ce 177', 'АВ12СЕ 177'],
  ['и\u0306123', 'Й123'],
])('normalizes %j to %j', (input, expected) => {
  expect(normalizePlate(input)).toBe(expected);
});

test.each(['WI AB 1234', '1234 AB 7', 'CYRUS', 'A123BZ77'])(
  'keeps the script of the foreign plate %s',
  (plate) => {
    expect(normalizePlate(plate)).toBe(plate);
  },
);

test.each([
  ['А12', 'tooShort'],
  ['А123', null],
  ['А 123 ВС 777', null],
  ['А 123 ВС 7777', 'tooLong'],
  ['А123/77', 'invalidCharacter'],
  ['А123🚗', 'invalidCharacter'],
])('validates %s as %s', (plate, expected) => {
  expect(validatePlate(plate)).toBe(expected);
});

test('the search key ignores script, spacing and О for 0', () => {
  expect(getPlateSearchKey('o 1o0 py-77')).toBe(getPlateSearchKey('О100РУ77'));
});

test('a typed space decides between two formats', () => {
  expect(parseRussianPlate('АВ123 777')).toEqual({ number: 'АВ123', region: '777' });
  expect(parseRussianPlate('АВ1237 77')).toEqual({ number: 'АВ1237', region: '77' });
});

describe('for any input', () => {
  const input = fc.string({
    unit: fc.constantFrom(...'aAаВxоZёß0179 -\t\u00a0/', 'rus'),
    maxLength: 14,
  });
  const options = { seed: 1, numRuns: 2000 };

  test('normalizing twice changes nothing more', () => {
    fc.assert(
      fc.property(input.map(normalizePlate), (plate) => normalizePlate(plate) === plate),
      options,
    );
  });

  test('the text as typed finds the plate that it created', () => {
    fc.assert(
      fc.property(
        input,
        (text) => getPlateSearchKey(normalizePlate(text)) === getPlateSearchKey(text),
      ),
      options,
    );
  });
});
