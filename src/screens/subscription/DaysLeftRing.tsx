import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Column, Icon, Text } from '../../components/ui';
import { TRIAL_DAY_COUNT } from '../../domain/access';
import { useTranslation } from '../../i18n';
import { type ColorName, usePalette } from '../../theme';

const SIZE = 96;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface DaysLeftRingProps {
  daysLeft: number;
  color: ColorName;
}

/** The ring stays full until the last `TRIAL_DAY_COUNT` days of any period. */
export function DaysLeftRing({ daysLeft, color }: DaysLeftRingProps): ReactElement {
  const { access } = useTranslation().subscription;
  const stroke = usePalette()[color];
  const circle = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    stroke,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const arcLength = CIRCUMFERENCE * Math.min(daysLeft / TRIAL_DAY_COUNT, 1);
  return (
    <Column
      accessible
      role="img"
      aria-label={access.daysLeft(daysLeft)}
      align="center"
      justify="center"
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circle} strokeOpacity={0.2} />
        {daysLeft > 0 && (
          <Circle
            {...circle}
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {daysLeft > 0 ? (
        <>
          <Text variant="display" isTabular maxFontSizeMultiplier={1.2}>
            {daysLeft}
          </Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {access.dayUnit(daysLeft)}
          </Text>
        </>
      ) : (
        <Icon name="lock-closed-outline" size={32} color={color} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ ring: { width: SIZE, height: SIZE } });
