import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { ApiError } from '@/services/apiError';
import { eventDetail, overview } from '@/stores/resources';
import { newThread, say as sayOn, storedMessages } from '../support/chat';
import { fileServer } from '../support/fileServer';
import { headlessPhone } from '../support/headlessPhone';
import { eventFields } from '../support/scenarios';
import { addSong, say } from './commands';

const server = fileServer();
let client, phone, event;

beforeEach(async () => {
  ({ client, event } = await newThread(server));
  phone = await headlessPhone(server, client.email);
  await expect.poll(() => phone.shown(eventDetail(event.id))).toBeDefined();
});

test.each([
  ["a proxy's error page", { status: 502, body: '<html>Bad gateway</html>' }],
  ['a 500', { status: 500, body: '{"error":{"code":"internal","message":"Oops"}}' }],
])('a read that gets %s is retried by itself, and the app stays online', async (_, fate) => {
  const { cache } = phone.account;
  const states = [];
  phone.app.connection.store.subscribe((state) => states.push(state));
  phone.network.readFates['/me?again'] = fate;
  cache.watch({ key: '/me?again' });
  await expect.poll(() => cache.store.getState()['/me?again']?.error).toBeDefined();
  phone.network.readFates = {};
  await expect.poll(() => phone.shown({ key: '/me?again' })?.id).toBe(client.id);
  expect(states).toEqual([]);
});

test('a message queued while the phone changed networks is sent on a new socket', async () => {
  phone.network.strandSockets();
  phone.reportNetwork(false);
  phone.enqueue(say(event.id, 'Off the Wi-Fi'));
  phone.reportNetwork(true);
  await phone.drained();
  expect([await storedMessages(client, event), phone.entries]).toMatchObject([[{ body: 'Off the Wi-Fi' }], []]);
});

test('a handshake that hangs is closed once the app gives up on it', async () => {
  const { network } = phone;
  phone.account.live.disconnect();
  await expect.poll(network.countSockets).toBe(0);
  network.losesSocketReplies = true;
  phone.account.live.connect();
  await expect.poll(network.countSockets).toBe(1);
  phone.account.live.disconnect();
  await expect.poll(network.countSockets).toBe(0);
});

test("a write that hangs closes its form as soon as the signal goes, and can't be discarded while it may land", async () => {
  const { outbox } = phone.account;
  phone.network.fates = ['hangs'];
  const outcome = outbox.submit(addSong(event.id, 'SOS'));
  await expect.poll(() => phone.network.fates).toEqual([]);
  phone.reportNetwork(false);
  expect(outbox.store.getState().isHeldUp).toBe(true);
  expect([await outcome, outbox.discard(phone.entries[0].id)]).toEqual([{ status: 'queued' }, false]);
  expect(phone.entries).toHaveLength(1);
});

test('a 404 that was on its way while the event was created does not erase it', async () => {
  const { cache, outbox } = phone.account;
  const eventId = randomUUID();
  const resource = eventDetail(eventId);
  let answer;
  const replies = [new Promise((_, reject) => (answer = reject))];
  const loaded = cache.refresh(resource, (api) => replies.shift() ?? api.get(resource.key));
  await outbox.submit({ type: 'event.create', eventId, body: eventFields() });
  answer(new ApiError(404, { code: 'not_found', message: 'Not found' }));
  await loaded;
  expect(phone.shown(resource)?.id).toBe(eventId);
});

test('a thread that was read offline is marked read on reconnect', async () => {
  await sayOn(await server.dj.socket(), event, 'Hello');
  await expect.poll(() => phone.shown(overview)?.unreadMessages).toBe(1);
  phone.goOffline();
  phone.account.live.markRead({ eventId: event.id, position: 1 });
  phone.goOnline();
  await expect.poll(() => phone.shown(overview).unreadMessages).toBe(0);
});

test('damaged stored values are skipped, and the rest still opens and is sent', async () => {
  phone.goOffline();
  phone.enqueue(say(event.id, 'Still here'));
  for (const [index, text] of ['{"format":1,"ent', '', 'null', '{"format":1}'].entries())
    for (const shelf of ['outbox', 'notes', 'cache/client']) phone.stored.set(`${client.id}/${shelf}/${index}`, text);
  await phone.restart();
  expect(phone.shown(eventDetail(event.id)).name).toBe(event.name);
  phone.goOnline();
  await phone.drained();
  expect(await storedMessages(client, event)).toMatchObject([{ body: 'Still here' }]);
});
