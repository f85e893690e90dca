import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { fileServer } from '../support/fileServer';
import { AT_LAST, FIRST_DANCE, FOR_NANA, newPlan, numberedSongs, outcomeOf } from '../support/plans';
import { startTestServer } from '../support/testServer';

const server = fileServer();
const start = async () => newPlan(await server.client());
const listsOf = async ({ read }) => (await read()).songs.map((song) => song.list);

test('a custom song meets the ban on its catalogue spelling', async () => {
  const { client, path, add } = await start();
  await add('songs', { list: 'dnp', title: "Don't Stop Believin'", artist: 'Journey' });
  for (const list of ['must', 'love']) {
    const reply = await client.post(`${path}/songs`, { list, title: 'don’t stop believin’', artist: 'journey' });
    expect([reply.status, reply.body.error]).toEqual([
      409,
      { code: 'song_conflict', message: 'Already on Do Not Play' },
    ]);
  }
});

test.each([
  ['봄날', '작은 것들을 위한 시', '방탄소년단'],
  ['夜に駆ける', '群青', 'ヨアソビ'],
  ['?', '!!!', ''],
])('%s and %s stay two songs', async (banned, wanted, artist) => {
  const { client, path, add } = await start();
  await add('songs', { list: 'dnp', title: banned, artist });
  const want = async (title) => outcomeOf(await client.post(`${path}/songs`, { list: 'must', title, artist }));
  expect([await want(wanted), await want(banned)]).toEqual([
    [201, undefined],
    [409, 'song_conflict'],
  ]);
});

test('a song is on a list once, may be on both wanted lists, and a move settles a conflict either way', async () => {
  const plan = await start();
  const put = (list, move) => plan.client.post(`${plan.path}/songs`, { ...AT_LAST, list, move });
  await put('must');
  await put('love');
  expect(outcomeOf(await put('must', true))).toEqual([409, 'duplicate_song']);
  expect(outcomeOf(await put('dnp'))).toEqual([409, 'song_conflict']);
  expect(await listsOf(plan)).toEqual(['must', 'love']);
  await put('dnp', true);
  expect(await listsOf(plan)).toEqual(['dnp']);
  await put('love', true);
  expect(await listsOf(plan)).toEqual(['love']);
});

test('a move that fails leaves the song where it was', async () => {
  const { client, path, add, read } = await start();
  const { added } = await add('songs/batch', { list: 'must', songs: numberedSongs(100) });
  const ban = await add('songs', { ...AT_LAST, list: 'dnp' });
  const move = async (to) => outcomeOf(await client.post(`${path}/songs`, { ...AT_LAST, move: true, ...to }));
  expect(await move({ list: 'must' })).toEqual([409, 'list_full']);
  expect(await move({ list: 'love', id: added[0].id })).toEqual([409, 'id_taken']);
  expect(outcomeOf(await client.patch(`${path}/songs/${ban.id}`, { list: 'must' }))).toEqual([409, 'list_full']);
  expect((await read()).songs).toContainEqual(ban);
});

test('moving an entry keeps its note and its moment, and meets the same rules as adding', async () => {
  const plan = await start();
  const song = await plan.add('songs', { ...AT_LAST, list: 'must' });
  await plan.add('timeline', { ...FIRST_DANCE, songId: song.id });
  const edit = (body) => plan.client.patch(`${plan.path}/songs/${song.id}`, body);
  await edit({ note: 'acoustic version, fade at 2:10' });
  expect((await edit({ list: 'love' })).body).toEqual({
    ...song,
    list: 'love',
    note: 'acoustic version, fade at 2:10',
  });
  expect((await plan.read()).timeline[0].songId).toBe(song.id);

  await plan.add('songs', { ...AT_LAST, list: 'must' });
  expect(outcomeOf(await edit({ list: 'must' }))).toEqual([409, 'duplicate_song']);
  expect(outcomeOf(await edit({ list: 'dnp' }))).toEqual([409, 'song_conflict']);
  await edit({ list: 'dnp', move: true });
  expect(await listsOf(plan)).toEqual(['dnp']);
});

test('twenty adds at once to a list of 95 leave exactly 100', async () => {
  const plan = await start();
  await plan.add('songs/batch', { list: 'must', songs: numberedSongs(95) });
  const replies = await Promise.all(
    numberedSongs(20, 'Late').map((song) => plan.client.post(`${plan.path}/songs`, { ...song, list: 'must' })),
  );
  expect(replies.filter(({ body }) => body.error?.code === 'list_full')).toHaveLength(15);
  expect(await listsOf(plan)).toHaveLength(100);
});

