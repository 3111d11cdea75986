import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, radii, spacing, usePalette } from '../../theme';

interface CardProps extends ViewProps {
  background?: ColorName;
  border?: ColorName;
}

export function Card({
  background = 'surface',
  border = 'border',
  style,
  ...props
}: CardProps): ReactElement {
  const palette = usePalette();
  const colors = { backgroundColor: palette[background], borderColor: palette[border] };
  return <View style={[styles.card, colors, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.md, borderWidth: 1 },
});
