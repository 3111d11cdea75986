import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n';
import { touchSizes } from '../../theme';

const RESEND_DELAY_SECONDS = 60;

interface ResendButtonProps {
  /** Skips the countdown, because the current code can no longer work. */
  isCodeInvalidated: boolean;
  isLoading: boolean;
  onPress(): void;
}

/** Counts down from its mount, then offers a new code. */
export function ResendButton({
  isCodeInvalidated,
  ...buttonProps
}: ResendButtonProps): ReactElement {
  const t = useTranslation();
  const now = useNow(1000);
  const [sentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

  if (isCodeInvalidated || remainingSeconds <= 0) {
    return (
      <Button
        label={t.signIn.code.resend}
        icon="refresh"
        variant="tinted"
        size="minimum"
        {...buttonProps}
      />
    );
  }
  return (
    <Column justify="center" style={styles.countdown}>
      <Text variant="detail" color="textSecondary" isCentered isTabular>
        {t.signIn.code.resendCountdown(remainingSeconds)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: touchSizes.minimum } });
