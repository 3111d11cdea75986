import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useTranslation } from '../../i18n';
import { Button, EmptyState, Header, Screen } from '../ui';

export function InspectionNotFound(): ReactElement {
  const t = useTranslation();
  return (
    <Screen
      header={<Header title={t.card.title} />}
      footer={<Button label={t.inspection.backToLog} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState illustration="notFound" {...t.inspection.notFound} />
    </Screen>
  );
}
