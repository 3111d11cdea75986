import { ru } from 'make-plural/cardinals';

/** Picks the form for `count`: one (1 день), few (2 дня) or many (5 дней). */
export function pluralizeRussian(count: number, one: string, few: string, many: string): string {
  return { one, few, many, other: few }[ru(count)];
}

export function pluralizeEnglish(count: number, one: string, other: string): string {
  return count === 1 ? one : other;
}
