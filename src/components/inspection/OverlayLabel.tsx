import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, spacing, usePalette } from '../../theme';
import { Row, Text } from '../ui';

/** A short message that stays legible over a photo or the camera. */
export function OverlayLabel({ text, isBusy }: { text: string; isBusy?: boolean }): ReactElement {
  const { scrim, onFill } = usePalette();
  return (
    <Row gap="sm" style={[styles.label, { backgroundColor: scrim }]}>
      {isBusy && <ActivityIndicator color={onFill} aria-hidden />}
      <Text variant="captionStrong" color="onFill" isCentered>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
