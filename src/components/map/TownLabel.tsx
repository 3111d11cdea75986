import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../../i18n';
import { type ColorName, radii, type TextVariant, usePalette } from '../../theme';
import { Text } from '../ui';
import type { TownRank } from './mapFormat';
import { LABEL_BOX, type Town } from './towns';

const RANK_STYLES: Record<TownRank, { variant: TextVariant; color: ColorName; dotSize: number }> = {
  city: { variant: 'captionStrong', color: 'text', dotSize: 7 },
  town: { variant: 'caption', color: 'text', dotSize: 5 },
  locality: { variant: 'caption', color: 'textSecondary', dotSize: 3 },
};

/** The dot is at the centre of the view, with the name below it. */
export function TownLabel({ town }: { town: Town }): ReactElement {
  const palette = usePalette();
  const name = useLanguage() === 'ru' ? town.russianName : town.englishName;
  const { variant, color, dotSize } = RANK_STYLES[town.rank];
  const dotStyle = {
    width: dotSize,
    height: dotSize,
    marginTop: (LABEL_BOX.height - dotSize) / 2,
    borderRadius: radii.round,
    backgroundColor: palette[color],
  };
  return (
    // MapKit sizes a marker by its first native child.
    <View collapsable={false} style={styles.container}>
      <View style={dotStyle} />
      {/* Labels are spaced for this font size when the map is generated. */}
      <Text variant={variant} color={color} allowFontScaling={false} numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: LABEL_BOX.height, alignItems: 'center', gap: 1 },
});
