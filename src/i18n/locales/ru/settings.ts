import { pluralizeRussian } from '../../plural';
import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  roles: { admin: 'Администратор', expert: 'Эксперт' },
  sections: {
    station: 'Станция',
    team: 'Команда',
    appearance: 'Оформление',
    app: 'Приложение',
    account: 'Аккаунт',
  },
  cloud: {
    title: 'Облачный диск',
    notLinked: 'Не подключён',
    states: { linked: 'подключён', relinkRequired: 'подключите заново', full: 'нет места' },
  },
  invite: {
    label: 'Код приглашения',
    copy: 'Копировать',
    copied: 'Код скопирован',
    invitation: (stationName, code) =>
      `${stationName} приглашает вас в приложение «Ракурс». Войдите по своей почте и введите код приглашения: ${code}`,
    regenerate: 'Сменить код',
    regenerateTitle: 'Сменить код приглашения?',
    regenerateMessage: (code) =>
      `Код ${code} перестанет работать. Эксперты, которые уже в команде, останутся.`,
    regenerated: 'Код приглашения изменён',
  },
  experts: {
    emptyTitle: 'Экспертов пока нет',
    emptyMessage: 'Отправьте им код — они появятся здесь, когда присоединятся.',
    loadFailed: 'Не удалось загрузить список экспертов',
    removeLabel: (email) => `Удалить ${email}`,
    removeTitle: 'Удалить эксперта из команды?',
    removeMessage: (email) =>
      `${email} сразу потеряет доступ, а фото с его телефона перестанут отправляться. Его осмотры останутся в журнале. Код приглашения сменится.`,
    remove: 'Удалить эксперта',
    removed: 'Эксперт удалён',
    alreadyRemoved: 'Этого эксперта уже нет в команде.',
  },
  theme: { label: 'Тема', system: 'Авто', light: 'Светлая', dark: 'Тёмная' },
  language: { label: 'Язык', system: 'Авто' },
  storage: { title: 'Фото на телефоне', hint: 'Удаляются через 7 дней после загрузки' },
  version: (version) => `Ракурс, версия ${version}`,
  unsentPhotos: (count) =>
    `${count} фото ещё не ${pluralizeRussian(count, 'дошло', 'дошли', 'дошли')} до диска`,
  signOut: {
    action: 'Выйти',
    title: 'Выйти из аккаунта?',
    message: (email) => `Чтобы войти снова, понадобится код из письма на ${email}.`,
    unsentMessage:
      'Фото останутся на телефоне и отправятся, когда войдёте вы или коллега с этой станции.',
  },
  deletion: {
    action: 'Удалить аккаунт',
    title: 'Удалить аккаунт?',
    userMessage: 'Мы удалим ваш адрес почты с сервера. Отменить это нельзя.',
    expertMessage:
      'Мы удалим ваш адрес почты, и вы потеряете доступ к станции. Ваши осмотры останутся в журнале без автора. Отменить это нельзя.',
    expertUnsentMessage: 'Дождитесь загрузки, иначе фото останутся на этом телефоне.',
    confirm: 'Удалить аккаунт',
    stationTitle: 'Удалить аккаунт и станцию?',
    stationMessage:
      'Журнал, аккаунты экспертов, чеки и оплаченный срок пропадут навсегда. Файлы, которые уже на вашем диске, останутся.',
    stationUnsentMessage: 'После удаления станции загрузка уже не продолжится.',
    countFailed: 'Не удалось проверить, все ли фото дошли до диска',
    nameHint: (name) => `Для подтверждения введите: ${name}`,
    nameMismatch: (name) => `Название не совпадает. Введите: ${name}`,
    stationConfirm: 'Удалить аккаунт и станцию',
    deleted: 'Аккаунт удалён',
  },
};
