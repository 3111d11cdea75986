import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { HeaderBar } from './HeaderBar';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <Row gap="md" style={styles.header}>
        <Column isFlexible>
          <Text role="heading" variant="display">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
