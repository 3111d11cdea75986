import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface FormIntroProps {
  icon: IconName;
  title: string;
}

/** The heading of a one-field form, low enough to share a small screen with the keyboard. */
export function FormIntro({
  icon,
  title,
  children,
}: PropsWithChildren<FormIntroProps>): ReactElement {
  return (
    <Row gap="lg" align="flex-start" style={styles.intro}>
      <IconTile icon={icon} size={48} />
      <Column gap="xs" isFlexible>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="detail" color="textSecondary">
          {children}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ intro: { paddingVertical: spacing.sm } });
