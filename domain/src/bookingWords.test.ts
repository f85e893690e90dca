import { expect, test } from 'vitest';
import { dateStanding, moneyStanding, timeWaited } from './bookingWords';
import { ledgerOf } from './ledger';

function golden(status, payments = [], more = {}) {
  const event = { status, date: '2027-06-12', priceCents: 150000, depositCents: 30000, keptCents: 0, ...more };
  const made = payments.map(([state, amountCents]) => ({ kind: 'deposit', state, amountCents, refunds: [] }));
  return { ...event, ...ledgerOf(event, made) };
}
const deposit = [['confirmed', 30000]];

test.each([
  ['2027-01-08', 'In 155 days'],
  ['2027-06-11', 'Tomorrow'],
  ['2027-06-12', 'Today'],
  ['2027-06-13', 'Yesterday'],
  ['2027-06-14', '2 days ago'],
])('on %s, a booking for June 12 reads "%s"', (today, words) => {
  expect(dateStanding(golden('confirmed', deposit), today)).toBe(words);
});

test.each([
  ['Date not secured yet', 'deposit due', golden('draft')],
  ['Date not secured yet', 'deposit due', golden('requested', [['rejected', 30000]])],
  ['Tomorrow', 'deposit pending', golden('requested', [['pending', 30000]])],
  ['Date conflict', 'deposit paid', golden('requested', deposit, { dateConflict: true })],
  ['Tomorrow', '$1,200.00 owed', golden('confirmed', deposit)],
  ['Tomorrow', 'paid in full', golden('confirmed', [['confirmed', 150000]])],
  ['Refund pending', '$300.00 paid', golden('declined', deposit)],
  ['Not going ahead', '$300.00 kept', golden('cancelled', deposit, { keptCents: 30000 })],
  ['Not going ahead', 'nothing owed', golden('cancelled')],
])('the client reads "%s" where the provider reads "%s"', (date, money, event) => {
  expect([dateStanding(event, '2027-06-11'), moneyStanding(event)]).toEqual([date, money]);
});

test.each([
  ['2027-01-08T12:05:00Z', 'under an hour'],
  ['2027-01-08T11:00:00Z', '1 hour'],
  ['2027-01-07T12:01:00Z', '23 hours'],
  ['2027-01-05T09:00:00Z', '3 days'],
])('by noon on January 8, a payment from %s has waited %s', (since, words) => {
  expect(timeWaited(since, new Date('2027-01-08T12:00:00Z'))).toBe(words);
});
