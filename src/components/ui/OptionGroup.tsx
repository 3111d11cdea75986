import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, TONE_COLORS, touchSizes, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

/** A row of equally wide options, one of which is selected. */
export function OptionGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <Column gap="sm">
      <Text variant="detailStrong" color="textSecondary">
        {label}
      </Text>
      <Row role="radiogroup" aria-label={label} gap="sm" align="stretch">
        {options.map((option) => {
          const isSelected = option.value === value;
          const { foreground, background } = TONE_COLORS[isSelected ? 'accent' : 'neutral'];
          const colors = {
            backgroundColor: palette[background],
            borderColor: palette[isSelected ? foreground : background],
          };
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, colors]}
            >
              {option.icon && <Icon name={option.icon} color={foreground} />}
              <Text variant="detailStrong" color={foreground} isCentered>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: touchSizes.minimum,
    paddingVertical: spacing.sm,
    borderRadius: radii.sm,
    borderWidth: 1,
  },
});
