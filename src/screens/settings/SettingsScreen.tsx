import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AccountActions } from '../../components/account/AccountActions';
import { Card, Column, IconTile, Row, Screen, Section, TabHeader, Text } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { useTranslation } from '../../i18n';
import { AppearanceSection } from './AppearanceSection';
import { AppSection } from './AppSection';
import { ExpertList } from './ExpertList';
import { InviteCodeCard } from './InviteCodeCard';
import { StationSection } from './StationSection';

export function SettingsScreen(): ReactElement {
  const t = useTranslation();
  const { session } = useServices();
  const { user, station } = useMembership();
  return (
    <Screen
      header={<TabHeader title={t.common.tabs.settings} />}
      onRefresh={() => session.refreshAccount()}
    >
      <Card>
        <Row gap="md">
          <IconTile icon="person-outline" size={48} />
          <Column isFlexible>
            <Text variant="bodyStrong">{user.email}</Text>
            <Text variant="detail" color="textSecondary">
              {user.role && t.settings.roles[user.role]}
            </Text>
          </Column>
        </Row>
      </Card>
      <StationSection />
      {user.role === 'admin' && station.inviteCode !== null && (
        <Section title={t.settings.sections.team}>
          <InviteCodeCard inviteCode={station.inviteCode} stationName={station.name} />
          <ExpertList />
        </Section>
      )}
      <AppearanceSection />
      <AppSection />
      <Section title={t.settings.sections.account}>
        <AccountActions />
      </Section>
      <Text variant="caption" color="textSecondary" isCentered>
        {t.settings.version(Constants.expoConfig?.version ?? '')}
      </Text>
    </Screen>
  );
}
