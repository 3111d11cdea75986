import * as fc from 'fast-check';

import { getDateDirectoryName, getDirectoryName, getDriveFileName, getFileName } from './fileNames';
import { normalizePlate, validatePlate } from './plate';
import { SLOTS } from './slots';

const source = {
  plate: 'А123ВС 77',
  entryStartedAt: '2027-01-09T11:05:59Z',
  utcOffsetMinutes: 180,
};

test('the listed name has the time, plate, slot and version', () => {
  expect(getFileName(source, { slot: 'exit-2', version: 3 })).toBe(
    '20270109-1405_А123ВС77_exit_02_v3.jpg',
  );
});

test('the name on the drive has no version', () => {
  expect(getDriveFileName(source, 'entry-1')).toBe('20270109-1405_А123ВС77_entry_01.jpg');
});

test('the directories use the station’s date, which can be ahead of UTC', () => {
  const nightSource = { ...source, entryStartedAt: '2027-01-09T14:01:00Z', utcOffsetMinutes: 600 };

  expect([getDateDirectoryName(nightSource), getDirectoryName(nightSource)]).toEqual([
    '2027-01-10',
    'А123ВС77_0001',
  ]);
});

test('any valid plate and time give eight distinct, safe file names', () => {
  const anySource = fc.record({
    plate: fc
      .string({ unit: fc.constantFrom(...'aАяZß019 -./:'), minLength: 4 })
      .map(normalizePlate)
      .filter((plate) => validatePlate(plate) === null),
    entryStartedAt: fc.nat().map((seconds) => new Date(seconds * 1000).toISOString()),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  });

  const property = fc.property(anySource, (nameSource) => {
    const names = SLOTS.map((slot) => getDriveFileName(nameSource, slot));
    expect(new Set(names).size).toBe(8);
    names.forEach((name) =>
      expect(name).toMatch(/^\d{8}-\d{4}_[\p{L}\d]+_(entry|exit)_0[1-4]\.jpg$/u),
    );
  });

  fc.assert(property, { seed: 1 });
});
