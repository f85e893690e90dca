import { afterEach, describe, expect, test } from 'vitest';
import { balance, deposit, moneyServer, outcome } from '../../support/money';
import { eventFields, freshDate, goldenDraft, packageOf } from '../../support/scenarios';
import { newEmail } from '../../support/testServer';

const server = moneyServer();
afterEach(() => server.dj.ok.patch('/settings', { eventsPerDay: 1 }));

const UNAVAILABLE = '409 date_unavailable';
const reject = (payment) => server.dj.ok.post(`/payments/${payment.id}/state`, { state: 'rejected' });

function startDeposit({ client, event }, method) {
  return client.post(method === 'card' ? '/payments/checkout' : '/payments', {
    ...deposit(event, method),
    overbook: true,
  });
}

describe('places on a date', () => {
  test.each([[['card']], [['zelle']], [['card', 'venmo', 'cash']]])(
    'with two events a day, two of ten deposits started at once by %j succeed',
    async (methods) => {
      await server.dj.ok.patch('/settings', { eventsPerDay: 2 });
      const date = freshDate();
      const bookings = await Promise.all(Array.from({ length: 10 }, () => server.draft({ date })));
      const replies = await Promise.all(
        bookings.map((booking, index) => startDeposit(booking, methods[index % methods.length])),
      );
      expect(replies.map(outcome).sort()).toEqual(['201', '201', ...Array(8).fill(UNAVAILABLE)]);
      for (const { read } of bookings.filter((_, index) => replies[index].status === 409))
        expect(await read()).toMatchObject({ status: 'draft', payments: [], checkout: null });
    },
  );

  test('of bookings that move to one date at once, one gets it', async () => {
    const date = freshDate();
    const bookings = await Promise.all([1, 2, 3, 4].map(() => server.draft()));
    await Promise.all(bookings.map((booking) => startDeposit(booking, 'zelle')));
    const replies = await Promise.all(
      bookings.map(({ client, event }) => client.patch(`/events/${event.id}`, { date, overbook: true })),
    );
    expect(replies.map(outcome).sort()).toEqual(['200', ...Array(3).fill(UNAVAILABLE)]);
  });

  test('a pending deposit never lapses, and its rejection frees the date and makes it due again', async () => {
    const booking = await server.draft();
    const { client, event } = booking;
    const { body: payment } = await startDeposit(booking, 'zelle');
    await client.ok.post('/payments', balance(event, 'cash', 50000));
    server.clock.advance({ days: 20 });
    await server.runScheduledJob();
    expect(await server.isFree(event)).toBe(false);
    await reject(payment);
    expect([await server.isFree(event), (await booking.read()).status]).toEqual([true, 'requested']);
    expect(outcome(await client.post('/payments', balance(event, 'cash', 100)))).toBe('409 deposit_first');
    expect(outcome(await startDeposit(booking, 'zelle'))).toBe('201');
    expect(await server.isFree(event)).toBe(false);
  });

  test('a blocked date takes a draft but no deposit, and a client does not learn why', async () => {
    const date = freshDate();
    await server.dj.ok.put(`/blocked-dates/${date}`);
    const booking = await server.draft({ date });
    for (const method of ['card', 'zelle'])
      expect((await startDeposit(booking, method)).body.error.message).toMatch(
        /is not available\. Choose another date$/,
      );
    await server.dj.ok.delete(`/blocked-dates/${date}`);
    expect(outcome(await startDeposit(booking, 'zelle'))).toBe('201');
  });

  test('a deposit can not start once the date has passed', async () => {
    const booking = await server.draft({ date: (await server.dj.ok.get('/settings')).today });
    server.clock.advance({ days: 2 });
    for (const method of ['card', 'zelle'])
      expect(outcome(await startDeposit(booking, method))).toBe('409 date_passed');
  });

  test('a client holds at most three dates unpaid, also when asking at once', async () => {
    const client = await server.client();
    const events = await Promise.all([1, 2, 3, 4, 5].map(() => goldenDraft(client)));
    const replies = await Promise.all(
      events.map((event, index) => startDeposit({ client, event }, index < 2 ? 'card' : 'zelle')),
    );
    expect(replies.map(outcome).sort()).toEqual(['201', '201', '201', '409 too_many_holds', '409 too_many_holds']);
    const pending = replies.find(({ body }) => body.state === 'pending').body;
    await server.dj.ok.post(`/payments/${pending.id}/state`, { state: 'confirmed' });
    const event = events[replies.findIndex(({ status }) => status === 409)];
    expect(outcome(await startDeposit({ client, event }, 'zelle'))).toBe('201');
  });
});

