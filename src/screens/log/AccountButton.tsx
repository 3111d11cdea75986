import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '../../components/ui';
import { useMembership } from '../../contexts/MembershipContext';
import { useTranslation } from '../../i18n';
import { radii, touchSizes, usePalette } from '../../theme';

/** Shows who is signed in, which matters on a shared phone. */
export function AccountButton(): ReactElement {
  const t = useTranslation();
  const { email } = useMembership().user;
  const backgroundColor = usePalette().accentTint;
  return (
    <Touchable
      aria-label={t.log.account(email)}
      onPress={() => router.navigate('/settings')}
      style={[styles.button, { backgroundColor }]}
    >
      <Text variant="label" color="accent">
        {email.slice(0, 2).toUpperCase()}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchSizes.minimum,
    aspectRatio: 1,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
