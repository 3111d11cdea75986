import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { UPLOAD_STATE_APPEARANCES } from '../../components/inspection/statusAppearance';
import { Badge, Row, Text } from '../../components/ui';
import { getFileName } from '../../domain/fileNames';
import type { Inspection, Photo } from '../../domain/inspection';
import { listVersions } from '../../domain/inspectionChanges';
import { toStationTime } from '../../domain/stationTime';
import { getUploadState } from '../../domain/status';
import { useQueueConditions } from '../../hooks/useQueueConditions';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';

export function PhotoDetails({
  inspection,
  photo,
}: {
  inspection: Inspection;
  photo: Photo;
}): ReactElement {
  const t = useTranslation();
  const uploadState = getUploadState(inspection, photo, useQueueConditions());
  return (
    <ScrollView style={styles.details} contentContainerStyle={styles.content}>
      <Text variant="detailStrong" selectable>
        {getFileName(inspection, photo)}
      </Text>
      <Row gap="sm">
        <Badge
          label={t.inspection.uploadStates[uploadState]}
          {...UPLOAD_STATE_APPEARANCES[uploadState]}
        />
        <Text variant="detail" color="textSecondary">
          {t.format.byteCount(photo.byteCount)}
        </Text>
      </Row>
      {listVersions(photo).map(({ id, version, takenAt, authorEmail }) => (
        <Row key={id} gap="sm" accessible>
          <Badge label={`v${version}`} tone={id === photo.id ? 'accent' : 'neutral'} />
          <Text
            variant="detail"
            color={id === photo.id ? 'text' : 'textSecondary'}
            numberOfLines={1}
          >
            {t.format.dayAndTime(toStationTime(takenAt, inspection.utcOffsetMinutes))} ·{' '}
            {authorEmail ?? t.card.deletedExpert}
          </Text>
        </Row>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 0, maxHeight: 152 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
