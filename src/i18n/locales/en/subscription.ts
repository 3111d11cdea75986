import { pluralizeEnglish } from '../../plural';

export const subscription = {
  access: {
    dayUnit: (count: number): string => pluralizeEnglish(count, 'day', 'days'),
    daysLeft: (count: number): string => `${count} ${pluralizeEnglish(count, 'day', 'days')} left`,
    trial: 'Free trial',
    freeUntil: (date: string): string => `Free until ${date} for every expert at the station`,
    paid: 'Subscription active',
    paidUntil: (date: string): string => `Paid until ${date}`,
    trialEnded: 'Trial ended',
    paidEnded: 'Subscription ended',
    readOnly: 'Renew to start new inspections. The log and uploads keep working.',
  },
  plans: {
    title: 'Plan',
    names: { month: 'Monthly', year: 'Yearly' },
    until: (date: string): string => `until ${date}`,
    pay: 'Pay via SBP',
    noRenewal: 'No automatic renewal',
    startsToday: 'The paid period starts on the day you pay',
    offline: 'Connect to the internet to pay or open a receipt.',
  },
  pending: {
    title: 'Waiting for payment',
    hint: 'Confirm it in your bank, or send the link to whoever pays. This screen updates by itself.',
    timeLeft: 'left',
    openPage: 'Open payment page',
    openBankApp: 'Open in bank app',
    share: 'Share payment link',
    shareText: (price: string, time: string, url: string): string =>
      `Rakurs subscription, ${price}. Pay via SBP by ${time}: ${url}`,
    changePlan: 'Choose another plan',
    pollFailed: 'Cannot check the payment',
    pollFailedHint: 'We keep trying. If you have paid, do not pay again: the payment will count.',
  },
  outcomes: {
    paid: { title: 'Paid', message: 'The subscription is extended. Thank you!', close: 'Done' },
    failed: {
      title: 'Payment failed',
      message: 'The bank declined it, and nothing was charged. Try again.',
    },
    expired: {
      title: 'Payment expired',
      message:
        'The link lasts 15 minutes. If you were charged, the payment will still count; otherwise pay again.',
    },
  },
  receipts: {
    title: 'Receipts',
    pending: 'Receipt is being prepared',
    empty: 'No receipts yet',
    emptyHint: 'A receipt for accounting appears after each payment',
  },
  expert: {
    title: 'Payment',
    ask: 'Ask your administrator',
    hint: 'One subscription covers the whole station. Only the administrator can pay for it and open receipts.',
  },
  errors: {
    paymentGatewayUnavailable: 'The bank is not answering. Try again in a minute.',
  },
};
