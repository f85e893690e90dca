import { randomUUID } from 'node:crypto';
import { addDays } from '@dancecard/domain/time';
import { beforeEach, expect, test } from 'vitest';
import { typedTextOf } from '@/stores/commandWording';
import { eventDetail, eventList } from '@/stores/resources';
import { fileServer } from '../support/fileServer';
import { headlessPhone } from '../support/headlessPhone';
import { eventFields, eventIn, freshDate } from '../support/scenarios';
import { addMoment, addSong, editEvent, say } from './commands';

const server = fileServer();
let client, phone, id;
const saved = (eventId = id) => server.dj.ok.get(`/events/${eventId}`);
const thread = async (eventId = id) =>
  (await server.dj.ok.get(`/events/${eventId}/messages`)).items.map(({ body }) => body).reverse();

beforeEach(async () => {
  client = await server.client();
  ({ id } = await eventIn('confirmed', { client, dj: server.dj }, { date: addDays(server.services.today(), 5) }));
  phone = await headlessPhone(server, client.email);
  await expect.poll(() => phone.shown(eventDetail(id))).toBeDefined();
});

test('an event, its song, its moment and a message made offline survive a restart and arrive once, in order', async () => {
  const eventId = randomUUID();
  const song = addSong(eventId, 'Waterloo');
  phone.goOffline();
  expect(
    await phone.account.outbox.submit({ type: 'event.create', eventId, body: eventFields({ name: 'On the train' }) }),
  ).toEqual({ status: 'queued' });
  for (const command of [song, addMoment(eventId, 'First Dance', { songId: song.itemId }), say(eventId, 'Hello')])
    phone.enqueue(command);
  await phone.restart();

  const plan = {
    name: 'On the train',
    songs: [{ title: 'Waterloo' }],
    timeline: [{ title: 'First Dance', songId: song.itemId }],
  };
  expect(phone.shown(eventDetail(eventId))).toMatchObject(plan);
  expect(phone.shown(eventList())[0].items.map(({ name }) => name)).toEqual(['On the train', 'Maya & Jordan']);
  phone.goOnline();
  await phone.drained();
  expect([await saved(eventId), await thread(eventId), phone.entries]).toMatchObject([plan, ['Hello'], []]);
});

test('the provider moves the date while the client, offline, changes the guest count: both stand', async () => {
  const date = freshDate();
  phone.goOffline();
  phone.enqueue(editEvent(id, { guestCount: 99 }));
  await server.dj.ok.patch(`/events/${id}`, { date });
  phone.goOnline();
  await phone.drained();
  expect(await saved()).toMatchObject({ date, guestCount: 99 });
  await expect.poll(() => phone.shown(eventDetail(id))).toMatchObject({ date, guestCount: 99 });
});

test('a song refused by the lock is dropped with a lasting message, and the writes behind it still go', async () => {
  phone.goOffline();
  for (const command of [addSong(id, 'Waterloo'), editEvent(id, { guestCount: 99 }), say(id, 'Too late?')])
    phone.enqueue(command);
  server.clock.advance({ days: 5 });
  phone.goOnline();
  await phone.drained();
  await phone.restart();
  expect(phone.entries).toMatchObject([{ label: 'Add “Waterloo” to Must-Play', refusal: { code: 'locked' } }]);
  expect(typedTextOf(phone.entries[0].command)).toBe('Waterloo\nABBA');
  expect(phone.shown(eventDetail(id)).songs).toEqual([]);
  expect([await saved(), await thread()]).toMatchObject([{ songs: [], guestCount: 99 }, ['Too late?']]);
});

test('the songs that the server leaves out of a queued import stay with a message, and can be tried again', async () => {
  const songs = ['Waterloo', 'SOS'].map((title) => ({ id: randomUUID(), title, artist: 'ABBA' }));
  phone.goOffline();
  await phone.account.outbox.submit({ type: 'song.addMany', eventId: id, body: { list: 'must', songs } });
  const ban = await server.dj.ok.post(`/events/${id}/songs`, { list: 'dnp', title: 'SOS', artist: 'ABBA' });
  phone.goOnline();
  await phone.drained();
  await phone.restart();
  expect(phone.entries).toMatchObject([
    { label: 'Add 1 song to Must-Play', refusal: { message: 'Already on Do Not Play' } },
  ]);
  expect(typedTextOf(phone.entries[0].command)).toBe('SOS - ABBA');

  await server.dj.ok.delete(`/events/${id}/songs/${ban.id}`);
  phone.account.outbox.retry(phone.entries[0].id);
  await expect.poll(saved).toMatchObject({ songs });
});

