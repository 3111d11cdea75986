import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing, touchSizes } from '../../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  error?: string | null;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, error, onChange }: CheckboxProps): ReactElement {
  useAnnouncement(error);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      {isChecked ? (
        <Icon name="checkbox" size={28} color="accent" />
      ) : (
        <Icon name="square-outline" size={28} color={error ? 'danger' : 'textSecondary'} />
      )}
      <Column isFlexible>
        <Text variant="detail">{label}</Text>
        {error ? (
          <Text variant="detail" color="danger">
            {error}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchSizes.minimum,
  },
});
