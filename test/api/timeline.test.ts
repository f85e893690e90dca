import { describe, expect, test } from 'vitest';
import { fileServer } from '../support/fileServer';
import { AT_LAST, FIRST_DANCE, FOR_NANA, newPlan, outcomeOf } from '../support/plans';

const server = fileServer();
const start = async (overrides) => newPlan(await server.client(), overrides);

test('an event from 18:00 to 01:00 orders 16:00, 23:50, 00:30, and saves moments that overlap', async () => {
  const { add, read } = await start({ startTime: '18:00', endTime: '01:00' });
  for (const time of ['00:30', '16:00', '23:50']) await add('timeline', { ...FIRST_DANCE, time, durationMin: 60 });
  expect((await read()).timeline.map(({ time }) => time)).toEqual(['16:00', '23:50', '00:30']);
});

test('equal times keep the order they were added in, until it is changed', async () => {
  const { client, path, add, read } = await start();
  const titles = async () => (await read()).timeline.map(({ title }) => title);
  await add('timeline', FIRST_DANCE);
  const toasts = await add('timeline', { ...FIRST_DANCE, title: 'Toasts' });
  expect(await titles()).toEqual(['First Dance', 'Toasts']);
  await client.ok.patch(`${path}/timeline/${toasts.id}`, { order: 0 });
  expect(await titles()).toEqual(['Toasts', 'First Dance']);
});

describe.each([
  { part: 'timeline', fields: FIRST_DANCE, text: 'notes', maxLength: 1000, maxCount: 200 },
  { part: 'dedications', fields: FOR_NANA, text: 'message', maxLength: 500, maxCount: 100 },
])('$part', ({ part, fields, text, maxLength, maxCount }) => {
  test('an edit changes only what it names, and deleting twice succeeds', async () => {
    const { client, path, add, read } = await start();
    const song = await add('songs', { ...AT_LAST, list: 'love' });
    const item = await add(part, { ...fields, songId: song.id });
    const itemPath = `${path}/${part}/${item.id}`;
    expect(await client.ok.patch(itemPath, { [text]: 'Softly' })).toEqual({ ...item, [text]: 'Softly' });
    await server.dj.ok.patch(itemPath, { songId: null });
    expect((await read())[part]).toEqual([{ ...item, [text]: 'Softly', songId: null }]);

    await client.ok.delete(itemPath);
    await client.ok.delete(itemPath);
    expect(outcomeOf(await client.patch(itemPath, fields))).toEqual([404, 'not_found']);
  });

  test("can't point at another event's song, or at a banned one", async () => {
    const { client, path, add, read } = await start();
    const foreign = await (await newPlan(client)).add('songs', { ...AT_LAST, list: 'must' });
    const banned = await add('songs', { ...AT_LAST, list: 'dnp' });
    const item = await add(part, fields);
    for (const [songId, refusal] of [
      [foreign.id, [400, 'invalid']],
      [banned.id, [409, 'song_conflict']],
    ]) {
      expect(outcomeOf(await client.post(`${path}/${part}`, { ...fields, songId }))).toEqual(refusal);
      expect(outcomeOf(await server.dj.patch(`${path}/${part}/${item.id}`, { songId }))).toEqual(refusal);
    }
    expect((await read())[part]).toEqual([item]);
  });

  test("one event's address doesn't reach another's items", async () => {
    const [mine, theirs] = await Promise.all([start(), start()]);
    const item = await theirs.add(part, fields);
    expect((await mine.client.patch(`${mine.path}/${part}/${item.id}`, { [text]: 'Mine' })).status).toBe(404);
    await mine.client.delete(`${mine.path}/${part}/${item.id}`);
    expect((await theirs.read())[part]).toEqual([item]);
  });

  test('the limits on text and count hold', async () => {
    const { client, path, add, read } = await start();
    const post = (body) => client.post(`${path}/${part}`, { ...fields, ...body });
    expect((await post({ [text]: 'x'.repeat(maxLength + 1) })).body.error.fields[text]).toMatch(/at most/);
    await add(part, { ...fields, [text]: '🎉'.repeat(maxLength) });
    const replies = await Promise.all(Array.from({ length: maxCount }, () => post()));
    expect(replies.filter(({ status }) => status !== 201).map(outcomeOf)).toEqual([[409, 'list_full']]);
    expect((await read())[part]).toHaveLength(maxCount);
  });
});

test('a title and a time are enough for a moment', async () => {
  const { add } = await newPlan(await server.client());
  expect(await add('timeline', { title: 'Toasts', time: '19:30' })).toMatchObject({ durationMin: 0, notes: '' });
});
