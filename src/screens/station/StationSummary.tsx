import type { ReactElement } from 'react';

import type { Station } from '../../api/types';
import { TimeZoneRow } from '../../components/station/TimeZoneRow';
import { Header, ListGroup, ListRow, Screen, Text } from '../../components/ui';
import { formatCoordinates } from '../../domain/distance';
import { useTranslation } from '../../i18n';

/** The station's details as an expert sees them. */
export function StationSummary({ station }: { station: Station }): ReactElement {
  const { details, form } = useTranslation().station;
  return (
    <Screen header={<Header title={details.title} />}>
      <ListGroup>
        <ListRow icon="business-outline" title={station.name} subtitle={form.name} />
        {station.registryNo !== null && (
          <ListRow
            icon="document-text-outline"
            title={station.registryNo}
            subtitle={form.registryNo}
          />
        )}
        <ListRow
          icon="location-outline"
          title={formatCoordinates(station)}
          subtitle={form.coordinates}
        />
        <TimeZoneRow timeZone={station.timeZone} />
        <ListRow
          icon="person-outline"
          title={station.administratorEmail}
          subtitle={details.administrator}
        />
      </ListGroup>
      <Text variant="detail" color="textSecondary">
        {details.readOnly}
      </Text>
    </Screen>
  );
}