test.each([false, true])('a ban racing an add leaves the song on one list (move: %s)', async (move) => {
  const { client, path, read } = await start();
  const songs = numberedSongs(15);
  await Promise.all(
    songs.flatMap((song) => [
      client.post(`${path}/songs`, { ...song, list: 'must', move }),
      server.dj.post(`${path}/songs`, { ...song, list: 'dnp', move }),
    ]),
  );
  expect((await read()).songs.map(({ title }) => title).sort()).toEqual(songs.map(({ title }) => title).sort());
});

test.each([
  ['deleting', (client, songs, id) => client.ok.delete(`${songs}/${id}`)],
  ['moving to Do Not Play', (client, songs, id) => client.ok.patch(`${songs}/${id}`, { list: 'dnp', move: true })],
  ['banning anew', (client, songs) => client.ok.post(songs, { ...AT_LAST, list: 'dnp', move: true })],
])('%s a song in use leaves its moment and dedication without one', async (_, act) => {
  const { client, path, add, read } = await start();
  const { id: songId } = await add('songs', { ...AT_LAST, list: 'must' });
  await add('songs', { ...AT_LAST, list: 'love' });
  await add('timeline', { ...FIRST_DANCE, songId });
  await add('dedications', { ...FOR_NANA, songId });
  await act(client, `${path}/songs`, songId);
  expect(await read()).toMatchObject({ timeline: [{ songId: null }], dedications: [{ songId: null }] });
});

test('deleting twice succeeds, and a song added back with its id and order returns to its place', async () => {
  const { client, path, add, read } = await start();
  const { added } = await add('songs/batch', { list: 'must', songs: numberedSongs(3) });
  const remove = async () => (await client.delete(`${path}/songs/${added[1].id}`)).status;
  expect([await remove(), await remove()]).toEqual([204, 204]);
  await add('songs', added[1]);
  expect((await read()).songs.map(({ id }) => id)).toEqual(added.map(({ id }) => id));
});

test('a batch adds in order what it may, and says why it skipped the rest', async () => {
  const { add, read } = await start();
  await add('songs/batch', { list: 'love', songs: numberedSongs(98) });
  await add('songs', { ...AT_LAST, list: 'dnp' });
  const [one, two, three] = numberedSongs(3, 'New');
  const { added, skipped } = await add('songs/batch', { list: 'love', songs: [two, AT_LAST, two, one, three] });
  expect(added).toMatchObject([two, one]);
  expect((await read()).songs.slice(-2)).toEqual(added);
  expect(skipped).toEqual([
    { ...AT_LAST, reason: 'Already on Do Not Play' },
    { ...two, reason: 'Already on Love List' },
    { ...three, reason: 'Love List is full: a list holds 100 songs' },
  ]);
});

test('a batch that fails part-way adds nothing', async () => {
  const plan = await start();
  const id = randomUUID();
  const songs = numberedSongs(3).map((song) => ({ ...song, id }));
  const reply = await plan.client.post(`${plan.path}/songs/batch`, { list: 'must', songs });
  expect([outcomeOf(reply), await listsOf(plan)]).toEqual([[409, 'id_taken'], []]);
});

test('only our own covers are stored, and they follow the server to a new address', async () => {
  const { add, path } = await start();
  const { publicUrl } = server.services;
  const own = `${publicUrl}/covers/3.svg`;
  const addresses = [own, `${publicUrl}.example.test/covers/3.svg`, `${publicUrl}/covers/../me.svg`, 'covers/3.svg'];
  const songs = numberedSongs(4).map((song, index) => ({ ...song, artworkUrl: addresses[index] }));
  const { added } = await add('songs/batch', { list: 'must', songs });
  expect(added.map((song) => song.artworkUrl)).toEqual([own, null, null, null]);

  const moved = await startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(moved.stop);
  const { songs: read } = await (await moved.provider()).ok.get(path);
  expect(read[0].artworkUrl).toBe(`${moved.url}/covers/3.svg`);
});

test('a change is announced to the other side, and adds no line to the history', async () => {
  const socket = await server.dj.socket();
  const { add, read } = await start();
  const { id, history } = await read();
  const announcements = () => socket.heard.filter(([name, { eventId }]) => name === 'event:changed' && eventId === id);
  await expect.poll(announcements).toHaveLength(1);
  await add('songs', { ...AT_LAST, list: 'must' });
  await expect.poll(announcements).toHaveLength(2);
  socket.close();
  expect((await read()).history).toEqual(history);
});
