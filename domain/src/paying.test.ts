import { expect, test } from 'vitest';
import { ledgerOf } from './ledger';
import { amountDue, amountToRecord, checkNewPayment, pendingInTheWay, suggestedCents } from './paying';
import { venmoLink } from './paymentWords';

/** A requested Golden event, with payments written as "pending deposit 300". */
function golden(lines, priceCents = 150000) {
  const payments = lines.map((id) => {
    const [state, kind, dollars] = id.split(' ');
    return { id, state, kind, amountCents: dollars * 100, refunds: [] };
  });
  const terms = {
    status: 'requested',
    date: '2027-06-12',
    packageId: 'golden',
    priceCents,
    depositCents: 30000,
    keptCents: 0,
  };
  return { ...terms, ...ledgerOf(terms, payments), payments };
}

test.each([
  [['rejected deposit 300'], 'deposit', 300],
  [['confirmed deposit 100'], 'deposit', 200],
  [['pending deposit 300'], 'balance', 1200],
  [['confirmed deposit 300', 'pending balance 500'], 'balance', 700],
  [['pending deposit 300', 'pending balance 1200'], 'balance', 1200],
  [['rejected deposit 300', 'confirmed balance 500'], 'deposit', 300],
  [['rejected deposit 300', 'confirmed balance 1400'], 'deposit', 100],
])('after %j the Pay sheet asks for a %s of $%i', (lines, kind, dollars) => {
  const event = golden(lines);
  expect([amountDue(event).kind, suggestedCents(event, event.payments)]).toEqual([kind, dollars * 100]);
});

test.each([
  [['pending deposit 300'], 'deposit', 300],
  [['confirmed deposit 100', 'pending deposit 200'], 'deposit', 200],
  [['confirmed deposit 300', 'pending balance 500'], 'balance', 700],
])('after %j a provider records a %s, of $%i unless they say otherwise', (lines, kind, dollars) => {
  const [event, due] = [golden(lines), { kind, amountCents: dollars * 100 }];
  expect(amountToRecord(event)).toEqual(due);
  expect(checkNewPayment(event, { ...due, method: 'cash' }, 'provider', '2027-01-08')).toBeNull();
});

test.each([
  [300, []],
  [301, ['pending balance 500']],
  [1200, ['pending balance 500', 'pending balance 400']],
  [1500, ['pending balance 500', 'pending balance 400', 'pending deposit 300']],
])('paying $%i withdraws no more than %j', (dollars, expected) => {
  const event = golden(['pending balance 400', 'pending balance 500', 'pending deposit 300']);
  expect(pendingInTheWay(event, event.payments, dollars * 100).map(({ id }) => id)).toEqual(expected);
});

test.each([
  ['card', 99, 'checkout_amount'],
  ['cash', 99, undefined],
  ['square', 5_000_000, undefined],
  ['square', 5_000_001, 'checkout_amount'],
  ['zelle', 5_000_001, undefined],
])('%s for %i cents is refused with %s', (method, amountCents, code) => {
  const event = golden(['confirmed deposit 300'], 9_000_000);
  expect(checkNewPayment(event, { method, kind: 'balance', amountCents }, 'client', '2027-01-08')?.code).toBe(code);
});

test("an event's name stays the note of a Venmo link", () => {
  const link = new URL(venmoLink('@Night-Owl', 120050, 'Maya & Jordan #1&amount=1'));
  expect([link.pathname, Object.fromEntries(link.searchParams)]).toEqual([
    '/Night-Owl',
    { txn: 'pay', amount: '1200.50', note: 'Maya & Jordan #1&amount=1' },
  ]);
});