test('an acknowledgement is lost, the app restarts, and the send is replayed a week later: one message', async () => {
  phone.network.losesSocketReplies = true;
  phone.enqueue(say(id, 'Only once'));
  await expect.poll(thread).toEqual(['Only once']);
  expect(phone.entries).toHaveLength(1);
  phone.goOffline();
  phone.network.losesSocketReplies = false;
  server.clock.advance({ days: 7 });
  await phone.restart();
  phone.goOnline();
  await phone.drained();
  expect([await thread(), phone.entries]).toEqual([['Only once'], []]);
});

test('a message that goes unacknowledged while online waits for a retry, which sends no second copy', async () => {
  phone.network.losesSocketReplies = true;
  phone.enqueue(say(id, 'Anyone there?'));
  await expect.poll(() => phone.entries[0].refusal?.code).toBe('unacknowledged');
  phone.network.losesSocketReplies = false;
  await phone.restart();
  phone.account.outbox.retry(phone.entries[0].id);
  await phone.drained();
  expect([await thread(), phone.entries]).toEqual([['Anyone there?'], []]);
});

test.each([
  ['a lost reply', 'reply lost'],
  ['a 429', { status: 429, body: '{"error":{"code":"rate_limited","message":"Slow down"}}' }],
  ['a 500', { status: 500, body: '{"error":{"code":"internal","message":"Oops"}}' }],
  ["a Wi-Fi portal's page", { status: 200, body: '<html>Accept our terms</html>' }],
  ["a Wi-Fi portal's 401", { status: 401, body: '<html>Log in</html>' }],
  ["a proxy's 404", { status: 404, body: '{"error":"no such app"}' }],
])('after %s a write stays queued, and then arrives once', async (_, fate) => {
  phone.network.fates = [fate];
  expect(await phone.account.outbox.submit(addMoment(id, 'Toasts'))).toEqual({ status: 'queued' });
  await phone.drained();
  expect([(await saved()).timeline, phone.entries]).toMatchObject([[{ title: 'Toasts' }], []]);
});

test('a refusal goes to the form that waits for it, or to the outbox once that form has closed', async () => {
  const impossible = editEvent(id, { date: '2020-01-01' });
  expect(await phone.account.outbox.submit(impossible)).toMatchObject({
    status: 'refused',
    refusal: { fields: { date: /today/ } },
  });
  expect(phone.entries).toEqual([]);
  await phone.account.outbox.submit(impossible, () => false);
  expect(phone.entries).toMatchObject([{ refusal: { code: 'invalid' } }]);
});

test("a write that the phone can't store is refused, not left to vanish", async () => {
  phone.goOffline();
  phone.storage.write = () => Promise.reject(new Error('disk full'));
  expect(await phone.account.outbox.submit(addSong(id, 'SOS'))).toMatchObject({
    status: 'refused',
    refusal: { code: 'storage' },
  });
});

test('a discarded write is never sent', async () => {
  phone.goOffline();
  phone.enqueue(addSong(id, 'SOS'));
  phone.enqueue(addSong(id, 'Fernando'));
  phone.account.outbox.discard(phone.entries[0].id);
  await phone.restart();
  phone.goOnline();
  await phone.drained();
  expect((await saved()).songs).toMatchObject([{ title: 'Fernando' }]);
});

test("an entry of format 1 is sent, and a later format's is left untouched", async () => {
  const entry = `{"id":"k1","position":1,"label":"Change","queuedAt":"2027-01-08T12:00:00.000Z","command":{"type":"event.edit","eventId":"${id}","body":{"guestCount":7}}}`;
  phone.stored.set(`${client.id}/outbox/k1`, `{"format":1,"entry":${entry}}`);
  phone.stored.set(`${client.id}/outbox/k2`, '{"format":99}');
  await phone.restart();
  await phone.drained();
  expect((await saved()).guestCount).toBe(7);
  expect([...phone.stored.keys()].filter((key) => key.includes('/outbox/'))).toEqual([`${client.id}/outbox/k2`]);
});
