import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Icon, Row, Text, Touchable } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { spacing, usePalette } from '../../theme';
import type { PlanOffer } from './payments';
import { useDateFormatter } from './useDateFormatter';

export const PLAN_OPTION_HEIGHT = 72;

interface PlanOptionProps {
  offer: PlanOffer;
  discountPercent: number;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({
  offer,
  discountPercent,
  isSelected,
  onSelect,
}: PlanOptionProps): ReactElement {
  const t = useTranslation();
  const { plans } = t.subscription;
  const { accent } = usePalette();
  const formatDate = useDateFormatter();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card
        border={isSelected ? 'accent' : 'border'}
        style={[styles.option, isSelected && { boxShadow: `0 0 0 1px ${accent}` }]}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'textSecondary'}
        />
        <Column isFlexible>
          <Row gap="sm">
            <Text variant="bodyStrong">{plans.names[offer.plan]}</Text>
            {discountPercent > 0 && <Badge tone="success" label={`−${discountPercent}%`} />}
          </Row>
          <Text variant="detail" color="textSecondary">
            {plans.until(formatDate(offer.paidUntil))}
          </Text>
        </Column>
        <Text variant="title">{t.format.price(offer.amountKopecks)}</Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: PLAN_OPTION_HEIGHT,
    paddingVertical: spacing.md,
  },
});
