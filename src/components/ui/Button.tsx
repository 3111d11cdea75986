import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, radii, spacing, touchSizes, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'ghost' | 'danger';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onFill', background: 'accentFill' },
  secondary: { foreground: 'text', background: 'control' },
  tinted: { foreground: 'accent', background: 'accentTint' },
  ghost: { foreground: 'accent' },
  danger: { foreground: 'onFill', background: 'dangerFill' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: keyof typeof touchSizes;
  icon?: IconName;
  /** Shows progress, and ignores further taps. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        { minHeight: touchSizes[size], backgroundColor: background && palette[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={palette[foreground]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <Text variant={size === 'minimum' ? 'label' : 'bodyStrong'} color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  disabled: { opacity: 0.5 },
});
