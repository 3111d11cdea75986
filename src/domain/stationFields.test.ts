import { parseStationFields } from './stationFields';

const FIELDS = {
  name: ' ПТО «Северный» ',
  registryNo: ' ',
  coordinates: '55,75 37,62',
  timeZone: 'Europe/Moscow',
};

test('valid fields become station details', () => {
  expect(parseStationFields(FIELDS).details).toEqual({
    name: 'ПТО «Северный»',
    registryNo: null,
    lat: 55.75,
    lon: 37.62,
    timeZone: 'Europe/Moscow',
  });
});

test.each([{ name: 'ТО' }, { name: 'Я'.repeat(80) }, { registryNo: '1'.repeat(20) }])(
  'a value at its length limit is valid: %j',
  (changes) => {
    expect(parseStationFields({ ...FIELDS, ...changes }).invalidFields).toEqual([]);
  },
);

test.each([
  ['name', ' Я '],
  ['name', 'Я'.repeat(81)],
  ['registryNo', '1'.repeat(21)],
  ['coordinates', ''],
])('%s is invalid with the value %j', (fieldName, value) => {
  expect(parseStationFields({ ...FIELDS, [fieldName]: value })).toEqual({
    details: null,
    invalidFields: [fieldName],
  });
});
