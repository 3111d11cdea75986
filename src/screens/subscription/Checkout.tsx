import { type ReactElement, useState } from 'react';

import { Notice } from '../../components/ui';
import { useTranslation } from '../../i18n';
import { PaymentConfirmation } from './PaymentConfirmation';
import { findResumablePayment, type Payment, type PlanOffer } from './payments';
import { PendingPayment } from './PendingPayment';
import { PlanForm } from './PlanForm';

const OUTCOME_TONES = { failed: 'danger', expired: 'warning' } as const;

interface CheckoutProps {
  offers: PlanOffer[];
  payments: Payment[];
  hasPollFailed: boolean;
}

/** Leads from the choice of a plan, through the pending payment, to its outcome. */
export function Checkout({ offers, payments, hasPollFailed }: CheckoutProps): ReactElement {
  const { outcomes } = useTranslation().subscription;
  const [paymentId, setPaymentId] = useState(() => findResumablePayment(payments)?.id);
  const payment = payments.find(({ id }) => id === paymentId);
  const showPlans = (): void => setPaymentId(undefined);

  if (payment?.status === 'paid') return <PaymentConfirmation onClose={showPlans} />;
  if (payment?.status === 'pending') {
    return (
      <PendingPayment payment={payment} hasPollFailed={hasPollFailed} onChangePlan={showPlans} />
    );
  }
  return (
    <>
      {payment && <Notice tone={OUTCOME_TONES[payment.status]} {...outcomes[payment.status]} />}
      <PlanForm
        offers={offers}
        initialPlan={(payment ?? payments[0])?.plan ?? 'month'}
        onPaymentCreated={({ id }) => setPaymentId(id)}
      />
    </>
  );
}
