import { pluralizeRussian } from '../../plural';
import type { log as english } from '../en/log';

const formatDayCount = (count: number): string =>
  `${count} ${pluralizeRussian(count, 'день', 'дня', 'дней')}`;

export const log: typeof english = {
  account: (email) => `Вы вошли как ${email}`,
  search: 'Поиск по госномеру',
  clearSearch: 'Очистить поиск',
  filters: {
    all: 'Все',
    draft: 'Черновики',
    waiting: 'Ожидают',
    uploaded: 'Загружены',
    error: 'Ошибки',
  },
  inProgress: 'В работе',
  today: 'Сегодня',
  yesterday: 'Вчера',
  newInspection: 'Новый осмотр',
  empty: {
    title: 'Осмотров пока нет',
    message: 'Четыре фото на въезде и четыре на выезде. Ракурс сам назовёт их и отправит на диск.',
  },
  noMatch: {
    title: 'Ничего не найдено',
    message: 'Проверьте номер или выберите другой фильтр.',
    action: 'Показать все',
  },
  olderFailed: 'Не удалось загрузить старые осмотры',
  unsentCount: (count) =>
    `${count} фото ${pluralizeRussian(count, 'ждёт', 'ждут', 'ждут')} на телефоне`,
  worksOffline: 'Снимать можно и без неё',
  openInspection: 'Открыть осмотр',
  accessEnding: {
    trial: (dayCount) => `Пробный период: ещё ${formatDayCount(dayCount)}`,
    paid: (dayCount) => `Подписка закончится через ${formatDayCount(dayCount)}`,
  },
  readOnly: { title: 'Только просмотр', message: 'Для новых осмотров нужна подписка.' },
  renewPrompt: {
    title: 'Продлите подписку',
    message:
      'Срок доступа истёк, поэтому начать новый осмотр нельзя. Журнал открыт, черновики можно закончить, фото продолжают загружаться.',
    askAdministrator: (email) => `Продлить может администратор:\n${email}`,
    dismiss: 'Не сейчас',
  },
};
