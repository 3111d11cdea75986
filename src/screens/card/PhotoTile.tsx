import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCaptureRoute, getViewerRoute } from '../../components/inspection/routes';
import { UPLOAD_STATE_APPEARANCES } from '../../components/inspection/statusAppearance';
import { Thumbnail } from '../../components/inspection/Thumbnail';
import { Badge, Column, Icon, Text, Touchable } from '../../components/ui';
import type { Inspection, Photo } from '../../domain/inspection';
import { getSlotSide } from '../../domain/slots';
import { getUploadState } from '../../domain/status';
import { useQueueConditions } from '../../hooks/useQueueConditions';
import { useTranslation } from '../../i18n';
import { describeSlot } from '../../i18n/describeSlot';
import { mediaPalette, radii, spacing } from '../../theme';

export function PhotoTile({
  inspection,
  photo,
}: {
  inspection: Inspection;
  photo: Photo;
}): ReactElement {
  const t = useTranslation();
  const uploadState = getUploadState(inspection, photo, useQueueConditions());
  const slotName = describeSlot(photo.slot, t);
  const stateLabel = t.inspection.uploadStates[uploadState];
  return (
    <>
      <Touchable
        aria-label={`${slotName}: ${stateLabel}`}
        onPress={() => router.navigate(getViewerRoute(inspection.id, photo.slot))}
      >
        <Thumbnail inspectionId={inspection.id} photo={photo} />
        <Column align="flex-start" justify="space-between" style={styles.overlay}>
          <Badge label={stateLabel} {...UPLOAD_STATE_APPEARANCES[uploadState]} />
          <View style={styles.caption}>
            <Text variant="captionStrong" color="onFill">
              {t.inspection.sides[getSlotSide(photo.slot)]}
              {photo.version > 1 && ` · v${photo.version}`}
            </Text>
          </View>
        </Column>
      </Touchable>
      <Touchable
        aria-label={`${t.inspection.retake}: ${slotName}`}
        onPress={() => router.navigate(getCaptureRoute(inspection.id, photo.slot))}
        style={styles.retakeTarget}
      >
        <View style={styles.retakeIcon}>
          <Icon name="camera-reverse-outline" color="onFill" />
        </View>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, padding: 6 },
  caption: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: mediaPalette.scrim,
  },
  retakeTarget: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 6,
    paddingLeft: 10,
    paddingTop: 10,
  },
  retakeIcon: { padding: 6, borderRadius: radii.round, backgroundColor: mediaPalette.scrim },
});
