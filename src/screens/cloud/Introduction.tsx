import type { ReactElement } from 'react';

import { Card, EmptyState, Icon, Row, Text } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { spacing } from '../../theme';

export function Introduction(): ReactElement {
  const { title, message, privacy, skipping } = useTranslation().cloud.introduction;
  return (
    <>
      <EmptyState illustration="cloudLink" title={title} message={message} />
      <Card style={{ gap: spacing.sm, paddingVertical: spacing.md }}>
        <Row gap="md">
          <Icon name="lock-closed-outline" color="accent" />
          <Text variant="detail">{privacy}</Text>
        </Row>
        <Row gap="md">
          <Icon name="time-outline" color="accent" />
          <Text variant="detail">{skipping}</Text>
        </Row>
      </Card>
    </>
  );
}
