import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { radii, spacing, usePalette } from '../../theme';
import { Divider, IconButton, Text } from '../ui';
import { type Camera, snapZoom, TOWN_ZOOM, type ViewportSize } from './camera';
import { ScaleBar } from './ScaleBar';

interface MapFrameProps {
  camera: Camera;
  hasPin: boolean;
  onResize(size: ViewportSize): void;
  onZoom(delta: number): void;
  children: ReactNode;
}

/** Surrounds a map with its hint, zoom buttons, scale and attribution. */
export function MapFrame({
  camera,
  hasPin,
  onResize,
  onZoom,
  children,
}: MapFrameProps): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const panelStyle = [
    styles.panel,
    { backgroundColor: palette.surface, borderColor: palette.borderStrong },
  ];

  return (
    <View style={[styles.clippedFill, { backgroundColor: palette.surface }]}>
      <View style={styles.clippedFill}>
        <View
          accessible
          role="img"
          aria-label={t.map.description}
          style={StyleSheet.absoluteFill}
          onLayout={({ nativeEvent: { layout } }) =>
            onResize({ width: layout.width, height: layout.height })
          }
        >
          {children}
        </View>
        {(!hasPin || snapZoom(camera.zoom) < TOWN_ZOOM) && (
          <View style={[panelStyle, styles.hint]}>
            <Text variant="caption">{hasPin ? t.map.refineHint : t.map.placeHint}</Text>
          </View>
        )}
        <View style={[panelStyle, styles.zoomButtons]}>
          <IconButton icon="add" label={t.map.zoomIn} onPress={() => onZoom(1)} />
          <Divider />
          <IconButton icon="remove" label={t.map.zoomOut} onPress={() => onZoom(-1)} />
        </View>
      </View>
      <Divider />
      <View style={styles.footer}>
        <ScaleBar camera={camera} />
        <Text variant="caption" color="textSecondary" style={styles.attribution}>
          {t.map.attribution}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clippedFill: { flex: 1, overflow: 'hidden' },
  panel: { position: 'absolute', margin: spacing.sm, borderWidth: 1, borderRadius: radii.md },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    pointerEvents: 'none',
  },
  zoomButtons: { right: 0, bottom: 0 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  attribution: { fontSize: 11, textAlign: 'right' },
});
