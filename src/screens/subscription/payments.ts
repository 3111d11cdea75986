import type { Schemas } from '../../api/types';
import type { Translation } from '../../i18n';

export type Payment = Schemas['Payment'];
export type Plan = Schemas['Plan'];
export type PlanOffer = Schemas['PlanOffer'];

export function needsPolling({ status, isReceiptReady }: Payment): boolean {
  return status === 'pending' || (status === 'paid' && !isReceiptReady);
}

/** Returns the newest pending payment, unless another one has been paid since it began. */
export function findResumablePayment(payments: Payment[]): Payment | undefined {
  const lastPaidAt = Math.max(...payments.map(({ paidAt }) => (paidAt ? Date.parse(paidAt) : 0)));
  return payments.find(
    ({ status, createdAt }) => status === 'pending' && Date.parse(createdAt) > lastPaidAt,
  );
}

/** Compares the yearly price with twelve monthly ones. */
export function getYearDiscountPercent(offers: PlanOffer[]): number {
  const getPrice = (plan: Plan): number =>
    offers.find((offer) => offer.plan === plan)!.amountKopecks;
  return Math.round(100 * (1 - getPrice('year') / (12 * getPrice('month'))));
}

export function describePayment({ plan, amountKopecks }: Payment, t: Translation): string {
  return `${t.subscription.plans.names[plan]} · ${t.format.price(amountKopecks)}`;
}
