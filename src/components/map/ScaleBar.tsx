import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { spacing, usePalette } from '../../theme';
import { Text } from '../ui';
import type { Camera } from './camera';
import { getMetersPerDp } from './projection';

const MAX_BAR_WIDTH = 56;

/** Rounds down to 1, 2 or 5 times a power of ten. */
function roundDistance(meters: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(meters));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= meters) ?? 1);
}

export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const metersPerDp = getMetersPerDp(camera, camera.zoom);
  const meters = roundDistance(MAX_BAR_WIDTH * metersPerDp);
  return (
    <View aria-hidden>
      <Text variant="caption">{t.format.distance(meters)}</Text>
      <View
        style={[styles.bar, { width: meters / metersPerDp, borderColor: palette.textSecondary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.xs, borderWidth: 1, borderTopWidth: 0 },
});