test.each(
  Object.entries({
    'recording a deposit': (event) => ['/payments', deposit(event, 'cash')],
    'correcting a rejected deposit': (_, payment) => [`/payments/${payment.id}/state`, { state: 'confirmed' }],
    'confirming a booking': (event) => [`/events/${event.id}/status`, { status: 'confirmed' }],
  }),
)('a provider %s on a full date is warned, and may overbook', async (_, requestFor) => {
  const booking = await server.draft();
  const payment = await reject((await startDeposit(booking, 'zelle')).body);
  await startDeposit(await server.draft({ date: booking.event.date }), 'card');
  const [path, body] = requestFor(booking.event, payment);
  expect(outcome(await server.dj.post(path, body))).toBe(UNAVAILABLE);
  await server.dj.ok.post(path, { ...body, overbook: true });
  expect(await booking.read()).toMatchObject({ holdsDate: true, dateConflict: false });
});

describe('bookings taken by phone', () => {
  async function bookFor(clientEmail) {
    const terms = { packageId: (await packageOf(server.dj, 'golden')).id, priceCents: 130000, depositCents: 25000 };
    return server.dj.ok.post('/events', eventFields({ clientEmail, ...terms }));
  }
  const subjectsTo = (email) => server.mailsTo(email).map(({ title }) => title);

  test.each([
    ['confirmed', 105000],
    ['pending', 130000],
  ])(
    'a %s deposit at an agreed price holds the date, and the client finds it on signing in',
    async (state, balanceCents) => {
      const email = newEmail();
      const event = await bookFor(email);
      await server.dj.ok.post('/payments', { ...deposit(event, 'venmo'), state });
      expect(await server.isFree(event)).toBe(false);
      await expect.poll(() => subjectsTo(email)).toContain('Your booking: Maya & Jordan');
      const client = await server.client({ email });
      expect((await client.ok.get('/events')).items).toMatchObject([
        { id: event.id, status: 'requested', balanceCents },
      ]);
    },
  );

  test('correcting the address takes the booking, its payments and its checkout from the wrong account at once', async () => {
    const [wrong, right] = [await server.client(), await server.client()];
    const event = await bookFor(wrong.email);
    const payment = await server.dj.ok.post('/payments', { ...deposit(event, 'cash'), state: 'pending' });
    const checkout = await wrong.ok.post('/payments/checkout', balance(event, 'card', 5000));
    await server.dj.ok.patch(`/events/${event.id}`, { clientEmail: right.email });

    const replies = await Promise.all([
      wrong.get(`/events/${event.id}`),
      wrong.post(`/payments/${payment.id}/state`, { state: 'rejected' }),
      wrong.post('/payments/checkout', balance(event, 'card', 5000)),
    ]);
    expect(replies.map(outcome)).toEqual(Array(3).fill('404 not_found'));
    expect(await right.ok.get(`/events/${event.id}`)).toMatchObject({ payments: [{ id: payment.id }], checkout: null });
    await expect.poll(() => server.square.seller.link(checkout.url).state).toBe('cancelled');
    await expect.poll(() => subjectsTo(right.email)).toContain('Your booking: Maya & Jordan');
  });
});
