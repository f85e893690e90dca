import { expect, test } from 'vitest';
import { heard, newThread, say, storedMessages } from '../../support/chat';
import { fileServer } from '../../support/fileServer';
import { eventFields } from '../../support/scenarios';

const server = fileServer({ limits: { codesPerIp: 1e6 } });
const numbered = (count) => Array.from({ length: count }, (_, index) => `Message ${index + 1}`);

test('a message is stored, acknowledged and heard by both sides, with the sender taken from the token', async () => {
  const { client, event, socket } = await newThread(server);
  const booth = await server.dj.socket();
  const { message } = await socket.emitWithAck('message:send', {
    eventId: event.id,
    body: " <b>Power</b> by the arch?\n'; drop table messages; -- ",
    clientId: 'phone-1',
    senderId: server.dj.id,
  });

  expect(message).toEqual({
    id: expect.any(String),
    eventId: event.id,
    senderId: client.id,
    senderRole: 'client',
    clientId: 'phone-1',
    position: 1,
    body: "<b>Power</b> by the arch?\n'; drop table messages; --",
    sentAt: expect.stringMatching(/^\d{4}-.*Z$/),
    readAt: null,
  });
  expect(await storedMessages(server.dj, event)).toEqual([message]);
  await expect.poll(() => [heard(socket), heard(booth)]).toEqual([[message], [message]]);
});

test('a send replayed a week later on a new socket is one message, heard once', async () => {
  const { client, event, socket } = await newThread(server);
  const first = await say(socket, event, 'Hello', 'lost-acknowledgement');
  server.clock.advance({ days: 7 });

  expect(await say(await client.socket(), event, 'Hello', 'lost-acknowledgement')).toEqual(first);
  await say(socket, event, 'Anyone there?');
  await expect.poll(() => heard(socket).map(({ body }) => body)).toEqual(['Hello', 'Anyone there?']);
  expect(await storedMessages(client, event)).toHaveLength(2);
});

test('a clientId belongs to its sender, and is refused in a second thread', async () => {
  const { client, event, socket } = await newThread(server);
  await say(socket, event, 'Mine', 'shared');

  expect((await say(await server.dj.socket(), event, 'Ours', 'shared')).message.body).toBe('Ours');
  const other = await client.ok.post('/events', eventFields());
  expect((await say(socket, other, 'Elsewhere', 'shared')).error.code).toBe('id_taken');
});

test("each socket's messages keep their order, and positions have no gaps, when both sides write at once", async () => {
  const { client, event, socket } = await newThread(server);
  const booth = await (await server.provider()).socket();
  await Promise.all(numbered(40).flatMap((body) => [say(socket, event, body), say(booth, event, body)]));

  const stored = await storedMessages(client, event);
  const bodiesFrom = (role, messages) => messages.filter((m) => m.senderRole === role).map(({ body }) => body);
  expect(stored.map(({ position }) => position)).toEqual(stored.map((_, index) => index + 1));
  expect([bodiesFrom('client', stored), bodiesFrom('provider', stored)]).toEqual([numbered(40), numbered(40)]);
  await expect.poll(() => bodiesFrom('client', heard(booth))).toEqual(numbered(40));
});

test('a flood is cut to 120 messages a minute, and a repeat still gets its acknowledgement', async () => {
  const { client, event, socket } = await newThread(server);
  const replies = await Promise.all(numbered(1500).map((body) => say(socket, event, body, body)));

  expect((await storedMessages(client, event)).map(({ body }) => body)).toEqual(numbered(120));
  expect(new Set(replies.slice(120).map(({ error }) => error.code))).toEqual(new Set(['rate_limited']));
  expect(await say(socket, event, 'Message 1', 'Message 1')).toEqual(replies[0]);
});

test.each([
  ['an empty message', { body: ' \n ' }, 'Message is required'],
  ['2,001 characters', { body: 'x'.repeat(2001) }, 'Message can be at most 2,000 characters'],
  ['2,001 emoji', { body: '🎉'.repeat(2001) }, 'Message can be at most 2,000 characters'],
  ['a NUL', { body: 'a\0b' }, 'Message contains a character that can’t be saved'],
  ['half an emoji', { body: '\ud83c' }, 'Message contains a character that can’t be saved'],
  ['a body that is no text', { body: { toString: 1 } }, 'Message must be text'],
  ['no clientId', { clientId: undefined }, 'clientId is required'],
  ['a malformed event id', { eventId: '12' }, 'That is not a valid id'],
])('%s is refused with its reason', async (_, fault, message) => {
  const { client, event, socket } = await newThread(server);
  const reply = await socket.emitWithAck('message:send', { eventId: event.id, body: 'Hi', clientId: 'a', ...fault });

  expect(reply).toEqual({ error: expect.objectContaining({ code: 'invalid', message }) });
  expect(await storedMessages(client, event)).toEqual([]);
});

test('garbage and missing acknowledgement callbacks leave the socket working', async () => {
  const { event, socket } = await newThread(server);
  for (const name of ['message:send', 'message:read']) {
    for (const args of [[], [null], [7], ['text'], [[]], [Buffer.from('bytes')], [{}, 'no callback']]) {
      socket.emit(name, ...args);
      expect((await socket.emitWithAck(name, ...args)).error.code).toBe('invalid');
    }
  }
  socket.emit('error', 'made up').emit('no:such:event', {});
  socket.emit('message:send', { eventId: event.id, body: 'No callback', clientId: 'quiet' });

  expect((await say(socket, event, 'Still here')).message.position).toBe(2);
});

test("a cancelled event's thread stays open", async () => {
  const { client, event, socket } = await newThread(server);
  await client.ok.post(`/events/${event.id}/status`, { status: 'cancelled' });

  expect((await say(socket, event, 'Sorry about that')).message.position).toBe(1);
});
