import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Icon, IconButton, Row } from '../../components/ui';
import { MAX_FONT_SCALE } from '../../components/ui/Text';
import { useTranslation } from '../../i18n';
import { inputTextStyle, radii, spacing, touchSizes, usePalette } from '../../theme';

interface SearchFieldProps {
  value: string;
  onChange(text: string): void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactElement {
  const t = useTranslation();
  const palette = usePalette();
  return (
    <Row gap="sm" style={[styles.field, { backgroundColor: palette.control }]}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        value={value}
        onChangeText={onChange}
        aria-label={t.log.search}
        placeholder={t.log.search}
        placeholderTextColor={palette.textSecondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t.log.clearSearch}
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radii.md },
  input: { ...inputTextStyle, flex: 1, minWidth: 0, minHeight: touchSizes.minimum },
});
