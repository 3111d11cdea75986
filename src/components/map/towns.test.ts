import { createCamera, MAX_ZOOM } from './camera';
import { selectTowns } from './towns';

const SIZE = { width: 360, height: 240 };
const MOSCOW = createCamera({ lat: 55.75, lon: 37.62 });
const ALL_TOWNS = selectTowns({ ...MOSCOW, zoom: MAX_ZOOM, width: Infinity, height: Infinity });

function listTownNames(zoom: number) {
  return selectTowns({ ...MOSCOW, zoom, ...SIZE }).map((town) => town.russianName);
}

test('a suburb is labelled only after zooming in', () => {
  expect(listTownNames(4)).not.toContain('Химки');
  expect(listTownNames(9)).toContain('Химки');
});

test('a city outside the viewport is not selected', () => {
  expect(listTownNames(9)).not.toContain('Тверь');
});

test.each([
  ['Saint Petersburg', 'Санкт-Петербург'],
  ['Yekaterinburg', 'Екатеринбург'],
  ['Novosibirsk', 'Новосибирск'],
  ['Kazan', 'Казань'],
  ['Smolensk', 'Смоленск'],
  ['Lipetsk', 'Липецк'],
  ['Bratsk', 'Братск'],
  ['Orel', 'Орёл'],
  ['Ulan-Ude', 'Улан-Удэ'],
])('%s is named %s in Russian', (englishName, expectedName) => {
  expect(ALL_TOWNS.find((town) => town.englishName === englishName)?.russianName).toBe(
    expectedName,
  );
});

test('every Russian name uses only the Russian alphabet', () => {
  expect(ALL_TOWNS.filter((town) => !/^[А-яЁё -]+$/.test(town.russianName))).toEqual([]);
});
