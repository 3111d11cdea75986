import type { map as english } from '../en/map';

export const map: typeof english = {
  description: 'Карта с меткой станции',
  zoomIn: 'Приблизить',
  zoomOut: 'Отдалить',
  placeHint: 'Нажмите, чтобы поставить метку',
  refineHint: 'Приблизьте карту и поправьте метку',
  attribution: 'Natural Earth · GeoNames (CC BY 4.0)',
};
