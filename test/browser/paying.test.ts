import { beforeAll, expect, test } from 'vitest';
import { fileBrowser } from '../support/fileBrowser';
import { balance, deposit, moneyServer } from '../support/money';
import { eventFields, goldenDraft } from '../support/scenarios';

const server = moneyServer();
const openApp = fileBrowser(server);
const ZELLE = 'Send to (512) 555-0142, Night Owl DJs';
beforeAll(() => server.dj.ok.patch('/settings', { venmoHandle: '@Night-Owl-DJs', zelleInstructions: ZELLE }));

const seeBalance = (phone, amount) => phone.field(`Balance: ${amount}`).waitFor();
const inCheckout = (phone, name) => phone.page.frameLocator('iframe').getByRole('button', { name });

async function openPaySheet({ client, event }, button) {
  const phone = await openApp(client, `/events/${event.id}/payments`);
  await phone.tap(button);
  return phone;
}

async function withDepositPaid() {
  const booking = await server.draft();
  await server.dj.ok.post('/payments', deposit(booking.event, 'cash'));
  return booking;
}

test('3. Package and deposit', async () => {
  const client = await server.client();
  const { id } = await client.ok.post('/events', eventFields());
  const phone = await openApp(client, `/events/${id}/package`);
  await phone.tap('Choose Golden');
  const sheet = phone.page.getByRole('dialog', { name: 'Deposit due' });
  await sheet.getByText('$300.00', { exact: true }).waitFor();
  expect(await sheet.innerText()).toMatch(
    /The other \$1,200\.00 can wait.*Card.*Square.*Venmo.*Zelle.*Cash.*Pay \$300\.00/s,
  );
  expect(await client.ok.get(`/events/${id}`)).toMatchObject({
    status: 'draft',
    priceCents: 150000,
    depositCents: 30000,
  });
});

test('4. Card payment', async () => {
  const { client, event, read } = await server.draft();
  const phone = await openApp(client, `/events/${event.id}/package`);
  await phone.tap('Choose Golden');
  await phone.tap('Pay $300.00');
  await inCheckout(phone, 'Pay').click();
  await phone.page.waitForURL(/\/payments/);
  await phone.see('Confirming payment');
  expect((await read()).payments).toEqual([]);

  await server.deliverWithheld();
  await phone.see('Confirmed');
  await seeBalance(phone, '$1,200.00');
  await phone.gone('Confirming payment');
  expect(await read()).toMatchObject({ status: 'requested', payments: [{ method: 'card', state: 'confirmed' }] });
  await phone.tap('Back');
  await phone.see('Requested.');
});

test('5. Zelle payment', async () => {
  const booking = await server.draft();
  const phone = await openPaySheet(booking, 'Pay deposit');
  await phone.tap(/^Zelle/);
  await phone.tap('Continue with Zelle');
  await phone.tap('Copy Zelle instructions');
  await expect.poll(() => phone.page.evaluate(() => navigator.clipboard.readText())).toBe(ZELLE);
  await phone.fill('Reference (optional)', 'JPM-4417');
  await phone.tap('I’ve sent $300.00');
  await phone.see('Not counted until your DJ confirms it.');
  await seeBalance(phone, '$1,500.00');
  expect((await booking.read()).payments).toMatchObject([
    { method: 'zelle', state: 'pending', externalRef: 'JPM-4417' },
  ]);

  const djPhone = await openApp(server.dj, `/events/${booking.event.id}/payments`);
  await djPhone.see(/JPM-4417\s+Waiting under an hour/);
  await djPhone.tap('Confirm');
  await seeBalance(phone, '$1,200.00');
});

test('6. Overpayment', async () => {
  const booking = await withDepositPaid();
  const phone = await openPaySheet(booking, 'Pay balance');
  await phone.fill('Amount ($)', '1,200.50');
  await phone.tap('Pay $1,200.50');
  await phone.see('$1,200.50 is more than the balance of $1,200.00');
  await phone.fill('Amount ($)', '12,50');
  await phone.see('Enter an amount in dollars, like 300 or 1,200.50');
  expect(await booking.read()).toMatchObject({ checkout: null, payments: [{ kind: 'deposit' }] });
});

test('cancelling checkout leaves no Payment, also after resuming it', async () => {
  const booking = await server.draft();
  const phone = await openPaySheet(booking, 'Pay deposit');
  await phone.tap('Pay $300.00');
  await inCheckout(phone, 'Pay').waitFor();
  await phone.page.reload();
  await phone.tap('Finish paying');
  await phone.tap('Resume checkout');
  await inCheckout(phone, 'Cancel').click();
  await phone.tap('Cancel');
  await phone.see('Deposit due');
  await phone.tap('Close');
  await phone.see('No payments yet');
  expect(await booking.read()).toMatchObject({ status: 'draft', payments: [], checkout: null });
  expect(server.square.seller.links.at(-1).state).toBe('cancelled');
});

