import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, EmptyState, Screen } from '../../components/ui';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n';

export function UnknownRouteScreen(): ReactElement {
  const { title, message, action } = useTranslation().common.unknownRoute;
  const startRoute = useSession(({ account }) => {
    if (!account) return '/sign-in';
    return account.station ? '/' : '/station-setup';
  });
  return (
    <Screen footer={<Button label={action} onPress={() => router.dismissTo(startRoute)} />}>
      <EmptyState illustration="notFound" title={title} message={message} />
    </Screen>
  );
}
