import { pluralizeRussian } from '../../plural';
import type { subscription as english } from '../en/subscription';

export const subscription: typeof english = {
  access: {
    dayUnit: (count) => pluralizeRussian(count, 'день', 'дня', 'дней'),
    daysLeft: (count) => `Ещё ${count} ${pluralizeRussian(count, 'день', 'дня', 'дней')}`,
    trial: 'Пробный период',
    freeUntil: (date) => `Бесплатно до ${date} для всех экспертов станции`,
    paid: 'Подписка активна',
    paidUntil: (date) => `Оплачено до ${date}`,
    trialEnded: 'Пробный период закончился',
    paidEnded: 'Подписка закончилась',
    readOnly: 'Новые осмотры — после оплаты. Журнал и загрузка фото работают.',
  },
  plans: {
    title: 'Тариф',
    names: { month: 'Месяц', year: 'Год' },
    until: (date) => `до ${date}`,
    pay: 'Оплатить через СБП',
    noRenewal: 'Без автопродления',
    startsToday: 'Срок подписки считается со дня оплаты',
    offline: 'Чтобы оплатить или открыть чек, нужен интернет.',
  },
  pending: {
    title: 'Ждём оплату',
    hint: 'Оплатите в своём банке или отправьте ссылку бухгалтеру. Статус обновится сам.',
    timeLeft: 'осталось',
    openPage: 'Перейти к оплате',
    openBankApp: 'Открыть в банке',
    share: 'Отправить ссылку',
    shareText: (price, time, url) =>
      `Подписка «Ракурс», ${price}. Оплатите через СБП до ${time}: ${url}`,
    changePlan: 'Выбрать другой тариф',
    pollFailed: 'Не удаётся проверить оплату',
    pollFailedHint:
      'Продолжаем проверять. Если уже оплатили, не платите второй раз: платёж зачтётся.',
  },
  outcomes: {
    paid: { title: 'Оплата прошла', message: 'Подписка продлена. Спасибо!', close: 'Готово' },
    failed: {
      title: 'Оплата не прошла',
      message: 'Банк отклонил платёж, деньги не списаны. Попробуйте ещё раз.',
    },
    expired: {
      title: 'Время на оплату вышло',
      message:
        'Ссылка действует 15 минут. Если деньги списались, платёж зачтётся. Если нет — оплатите заново.',
    },
  },
  receipts: {
    title: 'Чеки',
    pending: 'Чек формируется',
    empty: 'Чеков пока нет',
    emptyHint: 'Чек для бухгалтерии появится после оплаты',
  },
  expert: {
    title: 'Оплата',
    ask: 'Оплачивает администратор',
    hint: 'Подписка одна на всю станцию. Чтобы продлить её или получить чек, обратитесь к администратору.',
  },
  errors: {
    paymentGatewayUnavailable: 'Банк не отвечает. Повторите через минуту.',
  },
};
