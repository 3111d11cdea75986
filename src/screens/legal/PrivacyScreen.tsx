import type { ReactElement } from 'react';

import { Card, Header, IconTile, Notice, Row, Screen, Text } from '../../components/ui';
import { useTranslation } from '../../i18n';

const TOPICS = [
  { key: 'account', icon: 'person-outline' },
  { key: 'photos', icon: 'images-outline' },
  { key: 'location', icon: 'location-outline' },
  { key: 'cloud', icon: 'cloud-outline' },
  { key: 'payments', icon: 'card-outline' },
  { key: 'security', icon: 'lock-closed-outline' },
  { key: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { title, summary, topics } = useTranslation().legal.privacy;
  return (
    <Screen header={<Header title={title} />}>
      <Notice tone="accent" icon="shield-checkmark-outline" {...summary} />
      {TOPICS.map(({ key, icon }) => (
        <Card key={key}>
          <Row gap="md">
            <IconTile icon={icon} />
            <Text role="heading" variant="bodyStrong">
              {topics[key].title}
            </Text>
          </Row>
          <Text variant="detail">{topics[key].text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
