import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { expect } from 'vitest';
import { eventIn } from '../support/scenarios';

const ROUNDS = 14;

/** Writers that add songs, moments, payments and messages, and repeat each write until it is acknowledged, as the app does. */
export async function startWriteLoad({ client, dj }) {
  const events = [];
  for (let writer = 0; writer < 6; writer++) events.push(await eventIn('confirmed', { client, dj }));
  const rounds = Array.from({ length: ROUNDS }, (_, round) => `Round ${round}`);
  const load = { acknowledged: 0, failures: new Set() };

  async function persist(attempt) {
    const key = randomUUID();
    for (let tries = 0; tries < 1200; tries++) {
      const { error } = await attempt(key).catch(() => ({ error: { code: 'no answer' } }));
      if (!error) return load.acknowledged++;
      load.failures.add(error.code);
      await pause(50);
    }
    throw new Error(`A write was never accepted: ${[...load.failures]}`);
  }

  async function write({ id }) {
    let socket;
    const post = (path, body) => persist(async (key) => (await dj.post(path, body, { 'idempotency-key': key })).body);
    for (const title of rounds) {
      await post(`/events/${id}/songs`, { list: 'love', title, artist: 'ABBA' });
      await post(`/events/${id}/timeline`, { title, time: '19:00', durationMin: 1 });
      await post('/payments', { eventId: id, method: 'cash', kind: 'balance', amountCents: 100 });
      await persist(async (clientId) => {
        if (!socket?.connected) socket = await dj.socket();
        return socket.timeout(10_000).emitWithAck('message:send', { eventId: id, body: title, clientId });
      });
    }
    socket.close();
  }

  const finished = Promise.all(events.map(write));
  return Object.assign(load, {
    reach: (count) =>
      expect.poll(() => load.acknowledged, { interval: 2, timeout: 60_000 }).toBeGreaterThanOrEqual(count),
    async expectEachOnce() {
      await finished;
      for (const { id } of events) {
        const { songs, timeline, paidCents } = await client.ok.get(`/events/${id}`);
        const messages = (await client.ok.get(`/events/${id}/messages`)).items.reverse();
        const stored = [songs, timeline, messages].map((items) => items.map(({ title, body }) => title ?? body));
        expect([...stored, paidCents]).toEqual([rounds, rounds, rounds, 30000 + ROUNDS * 100]);
      }
    },
  });
}
