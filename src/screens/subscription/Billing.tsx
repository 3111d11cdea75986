import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LoadErrorState, Section, Skeleton } from '../../components/ui';
import { useServices } from '../../contexts/AppContext';
import { useTranslation } from '../../i18n';
import { touchSizes } from '../../theme';
import { Checkout } from './Checkout';
import { PLAN_OPTION_HEIGHT } from './PlanOption';
import { ReceiptList } from './ReceiptList';
import { usePayments } from './usePayments';

/** The administrator's part of the screen. */
export function Billing(): ReactElement {
  const { api } = useServices();
  const { query: paymentsQuery, hasPollFailed } = usePayments();
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: () => api.request((client) => client.GET('/plans')),
  });

  if (plansQuery.data && paymentsQuery.data) {
    return (
      <>
        <Checkout
          offers={plansQuery.data}
          payments={paymentsQuery.data}
          hasPollFailed={hasPollFailed}
        />
        <ReceiptList payments={paymentsQuery.data} />
      </>
    );
  }
  const error = plansQuery.error ?? paymentsQuery.error;
  if (!error) return <BillingSkeleton />;
  return (
    <LoadErrorState
      error={error}
      isRetrying={plansQuery.isFetching || paymentsQuery.isFetching}
      onRetry={() => Promise.all([plansQuery.refetch(), paymentsQuery.refetch()])}
    />
  );
}

function BillingSkeleton(): ReactElement {
  const { plans, receipts } = useTranslation().subscription;
  return (
    <>
      <Section title={plans.title}>
        <Skeleton height={PLAN_OPTION_HEIGHT} />
        <Skeleton height={PLAN_OPTION_HEIGHT} />
      </Section>
      <Skeleton height={touchSizes.primary} />
      <Section title={receipts.title}>
        <Skeleton height={120} />
      </Section>
    </>
  );
}
