import fc from 'fast-check';
import { expect, test } from 'vitest';
import { balance, deliverAll, deposit, moneyServer } from '../../support/money';

const server = moneyServer();
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const pick = (items, index) => items[index % items.length];

function nextPayment(event, method, cents) {
  const dueCents = event.depositCents - (event.holdsDate ? event.paidCents + event.pendingCents : 0);
  return dueCents > 0 ? { ...deposit(event, method), amountCents: dueCents } : balance(event, method, cents);
}

function onPayment(user, { event, index }, action, body) {
  const payment = pick(event.payments, index);
  return payment && user.post(`/payments/${payment.id}/${action}`, body);
}

/** Each acts on the event as it was before its round, so many are stale and must be refused. */
const ACTIONS = {
  payOffApp: ({ client, event, cents }) => client.post('/payments', nextPayment(event, 'zelle', cents)),
  record: ({ event, cents }) => server.dj.post('/payments', nextPayment(event, 'cash', cents)),
  async payByCard({ client, event, cents, taken }) {
    const reply = await client.post('/payments/checkout', nextPayment(event, 'card', cents));
    const { seller } = server.square;
    if (seller.link(reply.body.url)?.state === 'open') taken.push(seller.pay(reply.body.url));
    return reply;
  },
  cancelCheckout: ({ client, event }) => event.checkout && client.delete(`/payments/checkout/${event.checkout.id}`),
  expire: () => server.clock.advance({ minutes: 31 }),
  confirm: (step) => onPayment(server.dj, step, 'state', { state: 'confirmed' }),
  reject: (step) => onPayment(server.dj, step, 'state', { state: 'rejected' }),
  withdraw: (step) => onPayment(step.client, step, 'state', { state: 'rejected' }),
  refund: (step) => onPayment(server.dj, step, 'refunds', { amountCents: step.cents }),
  refundViaSquare: (step) => onPayment(server.dj, step, 'refunds', { amountCents: step.cents, viaSquare: true }),
  refundInDashboard({ taken, index }) {
    const { seller } = server.square;
    const payment = pick(taken, index);
    if (payment && !seller.refunds.some((refund) => refund.payment_id === payment.id))
      seller.refund(payment.id, payment.amount_money.amount);
  },
  cancel: ({ client, event }) => client.post(`/events/${event.id}/status`, { status: 'cancelled' }),
  keep: ({ event }) => server.dj.post(`/events/${event.id}/keep`),
  async webhook({ emitted, index }) {
    emitted.unshift(...server.square.events.take());
    const some = emitted.filter((_, position) => (position + index) % 3 > 0).slice(0, 4);
    await Promise.all(some.map((event) => deliverAll(server.square, [event])));
  },
};

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'payByCard', 'payByCard', 'webhook', 'webhook', 'refundViaSquare'),
  cents: fc.constantFrom(1999, 10000, 30000, 120000),
  index: fc.nat(11),
});
// The steps of a round run at once.
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), { minLength: 8, maxLength: 16 });

function expectSoundLedger({ payments, status, priceCents, keptCents, ...totals }) {
  const refunded = ({ refunds }) =>
    sum(refunds.filter(({ state }) => state === 'completed').map(({ amountCents }) => amountCents));
  const arrived = payments.filter(({ state }) => state === 'confirmed' || state === 'refunded');
  const paidCents = sum(arrived.map((payment) => Math.max(0, payment.amountCents - refunded(payment))));
  expect(totals.paidCents).toBe(paidCents);
  expect(totals.pendingCents).toBe(
    sum(payments.filter(({ state }) => state === 'pending').map(({ amountCents }) => amountCents)),
  );
  expect(Math.min(totals.balanceCents, totals.refundDueCents)).toBe(0);
  expect(paidCents + totals.balanceCents - totals.refundDueCents).toBe(status === 'cancelled' ? keptCents : priceCents);
  expect(status === 'draft').toBe(payments.length === 0 && status !== 'cancelled');
  for (const payment of arrived) expect(payment.state === 'refunded').toBe(refunded(payment) >= payment.amountCents);
}

function expectSquaresMoney({ payments }, taken) {
  const ours = payments
    .filter(({ method }) => method === 'card')
    .map(({ externalRef, amountCents, refunds }) => {
      const throughSquare = refunds.filter(({ viaSquare, state }) => viaSquare && state !== 'failed');
      return [externalRef, amountCents, throughSquare.map((refund) => `${refund.amountCents} ${refund.state}`).sort()];
    });
  const squares = taken.map(({ id, amount_money: money }) => {
    const refunds = server.square.seller.refunds.filter((refund) => refund.payment_id === id);
    return [id, money.amount, refunds.map((refund) => `${refund.amount_money.amount} completed`).sort()];
  });
  expect(ours.sort()).toEqual(squares.sort());
}

test('in any interleaving, paid equals the ledger, no balance is negative, and what Square took appears once', async () => {
  const succeeded = new Set();
  const property = fc.asyncProperty(rounds, async (allRounds) => {
    server.square.events.take();
    const { client, read } = await server.draft();
    const world = { client, taken: [], emitted: [], event: await read() };
    for (const round of allRounds) {
      const replies = await Promise.all(round.map(({ action, ...values }) => ACTIONS[action]({ ...world, ...values })));
      for (const [index, reply] of replies.entries()) {
        if (reply?.status < 300) succeeded.add(round[index].action);
        else if (reply) expect(reply.status).toBe(409);
      }
      world.event = await read();
      expectSoundLedger(world.event);
    }
    await deliverAll(server.square, [...server.square.events.take(), ...world.emitted]);
    const event = await read();
    expectSoundLedger(event);
    expectSquaresMoney(event, world.taken);
  });
  await fc.assert(property, { seed: 20270612, numRuns: 40, endOnFailure: true });
  expect([...succeeded]).toEqual(
    expect.arrayContaining(['payByCard', 'confirm', 'reject', 'refund', 'refundViaSquare', 'cancel', 'keep']),
  );
});
