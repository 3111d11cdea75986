import { type ReactElement, type Ref, use, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { inputTextStyle, radii, spacing, touchSizes, usePalette } from '../../theme';
import { FocusedFieldContext } from './FormScrollView';
import { Row } from './Layout';
import { MAX_FONT_SCALE, Text } from './Text';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Shown below the field, in place of `hint`. */
  error?: string | null;
  hint?: string;
  /** Shown opposite the label, such as `12/200`. */
  counter?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  counter,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const fieldRef = useRef<View>(null);
  const setFocusedField = use(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? palette.accent : palette.borderStrong;
  const colors = {
    color: palette.text,
    backgroundColor: palette.surface,
    borderColor: error ? palette.danger : validBorderColor,
  };
  const description = error || hint;
  useAnnouncement(error);

  return (
    <View ref={fieldRef} style={styles.field}>
      <Row gap="sm" justify="space-between">
        <Text variant="detailStrong" color="textSecondary">
          {label}
        </Text>
        {counter ? (
          <Text variant="caption" color="textSecondary" isTabular style={styles.counter}>
            {counter}
          </Text>
        ) : null}
      </Row>
      <TextInput
        aria-label={label}
        accessibilityHint={description}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.accent}
        onFocus={(event) => {
          setIsFocused(true);
          setFocusedField(fieldRef.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setFocusedField(null);
          onBlur?.(event);
        }}
        style={[styles.input, colors, props.multiline && styles.multiline, style]}
        {...props}
      />
      {description ? (
        <Text variant="detail" color={error ? 'danger' : 'textSecondary'}>
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  counter: { flexShrink: 0 },
  input: {
    minHeight: touchSizes.primary,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    ...inputTextStyle,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
