import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Ракурс',
  back: 'Назад',
  cancel: 'Отмена',
  close: 'Закрыть',
  save: 'Сохранить',
  retry: 'Повторить',
  share: 'Поделиться',
  loading: 'Загрузка',
  offline: 'Нет сети',
  openSettings: 'Открыть настройки',
  linkFailed: 'Не удалось открыть ссылку на этом телефоне',
  loadFailed: 'Не удалось загрузить',
  rateLimited: (delay) => `Слишком много попыток. Повторите через ${delay}.`,
  tabs: { log: 'Журнал', queue: 'Очередь', subscription: 'Подписка', settings: 'Настройки' },
  cloudProviders: { yandex: 'Яндекс Диск', google: 'Google Диск' },
  unsavedChanges: {
    title: 'Закрыть без сохранения?',
    message: 'Всё, что вы ввели, пропадёт.',
    action: 'Не сохранять',
  },
  unknownRoute: {
    title: 'Такой страницы нет',
    message: 'Ссылка неверная или устарела.',
    action: 'На главную',
  },
  crash: {
    title: 'Что-то пошло не так',
    message:
      'Осмотры и фото сохранены на телефоне. Откройте приложение заново и продолжайте работу.',
    action: 'Открыть заново',
  },
};
