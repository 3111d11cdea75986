import type { ReactElement } from 'react';

import { PlateBadge } from '../../components/inspection/PlateBadge';
import { SlotProgressBar } from '../../components/inspection/SlotProgressBar';
import { StatusBadge } from '../../components/inspection/StatusBadge';
import {
  Card,
  Column,
  Divider,
  Icon,
  type IconName,
  IconTile,
  Row,
  Text,
} from '../../components/ui';
import { useMembership } from '../../contexts/MembershipContext';
import { formatCoordinates, isAwayFromStation } from '../../domain/distance';
import { type Inspection, isOnDrive } from '../../domain/inspection';
import { toStationTime } from '../../domain/stationTime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../i18n';

export function InspectionSummary({ inspection }: { inspection: Inspection }): ReactElement {
  const t = useTranslation();
  const { station } = useMembership();
  const { photos, acceptedAt, exitFinishedAt, utcOffsetMinutes, distanceMeters, note } = inspection;
  const entryTime = toStationTime(inspection.entryStartedAt, utcOffsetMinutes);
  const exitTime = exitFinishedAt === null ? null : toStationTime(exitFinishedAt, utcOffsetMinutes);
  const provider = inspection.destinations[0]?.provider ?? station.cloudProvider;
  const progress = acceptedAt
    ? `${t.card.acceptedAt(t.format.time(toStationTime(acceptedAt, utcOffsetMinutes)))} · ${t.inspection.uploadedCount(photos.filter(isOnDrive).length, inspection.destinations.length > 1 ? null : provider)}`
    : t.inspection.takenCount(photos.length);
  // One announcement for each delivered photo would occupy the screen reader for a minute.
  useAnnouncement(acceptedAt === null || inspection.uploadedAt !== null ? progress : null);

  function describeExit(): string {
    if (!exitTime) return '';
    return exitTime.isSame(entryTime, 'day')
      ? t.format.duration(Math.max(exitTime.diff(entryTime, 'minute'), 1))
      : t.format.shortDay(exitTime);
  }

  return (
    <Card>
      <Row gap="sm" justify="space-between" canWrap>
        <PlateBadge plate={inspection.plate} />
        <StatusBadge inspection={inspection} />
      </Row>
      <Column gap="sm">
        <SlotProgressBar inspection={inspection} />
        <Text variant="detail" color="textSecondary">
          {progress}
        </Text>
      </Column>
      <Divider />
      <Row gap="md" align="flex-start">
        <PhaseTime
          label={t.inspection.phases.entry}
          time={t.format.time(entryTime)}
          detail={t.format.shortDay(entryTime)}
        />
        <PhaseTime
          label={t.inspection.phases.exit}
          time={exitTime ? t.format.time(exitTime) : '—'}
          detail={describeExit()}
        />
      </Row>
      <Divider />
      <Row gap="md">
        <IconTile icon="location-outline" />
        <Column isFlexible>
          <Text>{station.name}</Text>
          <Text variant="detail" color="textSecondary" isTabular>
            {formatCoordinates(inspection)}
          </Text>
          {distanceMeters !== null && distanceMeters > 0 && (
            <Text
              variant="detail"
              color={isAwayFromStation(distanceMeters) ? 'warning' : 'textSecondary'}
            >
              {t.card.distance(t.format.distance(distanceMeters))}
            </Text>
          )}
        </Column>
      </Row>
      <DetailLine
        icon="person-outline"
        label={t.card.expert}
        text={inspection.expertEmail ?? t.card.deletedExpert}
      />
      {note && <DetailLine icon="chatbox-outline" label={t.card.note} text={note} />}
    </Card>
  );
}

function PhaseTime({
  label,
  time,
  detail,
}: Record<'label' | 'time' | 'detail', string>): ReactElement {
  return (
    <Column isFlexible accessible>
      <Text variant="overline" color="textSecondary">
        {label}
      </Text>
      <Text variant="headline" isTabular>
        {time}{' '}
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </Text>
    </Column>
  );
}

function DetailLine({
  icon,
  label,
  text,
}: {
  icon: IconName;
  label: string;
  text: string;
}): ReactElement {
  return (
    <Row gap="md" align="flex-start" accessible accessibilityHint={label}>
      <Column align="center" style={{ width: 36 }}>
        <Icon name={icon} size={18} color="textSecondary" />
      </Column>
      <Text variant="detail">{text}</Text>
    </Row>
  );
}
