import { parseCoordinates } from './coordinates';

test.each([
  '55.755, 37.62',
  '55.755,37.62',
  ' 55.755\n37.62 ',
  '55,755 37,62',
  '55,755, 37,62',
  '55,755,37,62',
  '55.755; 37.62',
  '(55.755, 37.62)',
  'N55.755 E37.62',
  '55.755° n, 37.62° e',
  '37.62E 55.755N',
  `55°45'18.0"N 37°37'12.0"E`,
  `55° 45.3' 37° 37.2'`,
  '55°45′18″ с. ш. 37°37′12″ в. д.',
])('parseCoordinates reads %j', (input) => {
  expect(parseCoordinates(input)).toEqual({
    lat: expect.closeTo(55.755, 6),
    lon: expect.closeTo(37.62, 6),
  });
});

test.each(['64.5, -173.25', '64,5 −173,25', '64°30′ с.ш. 173°15′ з.д.', `64°30' -173°15'`])(
  'parseCoordinates reads the western longitude in %j',
  (input) => {
    expect(parseCoordinates(input)).toEqual({ lat: 64.5, lon: -173.25 });
  },
);

test.each([
  '',
  '55.755',
  '55,75',
  '55.7 37.6 12',
  '91, 37',
  '55, 181',
  `55°75' 37°10'`,
  '55N 37N',
  'улица 8 Марта, 12',
])('parseCoordinates rejects %j', (input) => {
  expect(parseCoordinates(input)).toBeNull();
});