test('a Cancel that Square does not confirm says that a payment may be on its way, and offers no card', async () => {
  const booking = await server.draft();
  server.square.seller.declineCard((await booking.client.ok.post('/payments/checkout', deposit(booking.event))).url);
  const phone = await openPaySheet(booking, 'Finish paying');
  await phone.tap('Cancel checkout');
  const sheet = await phone.page.getByRole('dialog', { name: 'Deposit due' }).innerText();
  expect(sheet).toContain('A payment of $300.00 may be on its way');
  expect(sheet).not.toContain('Confirmed right away');
});

test('paying by card offers to withdraw a pending balance first, and is not asked for twice', async () => {
  const booking = await withDepositPaid();
  await booking.client.ok.post('/payments', balance(booking.event, 'zelle', 120000));
  const phone = await openPaySheet(booking, 'Pay balance');
  await phone.see('Payment of $1,200.00 by Zelle is pending');
  await phone.tap('Pay $1,200.00');
  await phone.see('Withdraw this payment first?');
  await phone.tap('Withdraw');
  await inCheckout(phone, 'Pay').click();
  await phone.see('Confirming payment');
  await phone.page.reload();
  await phone.see('Confirming payment');
  expect(await phone.button(/^(Pay|Finish)/).count()).toBe(0);
  await server.deliverWithheld();
  await seeBalance(phone, '$0.00');
  expect((await booking.read()).payments.map(({ state }) => state)).toEqual(['confirmed', 'rejected', 'confirmed']);
});

test('a part of the balance, tapped twice and retried after a lost reply, is paid once', async () => {
  const booking = await withDepositPaid();
  const phone = await openPaySheet(booking, 'Pay balance');
  await phone.fill('Amount ($)', '19.99');
  await phone.tap(/^Venmo/);
  await phone.tap('Continue with Venmo');
  await phone.page.evaluate(() => void (window.open = (url) => void (window.opened = url)));
  await phone.tap('Open Venmo');
  expect(await phone.page.evaluate(() => window.opened)).toContain('venmo.com/Night-Owl-DJs?txn=pay&amount=19.99');

  // The phone goes on seeing the event without the payment, so only the retry can tell it.
  const eventUrl = `${server.url}/events/${booking.event.id}`;
  const json = await booking.read();
  await phone.page.route(eventUrl, (route) => route.fulfill({ json }));
  await phone.page.route(`${server.url}/payments`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await phone.button('I’ve sent $19.99').evaluate((button) => [button.click(), button.click()]);
  await phone.see(/It’s safe to try again/);
  await phone.tap('I’ve sent $19.99');
  await phone.gone('Pay by Venmo');
  expect((await booking.read()).payments).toMatchObject([{ kind: 'deposit' }, { amountCents: 1999, state: 'pending' }]);
});

test('paying needs a connection, a free date, a deposit still due, and details that the DJ may not have given', async () => {
  const booking = await server.draft();
  const phone = await openPaySheet(booking, 'Pay deposit');
  await phone.tap(/^Cash/);
  await phone.tap('Continue with Cash');
  await phone.see('Message your DJ for details');
  await phone.context.setOffline(true);
  expect(await phone.button('Needs connection').isDisabled()).toBe(true);
  await server.dj.ok.put(`/blocked-dates/${booking.event.date}`);
  await phone.context.setOffline(false);
  await phone.see(/is not available/);
  expect(await phone.button('I’ll pay in cash').isDisabled()).toBe(true);

  await server.dj.ok.post('/payments', { ...deposit(booking.event, 'cash'), overbook: true });
  await phone.tap('I’ll pay in cash');
  await phone.see('The deposit has already been made');
});

test('nobody is told where to send money for a date that another client has just taken', async () => {
  const booking = await server.draft();
  const phone = await openApp(booking.client, `/events/${booking.event.id}/payments`);
  await Promise.all([phone.page.waitForResponse(/availability/), phone.tap('Pay deposit')]);
  await phone.tap(/^Venmo/);
  await server.dj.ok.post('/payments', deposit((await server.draft({ date: booking.event.date })).event, 'cash'));
  await phone.tap('Continue with Venmo');
  await phone.see(/is not available/);
  expect(await phone.text('@Night-Owl-DJs').count()).toBe(0);
});

test('nor for a fourth date held unpaid', async () => {
  const booking = await server.draft();
  for (let held = 0; held < 3; held++)
    await booking.client.ok.post('/payments', deposit(await goldenDraft(booking.client), 'cash'));
  const phone = await openPaySheet(booking, 'Pay deposit');
  await phone.tap(/^Zelle/);
  await phone.tap('Continue with Zelle');
  await phone.see(/at most 3 dates with unpaid deposits/);
  expect(await phone.text(ZELLE).count()).toBe(0);
});
