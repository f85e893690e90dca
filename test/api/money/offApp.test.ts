import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { balance, deposit, moneyServer, outcome, payByCard } from '../../support/money';
import { eventFields, eventIn } from '../../support/scenarios';

const server = moneyServer();
const mark = (user, payment, state, more) => user.post(`/payments/${payment.id}/state`, { state, ...more });

async function booked() {
  const booking = await server.draft();
  return { ...booking, payment: await server.dj.ok.post('/payments', deposit(booking.event, 'cash')) };
}

describe('making a payment', () => {
  test.each(['venmo', 'zelle', 'cash'])('%s is pending, and counts once the provider confirms it', async (method) => {
    const { client, event, read } = await server.draft();
    const payment = await client.ok.post('/payments', { ...deposit(event, method), state: 'confirmed' });
    expect(payment).toMatchObject({ method, state: 'pending', recordedBy: client.id });
    expect(await read()).toMatchObject({
      status: 'requested',
      paidCents: 0,
      pendingCents: 30000,
      balanceCents: 150000,
    });
    expect(await server.receiptsOf(client)).toEqual([]);

    expect(outcome(await mark(client, payment, 'confirmed'))).toBe('403 forbidden');
    await mark(server.dj, payment, 'confirmed');
    expect(await read()).toMatchObject({ paidCents: 30000, pendingCents: 0, balanceCents: 120000, unseenUpdates: 1 });
    expect(await server.receiptsOf(client)).toEqual(['Receipt: $300.00 paid for Maya & Jordan']);
    expect(server.mailsTo(client.email)[0].text).toContain('Paid: $300.00\nBalance: $1,200.00');
  });

  test.each([
    ['/payments', 'zelle'],
    ['/payments/checkout', 'card'],
  ])('%s takes the deposit first, then no more than the balance', async (path, method) => {
    const { client, event } = await server.draft();
    const pay = async (request) => outcome(await client.post(path, request));
    const bare = await client.ok.post('/events', eventFields());
    expect(await pay({ ...deposit(event, method), eventId: bare.id })).toBe('409 no_package');
    expect(await pay(balance(event, method, 30000))).toBe('409 deposit_first');
    expect(await pay({ ...deposit(event, method), amountCents: 100 })).toBe('409 deposit_first');
    await server.dj.ok.post('/payments', deposit(event, 'cash'));
    expect(await pay(deposit(event, method))).toBe('409 deposit_made');
    expect(await pay(balance(event, method, 120001))).toBe('409 over_balance');
    for (const amount of [0, -5, 19.99, '300', 1e12])
      expect(await pay(balance(event, method, amount))).toBe('400 invalid');
    expect(await pay(balance(event, method, 120000))).toBe('201');
  });

  test('a client pays what is left of a deposit that arrived in part', async () => {
    const { client, event } = await server.draft();
    await server.dj.ok.post('/payments', { ...deposit(event, 'cash'), amountCents: 10000 });
    expect((await client.post('/payments', deposit(event, 'zelle'))).body.error.message).toContain('$200.00');
    await client.ok.post('/payments', { ...deposit(event, 'zelle'), amountCents: 20000 });
  });

  test('a provider records neither a card payment nor more than the balance', async () => {
    const { event } = await booked();
    for (const method of ['card', 'square'])
      expect(outcome(await server.dj.post('/payments', balance(event, method, 100)))).toBe('400 invalid');
    const replies = await Promise.all([1, 2, 3].map(() => server.dj.post('/payments', balance(event, 'cash', 70000))));
    expect(replies.map(outcome).sort()).toEqual(['201', '409 over_balance', '409 over_balance']);
  });

  test.each([
    ['declined', '409 nothing_owed'],
    ['cancelled', '409 nothing_owed'],
    ['completed', '201'],
  ])('paying on a %s event gives %s', async (status, expected) => {
    const client = await server.client();
    const event = await eventIn(status, { client, dj: server.dj });
    expect(outcome(await client.post('/payments', balance(event, 'cash', 5000)))).toBe(expected);
  });

  test('a payment sent five times under one key is made once', async () => {
    const { client, event, read } = await booked();
    const key = { 'idempotency-key': randomUUID() };
    const send = () => client.ok.post('/payments', balance(event, 'venmo', 5000), key);
    const replies = await Promise.all(Array.from({ length: 5 }, send));
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    expect((await read()).pendingCents).toBe(5000);
  });

  test('an event has at most ten pending payments', async () => {
    const { client, event } = await booked();
    const replies = await Promise.all(
      Array.from({ length: 11 }, () => client.post('/payments', balance(event, 'cash', 1))),
    );
    expect(replies.map(outcome).filter((result) => result !== '201')).toEqual(['409 too_many_pending']);
  });
});

