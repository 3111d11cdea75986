import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInputChangeEvent, type TextInputKeyPressEvent } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { MAX_FONT_SCALE } from '../../components/ui/Text';
import { findSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/credentials';
import { useTranslation } from '../../i18n';
import { inputTextStyle, radii, spacing, textVariants, touchSizes, usePalette } from '../../theme';

interface CodeInputProps {
  isInvalid: boolean;
  onCodeChange(code: string): void;
}

/** Six cells. The library keeps only the first digit of a paste, so `maxLength` is lifted here. */
export function CodeInput({ isInvalid, onCodeChange }: CodeInputProps): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  const inputRef = useRef<OtpTextInput>(null);
  const [paste, setPaste] = useState({ code: '', count: 0 });
  const cellStyle = { ...styles.cell, color: palette.text, backgroundColor: palette.surface };

  function handleChange(event: TextInputChangeEvent): void {
    const code = findSignInCode(event.nativeEvent.text);
    if (code === null) return;
    setPaste({ code, count: paste.count + 1 });
    onCodeChange(code);
  }

  function handleTextChange(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    const hasMalformedCell = inputRef.current?.state.otpText.some((cell) => !/^\d?$/.test(cell));
    // `setValue` redistributes the digits, and calls this handler again.
    if (hasMalformedCell) inputRef.current?.setValue(code);
    else onCodeChange(code);
  }

  /** The library throws on Backspace when the previous cell has never had a value. */
  function handleKeyPress(event: TextInputKeyPressEvent): void {
    const input = inputRef.current!;
    const { focusedInput: index, otpText } = input.state;
    if (index === 0 || otpText[index - 1] !== undefined) input.onKeyPress(event, index);
    else if (event.nativeEvent.key === 'Backspace') input.inputs[index - 1]!.focus();
  }

  return (
    <OtpTextInput
      key={paste.count}
      ref={inputRef}
      defaultValue={paste.code}
      inputCount={SIGN_IN_CODE_LENGTH}
      maxLength={undefined}
      onChange={handleChange}
      onKeyPress={handleKeyPress}
      handleTextChange={handleTextChange}
      aria-label={t.signIn.code.cellLabel}
      keyboardType="number-pad"
      autoComplete="one-time-code"
      autoFocus
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      tintColor={palette.accent}
      offTintColor={isInvalid ? palette.danger : palette.borderStrong}
      containerStyle={styles.cells}
      textInputStyle={cellStyle}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.sm },
  cell: {
    ...inputTextStyle,
    flex: 1,
    minWidth: 0,
    height: touchSizes.gloved,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radii.md,
    fontFamily: textVariants.display.fontFamily,
    fontSize: textVariants.display.fontSize,
    fontWeight: 'normal',
  },
});
