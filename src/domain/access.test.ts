import { getAccessPeriod } from './access';

const trialEndsAt = '2027-02-08T12:00:00Z';

test.each([
  [
    'a slow phone clock shows at most 30 days',
    '2027-01-09T11:00:00Z',
    { kind: 'trial', daysLeft: 30 },
  ],
  ['a part of a day rounds up', '2027-02-08T11:59:00Z', { kind: 'trial', daysLeft: 1 }],
  ['access ends with the trial', trialEndsAt, { kind: 'ended', daysLeft: 0 }],
])('%s', (_title, now, expected) => {
  expect(getAccessPeriod({ trialEndsAt, paidUntil: null }, Date.parse(now))).toMatchObject(
    expected,
  );
});

test.each([
  ['2027-02-01T12:00:00Z', trialEndsAt],
  ['2027-03-01T12:00:00Z', '2027-03-01T12:00:00Z'],
])('with paidUntil %s, access lasts until %s', (paidUntil, expected) => {
  expect(getAccessPeriod({ trialEndsAt, paidUntil }, 0).endsAt).toBe(expected);
});
