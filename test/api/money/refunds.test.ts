import { describe, expect, test } from 'vitest';
import {
  balance,
  deliverAll,
  deposit,
  eventsOf,
  moneyServer,
  outcome,
  payByCard,
  permutations,
} from '../../support/money';
import { eventIn, packageOf } from '../../support/scenarios';

const server = moneyServer();
const refund = (payment, amountCents, viaSquare) =>
  server.dj.post(`/payments/${payment.id}/refunds`, { amountCents, viaSquare });
const keep = (event) => server.dj.post(`/events/${event.id}/keep`);

async function paid(method) {
  const booking = await server.draft();
  const request = deposit(booking.event, method);
  const payment = await (method === 'card'
    ? payByCard(server.square, booking.client, request)
    : server.dj.ok.post('/payments', request));
  return { ...booking, payment };
}

describe('refunds that the provider records', () => {
  test.each(['cash', 'card'])('a declined event paid by %s has a refund pending until it is made', async (method) => {
    const { client, event, payment, read } = await paid(method);
    expect((await server.move(event, 'declined')).refundDueCents).toBe(30000);
    expect(outcome(await keep(event))).toBe('409 not_cancelled');
    await refund(payment, 10000);
    expect(await read()).toMatchObject({ refundDueCents: 20000, payments: [{ state: 'confirmed' }] });
    await refund(payment, 20000);
    expect(await read()).toMatchObject({
      refundDueCents: 0,
      paidCents: 0,
      balanceCents: 0,
      payments: [{ state: 'refunded' }],
    });
    expect(await server.receiptsOf(client)).toEqual(
      ['$100.00 refunded', '$200.00 refunded', '$300.00 paid'].map((what) => `Receipt: ${what} for Maya & Jordan`),
    );
  });

  test('paid $900, cancelled, $600 refunded and the rest kept: nothing is owed, and the date is free', async () => {
    const { event, read } = await paid('cash');
    const second = await server.dj.ok.post('/payments', balance(event, 'zelle', 60000));
    await server.move(event, 'confirmed');
    await server.move(event, 'cancelled');
    await refund(second, 60000);
    expect([await keep(event), await keep(event)].map(outcome)).toEqual(['200', '409 nothing_to_keep']);
    expect(await read()).toMatchObject({ keptCents: 30000, paidCents: 30000, balanceCents: 0, refundDueCents: 0 });
    expect(await server.isFree(event)).toBe(true);
  });

  test('a discount after the night is a lower price and a refund, and leaves nothing owed', async () => {
    const client = await server.client();
    const { id, packageId, payments } = await eventIn('completed', { client, dj: server.dj });
    const reprice = (user, terms) => user.put(`/events/${id}/package`, { packageId, priceCents: 20000, ...terms });
    expect(outcome(await reprice(client))).toBe('409 package_fixed');
    const silver = await packageOf(client, 'silver');
    expect(outcome(await reprice(server.dj, { packageId: silver.id }))).toBe('409 package_fixed');
    expect((await reprice(server.dj)).body).toMatchObject({ balanceCents: 0, refundDueCents: 10000 });
    await server.dj.ok.post(`/payments/${payments[0].id}/refunds`, { amountCents: 10000 });
    expect(outcome(await client.delete('/me'))).toBe('204');
  });

  test('kept money can still be refunded, and the client never comes to owe it', async () => {
    const { client, event, payment, read } = await paid('cash');
    await client.ok.post(`/events/${event.id}/status`, { status: 'cancelled' });
    await keep(event);
    await refund(payment, 10000);
    expect(await read()).toMatchObject({ keptCents: 20000, balanceCents: 0, refundDueCents: 0 });
  });

  test('refunds made at once never pass the payment, and need money that has arrived', async () => {
    const { client, event, payment } = await paid('cash');
    expect(outcome(await refund(payment, 100, true))).toBe('409 not_via_square');
    const replies = await Promise.all([1, 2, 3].map(() => refund(payment, 20000)));
    expect(replies.map(outcome).sort()).toEqual(['201', '409 over_refundable', '409 over_refundable']);
    const pending = await client.ok.post('/payments', { ...deposit(event, 'zelle'), amountCents: 20000 });
    expect(outcome(await refund(pending, 1))).toBe('409 over_refundable');
  });
});

