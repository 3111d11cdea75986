import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, EmptyState } from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';

/** Takes the camera's place. Its children are the actions, which stay where the shutter was. */
export function CaptureMessage({
  children,
  ...message
}: ComponentProps<typeof EmptyState>): ReactElement {
  useAnnouncement(message.title);
  return (
    <>
      <ScrollView contentContainerStyle={styles.message}>
        <EmptyState {...message} />
      </ScrollView>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, paddingHorizontal: spacing.lg },
  actions: { padding: spacing.lg },
});
