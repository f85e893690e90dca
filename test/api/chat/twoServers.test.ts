import { once } from 'node:events';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { apiClient } from '../../support/apiClient';
import { heard, newThread, say, storedMessages } from '../../support/chat';
import { fileServer } from '../../support/fileServer';
import { forkServer } from '../../support/forkedServer';
import { eventFields } from '../../support/scenarios';

const server = fileServer();
let second;
beforeAll(async () => void (second = await forkServer(server.databaseUrl)));
afterAll(() => second?.stop());

const socketOnSecond = (user) => apiClient(second.url, user.token).socket();

test.each([
  ['three-byte characters', '舞'],
  ['emoji', '🎉'],
  ['control characters, six bytes each in JSON,', '\u0001'],
])('2,000 %s cross between processes, for an event made after both sockets connected', async (_, character) => {
  const client = await server.client();
  const [phone, booth] = [await socketOnSecond(client), await server.dj.socket()];
  const event = await client.ok.post('/events', eventFields());
  const body = character.repeat(2000);

  const toClient = (await say(booth, event, body)).message;
  await expect.poll(() => heard(phone)).toEqual([{ ...toClient, body }]);
  const toStaff = (await say(phone, event, body)).message;
  await expect.poll(() => heard(booth)).toEqual([toClient, { ...toStaff, body }]);
});

test('a send that reaches both processes at once is one message', async () => {
  const { client, event, socket } = await newThread(server);
  const other = await socketOnSecond(client);
  for (let round = 0; round < 10; round++) {
    const replies = await Promise.all([socket, other].map((each) => say(each, event, 'Hello', `send-${round}`)));
    expect(replies[0]).toEqual(replies[1]);
  }
  expect(await storedMessages(client, event)).toHaveLength(10);
});

test('read marks, changes and signing out reach a socket on the other process', async () => {
  const { client, event } = await newThread(server);
  const phone = await socketOnSecond(client);
  await say(phone, event, 'Hello');
  await (await server.dj.socket()).emitWithAck('message:read', { eventId: event.id });
  await server.dj.ok.patch(`/events/${event.id}`, { guestCount: 80 });

  await expect.poll(() => heard(phone, 'message:read')).toMatchObject([{ eventId: event.id, position: 1 }]);
  await expect.poll(() => heard(phone, 'event:changed')).toContainEqual({ eventId: event.id });
  const [[reason]] = await Promise.all([once(phone, 'disconnect'), client.ok.post('/auth/signout')]);
  expect(reason).toBe('io server disconnect');
});

test('a process that lost its line to the others makes its apps reconnect, and then hears again', async () => {
  const { client, event } = await newThread(server);
  const sockets = [await socketOnSecond(client), await server.dj.socket()];
  const cuts = Promise.all(sockets.map((socket) => once(socket, 'disconnect')));
  await server.services.db.run(
    "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'LISTEN %'",
  );
  expect((await cuts).map(([reason]) => reason)).toEqual(['transport close', 'transport close']);

  const phone = await socketOnSecond(client);
  const { message } = await say(await server.dj.socket(), event, 'Back again');
  await expect.poll(() => heard(phone)).toEqual([message]);
});
