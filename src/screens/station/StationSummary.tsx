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
        <ListRow icon="business-outline" title={form.name} subtitle={station.name} />
        {station.registryNo !== null && (
          <ListRow
            icon="document-text-outline"
            title={form.registryNo}
            subtitle={station.registryNo}
          />
        )}
        <ListRow
          icon="location-outline"
          title={form.coordinates}
          subtitle={formatCoordinates(station)}
        />
        <TimeZoneRow timeZone={station.timeZone} />
        <ListRow
          icon="person-outline"
          title={details.administrator}
          subtitle={station.administratorEmail}
        />
      </ListGroup>
      <Text variant="detail" color="textSecondary">
        {details.readOnly}
      </Text>
    </Screen>
  );
}
