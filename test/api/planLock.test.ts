import { expect, test } from 'vitest';
import { fileServer } from '../support/fileServer';
import { AT_LAST, FIRST_DANCE, FOR_NANA, newPlan, numberedSongs } from '../support/plans';
import { eventIn } from '../support/scenarios';

const server = fileServer();
const PARTS = { songs: { ...AT_LAST, list: 'must' }, dedications: FOR_NANA, timeline: FIRST_DANCE };

/** Tries every write to the plan, and resolves to the distinct outcomes. */
async function tryEveryWrite(user, path) {
  const id = crypto.randomUUID();
  const replies = [await user.post(`${path}/songs/batch`, { list: 'love', songs: numberedSongs(1) })];
  for (const [part, body] of Object.entries(PARTS)) {
    replies.push(await user.post(`${path}/${part}`, { ...body, id }));
    replies.push(await user.patch(`${path}/${part}/${id}`, body));
    replies.push(await user.delete(`${path}/${part}/${id}`));
  }
  return [...new Set(replies.map(({ status, body }) => (status < 300 ? 'ok' : `${status} ${body.error.code}`)))];
}

test('the plan locks 48 real hours ahead, across the clock change, for the client only', async () => {
  server.clock.set('2027-03-12T21:58:00Z');
  const { client, path, read } = await newPlan(await server.client(), { date: '2027-03-14', startTime: '18:00' });
  expect(await read()).toMatchObject({ locksAt: '2027-03-12T22:00:00.000Z', locksOn: '2027-03-12' });
  expect(await tryEveryWrite(client, path)).toEqual(['ok']);

  server.clock.set('2027-03-12T22:00:00Z');
  expect(await tryEveryWrite(client, path)).toEqual(['409 locked']);
  expect(await tryEveryWrite(await server.provider(), path)).toEqual(['ok']);
});

test('the plan of a completed event is read-only for both roles', async () => {
  const [client, dj] = await Promise.all([server.client(), server.provider()]);
  const { id } = await eventIn('completed', { client, dj });
  for (const user of [client, dj]) expect(await tryEveryWrite(user, `/events/${id}`)).toEqual(['409 read_only']);
});
