import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../../components/ui';
import { usePreference } from '../../hooks/usePreference';
import { useTranslation } from '../../i18n';
import { mediaPalette, radii, touchSizes } from '../../theme';

export const SHUTTER_SIZE = 80;
const NEXT_SELF_TIMER_SECONDS = { 0: 5, 5: 10, 10: 0 } as const;

interface ShutterControlsProps {
  isCountingDown: boolean;
  isDisabled: boolean;
  onPress(): void;
}

export function ShutterControls({
  isCountingDown,
  isDisabled,
  onPress,
}: ShutterControlsProps): ReactElement {
  const t = useTranslation();
  const [isTorchOn, setIsTorchOn] = usePreference('isTorchOn');
  const [selfTimerSeconds, setSelfTimerSeconds] = usePreference('selfTimerSeconds');
  return (
    <Row justify="space-evenly">
      <Touchable
        role="switch"
        aria-label={t.capture.torch}
        aria-checked={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={[styles.round, styles.option, isTorchOn && styles.activeOption]}
      >
        <Icon name={isTorchOn ? 'flashlight' : 'flashlight-outline'} size={24} color="onFill" />
      </Touchable>
      <Touchable
        aria-label={isCountingDown ? t.capture.cancelCountdown : t.capture.shutter}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.round, styles.shutter, isDisabled && styles.disabled]}
      >
        <View style={isCountingDown ? styles.stopSymbol : styles.shutterCore} />
      </Touchable>
      <Touchable
        aria-label={t.capture.selfTimer(selfTimerSeconds)}
        onPress={() => setSelfTimerSeconds(NEXT_SELF_TIMER_SECONDS[selfTimerSeconds])}
        style={[styles.round, styles.option, selfTimerSeconds > 0 && styles.activeOption]}
      >
        <Icon name="timer-outline" size={24} color="onFill" />
        {selfTimerSeconds > 0 && (
          <Text variant="captionStrong" color="onFill">
            {t.capture.seconds(selfTimerSeconds)}
          </Text>
        )}
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  round: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  option: { width: touchSizes.primary, backgroundColor: mediaPalette.control },
  activeOption: { backgroundColor: mediaPalette.accentFill },
  shutter: { width: SHUTTER_SIZE, borderWidth: 4, borderColor: mediaPalette.onFill },
  shutterCore: {
    width: touchSizes.gloved,
    aspectRatio: 1,
    borderRadius: radii.round,
    backgroundColor: mediaPalette.onFill,
  },
  stopSymbol: {
    width: 28,
    aspectRatio: 1,
    borderRadius: radii.sm,
    backgroundColor: mediaPalette.danger,
  },
  disabled: { opacity: 0.4 },
});
