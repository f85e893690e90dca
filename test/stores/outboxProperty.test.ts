import { randomUUID } from 'node:crypto';
import { array, assert, asyncProperty, constantFrom, nat, tuple } from 'fast-check';
import { expect, test } from 'vitest';
import { isQueued } from '@/stores/outbox';
import { eventDetail } from '@/stores/resources';
import { fileServer } from '../support/fileServer';
import { headlessPhone } from '../support/headlessPhone';
import { eventFields } from '../support/scenarios';
import { addMoment, addSong, editEvent, say } from './commands';

const server = fileServer();

/** Retries at once instead of after the backoff. */
function hurried(phone) {
  return expect
    .poll(
      async () => {
        await phone.app.connection.probe();
        await phone.account.outbox.flush();
        return phone.entries.filter(isQueued);
      },
      { interval: 2, timeout: 30_000 },
    )
    .toEqual([]);
}

test('under dropped requests, lost replies and restarts, the server ends with each write exactly once, in order', async () => {
  const client = await server.client();
  const phone = await headlessPhone(server, client.email);
  const writes = {
    song: addSong,
    moment: addMoment,
    message: say,
    guests: (eventId, mark) => editEvent(eventId, { guestCount: Number(mark) }),
  };
  const mishaps = {
    restart: phone.restart,
    offline: phone.goOffline,
    online: phone.goOnline,
    pause: () => phone.app.connection.probe(),
  };
  const steps = array(constantFrom(...Object.keys(writes), ...Object.keys(mishaps), 'pause'), {
    minLength: 10,
    maxLength: 30,
  });
  const fates = array(constantFrom('delivered', 'dropped', 'reply lost'), { minLength: 4, maxLength: 12 });

  const property = asyncProperty(steps, fates, async (script, network) => {
    const eventId = randomUUID();
    const sent = { song: [], moment: [], message: [], guests: [] };
    phone.network.fates = [...network];
    phone.enqueue({ type: 'event.create', eventId, body: eventFields() });
    for (const [index, step] of script.entries()) {
      if (step in mishaps) await mishaps[step]();
      else {
        sent[step].push(String(index + 1));
        phone.enqueue(writes[step](eventId, String(index + 1)));
      }
    }
    phone.goOnline();
    await hurried(phone);

    const event = await client.ok.get(`/events/${eventId}`);
    expect(phone.entries).toEqual([]);
    expect({
      song: event.songs.map(({ title }) => title),
      moment: event.timeline.map(({ title }) => title),
      message: (await client.ok.get(`/events/${eventId}/messages`)).items.map(({ body }) => body).reverse(),
      guests: event.history.flatMap(({ summary }) => /^Guest count .* to (\d+)$/.exec(summary)?.[1] ?? []).reverse(),
    }).toEqual(sent);
  });
  await assert(property, { seed: 20270108, numRuns: 20, endOnFailure: true });
});

test('the plan that a phone shows offline is the plan that the server ends with', async () => {
  const client = await server.client();
  const phone = await headlessPhone(server, client.email);
  const at = (items, pick) => items[pick % items.length];
  const list = (pick) => at(['must', 'love', 'dnp'], pick);
  const time = (pick) => at(['16:00', '19:00', '23:50', '00:30'], pick);
  const playable = (plan, pick) =>
    at(
      plan.songs.filter((song) => song.list !== 'dnp'),
      pick,
    )?.id ?? null;
  const moves = {
    'song.add': (_, a, b) => [
      randomUUID(),
      { list: list(a), title: at(['SOS', 'S.O.S.', 'Waterloo', 'Fernando'], b), artist: 'ABBA', move: a > 5 },
    ],
    'song.edit': (plan, a, b) => [at(plan.songs, a)?.id, { list: list(b), note: `note ${a}`, move: true }],
    'song.delete': (plan, a) => [at(plan.songs, a)?.id],
    'moment.add': (plan, a, b) => [
      randomUUID(),
      { title: 'Moment', time: time(a), durationMin: b, songId: playable(plan, b) },
    ],
    'moment.edit': (plan, a, b) => [at(plan.timeline, a)?.id, { time: time(b) }],
    'moment.delete': (plan, a) => [at(plan.timeline, a)?.id],
    'dedication.add': (plan, a) => [randomUUID(), { fromName: 'Dad', toName: 'Maya', songId: playable(plan, a) }],
    'dedication.edit': (plan, a, b) => [
      at(plan.dedications, a)?.id,
      { message: `for ${b}`, songId: playable(plan, b) },
    ],
    'dedication.delete': (plan, a) => [at(plan.dedications, a)?.id],
  };
  const steps = array(
    tuple(constantFrom(...Object.keys(moves), 'song.add', 'song.add', 'moment.add'), nat(11), nat(11)),
    { minLength: 25, maxLength: 40 },
  );
  const planOf = ({ songs, timeline, dedications }) => ({
    songs: songs.map((song) => ({ ...song, createdAt: null })),
    timeline,
    dedications,
  });

  const property = asyncProperty(steps, async (script) => {
    const eventId = randomUUID();
    phone.goOffline();
    phone.enqueue({ type: 'event.create', eventId, body: eventFields({ endTime: '01:00' }) });
    for (const [type, a, b] of script) {
      const [itemId, body] = moves[type](phone.shown(eventDetail(eventId)), a, b);
      if (itemId) phone.enqueue({ type, eventId, itemId, body });
    }
    const shown = planOf(phone.shown(eventDetail(eventId)));
    phone.goOnline();
    await hurried(phone);
    expect(shown).toEqual(planOf(await client.ok.get(`/events/${eventId}`)));
  });
  await assert(property, { seed: 7, numRuns: 12, endOnFailure: true });
});