describe('refunds through Square', () => {
  test('one in progress can not be issued again, and counts when Square completes it', async () => {
    const { client, payment, read } = await paid('card');
    expect((await refund(payment, 30000, true)).body).toMatchObject({ state: 'pending', viaSquare: true });
    for (const viaSquare of [true, false])
      expect(outcome(await refund(payment, 1, viaSquare))).toBe('409 over_refundable');
    expect((await read()).paidCents).toBe(30000);
    await server.deliverWithheld();
    expect(await read()).toMatchObject({
      paidCents: 0,
      payments: [{ state: 'refunded', refunds: [{ state: 'completed' }] }],
    });
    expect(await server.receiptsOf(client)).toHaveLength(2);
  });

  test.each(['FAILED', 'REJECTED'])('one that ends %s is due again, also if the rest was kept', async (ending) => {
    const { client, event, payment, read } = await paid('card');
    await client.ok.post(`/events/${event.id}/status`, { status: 'cancelled' });
    server.square.seller.refundOutcome = ending;
    await refund(payment, 20000, true);
    await keep(event);
    await server.deliverWithheld();
    expect(await read()).toMatchObject({ keptCents: 10000, refundDueCents: 20000 });
    await refund(payment, 20000);
    expect(await read()).toMatchObject({ keptCents: 10000, refundDueCents: 0 });
  });

  test("one that Square refuses gives Square's reason, and the dashboard's own refund then counts", async () => {
    const { payment, read } = await paid('card');
    server.square.seller.refund(payment.externalRef, 30000);
    expect((await refund(payment, 30000, true)).body.error).toMatchObject({
      code: 'refund_refused',
      message: expect.stringContaining('exceeds'),
    });
    await server.deliverWithheld();
    expect((await read()).payments).toMatchObject([
      { state: 'refunded', refunds: [{ state: 'failed' }, { state: 'completed' }] },
    ]);
  });

  test("one made in Square's dashboard and also recorded by hand counts once", async () => {
    const { payment, read } = await paid('card');
    const events = eventsOf(server.square, () => server.square.seller.refund(payment.externalRef, 30000));
    await refund(payment, 30000);
    await deliverAll(server.square, [...events, ...events]);
    expect((await read()).payments[0].refunds).toMatchObject([{ amountCents: 30000, state: 'completed' }]);
  });

  test("a payment and its dashboard refund end the same in every order of Square's four events", async () => {
    const { seller } = server.square;
    for (const order of permutations([0, 1, 2, 3])) {
      const { client, event, read } = await server.draft();
      const { url } = await client.ok.post('/payments/checkout', deposit(event));
      const events = eventsOf(server.square, () => seller.refund(seller.pay(url).id, 10000));
      await deliverAll(
        server.square,
        order.map((index) => events[index]),
      );
      expect(await read(), order.join()).toMatchObject({
        paidCents: 20000,
        payments: [{ refunds: [{ state: 'completed' }] }],
      });
    }
  });
});

describe('disputes', () => {
  test('an open one alerts the provider and stops refunds through Square, until it is won', async () => {
    const { event, payment } = await paid('card');
    await server.dj.ok.post(`/events/${event.id}/seen`, {});
    server.square.seller.dispute(payment.externalRef, 'EVIDENCE_REQUIRED');
    server.square.seller.dispute(payment.externalRef, 'PROCESSING');
    await server.deliverWithheld();
    expect(await server.dj.ok.get(`/events/${event.id}`)).toMatchObject({
      unseenUpdates: 1,
      paidCents: 30000,
      payments: [{ dispute: 'open' }],
    });
    expect(outcome(await refund(payment, 100, true))).toBe('409 disputed');
    server.square.seller.dispute(payment.externalRef, 'WON');
    await server.deliverWithheld();
    expect(outcome(await refund(payment, 100, true))).toBe('201');
  });

  test.each(['LOST', 'ACCEPTED'])('one that is %s takes the money off once, whatever comes after', async (ending) => {
    const { payment, read } = await paid('card');
    for (const state of [ending, 'EVIDENCE_REQUIRED', ending]) server.square.seller.dispute(payment.externalRef, state);
    await server.deliverWithheld();
    expect(await read()).toMatchObject({
      paidCents: 0,
      balanceCents: 150000,
      payments: [{ dispute: 'lost', refunds: [{ amountCents: 30000 }] }],
    });
  });
});
