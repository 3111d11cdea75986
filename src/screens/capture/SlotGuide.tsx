import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { VehicleOutline } from '../../components/artwork/VehicleOutline';
import type { VehicleSide } from '../../domain/slots';
import { mediaPalette } from '../../theme';

const CORNERS_PATH =
  'M14 44V22q0-8 8-8h22M356 14h22q8 0 8 8v22M386 256v22q0 8-8 8h-22M44 286H22q-8 0-8-8v-22';
const OUTLINE_WIDTH_RATIO = 0.92;

/** A wider dark stroke under the white one keeps the guide visible on a white vehicle. */
const STROKES = [
  { color: mediaPalette.page, strokeWidth: 4, opacity: 0.3 },
  { color: mediaPalette.onFill, strokeWidth: 1.5, opacity: 0.9 },
];

interface SlotGuideProps {
  side: VehicleSide;
  width: number;
  style: ViewStyle;
}

/** The parent centres it. */
export function SlotGuide({ side, width, style }: SlotGuideProps): ReactElement[] {
  return STROKES.map(({ color, strokeWidth, opacity }) => (
    <View
      key={color}
      testID="slot-guide"
      aria-hidden
      style={[styles.layer, { width, opacity }, style]}
    >
      <VehicleOutline
        side={side}
        width={width * OUTLINE_WIDTH_RATIO}
        color={color}
        strokeWidth={strokeWidth}
      />
      <Svg viewBox="0 0 400 300" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth + 2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  ));
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
