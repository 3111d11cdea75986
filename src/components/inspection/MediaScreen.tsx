import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Slot, SLOTS } from '../../domain/slots';
import { useTranslation } from '../../i18n';
import { mediaPalette, PaletteContext, spacing, touchSizes } from '../../theme';
import { IconButton, Row, Screen, Text } from '../ui';
import { goBack } from '../ui/goBack';
import { PlateBadge } from './PlateBadge';

interface MediaScreenProps {
  plate: string;
  slot: Slot;
}

/** The black frame of the camera and the photo viewer, with the plate always in sight. */
export function MediaScreen({
  plate,
  slot,
  children,
}: PropsWithChildren<MediaScreenProps>): ReactElement {
  const t = useTranslation();
  const isFocused = useIsFocused();
  return (
    <PaletteContext value={mediaPalette}>
      {isFocused && <StatusBar style="light" />}
      <Screen isScrollable={false}>
        <Row justify="space-between" style={styles.bar}>
          <IconButton icon="close" label={t.common.close} onPress={goBack} />
          <PlateBadge plate={plate} />
          <Text variant="label" isCentered isTabular style={styles.position}>
            {SLOTS.indexOf(slot) + 1}/{SLOTS.length}
          </Text>
        </Row>
        {children}
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs },
  position: { minWidth: touchSizes.minimum },
});
