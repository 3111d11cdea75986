import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, type Tone, TONE_COLORS, touchSizes, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole notice one button. */
  action?: { label: string; onPress(): void };
}

export function Notice({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const palette = usePalette();
  useAnnouncement(tone === 'warning' || tone === 'danger' ? title : null);

  const content = (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: palette[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Column isFlexible>
        <Text variant="label" color={foreground}>
          {title}
        </Text>
        {message ? <Text variant="detail">{message}</Text> : null}
        {action && (
          <Row gap="xs" style={styles.action}>
            <Text variant="label" color={foreground}>
              {action.label}
            </Text>
            <Icon name="chevron-forward" size={14} color={foreground} />
          </Row>
        )}
      </Column>
    </Row>
  );
  if (!action) return content;
  return (
    <Touchable onPress={() => action.onPress()} style={styles.button}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
  action: { marginTop: spacing.xs },
  button: { minHeight: touchSizes.minimum },
});
