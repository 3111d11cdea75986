import { type ReactElement, useEffect, useState } from 'react';

import { Notice } from '../../components/ui';
import { useDevice, useServices } from '../../contexts/AppContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTranslation } from '../../i18n';
import { findResumablePayment, type Payment, type PlanOffer } from './payments';
import { PendingPayment } from './PendingPayment';
import { PlanForm } from './PlanForm';

const OUTCOME_TONES = { paid: 'success', failed: 'danger', expired: 'warning' } as const;

interface CheckoutProps {
  offers: PlanOffer[];
  payments: Payment[];
  hasPollFailed: boolean;
}

/** Leads from the choice of a plan, through the pending payment, to its outcome. */
export function Checkout({ offers, payments, hasPollFailed }: CheckoutProps): ReactElement {
  const { outcomes } = useTranslation().subscription;
  const device = useDevice();
  const { session } = useServices();
  const [paymentId, setPaymentId] = useState(() => findResumablePayment(payments)?.id);
  const payment = payments.find(({ id }) => id === paymentId);

  const isPaid = payment?.status === 'paid';
  useAnnouncement(isPaid ? outcomes.paid.title : null);
  useEffect(() => {
    if (!isPaid) return;
    device.playHaptic('success');
    // If this fails, the next synchronization brings the new `paidUntil`.
    session.refreshAccount().catch(() => {});
  }, [isPaid, device, session]);

  if (payment?.status === 'pending') {
    return (
      <PendingPayment
        payment={payment}
        hasPollFailed={hasPollFailed}
        onChangePlan={() => setPaymentId(undefined)}
      />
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
