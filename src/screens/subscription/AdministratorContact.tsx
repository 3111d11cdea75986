import type { ReactElement } from 'react';

import { Card, Column, Divider, IconTile, Row, Section, Text } from '../../components/ui';
import { useMembership } from '../../contexts/MembershipContext';
import { useTranslation } from '../../i18n';

export function AdministratorContact(): ReactElement {
  const { expert } = useTranslation().subscription;
  const { station } = useMembership();
  return (
    <Section title={expert.title}>
      <Card>
        <Row gap="md">
          <IconTile icon="person-outline" size={44} />
          <Column isFlexible>
            <Text variant="bodyStrong">{expert.ask}</Text>
            <Text variant="detail" color="textSecondary" selectable>
              {station.administratorEmail}
            </Text>
          </Column>
        </Row>
        <Divider />
        <Text variant="detail" color="textSecondary">
          {expert.hint}
        </Text>
      </Card>
    </Section>
  );
}
