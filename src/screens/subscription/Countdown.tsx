import type { ReactElement } from 'react';

import { Column, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n';

export function Countdown({ expiresAt }: { expiresAt: string }): ReactElement {
  const t = useTranslation();
  const serverNow = useNow(1000) + useSession((session) => session.clockOffsetMs);
  const secondsLeft = Math.max(Math.floor((Date.parse(expiresAt) - serverNow) / 1000), 0);
  return (
    <Column accessible role="timer" align="flex-end">
      <Text variant="title" isTabular>
        {`${Math.floor(secondsLeft / 60)}:${String(secondsLeft % 60).padStart(2, '0')}`}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t.subscription.pending.timeLeft}
      </Text>
    </Column>
  );
}
