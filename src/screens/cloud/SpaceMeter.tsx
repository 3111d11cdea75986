import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api/types';
import { Column, Row, Text } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { radii, spacing, usePalette } from '../../theme';

const NEARLY_FULL_FRACTION = 0.9;
const BAR_HEIGHT = 8;

export function SpaceMeter({ usedBytes, totalBytes }: Schemas['CloudSpace']): ReactElement {
  const { cloud, format } = useTranslation();
  const palette = usePalette();
  const usedLabel = (
    <Text variant="caption" color="textSecondary">
      {cloud.space.used(format.byteCount(usedBytes))}
    </Text>
  );
  if (!totalBytes) return usedLabel;

  const freeBytes = Math.max(totalBytes - usedBytes, 0);
  const usedFraction = 1 - freeBytes / totalBytes;
  const backgroundColor = usedFraction < NEARLY_FULL_FRACTION ? palette.accent : palette.danger;
  return (
    <Column gap="sm">
      <View style={[styles.track, { backgroundColor: palette.control }]}>
        <View style={[styles.fill, { width: `${usedFraction * 100}%`, backgroundColor }]} />
      </View>
      <Row gap="xs" justify="space-between" canWrap>
        {usedLabel}
        <Text variant="captionStrong">
          {cloud.space.free(format.byteCount(freeBytes), format.byteCount(totalBytes))}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: spacing.xs, borderRadius: radii.round },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.round },
});
