import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { Button, EmptyState, Screen } from '../../components/ui';
import { useTranslation } from '../../i18n';

export function CrashScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { title, message, action } = useTranslation().common.crash;
  useEffect(() => void hideSplashScreen(), []);
  return (
    <Screen footer={<Button label={action} icon="refresh" onPress={onRetry} />}>
      <EmptyState illustration="failure" title={title} message={message} />
    </Screen>
  );
}
