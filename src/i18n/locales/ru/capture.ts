import type { capture as english } from '../en/capture';

export const capture: typeof english = {
  guides: {
    front: 'спереди, номер виден',
    rear: 'сзади, номер виден',
    left: 'левый борт',
    right: 'правый борт',
  },
  registryHints: {
    'entry-1': 'Для ЕАИСТО: в кадре один борт и эксперт',
    'exit-2': 'Для ЕАИСТО: в кадре другой борт и эксперт',
  },
  retakeHint: 'Новое фото заменит прежнее',
  shutter: 'Сделать фото',
  cancelCountdown: 'Отменить таймер',
  torch: 'Фонарик',
  selfTimer: (seconds) => (seconds > 0 ? `Таймер: ${seconds} секунд` : 'Таймер выключен'),
  seconds: (seconds) => `${seconds} с`,
  keep: 'Оставить',
  preview: 'Только что сделанное фото',
  taken: 'снято',
  saving: 'Сохраняем…',
  cameraStarting: 'Включаем камеру…',
  cameraError: {
    title: 'Камера не включилась',
    message: 'Закройте другие приложения с камерой и повторите.',
  },
  permissionRequest: {
    title: 'Разрешите доступ к камере',
    message: 'Она нужна, чтобы снимать автомобиль. В вашу галерею фото не попадают.',
    action: 'Продолжить',
  },
  permissionDenied: {
    title: 'Нет доступа к камере',
    message:
      'Без неё автомобиль не снять. Разрешите камеру в настройках телефона — осмотр уже сохранён.',
  },
  entryComplete: {
    title: 'Въезд завершён',
    message: 'Все четыре фото сохранены. Выезд снимите после проверки автомобиля.',
    shootExit: 'Снять выезд сейчас',
  },
};
