import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, IconButton, Row, showToast, Text } from '../../components/ui';
import { useDevice } from '../../contexts/AppContext';
import { formatInviteCode } from '../../domain/credentials';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';
import { RegenerateCodeSheet } from './RegenerateCodeSheet';

interface InviteCodeCardProps {
  inviteCode: string;
  stationName: string;
}

export function InviteCodeCard({ inviteCode, stationName }: InviteCodeCardProps): ReactElement {
  const t = useTranslation();
  const { invite } = t.settings;
  const { shareText } = useDevice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function handleCopy(): Promise<void> {
    await setStringAsync(inviteCode);
    showToast(invite.copied);
  }

  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Text variant="detailStrong" color="textSecondary">
            {invite.label}
          </Text>
          <Text variant="display" selectable style={styles.code}>
            {formatInviteCode(inviteCode)}
          </Text>
        </Column>
        <IconButton
          icon="refresh"
          label={invite.regenerate}
          color="textSecondary"
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <Row gap="sm" canWrap>
        <Button
          label={invite.copy}
          icon="copy-outline"
          variant="tinted"
          size="minimum"
          onPress={handleCopy}
          style={styles.action}
        />
        <Button
          label={t.common.share}
          icon="share-outline"
          size="minimum"
          onPress={() => void shareText(invite.invitation(stationName, inviteCode))}
          style={styles.action}
        />
      </Row>
      {isSheetOpen && (
        <RegenerateCodeSheet inviteCode={inviteCode} onClose={() => setIsSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  action: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.sm },
});
