import type { card as english } from '../en/card';

export const card: typeof english = {
  title: 'Осмотр',
  acceptedAt: (time) => `Принят в ${time}`,
  distance: (distance) => `Начат в ${distance} от станции`,
  expert: 'Эксперт',
  deletedExpert: 'Аккаунт удалён',
  note: 'Заметка',
  afterEntry: 'После въезда',
  continueCapture: 'Продолжить съёмку',
  accept: 'Принять осмотр',
  accepted: 'Осмотр принят',
  incomplete: { title: 'Нужны все 8 фото', message: (count) => `Осталось снять ещё ${count}.` },
  files: 'Папка и файлы',
  openIn: (provider) =>
    ({ yandex: 'Открыть на Яндекс Диске', google: 'Открыть на Google Диске' })[provider],
  edit: 'Изменить номер и заметку',
  delete: 'Удалить',
  deleteDraft: {
    action: 'Удалить черновик',
    title: 'Удалить черновик?',
    message: (plate, count) =>
      count > 0
        ? `Черновик ${plate} и ${count} фото будут удалены безвозвратно.`
        : `Черновик ${plate} будет удалён безвозвратно.`,
  },
  deleteAccepted: {
    action: 'Удалить с телефона',
    title: 'Удалить с телефона?',
    message: (plate) =>
      `Осмотр ${plate} исчезнет из журнала на этом телефоне. Файлы на диске останутся, а неотправленные фото догрузятся.`,
  },
};
