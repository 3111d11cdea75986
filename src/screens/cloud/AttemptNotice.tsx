import type { ReactElement } from 'react';

import { Notice } from '../../components/ui';
import { type Translation, useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { ConsentError } from './consent';
import type { LinkAttempt } from './useLinkAttempt';

export function AttemptNotice({
  attempt: { phase, error },
}: {
  attempt: LinkAttempt;
}): ReactElement | null {
  const t = useTranslation();
  const messages = t.cloud.attempt;
  if (phase !== 'idle') return <Notice tone="accent" icon="time-outline" {...messages[phase]} />;
  if (!error) return null;
  const reason = error instanceof ConsentError ? error.reason : null;
  if (reason === 'cancelled') return <Notice tone="neutral" {...messages.cancelled} />;
  if (reason === 'denied') return <Notice tone="warning" {...messages.denied} />;
  return <Notice tone="danger" title={messages.failed} message={describeFailure(error, t)} />;
}

function describeFailure(error: Error, t: Translation): string {
  const { attempt, errors } = t.cloud;
  if (!(error instanceof ConsentError)) return describeError(error, t, errors);
  if (error.reason === 'browserUnavailable') return attempt.browserUnavailable;
  return error.reason === 'expired' ? errors.cloudAuthorizationExpired : errors.cloudUnavailable;
}
