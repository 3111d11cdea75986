import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { DELAY_ICONS, DelayNotice } from '../../components/inspection/DelayNotice';
import { getCardRoute } from '../../components/inspection/routes';
import { Notice } from '../../components/ui';
import { useMembership } from '../../contexts/MembershipContext';
import { REMINDER_DAY_COUNT } from '../../domain/access';
import { createIndefiniteDelay } from '../../domain/delay';
import type { Inspection } from '../../domain/inspection';
import { useAccessPeriod } from '../../hooks/useAccessPeriod';
import { useQueueConditions } from '../../hooks/useQueueConditions';
import { useUnsentPhotoCount } from '../../hooks/useUnsentPhotoCount';
import { useTranslation } from '../../i18n';

/** The Log's one banner slot, which shows the most urgent message. */
export function LogBanner({ inspections }: { inspections: Inspection[] }): ReactElement | null {
  const t = useTranslation();
  const { cloudState } = useMembership().station;
  const { hold } = useQueueConditions();
  const { kind, daysLeft } = useAccessPeriod();
  const unsentPhotoCount = useUnsentPhotoCount();
  const overridden = inspections.find((inspection) => inspection.overriddenSlots.length > 0);
  const renewAction = {
    label: t.inspection.renew,
    onPress: () => router.navigate('/subscription'),
  };

  if (hold && (hold === 'offline' || unsentPhotoCount > 0)) {
    const message = unsentPhotoCount > 0 ? t.log.unsentCount(unsentPhotoCount) : t.log.worksOffline;
    return (
      <Notice
        tone="warning"
        icon={DELAY_ICONS[hold]}
        title={t.inspection.delays[hold].title}
        message={message}
      />
    );
  }
  if (cloudState === 'relinkRequired')
    return <DelayNotice delay={createIndefiniteDelay('relinkCloud')} />;
  if (cloudState === 'full') return <DelayNotice delay={createIndefiniteDelay('cloudFull')} />;
  if (kind === 'ended')
    return (
      <Notice tone="warning" icon="lock-closed-outline" {...t.log.readOnly} action={renewAction} />
    );
  if (overridden) {
    const action = {
      label: t.log.openInspection,
      onPress: () => router.navigate(getCardRoute(overridden.id)),
    };
    return (
      <Notice
        tone="accent"
        title={t.inspection.overridden.title}
        message={overridden.plate}
        action={action}
      />
    );
  }
  if (daysLeft <= REMINDER_DAY_COUNT)
    return (
      <Notice
        tone="accent"
        icon="hourglass-outline"
        title={t.log.accessEnding[kind](daysLeft)}
        action={renewAction}
      />
    );
  return cloudState === null ? <DelayNotice delay={createIndefiniteDelay('noCloud')} /> : null;
}
