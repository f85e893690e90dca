import { formatDate } from '@dancecard/domain/time';
import { expect, test } from 'vitest';
import { fillEventForm } from '../support/eventForm';
import { fileBrowser } from '../support/fileBrowser';
import { fileServer } from '../support/fileServer';
import { balance } from '../support/money';
import { eventIn, freshDate } from '../support/scenarios';

const server = fileServer();
const openApp = fileBrowser(server);
const sides = async (person) => ({ client: await server.client(person), dj: server.dj });
const stored = (id) => server.dj.ok.get(`/events/${id}`);

test('Bookings shows what needs attention, filters and searches', async () => {
  const priya = await sides({ name: 'Priya Shah' });
  const { id } = await eventIn('confirmed', priya, { name: 'Thirtieth' });
  await priya.client.ok.post('/payments', { eventId: id, method: 'zelle', kind: 'balance', amountCents: 70000 });
  await eventIn('declined', await sides(), { name: 'Acme party' });
  await eventIn('confirmed', await sides(), { name: 'Ana & Theo' });
  const booth = await openApp(server.dj);
  await booth.see('Ana & Theo');
  await booth.tap('Needs you 2');
  await booth.see('$700.00 by Zelle to check Waiting under an hour');
  await booth.see('Refund pending · $300.00');
  expect(await booth.text('Ana & Theo').count()).toBe(0);
  await booth.tap('Confirmed 2');
  await booth.see('Ana & Theo');
  expect(await booth.text('Acme party').count()).toBe(0);
  await booth.fill('Search bookings', 'priya');
  await booth.gone('Ana & Theo');
  await booth.tap(/Thirtieth/);
  await booth.see(priya.client.email);
});

test('a double tap on Confirm leaves alone the request or payment that slides under the finger', async () => {
  const twins = await sides({ name: 'Twins' });
  const [first, second] = [await eventIn('requested', twins, { name: 'First' }), await eventIn('requested', twins)];
  for (const cents of [100, 200]) await twins.client.ok.post('/payments', balance(second, 'zelle', cents));
  const booth = await openApp(server.dj);
  await booth.tap(/^Requested/);
  await booth.page.clock.setFixedTime(Date.now());
  const confirmTopRow = () => booth.page.getByRole('button', { name: 'Confirm', exact: true }).first().click();
  await confirmTopRow();
  await booth.gone('First');
  await confirmTopRow();
  await booth.tap('Review');
  await booth.see('Not counted until you confirm it.');
  await confirmTopRow();
  await booth.see('Payment confirmed');
  await confirmTopRow();
  await booth.tap('Reject');
  await booth.see('Reject this payment?');
  expect(await stored(first.id)).toMatchObject({ status: 'confirmed' });
  expect(await stored(second.id)).toMatchObject({ status: 'requested', pendingCents: 200 });
});

test('a phone booking holds its date on a promise, and its address and price can be corrected', async () => {
  const [stranger, lena] = [await server.client({ name: '' }), await server.client({ name: '' })];
  const booth = await openApp(server.dj);
  await booth.tap('New booking');
  await booth.fill('Client’s e-mail', stranger.email);
  await booth.fill('Client’s name', 'Lena Park');
  await booth.fill('Client’s phone', '(512) 555-0142');
  await fillEventForm(booth);
  await booth.tap('Golden');
  await booth.fill('Agreed price ($)', '1,350');
  await booth.tap('Save booking');
  await booth.page.getByRole('switch', { name: /Promised/ }).click();
  await booth.tap('Record as pending');
  await booth.see(/^Requested. The date is held/);
  const [{ id }] = (await stranger.ok.get('/events')).items;
  expect(await stored(id)).toMatchObject({ priceCents: 135000, pendingCents: 30000, clientName: 'Lena Park' });

  await booth.tap('Edit');
  await booth.fill('Client’s e-mail', lena.email);
  await booth.tap('Save changes');
  await booth.tap('Change package or price');
  await booth.tap('Choose Golden');
  expect(await booth.field('Agreed price ($)').inputValue()).toBe('1350.00');
  await booth.fill('Agreed price ($)', '$1,400');
  await booth.tap('Save');
  await booth.see('Total $1,400.00');
  expect((await stranger.get(`/events/${id}`)).status).toBe(404);
  expect(await lena.ok.get(`/events/${id}`)).toMatchObject({ priceCents: 140000, clientPhone: '(512) 555-0142' });

  await server.dj.ok.patch('/settings', { cashNote: 'At the studio, on Fridays' });
  await lena.ok.patch('/me', { displayName: 'Lena Park' });
  const phone = await openApp(lena, `/events/${id}/payments`);
  await phone.see('At the studio, on Fridays');
});

test('confirming or moving onto a full date warns, and overbooks only on purpose, also from the outbox', async () => {
  const { id, date } = await eventIn('requested', await sides());
  await eventIn('confirmed', await sides(), { date });
  await server.services.db.run('update events set claimed_late = true where id = $1', [id]);
  const booth = await openApp(server.dj, `/events/${id}`);
  await booth.see(`Date conflict on ${formatDate(date, 'short')}.`);
  await booth.tap('Confirm');
  await booth.see('Overbook this date?');
  await booth.tap('Not now');
  expect(await stored(id)).toMatchObject({ status: 'requested' });
  await booth.tap('Confirm');
  await booth.tap('Overbook');
  await booth.see('Booking confirmed');

  const blocked = freshDate();
  await server.dj.ok.put(`/blocked-dates/${blocked}`);
  await booth.tap('Edit');
  await booth.pick('Date', blocked);
  await booth.tap('Save changes');
  await booth.tap('Overbook');
  await expect.poll(() => stored(id)).toMatchObject({ status: 'confirmed', date: blocked });

  await booth.tap('Edit');
  await booth.context.setOffline(true);
  await booth.pick('Date', date);
  await booth.tap('Save changes');
  await booth.see(/This date isn’t secured until/);
  await booth.context.setOffline(false);
  await booth.tap(/^Not saved/);
  await booth.tap('Overbook');
  await booth.see('Overbook this date?');
  await booth.tap('Overbook');
  await booth.see('All caught up');
  expect(await stored(id)).toMatchObject({ date });
});

test('the calendar blocks and unblocks a date, and opens a day’s event to mark it completed', async () => {
  const { today } = await server.dj.ok.get('/settings');
  const day = formatDate(today, 'long');
  const unavailable = async () => (await server.dj.ok.get(`/availability?from=${today}&to=${today}`)).unavailable;
  const booth = await openApp(server.dj, '/', { timezoneId: 'America/Los_Angeles' });
  await booth.tap('Calendar');
  await booth.tap('Next month');
  await booth.tap('Previous month');
  await booth.tap(day);
  await booth.tap(`Block ${formatDate(today, 'short')}`);
  await expect.poll(unavailable).toEqual([today]);
  await booth.tap(`${day}, Blocked`);
  await booth.tap(/^Unblock/);
  await expect.poll(unavailable).toEqual([]);

  const { id } = await eventIn('confirmed', await sides(), { date: today, name: 'Tonight' });
  await booth.tap(`${day}, Booked`);
  await booth.tap(/Tonight/);
  await booth.tap('Mark completed');
  await booth.tap('Yes, it’s done');
  await expect.poll(() => stored(id)).toMatchObject({ status: 'completed' });
  expect(await booth.button('Edit').count()).toBe(0);
});
