import { pluralizeRussian } from '../../plural';
import type { inspection as english } from '../en/inspection';

const DRIVE_LOCATIONS = { yandex: 'на Яндекс Диске', google: 'на Google Диске' };

export const inspection: typeof english = {
  phases: { entry: 'Въезд', exit: 'Выезд' },
  sides: { front: 'Спереди', rear: 'Сзади', left: 'Слева', right: 'Справа' },
  statuses: {
    draft: 'Черновик',
    waiting: 'Ожидает',
    uploading: 'Загрузка',
    uploaded: 'Загружен',
    error: 'Ошибка',
  },
  uploadStates: {
    local: 'На телефоне',
    queued: 'В очереди',
    uploading: 'Отправка',
    uploaded: 'На диске',
    failed: 'Ошибка',
  },
  plateLabel: (plate) => `Госномер ${plate}`,
  takenCount: (count) => `Снято ${count} из 8 фото`,
  uploadedCount: (count, provider) =>
    `${count} из 8 ${provider ? DRIVE_LOCATIONS[provider] : 'на диске'}`,
  retake: 'Переснять',
  backToLog: 'В журнал',
  nextActions: { entry: 'Снять въезд', exit: 'Снять выезд', review: 'Проверить' },
  delays: {
    offline: {
      title: 'Нет сети',
      remedy: 'Фото сохранены на телефоне и загрузятся, когда появится связь.',
    },
    wifiOnly: {
      title: 'Ждём Wi-Fi',
      remedy: 'Подключитесь к Wi-Fi или выключите «Загружать только по Wi-Fi».',
    },
    serverUnreachable: {
      title: 'Нет связи с сервером',
      remedy: 'Фото сохранены на телефоне. Отправим их позже.',
    },
    signedOut: { title: 'Вход не выполнен', remedy: 'Войдите, и загрузка продолжится.' },
    noCloud: {
      title: 'Диск не подключён',
      remedy: 'Фото сохраняются и загрузятся, как только диск подключат.',
    },
    relinkCloud: {
      title: 'Подключите диск заново',
      remedy: 'Доступ к диску закрыт. После подключения загрузка продолжится.',
    },
    cloudFull: {
      title: 'Диск заполнен',
      remedy: 'Освободите место на диске — загрузка продолжится сама.',
    },
    cloudUploadLimit: {
      title: 'Исчерпан месячный лимит загрузки',
      remedy: 'Диск больше не принимает файлы. Смените его тариф или подключите другой.',
    },
    driveUnavailable: {
      title: 'Диск не отвечает',
      remedy: 'Фото сохранены на нашем сервере, он повторит загрузку сам.',
    },
    driveRejected: {
      title: 'Диск не принял файл',
      remedy: 'Фото сохранены на нашем сервере. Проверьте папку на диске.',
    },
    serverError: {
      title: 'Сбой на нашем сервере',
      remedy: 'Фото не пропали. Сервер повторит загрузку сам.',
    },
    subscriptionExpired: {
      title: 'Подписка закончилась',
      remedy: 'Фото сохранены на телефоне и загрузятся после продления.',
    },
    storageLimitReached: {
      title: 'Слишком много фото в очереди',
      remedy: 'Эти останутся на телефоне, пока предыдущие не попадут на диск.',
    },
    notStationMember: {
      title: 'Нет доступа к станции',
      remedy: 'Фото сохранены на телефоне. Чтобы загрузить их, снова войдите по коду станции.',
    },
    otherPhone: {
      title: 'Ждём другой телефон',
      remedy: 'Загрузка продолжится, когда телефон, на который снимали, выйдет в сеть.',
    },
    transferFailed: {
      title: 'Отправка прервалась',
      remedy: 'Фото сохранены на телефоне. Отправим их позже.',
    },
    fileDamaged: {
      title: 'Нужно переснять',
      remedy: 'Файл снимка пропал или повреждён. Снимите этот ракурс заново.',
    },
  },
  attempts: (count, nextTime) =>
    `${count} ${pluralizeRussian(count, 'неудачная попытка', 'неудачные попытки', 'неудачных попыток')}, следующая\u00a0в\u00a0${nextTime}.`,
  askAdministrator: 'Сообщите администратору.',
  setUpCloud: 'Настроить диск',
  renew: 'Продлить',
  saveFailed: {
    title: 'Не удалось сохранить',
    message: 'Освободите место на телефоне и повторите.',
  },
  notFound: {
    title: 'Осмотр не найден',
    message: 'Он удалён с этого телефона или относится к другой станции.',
  },
  overridden: {
    title: 'Коллега переснял то же фото',
    action: 'Понятно',
    message: (slotNames) => `Вместо вашего сохранён более поздний снимок: ${slotNames}.`,
  },
  lowStorage: {
    title: 'На телефоне мало места',
    message: (freeSpace) => `Осталось ${freeSpace}. Освободите память, чтобы фото сохранялись.`,
  },
  wrongClock: {
    title: 'На телефоне неверное время',
    message: (difference) =>
      `Расхождение — ${difference}, и это время попадёт в фото. Включите автонастройку даты и времени.`,
  },
  stranded: {
    title: (count) => `Не загружено ${count} фото`,
    message:
      'Они сняты для прежней станции и сохранены на телефоне. Перешлите их её администратору.',
    action: 'Отправить фото',
    failure: 'Не удалось отправить фото',
  },
};