describe('deciding a payment', () => {
  test('a pending balance must be withdrawn before paying by card, and then can no longer be confirmed', async () => {
    const { client, event, read } = await booked();
    const zelle = await client.ok.post('/payments', balance(event, 'zelle', 120000));
    expect(outcome(await client.post('/payments/checkout', balance(event, 'card', 120000)))).toBe('409 pending_first');
    await mark(client, zelle, 'rejected');
    expect((await read()).history[0].summary).toBe('Payment of $1,200.00 by Zelle withdrawn');
    await payByCard(server.square, client, balance(event, 'card', 120000));
    expect(outcome(await mark(server.dj, zelle, 'confirmed'))).toBe('409 over_balance');
    expect(await read()).toMatchObject({ paidCents: 150000, balanceCents: 0, refundDueCents: 0 });
  });

  test('a pending payment is not confirmed once cash in hand has covered the balance', async () => {
    const { client, event } = await booked();
    const zelle = await client.ok.post('/payments', balance(event, 'zelle', 120000));
    await server.dj.ok.post('/payments', balance(event, 'cash', 1));
    expect(outcome(await mark(server.dj, zelle, 'confirmed'))).toBe('409 over_balance');
  });

  test('two providers confirming at once count it once', async () => {
    const { client, event, read } = await server.draft();
    const payment = await client.ok.post('/payments', deposit(event, 'zelle'));
    const providers = [server.dj, await server.provider()];
    await Promise.all(providers.map((provider) => mark(provider, payment, 'confirmed')));
    expect(await read()).toMatchObject({ paidCents: 30000, unseenUpdates: 1 });
    expect(await server.receiptsOf(client)).toHaveLength(1);
  });

  test('neither a client nor a stale screen can undo a confirmation', async () => {
    const { client, payment } = await booked();
    expect(outcome(await mark(client, payment, 'rejected', { from: 'confirmed' }))).toBe('409 payment_moved');
    expect(outcome(await mark(server.dj, payment, 'rejected', { from: 'pending' }))).toBe('409 payment_moved');
  });

  test('a provider corrects a mistake both ways, and the history shows it', async () => {
    const { payment, read } = await booked();
    await mark(server.dj, payment, 'rejected');
    expect(await read()).toMatchObject({ status: 'requested', paidCents: 0, holdsDate: false });
    await mark(server.dj, payment, 'confirmed');
    const { paidCents, history } = await read();
    expect([paidCents, history[1].summary, history[0].summary]).toEqual([
      30000,
      'Deposit of $300.00 in cash corrected from confirmed to rejected',
      'Deposit of $300.00 in cash corrected from rejected to confirmed',
    ]);
  });

  test('a card payment, and one with a refund, can not be corrected', async () => {
    const { client, event, payment: cash } = await booked();
    const card = await payByCard(server.square, client, balance(event, 'card', 5000));
    await server.dj.ok.post(`/payments/${cash.id}/refunds`, { amountCents: 1 });
    for (const payment of [card, cash])
      expect(outcome(await mark(server.dj, payment, 'rejected'))).toBe('409 payment_fixed');
  });

  test('a pending deposit that turns up after the decline is confirmed, and is then due back', async () => {
    const { client, event, read } = await server.draft();
    const payment = await client.ok.post('/payments', deposit(event, 'zelle'));
    await server.move(event, 'declined');
    await mark(server.dj, payment, 'confirmed');
    expect(await read()).toMatchObject({
      status: 'declined',
      refundDueCents: 30000,
      balanceCents: 0,
      holdsDate: false,
    });
  });
});
