import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { spacing, textVariants, usePalette } from '../../theme';
import { DecorativeSvg } from './DecorativeSvg';
import { LOGO } from './logoPaths';

const LOGO_SIZE = 48;

export function Wordmark({ name }: { name: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <DecorativeSvg width={LOGO_SIZE} height={LOGO_SIZE} viewBox="-50 -50 100 100">
        <Rect x={-50} y={-50} width={100} height={100} rx={25} fill={palette.accentFill} />
        <Path
          d={LOGO.viewfinderPath}
          stroke={palette.onFill}
          strokeWidth={LOGO.viewfinderStrokeWidth}
        />
        <Path d={LOGO.vehiclePath} fill={palette.onFill} fillRule="evenodd" />
      </DecorativeSvg>
      <Text style={[textVariants.display, { color: palette.text }]}>{name}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
