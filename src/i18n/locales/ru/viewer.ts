import type { viewer as english } from '../en/viewer';

export const viewer: typeof english = {
  previous: 'Предыдущее фото',
  next: 'Следующее фото',
  loading: 'Загружаем оригинал…',
  thumbnailOnly: 'Сейчас доступна только миниатюра',
  unavailable: 'Это фото сейчас недоступно',
  shareFailed: 'Не удалось получить фото. Проверьте связь.',
};
