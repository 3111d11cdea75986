import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, touchSizes } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchSizes.minimum,
    height: touchSizes.minimum,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
