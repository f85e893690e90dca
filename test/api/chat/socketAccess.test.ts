import { once } from 'node:events';
import { setRole } from '@dancecard/server/accounts/staff';
import { expect, test } from 'vitest';
import { heard, newThread, say, storedMessages } from '../../support/chat';
import { fileServer } from '../../support/fileServer';
import { eventFields } from '../../support/scenarios';

const server = fileServer();

test("another client's socket hears nothing, and can neither send nor mark read", async () => {
  const { client, event, socket } = await newThread(server);
  const stranger = await newThread(server);
  const booth = await server.dj.socket();
  await say(socket, event, 'Private');
  await say(booth, event, 'Indeed');
  await booth.emitWithAck('message:read', { eventId: event.id });

  const refusal = { error: { code: 'not_found', message: 'Event not found' } };
  expect(await say(stranger.socket, event, 'Let me in')).toEqual(refusal);
  expect(await stranger.socket.emitWithAck('message:read', { eventId: event.id })).toEqual(refusal);
  expect((await storedMessages(client, event)).at(-1)).toMatchObject({ body: 'Indeed', readAt: null });

  await say(booth, stranger.event, 'For you');
  await expect.poll(() => heard(stranger.socket)).toHaveLength(1);
  expect(JSON.stringify(stranger.socket.heard)).not.toContain(event.id);
});

test('a socket needs a valid token, in a header or from a browser in `auth`', async () => {
  for (const token of [undefined, 'nonsense', { nested: true }]) {
    await expect(server.anonymous.socket({ auth: { token } })).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  }
  expect((await server.anonymous.socket({ auth: { token: server.dj.token } })).connected).toBe(true);
});

test.each([
  ['signing out', (client) => client.ok.post('/auth/signout')],
  ['deleting the account', (client) => client.ok.delete('/me')],
  ['a change of role', (client) => setRole(server.services, client.email, 'provider')],
  ["the token's expiry", () => server.clock.advance({ days: 31 })],
])('an idle socket is cut by %s, and is not let back in', async (_, endSignIn) => {
  const { client, socket } = await newThread(server);
  const [[reason]] = await Promise.all([once(socket, 'disconnect'), endSignIn(client)]);

  expect(reason).toBe('io server disconnect');
  await expect(client.socket()).rejects.toMatchObject({ data: { code: 'unauthenticated' } });
});

test('a socket whose token has just expired can send nothing', async () => {
  const { client, event, socket } = await newThread(server);
  server.clock.advance({ days: 31 });
  socket.emit('message:send', { eventId: event.id, body: 'Too late', clientId: 'late' });
  await once(socket, 'disconnect');

  server.clock.reset();
  expect(await storedMessages(client, event)).toEqual([]);
});

test("signing out on one phone leaves the user's other phone connected", async () => {
  const { client, event, socket } = await newThread(server);
  await (await server.client({ email: client.email })).ok.post('/auth/signout');

  expect((await say(socket, event, 'Still here')).message.position).toBe(1);
});

test("when a booking moves to the right address, its new owner's open socket hears it and the former's doesn't", async () => {
  const [former, owner] = [await newThread(server), await newThread(server)];
  const event = await server.dj.ok.post('/events', eventFields({ clientEmail: former.client.email }));
  await server.dj.ok.patch(`/events/${event.id}`, { clientEmail: owner.client.email });
  const booth = await server.dj.socket();
  await say(booth, event, 'For the owner');
  await say(booth, former.event, 'For the other');

  const bodies = ({ socket }) => heard(socket).map(({ body }) => body);
  await expect.poll(() => [bodies(owner), bodies(former)]).toEqual([['For the owner'], ['For the other']]);
  expect((await say(former.socket, event, 'Hello?')).error.code).toBe('not_found');
});
