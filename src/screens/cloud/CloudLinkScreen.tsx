import type { UseQueryResult } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { Header, LoadErrorState, Screen, Skeleton } from '../../components/ui';
import { useMembership } from '../../contexts/MembershipContext';
import { useTranslation } from '../../i18n';
import { DirectoryExample } from './DirectoryExample';
import { DirectorySection } from './DirectorySection';
import { Introduction } from './Introduction';
import { LinkActions } from './LinkActions';
import { LinkSummary } from './LinkSummary';
import { type CloudSettings, useCloudSettings } from './useCloudSettings';

export function CloudLinkScreen(): ReactElement {
  return useMembership().user.role === 'admin' ? <AdministratorView /> : <Redirect href="/" />;
}

function AdministratorView(): ReactElement {
  const t = useTranslation();
  const query = useCloudSettings();
  return (
    <Screen
      header={<Header title={t.cloud.title} />}
      footer={<LinkActions settings={query.data} />}
      onRefresh={query.refetch}
    >
      <Content query={query} />
    </Screen>
  );
}

function Content({ query }: { query: UseQueryResult<CloudSettings> }): ReactElement {
  const { data: settings, error } = query;
  if (settings?.link) {
    return (
      <>
        <LinkSummary link={settings.link} />
        <DirectorySection link={settings.link} rootDirectory={settings.rootDirectory} />
        <DirectoryExample rootDirectory={settings.rootDirectory} />
      </>
    );
  }
  if (settings) return <Introduction />;
  if (error) {
    return <LoadErrorState error={error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  }
  return (
    <>
      <Skeleton height={136} />
      <Skeleton height={16} width="45%" />
      <Skeleton height={136} />
    </>
  );
}
