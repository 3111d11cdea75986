import type { ReactElement } from 'react';

import { findRussianTimeZone } from '../../domain/timeZones';
import { useTranslation } from '../../i18n';
import { ListRow } from '../ui';

interface TimeZoneRowProps {
  timeZone: string;
  onPress?(): void;
}

export function TimeZoneRow({ timeZone, onPress }: TimeZoneRowProps): ReactElement {
  const t = useTranslation();
  const zone = findRussianTimeZone(timeZone);
  return (
    <ListRow
      icon="time-outline"
      title={zone ? `${t.station.timeZones[zone.id]} · UTC+${zone.utcOffsetHours}` : timeZone}
      subtitle={t.station.form.timeZone}
      onPress={onPress}
    />
  );
}
