import { expect, test } from 'vitest';
import { balance, deliverAll, deposit, eventsOf, moneyServer, outcome } from '../../support/money';
import { freshDate } from '../../support/scenarios';

const server = moneyServer();

/** A checkout that has been paid at Square, of which the server has not heard. */
async function paidUnheard(booking, request = deposit(booking.event)) {
  const { url } = await booking.client.ok.post('/payments/checkout', request);
  const [approved, completed] = eventsOf(server.square, () => server.square.seller.pay(url));
  return { ...booking, approved, completed };
}

function altered(event, fields) {
  return { ...event, data: { ...event.data, object: { payment: { ...event.data.object.payment, ...fields } } } };
}

test('one payment delivered five times at once under two event ids, then an older event, counts once', async () => {
  const { client, read, approved, completed } = await paidUnheard(await server.draft());
  const copies = ['a', 'a', 'a', 'b', 'b'].map((id) => server.square.events.deliver({ ...completed, event_id: id }));
  expect(await Promise.all(copies)).toEqual([200, 200, 200, 200, 200]);
  await deliverAll(server.square, [approved]);
  expect(await read()).toMatchObject({ balanceCents: 120000, payments: [{ amountCents: 30000, state: 'confirmed' }] });
  expect(await server.receiptsOf(client)).toHaveLength(1);
});

test('events that Square sends by itself, three times over, settle the payment once', async () => {
  Object.assign(server.square.events, { mode: 'send', copies: 3 });
  const { client, event, read } = await server.draft();
  server.square.seller.pay((await client.ok.post('/payments/checkout', deposit(event))).url);
  await expect.poll(read).toMatchObject({ status: 'requested', paidCents: 30000 });
  expect(await server.receiptsOf(client)).toHaveLength(1);
});

test('a wrong signature changes nothing', async () => {
  const { read, approved, completed } = await paidUnheard(await server.draft());
  const { sign, deliver } = server.square.events;
  const before = await read();
  const ofOtherBytes = [JSON.stringify(approved, null, 1), JSON.stringify(completed)].map(sign);
  for (const signature of ['', 'short', 'é'.repeat(44), ...ofOtherBytes])
    expect(await deliver(completed, signature)).toBe(403);
  expect(outcome(await server.anonymous.post('/webhooks/square'))).toBe('403 forbidden');
  expect(await read()).toEqual(before);
});

test("other sellers' orders, unrelated sales and unfinished payments are answered, and change nothing", async () => {
  const { read, completed } = await paidUnheard(await server.draft());
  const { seller } = server.square;
  const before = [await read(), await server.dj.ok.get('/payments.csv')];
  await deliverAll(server.square, [
    altered(completed, { order_id: 'ANOTHER' }),
    altered(completed, { order_id: undefined }),
    altered(completed, { location_id: 'ELSEWHERE' }),
    altered(completed, { amount_money: { amount: 30000, currency: 'CAD' } }),
    ...['APPROVED', 'PENDING', 'CANCELED', 'FAILED'].map((status) => altered(completed, { status })),
    ...eventsOf(server.square, () => seller.refund(seller.sell(30000).id, 30000)),
    { type: 'invoice.created' },
    { type: 'payment.updated', data: { object: {} } },
    null,
  ]);
  expect([await read(), await server.dj.ok.get('/payments.csv')]).toEqual(before);
});

test('what counts is the amount that Square took, without a tip', async () => {
  const { read, completed } = await paidUnheard(await server.draft());
  const usd = (amount) => ({ amount, currency: 'USD' });
  await deliverAll(server.square, [
    altered(completed, { amount_money: usd(29000), tip_money: usd(500), total_money: usd(29500) }),
  ]);
  expect((await read()).paidCents).toBe(29000);
});

async function lateForItsDate() {
  const late = await paidUnheard(await server.draft());
  server.clock.advance({ minutes: 31 });
  const rival = await server.draft({ date: late.event.date });
  await rival.client.ok.post('/payments', deposit(rival.event, 'zelle'));
  await deliverAll(server.square, [late.completed]);
  return { late, rival };
}

