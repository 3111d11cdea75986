import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  unreachable: 'Нет связи с сервером. Проверьте интернет и повторите.',
  timeout: 'Сервер долго не отвечает. Попробуйте ещё раз.',
  internal: 'У нас произошёл сбой. Повторите через минуту.',
  invalidRequest: 'Сервер не принял данные. Проверьте, что вы ввели.',
  unauthenticated: 'Срок входа истёк. Войдите заново.',
  notStationMember: 'Вы больше не состоите в этой станции.',
  administratorRequired: 'Это может сделать только администратор станции.',
  tooManyRequests: 'Слишком много попыток. Подождите немного и повторите.',
};
