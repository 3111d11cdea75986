import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  EmptyState,
  Notice,
  Screen,
  Skeleton,
  TabHeader,
} from '../../components/ui';
import { PullToRefresh } from '../../components/ui/PullToRefresh';
import { useServices } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { useAccessPeriod } from '../../hooks/useAccessPeriod';
import { useTranslation } from '../../i18n';
import { radii, spacing, touchSizes } from '../../theme';
import { AccountButton } from './AccountButton';
import { FilterChips } from './FilterChips';
import { LogBanner } from './LogBanner';
import { LogListItem } from './LogListItem';
import { RenewSheet } from './RenewSheet';
import { SearchField } from './SearchField';
import { useLog } from './useLog';

export function LogScreen(): ReactElement {
  const t = useTranslation();
  const services = useServices();
  const { station } = useMembership();
  const isReadOnly = useAccessPeriod().kind === 'ended';
  const [isRenewVisible, setIsRenewVisible] = useState(false);
  const log = useLog();
  const hasNoMatch = log.items.length === 0 && !log.isLoading && !log.hasLoadFailed;

  const newInspectionButton = {
    label: t.log.newInspection,
    icon: 'add',
    onPress: () => (isReadOnly ? setIsRenewVisible(true) : router.navigate('/new-inspection')),
  } as const;

  function refreshLog(): Promise<unknown> {
    // Uploads can take minutes, so the spinner waits only for the log.
    void services.synchronize();
    return services.logSync.pullChanges();
  }

  const loadingState = (
    <Column gap="sm" style={styles.loadingState}>
      {log.isLoading && [0, 1, 2].map((index) => <Skeleton key={index} height={72} />)}
      {log.hasLoadFailed && (
        <Notice
          tone="neutral"
          title={t.log.olderFailed}
          action={{ label: t.common.retry, onPress: log.retryLoading }}
        />
      )}
    </Column>
  );

  return (
    <Screen
      header={
        <TabHeader title={t.common.tabs.log} subtitle={station.name} trailing={<AccountButton />} />
      }
      isScrollable={log.isEmpty}
      onRefresh={refreshLog}
    >
      {log.isEmpty ? (
        <>
          <LogBanner inspections={log.inspections} />
          {log.hasLoadFailed && loadingState}
          <EmptyState illustration="emptyLog" {...t.log.empty}>
            <Button {...newInspectionButton} />
          </EmptyState>
        </>
      ) : (
        <>
          <FlashList
            data={log.items}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            renderItem={({ item }) => <LogListItem item={item} />}
            ListHeaderComponent={
              <Column gap="sm">
                <LogBanner inspections={log.inspections} />
                <SearchField value={log.searchText} onChange={log.setSearchText} />
                <FilterChips groups={log.groups} selected={log.filter} onSelect={log.setFilter} />
              </Column>
            }
            ListEmptyComponent={
              hasNoMatch ? (
                <EmptyState
                  illustration="noMatch"
                  title={t.log.noMatch.title}
                  message={t.log.noMatch.message}
                >
                  <Button
                    label={t.log.noMatch.action}
                    variant="ghost"
                    size="minimum"
                    onPress={log.resetCriteria}
                  />
                </EmptyState>
              ) : null
            }
            ListFooterComponent={loadingState}
            onEndReached={log.loadOlderPage}
            refreshControl={<PullToRefresh onRefresh={refreshLog} />}
            // By default, a new top row would be added out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.list}
          />
          {!hasNoMatch && <Button {...newInspectionButton} style={styles.floatingButton} />}
        </>
      )}
      <RenewSheet isVisible={isRenewVisible} onClose={() => setIsRenewVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: touchSizes.primary + spacing.xl,
  },
  loadingState: { marginTop: spacing.sm },
  floatingButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: 20,
    borderRadius: radii.round,
    boxShadow: '0 6px 16px rgba(20, 16, 90, 0.35)',
  },
});
