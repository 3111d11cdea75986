import { pluralizeRussian } from '../../plural';
import type { station as english } from '../en/station';

export const station: typeof english = {
  setup: {
    title: 'Ваша станция',
    intro: 'Осмотры и фото привязаны к станции. Создайте свою или присоединитесь к коллегам.',
    create: {
      title: 'Создать станцию',
      description: 'Для владельца или администратора. Вы подключите диск и пригласите экспертов.',
      badge: (dayCount) =>
        `${dayCount} ${pluralizeRussian(dayCount, 'день', 'дня', 'дней')} бесплатно`,
      header: 'Новая станция',
      submit: 'Создать станцию',
    },
    join: {
      title: 'Войти по приглашению',
      description: 'Для эксперта, чья станция уже работает в Ракурсе.',
      header: 'Приглашение',
      heading: 'Введите код приглашения',
      intro: 'Попросите его у администратора: код есть у него в настройках, в разделе «Команда».',
      codeLabel: 'Код приглашения',
      codeHint: 'Восемь букв и цифр, можно строчными.',
      unknownCode: 'Станции с таким кодом нет. Возможно, его сменили — уточните у администратора.',
      wrongLength: 'В коде ровно восемь букв и цифр.',
      submit: 'Присоединиться',
    },
  },
  form: {
    name: 'Название станции',
    nameError: (min, max) => `Введите название: от ${min} до ${max} символов.`,
    registryNo: 'Номер в реестре',
    optional: 'необязательно',
    registryNoError: (max) => `Не больше ${max} символов.`,
    location: 'Где находится',
    locate: 'Я сейчас на станции',
    locating: 'Определяем, где вы…',
    accuracy: (distance) => `Ваше местоположение с точностью до ${distance}.`,
    denied: {
      title: 'Нет доступа к геопозиции',
      message: 'Передвиньте метку на карте вручную или введите координаты.',
    },
    noFix: {
      title: 'Не удалось определить, где вы',
      message: 'Включите геопозицию и повторите на улице или поставьте метку вручную.',
    },
    coordinates: 'Координаты',
    coordinatesPlaceholder: 'Широта, долгота',
    coordinatesHint: 'Записываются в каждое фото. Можно вставить из любых карт.',
    coordinatesMissing: 'Поставьте метку на карте или введите координаты.',
    coordinatesInvalid: 'Сначала широта, потом долгота: например, 55.7558, 37.6173.',
    timeZone: 'Часовой пояс',
    timeZoneHint: 'По нему пишется время в журнале и в именах файлов.',
  },
  details: {
    title: 'Станция',
    administrator: 'Администратор',
    readOnly: 'Изменить эти данные может только администратор.',
    saved: 'Данные станции сохранены',
  },
  timeZones: {
    'Europe/Kaliningrad': 'Калининград',
    'Europe/Moscow': 'Москва',
    'Europe/Samara': 'Самара, Саратов',
    'Asia/Yekaterinburg': 'Екатеринбург',
    'Asia/Omsk': 'Омск',
    'Asia/Krasnoyarsk': 'Новосибирск, Красноярск',
    'Asia/Irkutsk': 'Иркутск',
    'Asia/Yakutsk': 'Якутск, Чита',
    'Asia/Vladivostok': 'Владивосток',
    'Asia/Magadan': 'Магадан, Сахалин',
    'Asia/Kamchatka': 'Камчатка, Чукотка',
  },
};
