import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { LoadErrorState, Screen, Skeleton, TabHeader } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useTranslation } from '../../i18n';

/** Shown when the phone has a token but has lost its cached account. */
export function AccountLoadingScreen(): ReactElement {
  const t = useTranslation();
  const { session } = useServices();
  const {
    mutate: loadAccount,
    error,
    isPending,
  } = useMutation({ mutationFn: () => session.refreshAccount() });

  useEffect(() => loadAccount(), [loadAccount]);

  return (
    <Screen header={<TabHeader title={t.common.tabs.log} />}>
      {error ? (
        <LoadErrorState error={error} isRetrying={isPending} onRetry={loadAccount} />
      ) : (
        [0, 1, 2, 3].map((index) => <Skeleton key={index} height={72} />)
      )}
    </Screen>
  );
}
