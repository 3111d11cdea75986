import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DelayNotice } from '../../components/inspection/DelayNotice';
import { StrandedPhotosNotice } from '../../components/inspection/StrandedPhotosNotice';
import { useLocalSave } from '../../components/inspection/useLocalSave';
import { Button, Column, EmptyState, Screen, showToast, TabHeader } from '../../components/ui';
import { PullToRefresh } from '../../components/ui/PullToRefresh';
import { useServices } from '../../contexts/AppContext';
import { createIndefiniteDelay } from '../../domain/delay';
import { countPendingPhotos } from '../../domain/inspection';
import { usePendingInspections } from '../../hooks/useInspections';
import { useQueueConditions } from '../../hooks/useQueueConditions';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { QueueGroup } from './QueueGroup';
import { WifiOnlyToggle } from './WifiOnlyToggle';

export function QueueScreen(): ReactElement {
  const t = useTranslation();
  const services = useServices();
  const inspections = usePendingInspections();
  const { hold } = useQueueConditions();
  const refreshQueue = (): Promise<void> => services.logSync.pullChanges();
  const retryAll = useLocalSave(
    () => Promise.all(inspections.map(({ id }) => services.editor.retryInspection(id))),
    () => {
      void services.synchronize();
      if (hold) showToast(t.inspection.delays[hold].title, 'warning');
    },
  );

  if (inspections.length === 0) {
    return (
      <Screen header={<TabHeader title={t.queue.title} />} onRefresh={refreshQueue}>
        <StrandedPhotosNotice />
        <WifiOnlyToggle />
        <EmptyState illustration="allUploaded" {...t.queue.empty} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <TabHeader
          title={t.queue.title}
          subtitle={t.queue.pendingCount(countPendingPhotos(inspections))}
        />
      }
      footer={
        <Button
          label={t.queue.retryAll}
          icon="refresh"
          isLoading={retryAll.isPending}
          onPress={retryAll.mutate}
        />
      }
      isScrollable={false}
    >
      <FlashList
        data={inspections}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <QueueGroup inspection={item} />}
        ListHeaderComponent={
          <Column gap="md">
            <StrandedPhotosNotice />
            <WifiOnlyToggle />
            {hold && <DelayNotice delay={createIndefiniteDelay(hold)} />}
          </Column>
        }
        refreshControl={<PullToRefresh onRefresh={refreshQueue} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg } });
