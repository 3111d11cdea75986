import type { queue as english } from '../en/queue';

export const queue: typeof english = {
  title: 'Очередь',
  pendingCount: (count) => `${count} фото ещё не на диске`,
  wifiOnly: 'Загружать только по\u00a0Wi\u2011Fi',
  retryAll: 'Повторить все',
  onPhone: 'На этом телефоне',
  onOtherPhone: 'На другом телефоне',
  onServer: 'На нашем сервере, ждёт диска',
  progress: (percent) => `отправлено ${percent}%`,
  empty: {
    title: 'Всё загружено',
    message: 'Фото принятых осмотров видны здесь, пока не окажутся на диске.',
  },
};
