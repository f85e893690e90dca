import { randomUUID } from 'node:crypto';
import { createSquareGateway } from '@dancecard/server/payments/square/gateway';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { balance, deposit, moneyServer, outcome, payByCard } from '../support/money';
import { freshDate } from '../support/scenarios';
import { startTestServer } from '../support/testServer';

const server = moneyServer();
beforeAll(() => server.runScheduledJob());

const linksOf = ({ name }) => server.square.seller.links.filter(({ request }) => request.quick_pay.name.endsWith(name));
const namedDraft = () => server.draft({ name: randomUUID() });

describe('making a link', () => {
  test.each(['fail', 'rate-limit', 'lose-reply'])(
    'a passing "%s" is tried again, and makes one link',
    async (fault) => {
      const { client, event } = await namedDraft();
      server.square.faults.set('createLink', [fault]);
      const { url } = await client.ok.post('/payments/checkout', deposit(event));
      expect(linksOf(event)).toMatchObject([{ url }]);
    },
  );

  test.each(['hang', 'rate-limit'])(
    'a lasting "%s" is explained, holds no date, and allows another try',
    async (fault) => {
      const { client, event, read } = await namedDraft();
      server.square.faults.set('createLink', fault);
      expect(outcome(await client.post('/payments/checkout', deposit(event)))).toBe('503 unavailable');
      expect([(await read()).checkout, await server.isFree(event)]).toEqual([null, true]);
      server.square.faults.clear();
      expect((await payByCard(server.square, client, deposit(event))).state).toBe('confirmed');
    },
  );

  test('one Idempotency-Key can be tried again after an outage, and opens no second checkout once paid', async () => {
    const { client, event } = await namedDraft();
    await server.dj.ok.post('/payments', deposit(event, 'cash'));
    const start = () =>
      client.post('/payments/checkout', balance(event, 'card', 5000), { 'idempotency-key': event.id });
    server.square.faults.set('createLink', 'fail');
    expect(outcome(await start())).toBe('503 unavailable');
    server.square.faults.clear();
    const { id, url } = (await start()).body;
    server.square.seller.pay(url);
    await server.deliverWithheld();
    expect((await start()).body).toMatchObject({ id, state: 'paid' });
  });

  test('a link that we never stored is found again and closed', async () => {
    const { client, event } = await namedDraft();
    server.square.faults.set('createLink', 'lose-reply');
    await client.post('/payments/checkout', deposit(event));
    await client.ok.patch(`/events/${event.id}`, { name: 'Renamed' });
    server.square.faults.clear();
    await expect.poll(() => linksOf(event)).toMatchObject([{ state: 'cancelled' }]);
  });

  test('a checkout whose server died before storing the link resumes with that same link', async () => {
    const { client, event } = await namedDraft();
    const { id, url } = await client.ok.post('/payments/checkout', deposit(event));
    await server.services.db.run(
      'update checkouts set url = null, square_link_id = null, square_order_id = null where id = $1',
      [id],
    );
    expect(await client.ok.post('/payments/checkout', deposit(event))).toMatchObject({ id, url });
    expect(linksOf(event)).toHaveLength(1);
  });

  test('money for a link that we never stored is recorded', async () => {
    const { client, event, read } = await namedDraft();
    server.square.faults.set('createLink', 'lose-reply');
    await client.post('/payments/checkout', deposit(event));
    server.square.seller.pay(linksOf(event)[0].id);
    await server.deliverWithheld();
    expect(await read()).toMatchObject({ status: 'requested', paidCents: 30000 });
  });

  test('no lock is held while Square answers, and a link that is outdated by then is closed unseen', async () => {
    const { client, event } = await namedDraft();
    const date = freshDate();
    server.square.faults.set(
      'createLink',
      async () => linksOf(event).length > 0 && client.ok.patch(`/events/${event.id}`, { date }),
    );
    expect(outcome(await client.post('/payments/checkout', deposit(event)))).toBe('409 checkout_closed');
    await expect.poll(() => linksOf(event)).toMatchObject([{ state: 'cancelled' }]);
  });
});

