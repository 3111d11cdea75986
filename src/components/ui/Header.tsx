import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { spacing, touchSizes } from '../../theme';
import { goBack } from './goBack';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Defaults to the previous screen; null hides the back button. */
  onBack?: (() => void) | null;
  trailing?: ReactNode;
}

export function Header({ title, onBack = goBack, trailing }: HeaderProps): ReactElement {
  const t = useTranslation();
  return (
    <HeaderBar>
      <Row justify="space-between" style={styles.header}>
        <View style={styles.side}>
          {onBack && <IconButton icon="chevron-back" label={t.common.back} onPress={onBack} />}
        </View>
        <Text role="heading" variant="bodyStrong" isCentered>
          {title}
        </Text>
        <View style={styles.side}>{trailing}</View>
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: touchSizes.primary, paddingHorizontal: spacing.xs },
  side: { minWidth: touchSizes.minimum },
});
