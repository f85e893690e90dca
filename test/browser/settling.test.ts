import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { fileBrowser } from '../support/fileBrowser';
import { deposit, moneyServer, payByCard } from '../support/money';
import { eventIn } from '../support/scenarios';

const server = moneyServer();
const openApp = fileBrowser(server);
const openPayments = (user, event) => openApp(user, `/events/${event.id}/payments`);

test('a declined event shows "Refund pending" until Square has refunded its deposit', async () => {
  const { client, event } = await server.draft();
  await payByCard(server.square, client, deposit(event));
  await server.move(event, 'declined');
  const [phone, djPhone] = await Promise.all([openPayments(client, event), openPayments(server.dj, event)]);
  await phone.see('Refund pending');
  await djPhone.tap('Refund');
  await djPhone.tap('Send $300.00 back to the card');
  await phone.see('$300.00 is on its way back through Square.');
  await server.deliverWithheld();
  await phone.see('Refunded');
  await phone.gone('Refund pending');
  expect(server.square.seller.refunds).toMatchObject([{ amount_money: { amount: 30000 } }]);
});

test("the provider refunds part of a cancelled event's deposit, and keeps the rest", async () => {
  const event = await eventIn('cancelled', { client: await server.client(), dj: server.dj });
  const phone = await openPayments(server.dj, event);
  await phone.tap('Refund');
  await phone.fill('Amount ($)', '300.01');
  await phone.tap('Record $300.01 as refunded');
  await phone.see('At most $300.00 of this payment can be refunded');
  await phone.fill('Amount ($)', '$200');
  await phone.tap('Record $200.00 as refunded');
  await phone.tap('Keep');
  await phone.tap('Keep it');
  await phone.see('$100.00 kept after the cancellation');
  expect(await server.dj.ok.get(`/events/${event.id}`)).toMatchObject({ keptCents: 10000, refundDueCents: 0 });
});

test('the provider records a deposit on a blocked date, then corrects it', async () => {
  const { event, read } = await server.draft();
  await server.dj.ok.put(`/blocked-dates/${event.date}`);
  const phone = await openPayments(server.dj, event);
  await phone.tap('Record payment');
  await phone.tap('Venmo');
  await phone.fill('Reference (optional)', '@maya');
  await phone.tap('Record as paid');
  await phone.tap('Overbook');
  await phone.tap(/^\$300\.00 Confirmed/);
  expect((await read()).payments).toMatchObject([{ method: 'venmo', externalRef: '@maya', state: 'confirmed' }]);
  await phone.tap('Mark as not received');
  await phone.see(/The date will no longer be held/);
  await phone.tap('Reject');
  await phone.see('Rejected');
  expect(await read()).toMatchObject({ status: 'requested', paidCents: 0, holdsDate: false });
});

test('both sides see the conflict when a deposit arrives after its date has gone', async () => {
  const { client, event } = await server.draft();
  server.square.seller.pay((await client.ok.post('/payments/checkout', deposit(event))).url);
  server.clock.advance({ minutes: 31 });
  await server.dj.ok.post('/payments', deposit((await server.draft({ date: event.date })).event, 'cash'));
  await server.deliverWithheld();
  for (const phone of await Promise.all([openPayments(client, event), openApp(server.dj, `/events/${event.id}`)])) {
    await phone.see(/^Date conflict on/);
    expect(await phone.field('Balance: $1,200.00').isVisible()).toBe(true);
  }
});

test('a recorded payment whose reply is lost closes its sheet when it turns up', async () => {
  const { event, read } = await server.draft();
  const phone = await openPayments(server.dj, event);
  await phone.page.route(`${server.url}/payments`, (route) => route.fetch().then(() => route.abort()));
  await phone.tap('Record payment');
  await phone.tap('Record as paid');
  await phone.gone('Promised, not received');
  expect((await read()).payments).toHaveLength(1);
});

test('the provider exports the payments from Settings', async () => {
  await eventIn('requested', { client: await server.client({ name: '=1+1' }), dj: server.dj });
  const phone = await openApp(server.dj, '/settings');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(/^Export payments/)]);
  expect(await readFile(await download.path(), 'utf8')).toContain(",'=1+1,Maya & Jordan,");
});
