const CYRILLIC_LETTERS = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя';
const LATIN_LETTERS =
  'a,b,v,g,d,e,e,zh,z,i,y,k,l,m,n,o,p,r,s,t,u,f,kh,ts,ch,sh,shch,,y,,e,yu,ya'.split(',');
const RUSSIAN_NAME_PATTERN = /^[А-ЯЁ][а-яё]+([ -][А-ЯЁ]?[а-яё]+)*$/;
/** Spellings of Ukrainian, Belarusian, Church Slavonic and the Caucasian languages. */
const FOREIGN_SPELLING_PATTERN = /[сз]ьк(ий|е)?$|ньск$|ць|шч|ъ(?![еёюя])/;

/** BGN/PCGN, the romanisation that GeoNames uses for Russia. */
function romanizeName(name: string): string {
  return [...name.toLowerCase()]
    .map((letter) => LATIN_LETTERS[CYRILLIC_LETTERS.indexOf(letter)] ?? letter)
    .join('');
}

/** Drops what romanisations differ in: diacritics, punctuation, and "ye" or "yo" for "e". */
function getComparisonKey(latinName: string): string {
  return latinName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '')
    .replace(/y+[eo]/g, 'e');
}

/** Other languages drop ь, ъ, ё and an initial Э, write э inside a word, and hyphenate differently. */
function scoreSpelling(name: string, latinName: string): number {
  const hasSameSeparators = name.replace(/[^ -]/g, '') === latinName.replace(/[^ -]/g, '');
  return (
    Number(hasSameSeparators) +
    (name.match(/[ьъёЁЭ]/g)?.length ?? 0) -
    (name.match(/э/g)?.length ?? 0)
  );
}

/** GeoNames' `alternateNames` have no language tag, so this matches them to `latinName`. */
export function findRussianName(latinName: string, alternateNames: string[]): string | undefined {
  const expectedKey = getComparisonKey(latinName);
  return alternateNames
    .filter((name) => RUSSIAN_NAME_PATTERN.test(name) && !FOREIGN_SPELLING_PATTERN.test(name))
    .filter((name) => getComparisonKey(romanizeName(name)) === expectedKey)
    .sort((left, right) => scoreSpelling(left, latinName) - scoreSpelling(right, latinName))
    .at(-1);
}
