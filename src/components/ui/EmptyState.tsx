import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Illustration, type IllustrationName } from '../artwork/Illustration';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
}

/** Fills the free space of a screen. Its children are the actions. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.state}>
      <Illustration name={illustration} />
      <Column gap="xs">
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text variant="detail" color="textSecondary" isCentered>
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: spacing.lg },
  actions: { alignSelf: 'stretch', marginTop: spacing.sm },
});
