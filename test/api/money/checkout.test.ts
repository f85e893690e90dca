import { createHash } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { RAISED_LIMITS } from '../../../dev/server/standInServer';
import { balance, deposit, moneyServer, outcome } from '../../support/money';
import { freshDate, goldenDraft, packageOf } from '../../support/scenarios';
import { startTestServer } from '../../support/testServer';

const server = moneyServer({ limits: { ...RAISED_LIMITS, checkouts: undefined } });

async function inCheckout(fields) {
  const booking = await server.draft(fields);
  const checkout = await booking.client.ok.post('/payments/checkout', deposit(booking.event));
  return { ...booking, checkout, link: server.square.seller.link(checkout.url) };
}

test.each(['card', 'square'])("paying by %s is confirmed by Square's event, not by the redirect", async (method) => {
  const { client, event, read } = await server.draft();
  const { id, url } = await client.ok.post('/payments/checkout', deposit(event, method));
  const landing = await fetch(`${url}/pay`, { method: 'POST' });
  expect(landing.url).toContain(`${server.url}/payments/return`);
  expect(await read()).toMatchObject({ status: 'draft', payments: [], checkout: { id, url, state: 'open' } });

  await server.deliverWithheld();
  expect(await read()).toMatchObject({
    status: 'requested',
    balanceCents: 120000,
    checkout: null,
    dateConflict: false,
    payments: [
      { method, kind: 'deposit', amountCents: 30000, state: 'confirmed', checkoutId: id, recordedBy: client.id },
    ],
  });
});

test('the return page may be framed, and may run its own script', async () => {
  const { body, headers } = await server.anonymous.get('/payments/return?orderId=<b>');
  const script = /<script>(.*)<\/script>/.exec(body)[1];
  expect(headers.get('content-security-policy')).toContain(createHash('sha256').update(script).digest('base64'));
  expect(headers.get('content-security-policy')).toContain('frame-ancestors *');
  expect(body).not.toContain('<b>');
});

test("the link takes cards only, and any event name stays text within Square's limit", async () => {
  const { link } = await inCheckout({ name: `<b>${'🎉'.repeat(197)}` });
  expect(link.request.checkout_options).toMatchObject({
    allow_tipping: false,
    accepted_payment_methods: { bank_account: false },
  });
  expect(await (await fetch(link.url)).text()).toContain('Deposit for &#60;b&#62;🎉');
});

test('the same checkout asked for five times at once is one link, and another amount has to wait for it', async () => {
  const { client, event } = await server.draft();
  await server.dj.ok.post('/payments', deposit(event, 'cash'));
  const start = (cents) => client.post('/payments/checkout', balance(event, 'card', cents));
  expect(outcome(await start(99))).toBe('409 checkout_amount');
  const replies = await Promise.all(Array.from({ length: 5 }, () => start(100)));
  expect(new Set(replies.map(({ body }) => body.url))).toEqual(new Set([server.square.seller.links.at(-1).url]));
  expect(outcome(await start(200))).toBe('409 checkout_open');
});

test('a client starts at most twenty checkouts an hour', async () => {
  const { client, event } = await server.draft();
  const replies = await Promise.all(
    Array.from({ length: 21 }, () => client.post('/payments/checkout', deposit(event))),
  );
  expect(replies.map(outcome).sort()).toEqual([...Array(20).fill('201'), '429 rate_limited']);
});

test('cancelling leaves no Payment, frees the date and closes the link', async () => {
  const { client, event, checkout, link, read } = await inCheckout();
  expect(await server.isFree(event)).toBe(false);
  const cancel = () => client.ok.delete(`/payments/checkout/${checkout.id}`);
  expect([(await cancel()).state, (await cancel()).state, link.state]).toEqual(['closed', 'closed', 'cancelled']);
  expect(await read()).toMatchObject({ status: 'draft', payments: [], checkout: null });
  expect(await server.isFree(event)).toBe(true);
});

test('a Cancel that comes just after the payment keeps the date until the money is recorded', async () => {
  const { client, event, checkout, read } = await inCheckout();
  server.square.seller.pay(checkout.url);
  expect((await client.ok.delete(`/payments/checkout/${checkout.id}`)).state).toBe('closing');
  expect(await server.isFree(event)).toBe(false);
  expect(outcome(await client.post('/payments/checkout', deposit(event)))).toBe('409 checkout_closing');
  await server.deliverWithheld();
  expect(await read()).toMatchObject({ status: 'requested', paidCents: 30000, checkout: null });
});

test('a declined card records nothing, and its unconfirmed Cancel holds the date until expiry', async () => {
  const { client, event, checkout, read } = await inCheckout();
  server.square.seller.declineCard(checkout.url);
  await server.deliverWithheld();
  await client.ok.delete(`/payments/checkout/${checkout.id}`);
  expect(await read()).toMatchObject({ payments: [], checkout: { state: 'closing' } });
  server.clock.advance({ minutes: 30 });
  expect(await server.isFree(event)).toBe(true);
  expect(outcome(await client.post('/payments/checkout', deposit(event)))).toBe('201');
});

test.each(
  Object.entries({
    'it expires'() {
      server.clock.advance({ minutes: 30 });
      return server.runScheduledJob();
    },
    'the event is cancelled': (client, { id }) => client.ok.post(`/events/${id}/status`, { status: 'cancelled' }),
    'the date changes': (client, { id }) => client.ok.patch(`/events/${id}`, { date: freshDate() }),
    'the package changes': async (client, { id }) =>
      client.ok.put(`/events/${id}/package`, { packageId: (await packageOf(client, 'silver')).id }),
    'the client pays another way': (client, event) => client.ok.post('/payments', deposit(event, 'zelle')),
    'the provider records the money': (_, event) => server.dj.ok.post('/payments', deposit(event, 'cash')),
  }),
)('the checkout is closed, at Square too, when %s', async (_, change) => {
  const { client, event, link, read } = await inCheckout();
  await change(client, event);
  expect((await read()).checkout).toBeNull();
  await expect.poll(() => link.state).toBe('cancelled');
});

test('a checkout outlives a new name, but not a decline', async () => {
  const { client, event, read } = await server.draft();
  await server.dj.ok.post('/payments', deposit(event, 'cash'));
  const { url } = await client.ok.post('/payments/checkout', balance(event, 'card', 5000));
  await client.ok.patch(`/events/${event.id}`, { name: 'Our day' });
  expect((await read()).checkout.url).toBe(url);
  await server.move(event, 'declined');
  await expect.poll(() => server.square.seller.link(url).state).toBe('cancelled');
});

test('without Square settings the server runs, and offers no cards', async () => {
  const plain = await startTestServer({ withSquare: false });
  onTestFinished(plain.stop);
  const client = await plain.client();
  const event = await goldenDraft(client);
  expect((await client.ok.get('/settings')).cardPayments).toBe(false);
  expect((await server.dj.ok.get('/settings')).cardPayments).toBe(true);
  expect(outcome(await client.post('/payments/checkout', deposit(event)))).toBe('409 square_off');
  expect(outcome(await plain.anonymous.post('/webhooks/square', {}))).toBe('404 not_found');
  expect(outcome(await client.post('/payments', deposit(event, 'zelle')))).toBe('201');
});
