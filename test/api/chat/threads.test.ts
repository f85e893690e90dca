import { expect, test } from 'vitest';
import { fillThread, heard, newThread, say, storedMessages } from '../../support/chat';
import { fileServer } from '../../support/fileServer';
import { eventFields } from '../../support/scenarios';

const server = fileServer();

async function allPages(user, path, limit) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.ok.get(`${path}?limit=${limit}${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

const threadOf = async (user, event) => (await allPages(user, '/threads', 50)).find((t) => t.eventId === event.id);

test("a client's threads come newest first, with events that have no message yet", async () => {
  const { client, event: wedding, socket } = await newThread(server, { name: 'Wedding' });
  const party = await client.ok.post('/events', eventFields({ name: 'Party' }));
  await say(socket, party, 'About the party');
  await client.ok.post('/events', eventFields({ name: 'Gala' }));
  const { message } = await say(await server.dj.socket(), wedding, 'About the wedding');

  const threads = await allPages(client, '/threads', 1);
  expect(threads.map((thread) => [thread.eventName, thread.lastMessage?.body, thread.unreadCount])).toEqual([
    ['Wedding', 'About the wedding', 1],
    ['Gala', undefined, 0],
    ['Party', 'About the party', 0],
  ]);
  expect(threads[0]).toEqual({
    eventId: wedding.id,
    eventName: 'Wedding',
    eventDate: wedding.date,
    clientName: 'Maya Ortiz',
    lastMessage: message,
    unreadCount: 1,
  });
  const forStaff = await allPages(server.dj, '/threads', 1);
  expect(forStaff.slice(0, 2).map((thread) => [thread.eventName, thread.unreadCount])).toEqual([
    ['Wedding', 0],
    ['Party', 1],
  ]);
  expect(await allPages(await server.client(), '/threads', 50)).toEqual([]);
});

test('threads that were last active at the same instant are each paged once', async () => {
  const client = await server.client();
  const events = await Promise.all([1, 2, 3, 4, 5].map(() => client.ok.post('/events', eventFields())));
  await server.services.db.run('update events set created_at = now() where client_id = $1', [client.id]);

  const listed = await allPages(client, '/threads', 2);
  expect(listed.map(({ eventId }) => eventId).sort()).toEqual(events.map(({ id }) => id).sort());
});

test('messages are paged newest first, undisturbed by new ones', async () => {
  const { client, event, socket } = await newThread(server);
  await fillThread(server, event, server.dj, 100);
  const first = await client.ok.get(`/events/${event.id}/messages`);
  await say(socket, event, 'Meanwhile');
  const second = await client.ok.get(`/events/${event.id}/messages?cursor=${first.next}`);

  const positions = [...first.items, ...second.items].map(({ position }) => position);
  expect(positions).toEqual(Array.from({ length: 100 }, (_, index) => 100 - index));
  expect([first.next, second.next]).toEqual(['51', null]);
});

test.each(['x', '-1', '1.5', '99999999999999999999', '1_2'])('the cursor "%s" is refused', async (cursor) => {
  const { client, event } = await newThread(server);
  for (const path of ['/threads', `/events/${event.id}/messages`]) {
    expect((await client.get(`${path}?cursor=${cursor}`)).status).toBe(400);
  }
});

test("a read mark covers the other side's messages up to its position, and is announced once", async () => {
  const { client, event, socket } = await newThread(server);
  const booth = await server.dj.socket();
  await say(booth, event, 'Welcome');
  for (const body of ['One', 'Two', 'Three']) await say(socket, event, body);
  const markRead = (position) => booth.emitWithAck('message:read', { eventId: event.id, position });

  await markRead(3);
  const stored = await storedMessages(client, event);
  expect(stored.map(({ readAt }) => readAt !== null)).toEqual([false, true, true, false]);
  expect((await threadOf(server.dj, event)).unreadCount).toBe(1);
  expect((await client.ok.get('/overview')).unreadMessages).toBe(1);

  await markRead(3);
  await markRead();
  await expect.poll(() => heard(socket, 'message:read').map(({ position }) => position)).toEqual([3, 4]);
  expect(heard(socket, 'message:read')[0]).toEqual({
    eventId: event.id,
    readerRole: 'provider',
    position: 3,
    readAt: stored[2].readAt,
  });
  expect((await server.dj.ok.get(`/events/${event.id}`)).unreadMessages).toBe(0);
});

test("a deleted account's thread is gone", async () => {
  const { client, event, socket } = await newThread(server);
  await say(socket, event, 'Private');
  expect(await threadOf(server.dj, event)).toBeDefined();

  await client.ok.delete('/me');
  expect(await threadOf(server.dj, event)).toBeUndefined();
});
