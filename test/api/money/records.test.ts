import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { balance, deposit, moneyServer, outcome } from '../../support/money';
import { eventIn } from '../../support/scenarios';

const server = moneyServer();

async function csvRowsOf(event) {
  const rows = parse(await server.dj.ok.get('/payments.csv'), { bom: true, columns: true });
  return rows.filter((row) => row['Event date'] === event.date);
}

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=HYPERLINK("a","b"), c'])('%s stays text in the CSV', async (text) => {
  const { event } = await server.draft({ name: text }, { name: text });
  await server.dj.ok.post('/payments', { ...deposit(event, 'cash'), externalRef: text });
  expect(await csvRowsOf(event)).toMatchObject([{ Client: `'${text}`, Event: `'${text}`, Reference: `'${text}` }]);
});

test("the CSV sums only money that moved, and dates it in the business's zone", async () => {
  const { client, event } = await server.draft();
  const { today, todayEndsAt } = await server.dj.ok.get('/settings');
  server.clock.set(todayEndsAt);
  server.clock.advance({ minutes: -10 });
  const cash = await server.dj.ok.post('/payments', deposit(event, 'cash'));
  server.clock.advance({ minutes: 1 });
  await client.ok.post('/payments', balance(event, 'zelle', 100050));
  server.clock.advance({ minutes: 1 });
  await server.dj.ok.post(`/payments/${cash.id}/refunds`, { amountCents: 1999 });
  expect(await csvRowsOf(event)).toMatchObject([
    { Date: today, Type: 'deposit', Method: 'Cash', State: 'confirmed', Received: '300.00', Refunded: '' },
    { Type: 'balance', State: 'pending', Amount: '1000.50', Received: '', Refunded: '' },
    { Type: 'refund', State: 'completed', Received: '', Refunded: '19.99' },
  ]);
});

test('the CSV dates promised cash on the day that it was first confirmed', async () => {
  const { client, event } = await server.draft();
  const { id } = await client.ok.post('/payments', deposit(event, 'cash'));
  const days = [];
  for (const state of ['confirmed', 'rejected', 'confirmed']) {
    server.clock.advance({ days: 5 });
    await server.dj.ok.post(`/payments/${id}/state`, { state });
    days.push(server.services.today());
  }
  expect(await csvRowsOf(event)).toMatchObject([{ Date: days[0], Received: '300.00' }]);
});

test.each([
  ['completed', (event) => ['/payments', balance(event, 'cash', event.balanceCents)]],
  ['declined', (event) => [`/payments/${event.payments[0].id}/refunds`, { amountCents: event.refundDueCents }]],
  ['cancelled', (event) => [`/events/${event.id}/keep`]],
])(
  'money owed on a %s event keeps the account until it is settled, and its record stays',
  async (status, settlement) => {
    const client = await server.client();
    const event = await eventIn(status, { client, dj: server.dj });
    expect(outcome(await client.delete('/me'))).toBe('409 money_owed');
    await server.dj.ok.post(...settlement(event));
    await client.ok.delete('/me');
    expect((await csvRowsOf(event))[0]).toMatchObject({
      Client: 'Deleted account',
      Event: 'Deleted event',
      Received: '300.00',
    });
  },
);

test('a pending payment on a cancelled event keeps the account until it is withdrawn', async () => {
  const { client, event } = await server.draft();
  const payment = await client.ok.post('/payments', deposit(event, 'zelle'));
  await client.ok.post(`/events/${event.id}/status`, { status: 'cancelled' });
  expect(outcome(await client.delete('/me'))).toBe('409 money_owed');
  await client.ok.post(`/payments/${payment.id}/state`, { state: 'rejected' });
  expect(outcome(await client.delete('/me'))).toBe('204');
});