test('a Cancel that Square misses holds the date until a later try gets through', async () => {
  const { client, event, read } = await namedDraft();
  const { id } = await client.ok.post('/payments/checkout', deposit(event));
  server.square.faults.set('deleteLink', 'fail');
  expect((await client.ok.delete(`/payments/checkout/${id}`)).state).toBe('closing');
  expect(await server.isFree(event)).toBe(false);
  server.square.faults.clear();
  await server.services.db.run("update pgboss.job set start_after = now() where name = 'close-link'");
  await expect.poll(read).toMatchObject({ checkout: null, payments: [] });
  expect(await server.isFree(event)).toBe(true);
});

describe('making a refund', () => {
  async function refundDespite(fault) {
    const { client, event, read } = await server.draft();
    const payment = await payByCard(server.square, client, deposit(event));
    server.square.faults.set('refund', fault);
    const key = { 'idempotency-key': randomUUID() };
    const ask = () =>
      server.dj.ok.post(`/payments/${payment.id}/refunds`, { amountCents: 10000, viaSquare: true }, key);
    const refund = await ask();
    server.square.faults.clear();

    async function expectOneRefund() {
      expect(server.square.seller.refunds.filter((made) => made.payment_id === payment.externalRef)).toHaveLength(1);
      expect(await read()).toMatchObject({
        paidCents: 20000,
        payments: [{ refunds: [{ id: refund.id, state: 'completed' }] }],
      });
      expect(await server.receiptsOf(client)).toHaveLength(2);
    }
    return { refund, ask, expectOneRefund };
  }

  test.each(['fail', 'lose-reply'])('after a lasting "%s" the scheduled job sees it through, once', async (fault) => {
    const { refund, expectOneRefund } = await refundDespite(fault);
    expect(refund.state).toBe('pending');
    await server.deliverWithheld();
    await server.runScheduledJob();
    await server.deliverWithheld();
    await expectOneRefund();
  });

  test("the provider's own retry after a lost reply refunds once", async () => {
    const { ask, expectOneRefund } = await refundDespite('lose-reply');
    await ask();
    await server.deliverWithheld();
    await expectOneRefund();
  });

  test('events that overtake the reply to our own call count once', async () => {
    const { refund, expectOneRefund } = await refundDespite(() => server.deliverWithheld());
    expect(refund.state).toBe('completed');
    await expectOneRefund();
  });
});

describe('when the webhook never comes', () => {
  async function payUnheard() {
    const booking = await server.draft();
    server.square.events.mode = 'lose';
    const { url } = await booking.client.ok.post('/payments/checkout', deposit(booking.event));
    return { ...booking, taken: server.square.seller.pay(url) };
  }

  test('the scheduled job settles the payment, past pages of other sales', async () => {
    const { client, read } = await payUnheard();
    for (let sale = 0; sale < 60; sale++) server.square.seller.sell(500);
    await Promise.all([server.runScheduledJob(), server.runScheduledJob()]);
    expect(await read()).toMatchObject({ status: 'requested', paidCents: 30000 });
    expect(await server.receiptsOf(client)).toHaveLength(1);
    expect(await server.services.db.rows("select cron from pgboss.schedule where name = 'reconcile'")).toEqual([
      { cron: '* * * * *' },
    ]);
  });

  test('a server that starts catches up by itself', async () => {
    const { read } = await payUnheard();
    const payments = createSquareGateway(server.square.settings);
    onTestFinished((await startTestServer({ databaseUrl: server.databaseUrl, withSquare: false, payments })).stop);
    await expect.poll(read).toMatchObject({ paidCents: 30000 });
  });

  test('an outage of three weeks loses neither the payment, nor its date, nor its refund', async () => {
    server.square.faults.set('searchEvents', 'fail');
    const { read, taken } = await payUnheard();
    server.clock.advance({ days: 10 });
    server.square.seller.refund(taken.id, 5000);
    await expect(server.runScheduledJob()).rejects.toThrow('Square answered 500');
    server.clock.advance({ days: 11 });
    server.square.faults.clear();
    await server.runScheduledJob();
    expect(await read()).toMatchObject({ paidCents: 25000, payments: [{ createdAt: taken.created_at }] });
  });
});
