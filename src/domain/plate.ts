const MIN_PLATE_LENGTH = 4;
export const MAX_PLATE_LENGTH = 12;

const LATIN_LOOK_ALIKES = 'ABEKMHOPCTYX';
const CYRILLIC_LETTERS = 'АВЕКМНОРСТУХ';

/** `L` is a letter and `9` a digit; a region of two or three digits follows. */
const RUSSIAN_FORMATS = ['L999LL', 'LL999', 'LL9999', '9999LL', 'LL999L', 'LL99LL'];

export type PlateError = 'tooShort' | 'tooLong' | 'invalidCharacter';

export interface RussianPlate {
  number: string;
  region: string;
}

export function normalizePlate(input: string): string {
  const plate = input
    .replace(/[\u200b-\u200f]/g, '')
    .toUpperCase()
    .normalize('NFC')
    .replace(/[\s\u2010-\u2015\u2212-]+/g, ' ')
    .trim()
    .replace(/([\d ])( ?RUS)+$/, '$1')
    .trim();
  const cyrillicPlate = convertLookAlikes(plate);
  return parseRussianPlate(cyrillicPlate) ? cyrillicPlate : plate;
}

/** Checks a normalized plate. */
export function validatePlate(plate: string): PlateError | null {
  if (!/^[\p{L}\d ]*$/u.test(plate)) return 'invalidCharacter';
  const { length } = [...plate];
  if (length < MIN_PLATE_LENGTH) return 'tooShort';
  return length > MAX_PLATE_LENGTH ? 'tooLong' : null;
}

/** Equal for all spellings of one plate: either script, any spacing, and О for 0. */
export function getPlateSearchKey(input: string): string {
  return removeSpaces(convertLookAlikes(normalizePlate(input))).replaceAll('О', '0');
}

/** Splits a normalized plate into its two fields, or returns null for another country's format. */
export function parseRussianPlate(plate: string): RussianPlate | null {
  const characters = removeSpaces(plate);
  // АВ123777 fits two formats, so a space that the user typed decides.
  for (const regionLength of / \d{3}$/.test(plate) ? [3, 2] : [2, 3]) {
    const [number, region] = [characters.slice(0, -regionLength), characters.slice(-regionLength)];
    if (/^\d+$/.test(region) && RUSSIAN_FORMATS.includes(describeFormat(number)))
      return { number, region };
  }
  return null;
}

export function removeSpaces(plate: string): string {
  return plate.replaceAll(' ', '');
}

function describeFormat(number: string): string {
  return number
    .replace(/\D/g, (letter) => (CYRILLIC_LETTERS.includes(letter) ? 'L' : '?'))
    .replace(/\d/g, '9');
}

function convertLookAlikes(plate: string): string {
  return plate.replace(
    /[A-Z]/g,
    (letter) => CYRILLIC_LETTERS[LATIN_LOOK_ALIKES.indexOf(letter)] ?? letter,
  );
}
