import { expect, test } from 'vitest';
import { loadOlderMessages, threadHistory } from '@/stores/threads';
import { fillThread, newThread, say } from '../support/chat';
import { fileServer } from '../support/fileServer';
import { headlessPhone } from '../support/headlessPhone';

const server = fileServer();
const countdown = (from, to) => Array.from({ length: from - to + 1 }, (_, index) => from - index);

async function phoneWithThread(length) {
  const { client, event, socket } = await newThread(server);
  await fillThread(server, event, server.dj, length);
  const phone = await headlessPhone(server, client.email);
  const held = () => phone.shown(threadHistory(event.id));
  await expect.poll(held).toBeDefined();
  return { phone, event, socket, held, positions: () => held().map(({ position }) => position) };
}

test.each([1, 49, 50, 51, 300])('%i missed messages join those already held, without a gap', async (missed) => {
  const { phone, event, positions } = await phoneWithThread(60);
  phone.goOffline();
  await fillThread(server, event, server.dj, missed);
  phone.goOnline();

  await expect.poll(positions).toEqual(countdown(60 + missed, 11));
});

test('a phone that is far behind starts from the newest messages, and can page back to the first', async () => {
  const { phone, event, positions } = await phoneWithThread(5);
  phone.goOffline();
  await fillThread(server, event, server.dj, 595);
  phone.goOnline();
  await expect.poll(positions).toEqual(countdown(600, 151));

  await Promise.all([1, 2, 3].map(() => loadOlderMessages(phone.account.cache, event.id)));
  expect(positions()).toEqual(countdown(600, 1));

  phone.goOffline();
  await phone.restart();
  expect(positions()).toEqual(countdown(600, 501));
});

test('a message that arrives after lost broadcasts brings the missing ones with it', async () => {
  const { event, positions } = await phoneWithThread(2);
  await fillThread(server, event, server.dj, 80);
  await say(await server.dj.socket(), event, 'Did you get those?');

  await expect.poll(positions).toEqual(countdown(83, 1));
});

test('a read mark that was missed is caught up on, even behind a page of newer messages', async () => {
  const { phone, event, socket, held } = await phoneWithThread(2);
  await say(socket, event, 'Unread so far');
  await expect.poll(() => held()[0]).toMatchObject({ position: 3, readAt: null });
  phone.goOffline();
  await (await server.dj.socket()).emitWithAck('message:read', { eventId: event.id });
  await fillThread(server, event, server.dj, 60);
  phone.goOnline();

  await expect.poll(() => held().filter(({ readAt }) => readAt)).toHaveLength(63);
});