test('money that arrives after its checkout expired and the date filled is recorded, and both sides see the conflict', async () => {
  const { late, rival } = await lateForItsDate();
  const expected = { status: 'requested', paidCents: 30000, dateConflict: true };
  expect(await late.read()).toMatchObject(expected);
  const { items } = await server.dj.ok.get('/events?attention=true');
  expect(items.find(({ id }) => id === late.event.id)).toMatchObject(expected);
  expect((await rival.read()).dateConflict).toBe(false);
  const confirmation = await server.dj.post(`/events/${late.event.id}/status`, { status: 'confirmed' });
  expect(outcome(confirmation)).toBe('409 date_unavailable');
});

test.each(
  Object.entries({
    declining: ({ late }) => server.move(late.event, 'declined'),
    'declining the other': ({ rival }) => server.move(rival.event, 'declined'),
    overbooking: ({ late }) =>
      server.dj.ok.post(`/events/${late.event.id}/status`, { status: 'confirmed', overbook: true }),
    'a new date': ({ late }) => late.client.ok.patch(`/events/${late.event.id}`, { date: freshDate() }),
  }),
)('the conflict ends with %s', async (_, decide) => {
  const bookings = await lateForItsDate();
  await decide(bookings);
  expect((await bookings.late.read()).dateConflict).toBe(false);
});

test('late money puts no conflict on the client who pays in time', async () => {
  const late = await paidUnheard(await server.draft());
  server.clock.advance({ minutes: 31 });
  const punctual = await paidUnheard(await server.draft({ date: late.event.date }));
  await deliverAll(server.square, [late.completed, punctual.completed]);
  expect([await late.read(), await punctual.read()]).toMatchObject([
    { paidCents: 30000, dateConflict: true },
    { paidCents: 30000, dateConflict: false },
  ]);
});

test('late money takes a date that is still free', async () => {
  const { event, read, completed } = await paidUnheard(await server.draft());
  server.clock.advance({ minutes: 31 });
  await server.runScheduledJob();
  await deliverAll(server.square, [completed]);
  expect(await read()).toMatchObject({ status: 'requested', dateConflict: false });
  expect(await server.isFree(event)).toBe(false);
});

test('late money on a cancelled event is due back, and takes no date', async () => {
  const { client, event, read, completed } = await paidUnheard(await server.draft());
  await client.ok.post(`/events/${event.id}/status`, { status: 'cancelled' });
  await deliverAll(server.square, [completed]);
  expect(await read()).toMatchObject({ status: 'cancelled', paidCents: 30000, refundDueCents: 30000, balanceCents: 0 });
  expect(await server.isFree(event)).toBe(true);
});

test('late money beyond the price is due back', async () => {
  const booking = await server.draft();
  await server.dj.ok.post('/payments', deposit(booking.event, 'cash'));
  const { event, read, completed } = await paidUnheard(booking, balance(booking.event, 'card', 120000));
  await server.dj.ok.post('/payments', balance(event, 'cash', 50000));
  await deliverAll(server.square, [completed]);
  expect(await read()).toMatchObject({ paidCents: 200000, balanceCents: 0, refundDueCents: 50000 });
});

test('late money for an account that has been deleted is still recorded', async () => {
  const { client, event, completed } = await paidUnheard(await server.draft());
  expect(outcome(await client.delete('/me'))).toBe('409 booking_open');
  server.clock.advance({ minutes: 31 });
  await client.ok.delete('/me');
  await deliverAll(server.square, [completed]);
  expect(await server.dj.ok.get(`/events/${event.id}`)).toMatchObject({ name: 'Deleted event', refundDueCents: 30000 });
  const kept = await server.services.db.rows('select * from checkouts where event_id = $1', [event.id]);
  expect(JSON.stringify(kept)).not.toContain('Maya');
});
