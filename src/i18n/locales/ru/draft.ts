import type { draft as english } from '../en/draft';

export const draft: typeof english = {
  plate: 'Госномер',
  plateHint: 'Русскими или латинскими буквами',
  plateErrors: {
    tooShort: 'Введите не меньше 4 знаков',
    tooLong: 'Введите не больше 12 знаков',
    invalidCharacter: 'Допустимы только буквы, цифры и пробелы',
  },
  note: 'Заметка (необязательно)',
  notePlaceholder: 'Например, повторный осмотр',
  automaticFields: 'Дата, время и координаты добавятся сами.',
  start: 'Начать',
  duplicate: {
    title: (time) => `Этот номер уже был сегодня в ${time}`,
    message: 'Можно начать ещё один осмотр.',
    action: 'Открыть тот осмотр',
  },
  away: {
    title: 'Похоже, вы не на станции',
    message: (distance) =>
      `До неё около ${distance}. В фото всё равно запишутся координаты станции.`,
  },
};
