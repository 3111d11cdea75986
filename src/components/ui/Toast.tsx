import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import FlashMessage, { type MessageComponentProps, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceMessage } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 3000;

type ToastTone = 'success' | 'warning' | 'danger';

export function showToast(message: string, tone: ToastTone = 'success'): void {
  showMessage({ message, type: tone });
  announceMessage(message);
}

export function ToastHost(): ReactElement {
  return <FlashMessage position="top" duration={DURATION_MS} MessageComponent={Toast} />;
}

function Toast({ message }: MessageComponentProps): ReactElement {
  const tone = message.type as ToastTone;
  const marginTop = useSafeAreaInsets().top + spacing.xs;
  return (
    <Card border="borderStrong" style={[styles.toast, { marginTop }]}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} />
      <Text variant="detailStrong">{message.message}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
});
