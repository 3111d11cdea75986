import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button, Column, Notice, Section, Text } from '../../components/ui';
import { useLinkOpener } from '../../components/ui/useLinkOpener';
import { useServices } from '../../contexts/AppContext';
import { useMembership } from '../../contexts/MembershipContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useTranslation } from '../../i18n';
import { describeError } from '../../i18n/describeError';
import { getYearDiscountPercent, type Payment, type Plan, type PlanOffer } from './payments';
import { PlanOption } from './PlanOption';
import { useCachePayment } from './usePayments';

interface PlanFormProps {
  offers: PlanOffer[];
  initialPlan: Plan;
  onPaymentCreated(payment: Payment): void;
}

export function PlanForm({ offers, initialPlan, onPaymentCreated }: PlanFormProps): ReactElement {
  const t = useTranslation();
  const { plans, errors } = t.subscription;
  const { api } = useServices();
  const { station } = useMembership();
  const isOffline = useIsOffline();
  const cachePayment = useCachePayment();
  const { openInBrowser } = useLinkOpener();
  const [plan, setPlan] = useState(initialPlan);

  const creation = useMutation({
    mutationFn: () => api.request((client) => client.POST('/payments', { body: { plan } })),
    onSuccess(payment) {
      cachePayment(payment);
      onPaymentCreated(payment);
      openInBrowser(payment.payUrl);
    },
  });

  return (
    <>
      <Section title={plans.title}>
        <Column role="radiogroup" aria-label={plans.title} gap="sm">
          {offers.map((offer) => (
            <PlanOption
              key={offer.plan}
              offer={offer}
              discountPercent={offer.plan === 'year' ? getYearDiscountPercent(offers) : 0}
              isSelected={offer.plan === plan}
              onSelect={() => setPlan(offer.plan)}
            />
          ))}
        </Column>
      </Section>
      <Column gap="sm">
        {isOffline && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            title={t.common.offline}
            message={plans.offline}
          />
        )}
        {!isOffline && creation.error && (
          <Notice tone="danger" title={describeError(creation.error, t, errors)} />
        )}
        <Button
          label={plans.pay}
          isLoading={creation.isPending}
          isDisabled={isOffline}
          onPress={creation.mutate}
        />
        <Text variant="caption" color="textSecondary" isCentered>
          {station.paidUntil ? plans.noRenewal : `${plans.startsToday}\n${plans.noRenewal}`}
        </Text>
      </Column>
    </>
  );
}
