import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccountActions } from '../../components/account/AccountActions';
import { StrandedPhotosNotice } from '../../components/inspection/StrandedPhotosNotice';
import { Column, Screen, TabHeader, Text } from '../../components/ui';
import { TRIAL_DAY_COUNT } from '../../domain/access';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n';
import { ChoiceCard } from './ChoiceCard';

export function StationSetupScreen(): ReactElement {
  const { title, intro, create, join } = useTranslation().station.setup;
  const email = useSession((session) => session.account?.user.email);
  return (
    <Screen header={<TabHeader title={title} subtitle={email} />}>
      <StrandedPhotosNotice />
      <Text color="textSecondary">{intro}</Text>
      <ChoiceCard
        icon="business-outline"
        title={create.title}
        description={create.description}
        badge={create.badge(TRIAL_DAY_COUNT)}
        onPress={() => router.navigate('/station-setup/create')}
      />
      <ChoiceCard
        icon="people-outline"
        title={join.title}
        description={join.description}
        onPress={() => router.navigate('/station-setup/join')}
      />
      <Column style={styles.accountActions}>
        <AccountActions />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ accountActions: { marginTop: 'auto' } });
