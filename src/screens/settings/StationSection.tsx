import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, Section } from '../../components/ui';
import { useMembership } from '../../contexts/MembershipContext';
import { formatCoordinates } from '../../domain/distance';
import { useTranslation } from '../../i18n';

export function StationSection(): ReactElement {
  const t = useTranslation();
  const { user, station } = useMembership();
  const { cloudProvider, cloudState } = station;
  const cloudStatus =
    cloudProvider && cloudState
      ? `${t.common.cloudProviders[cloudProvider]} · ${t.settings.cloud.states[cloudState]}`
      : t.settings.cloud.notLinked;
  return (
    <Section title={t.settings.sections.station}>
      <ListGroup>
        <ListRow
          icon="business-outline"
          title={station.name}
          subtitle={formatCoordinates(station)}
          onPress={() => router.navigate('/station')}
        />
        {user.role === 'admin' && (
          <ListRow
            icon={cloudState === 'linked' ? 'cloud-done-outline' : 'cloud-offline-outline'}
            tone={cloudState === 'linked' ? 'success' : 'warning'}
            title={t.settings.cloud.title}
            subtitle={cloudStatus}
            onPress={() => router.navigate('/cloud-link')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
