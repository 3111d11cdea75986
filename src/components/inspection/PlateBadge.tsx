import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { parseRussianPlate } from '../../domain/plate';
import { useTranslation } from '../../i18n';
import { fontFamilies, plateColors } from '../../theme';

const HEIGHTS = { small: 26, medium: 34, large: 60 };

interface PlateBadgeProps {
  plate: string;
  size?: keyof typeof HEIGHTS;
  /** False inside a button: TalkBack leaves a focusable child out of the button's name. */
  isFocusable?: boolean;
}

/** A picture of the plate, so it keeps its proportions at any system text size. */
export function PlateBadge({
  plate,
  size = 'medium',
  isFocusable = true,
}: PlateBadgeProps): ReactElement {
  const t = useTranslation();
  const height = HEIGHTS[size];
  const russianPlate = parseRussianPlate(plate);
  const borderWidth = size === 'large' ? 2 : 1;
  const fieldPadding = { paddingHorizontal: height * 0.17 };
  // On a Russian plate, the digits are taller than the letters.
  const characterGroups = russianPlate?.number.match(/\d+|\D+/g)?.map((group, index) => (
    <Text key={index} style={/\D/.test(group) && { fontSize: height * 0.6 }}>
      {group}
    </Text>
  ));

  return (
    <View
      accessible={isFocusable}
      role="img"
      aria-label={t.inspection.plateLabel(plate)}
      style={[styles.plate, { height, padding: borderWidth, borderRadius: height * 0.18 }]}
    >
      <View style={[styles.frame, { borderWidth, borderRadius: height * 0.15 }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[
            styles.text,
            styles.number,
            fieldPadding,
            { fontSize: height * (russianPlate ? 0.7 : 0.58), letterSpacing: height * 0.025 },
          ]}
        >
          {characterGroups ?? plate}
        </Text>
        {russianPlate && (
          <View style={[styles.region, fieldPadding, { borderLeftWidth: borderWidth }]}>
            <Text
              allowFontScaling={false}
              style={[styles.text, { fontSize: height * 0.46, lineHeight: height * 0.5 }]}
            >
              {russianPlate.region}
            </Text>
            <Text
              allowFontScaling={false}
              style={[styles.text, { fontSize: height * 0.22, lineHeight: height * 0.24 }]}
            >
              RUS
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { flexShrink: 1, backgroundColor: plateColors.background },
  frame: { flexGrow: 1, flexDirection: 'row', borderColor: plateColors.ink },
  text: { fontFamily: fontFamilies.plate, color: plateColors.ink, includeFontPadding: false },
  number: { flexShrink: 1, alignSelf: 'center' },
  region: { alignItems: 'center', justifyContent: 'center', borderColor: plateColors.ink },
});
