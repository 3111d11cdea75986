import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InspectionNotFound } from '../../components/inspection/InspectionNotFound';
import { MediaScreen } from '../../components/inspection/MediaScreen';
import { getCaptureRoute } from '../../components/inspection/routes';
import { Button, IconButton, Row, showToast, Text } from '../../components/ui';
import { useDevice, useServices } from '../../contexts/AppContext';
import { getFileName } from '../../domain/fileNames';
import type { Inspection, Photo } from '../../domain/inspection';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useInspection } from '../../hooks/useInspections';
import { useTranslation } from '../../i18n';
import { describeSlot } from '../../i18n/describeSlot';
import { loadPhotoBytes } from '../../services/photoExport';
import { spacing } from '../../theme';
import { FullPhoto } from './FullPhoto';
import { PhotoDetails } from './PhotoDetails';

export function PhotoViewerScreen(): ReactElement {
  const { id, slot } = useLocalSearchParams<{ id: string; slot?: string }>();
  const inspection = useInspection(id);
  const photo =
    inspection?.photos.find((candidate) => candidate.slot === slot) ?? inspection?.photos[0];
  return inspection && photo ? (
    <PhotoViewer inspection={inspection} photo={photo} />
  ) : (
    <InspectionNotFound />
  );
}

function PhotoViewer({
  inspection,
  photo,
}: {
  inspection: Inspection;
  photo: Photo;
}): ReactElement {
  const t = useTranslation();
  const device = useDevice();
  const services = useServices();
  const { id, photos } = inspection;
  const slotName = describeSlot(photo.slot, t);
  const sharing = useMutation({
    mutationFn: async () =>
      device.shareFile(getFileName(inspection, photo), await loadPhotoBytes(services, id, photo)),
    onError: () => showToast(t.viewer.shareFailed, 'danger'),
  });
  useAnnouncement(slotName);

  function showAdjacentPhoto(direction: -1 | 1): void {
    router.setParams({
      slot: photos.at((photos.indexOf(photo) + direction) % photos.length)!.slot,
    });
  }

  return (
    <MediaScreen plate={inspection.plate} slot={photo.slot}>
      <Row justify="space-between" style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label={t.viewer.previous}
          onPress={() => showAdjacentPhoto(-1)}
        />
        <Text role="heading" variant="title">
          {slotName}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t.viewer.next}
          onPress={() => showAdjacentPhoto(1)}
        />
      </Row>
      <FullPhoto key={photo.id} inspectionId={id} photo={photo} onSwipe={showAdjacentPhoto} />
      <PhotoDetails inspection={inspection} photo={photo} />
      <Row gap="md" canWrap style={styles.actions}>
        <Button
          label={t.common.share}
          icon="share-outline"
          variant="secondary"
          size="gloved"
          isLoading={sharing.isPending}
          onPress={sharing.mutate}
          style={styles.button}
        />
        <Button
          label={t.inspection.retake}
          icon="camera-reverse-outline"
          size="gloved"
          onPress={() => router.navigate(getCaptureRoute(id, photo.slot))}
          style={styles.button}
        />
      </Row>
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  pager: { paddingHorizontal: spacing.xs },
  actions: { padding: spacing.lg },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
