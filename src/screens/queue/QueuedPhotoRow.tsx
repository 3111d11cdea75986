import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Thumbnail } from '../../components/inspection/Thumbnail';
import { Column, Row, Text } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { isFailure } from '../../domain/delay';
import { isOnServer, type Photo } from '../../domain/inspection';
import { useTranslation } from '../../i18n';
import { describeAttempts } from '../../i18n/describeAttempts';
import { describeSlot } from '../../i18n/describeSlot';
import { radii, spacing, usePalette } from '../../theme';

interface QueuedPhotoRowProps {
  inspectionId: string;
  photo: Photo;
}

export const QueuedPhotoRow = memo(function QueuedPhotoRow({
  inspectionId,
  photo,
}: QueuedPhotoRowProps): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const { station } = useMembership();
  const { id, slot, byteCount, receivedBytes, localPath, transferDelay } = photo;
  const sentPercent = useStore(useServices().queue.store, ({ sentByteCounts }) =>
    Math.floor((100 * (sentByteCounts[id] ?? receivedBytes)) / byteCount),
  );
  const isPartlySent = !isOnServer(photo) && sentPercent > 0;

  function describeLocation(): string {
    if (isOnServer(photo)) return t.queue.onServer;
    const location = localPath ? t.queue.onPhone : t.queue.onOtherPhone;
    return `${location} · ${isPartlySent ? t.queue.progress(sentPercent) : t.format.byteCount(byteCount)}`;
  }

  return (
    <Row gap="md" accessible>
      <Thumbnail inspectionId={inspectionId} photo={photo} width={52} />
      <Column isFlexible>
        <Text variant="detailStrong">{describeSlot(slot, t)}</Text>
        <Text variant="caption" color="textSecondary">
          {describeLocation()}
        </Text>
        {transferDelay && (
          <Text variant="caption" color={isFailure(transferDelay) ? 'danger' : 'warning'}>
            {describeAttempts(transferDelay, station.utcOffsetMinutes, t) ??
              t.inspection.delays[transferDelay.reason].title}
          </Text>
        )}
        {isPartlySent && (
          <View style={[styles.track, { backgroundColor: palette.control }]}>
            <View style={{ flex: 1, width: `${sentPercent}%`, backgroundColor: palette.accent }} />
          </View>
        )}
      </Column>
    </Row>
  );
});

const styles = StyleSheet.create({
  track: { height: 4, marginTop: spacing.xs, borderRadius: radii.round, overflow: 'hidden' },
});
