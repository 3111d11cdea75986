import type { ReactElement } from 'react';

import { useDevice } from '../../contexts/AppContext';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n';
import { Notice } from '../ui';

const MIN_FREE_BYTE_COUNT = 200 * 1024 ** 2;
const MAX_CLOCK_OFFSET_MINUTES = 1;

/** Warns before capture about low storage and a wrong clock. Neither blocks it. */
export function DeviceWarnings({ isCompact = false }: { isCompact?: boolean }): ReactElement {
  const t = useTranslation();
  const { lowStorage, wrongClock } = t.inspection;
  const freeByteCount = useDevice().files.getFreeByteCount() ?? Infinity;
  const clockOffsetMinutes = useSession((session) => Math.abs(session.clockOffsetMs) / 60_000);
  return (
    <>
      {freeByteCount < MIN_FREE_BYTE_COUNT && (
        <Notice
          tone="warning"
          title={lowStorage.title}
          message={isCompact ? undefined : lowStorage.message(t.format.byteCount(freeByteCount))}
        />
      )}
      {clockOffsetMinutes > MAX_CLOCK_OFFSET_MINUTES && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={wrongClock.title}
          message={
            isCompact ? undefined : wrongClock.message(t.format.duration(clockOffsetMinutes))
          }
        />
      )}
    </>
  );
}
