import type { ReactElement } from 'react';

import { NetworkError } from '../../api/errors';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface LoadErrorStateProps {
  error: unknown;
  isRetrying: boolean;
  onRetry(): void;
}

/** The error and offline states of a screen whose content comes from the server. */
export function LoadErrorState({ error, isRetrying, onRetry }: LoadErrorStateProps): ReactElement {
  const t = useTranslation();
  const isOffline = useIsOffline();
  return (
    <EmptyState
      illustration={error instanceof NetworkError ? 'offline' : 'failure'}
      title={isOffline ? t.common.offline : t.common.loadFailed}
      message={describeError(error, t)}
    >
      <Button
        label={t.common.retry}
        icon="refresh"
        variant="tinted"
        isLoading={isRetrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
