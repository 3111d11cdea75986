import type { ReactElement } from 'react';

import {
  Badge,
  Card,
  Column,
  Icon,
  type IconName,
  IconTile,
  Row,
  Text,
  Touchable,
} from '../../components/ui';

interface ChoiceCardProps {
  icon: IconName;
  title: string;
  description: string;
  badge?: string;
  onPress(): void;
}

export function ChoiceCard({
  icon,
  title,
  description,
  badge,
  onPress,
}: ChoiceCardProps): ReactElement {
  return (
    <Touchable onPress={onPress}>
      <Card>
        <Row gap="sm">
          <Row gap="md" align="flex-start" isFlexible>
            <IconTile icon={icon} size={48} />
            <Column gap="xs" isFlexible>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="detail" color="textSecondary">
                {description}
              </Text>
              {badge ? (
                <Row>
                  <Badge tone="success" icon="gift-outline" label={badge} />
                </Row>
              ) : null}
            </Column>
          </Row>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Row>
      </Card>
    </Touchable>
  );
}
