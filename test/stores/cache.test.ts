import { monthAround } from '@dancecard/domain/bookingCalendar';
import { addDays } from '@dancecard/domain/time';
import { expect, test } from 'vitest';
import { blockedDates, eventDetail, eventList } from '@/stores/resources';
import { fileServer } from '../support/fileServer';
import { headlessPhone } from '../support/headlessPhone';
import { eventFields, eventIn } from '../support/scenarios';

const server = fileServer();

async function planned(client, status, inDays) {
  const { id } = await eventIn(status, { client, dj: server.dj }, { date: addDays(server.services.today(), inDays) });
  await server.dj.ok.post(`/events/${id}/songs`, { list: 'must', title: 'Waterloo', artist: 'ABBA' });
  return id;
}

const songCounts = (phone, ids) => ids.map((id) => phone.shown(eventDetail(id))?.songs.length);

test("a client's open events and the provider's next 14 days open after an offline cold start, unopened", async () => {
  const client = await server.client();
  const [ownPhone, djPhone] = [await headlessPhone(server, client.email), await headlessPhone(server, server.dj.email)];
  const ids = [
    await planned(client, 'confirmed', 0),
    await planned(client, 'confirmed', 14),
    await planned(client, 'requested', 15),
  ];
  for (const [phone, expected] of [
    [ownPhone, [1, 1, 1]],
    [djPhone, [1, 1, undefined]],
  ]) {
    await expect.poll(() => songCounts(phone, ids)).toEqual(expected);
    phone.goOffline();
    await phone.restart();
    expect(songCounts(phone, ids)).toEqual(expected);
    await expect.poll(phone.app.connection.isOnline).toBe(false);
  }
});

test("a provider's bookings and this month's calendar open after an offline cold start, unopened", async () => {
  const phone = await headlessPhone(server, server.dj.email);
  const month = eventList(monthAround(server.services.today()));
  const missing = () =>
    [eventList(), eventList({ attention: true }), month, blockedDates].filter((list) => !phone.shown(list));
  await expect.poll(missing).toEqual([]);
  phone.goOffline();
  await phone.restart();
  expect(missing()).toEqual([]);
});

test("the stored cache stays under half of Android's allowance, and plans saved ahead are the last to go", async () => {
  const client = await server.client();
  const id = await planned(client, 'confirmed', 30);
  const phone = await headlessPhone(server, client.email);
  await expect.poll(() => songCounts(phone, [id])).toEqual([1]);
  for (const [index, length] of [...Array(30).fill(100_000), 700_000].entries()) {
    await phone.account.cache.refresh({ key: `/bulk/${index}` }, async () => '歌'.repeat(length));
  }
  const sizes = [...phone.stored.values()].map((text) => Buffer.byteLength(text));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(3_000_000);
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  phone.goOffline();
  await phone.restart();
  expect([songCounts(phone, [id]), phone.shown({ key: '/bulk/0' }), phone.shown({ key: '/bulk/29' })?.length]).toEqual([
    [1],
    undefined,
    100_000,
  ]);
});

test('an event that moves to another account is forgotten at once', async () => {
  const wrong = await server.client();
  const phone = await headlessPhone(server, wrong.email);
  const { id } = await server.dj.ok.post('/events', eventFields({ name: 'Not yours', clientEmail: wrong.email }));
  await expect.poll(() => phone.shown(eventDetail(id))?.name).toBe('Not yours');
  await server.dj.ok.patch(`/events/${id}`, { clientEmail: 'right@example.test' });
  await expect.poll(() => JSON.stringify([...phone.stored])).not.toContain('Not yours');
  expect(phone.shown(eventDetail(id))).toBeUndefined();
});
