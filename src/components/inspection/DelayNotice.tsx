import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { useServices } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { type Delay, type DelayReason, isFailure } from '../../domain/delay';
import type { Inspection } from '../../domain/inspection';
import { useTranslation } from '../../i18n';
import { describeAttempts } from '../../i18n/describeAttempts';
import { type IconName, Notice } from '../ui';
import { getCaptureRoute } from './routes';
import { useLocalSave } from './useLocalSave';

const CLOUD_LINK_REASONS: DelayReason[] = [
  'noCloud',
  'relinkCloud',
  'cloudFull',
  'cloudUploadLimit',
];

export const DELAY_ICONS: Partial<Record<DelayReason, IconName>> = {
  offline: 'cloud-offline-outline',
  serverUnreachable: 'cloud-offline-outline',
  wifiOnly: 'wifi-outline',
  noCloud: 'cloud-outline',
  otherPhone: 'phone-portrait-outline',
};

interface DelayNoticeProps {
  delay: Delay;
  /** Absent when the delay concerns the whole station. */
  inspection?: Inspection;
}

/** Says why photos are not moving, and offers the remedy. */
export function DelayNotice({ delay, inspection }: DelayNoticeProps): ReactElement {
  const t = useTranslation();
  const { editor } = useServices();
  const { user, station } = useMembership();
  const retry = useLocalSave((id: string) => editor.retryInspection(id));
  const { reason, attempts } = delay;
  const concernsCloudLink = CLOUD_LINK_REASONS.includes(reason);

  function getAction(): ComponentProps<typeof Notice>['action'] {
    if (inspection && reason === 'fileDamaged') {
      const { slot } = inspection.photos.find((photo) => photo.transferDelay === delay)!;
      return {
        label: t.inspection.retake,
        onPress: () => router.navigate(getCaptureRoute(inspection.id, slot)),
      };
    }
    if (inspection && attempts > 0)
      return { label: t.common.retry, onPress: () => retry.mutate(inspection.id) };
    if (reason === 'subscriptionExpired')
      return { label: t.inspection.renew, onPress: () => router.navigate('/subscription') };
    if (concernsCloudLink && user.role === 'admin')
      return { label: t.inspection.setUpCloud, onPress: () => router.navigate('/cloud-link') };
  }

  const sentences = [
    t.inspection.delays[reason].remedy,
    concernsCloudLink && user.role !== 'admin' && t.inspection.askAdministrator,
    describeAttempts(delay, station.utcOffsetMinutes, t),
  ];
  return (
    <Notice
      tone={isFailure(delay) ? 'danger' : 'warning'}
      icon={DELAY_ICONS[reason]}
      title={t.inspection.delays[reason].title}
      message={sentences.filter(Boolean).join('\n')}
      action={getAction()}
    />
  );
}
