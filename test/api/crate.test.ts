import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pathOf, rekordboxXml } from '../support/djLibrary';
import { fileServer } from '../support/fileServer';
import { newPlan } from '../support/plans';

const server = fileServer();
const importTracks = (tracks) => server.dj.ok.put('/library', rekordboxXml(tracks));
const tune = (title) => ({ title, artist: 'Zydeco Zebras' });
const september = { title: 'September', artist: 'Earth, Wind & Fire' };
const remix = { ...september, mix: 'Club Remix', path: '/Music/remix.mp3', plays: 50 };

async function newCrate() {
  const { path, add: post } = await newPlan(await server.client(), { endTime: '01:00' });
  const get = (name) => server.dj.ok.get(`${path}/${name}`);
  return {
    path,
    get,
    post,
    add: (list, song) => post('songs', { list, title: song.title, artist: song.artist, note: song.note }),
    choose: (songId, versionId) => server.dj.put(`${path}/crate/${songId}`, { versionId }),
    statuses: async () =>
      (await get('crate')).songs.map(({ title, status, versions }) => [title, status, versions.length]),
    paths: async () => (await get('crate.m3u8')).split('\n').filter((line) => line && !line.startsWith('#')),
  };
}

test('each wanted song is found, missing or waits for a choice', async () => {
  await importTracks([
    remix,
    september,
    { title: 'HALO (Clean)', artist: 'Beyonce' },
    { title: 'Hello', artist: 'Lionel Richie' },
    { title: 'Perfect (Karaoke)', artist: 'Ed Sheeran' },
    { title: '', artist: '', path: '/Music/ABBA - Waterloo.mp3' },
    { ...tune('Streamed'), path: 'soundcloud:tracks:1' },
  ]);
  const plan = await newCrate();
  await plan.add('must', september);
  await plan.add('must', { title: 'Halo', artist: 'Beyoncé' });
  await plan.add('must', { title: 'Hello', artist: 'Adele' });
  await plan.add('love', { title: 'Perfect', artist: 'Ed Sheeran' });
  await plan.add('love', { title: 'Waterloo', artist: 'ABBA' });
  await plan.add('love', tune('Streamed'));
  expect(await plan.statuses()).toEqual([
    ['September', 'several', 2],
    ['Halo', 'found', 1],
    ['Hello', 'missing', 0],
    ['Perfect', 'several', 1],
    ['Waterloo', 'found', 1],
    ['Streamed', 'missing', 0],
  ]);
  expect(await plan.get('crate.csv')).toContain('Perfect,Ed Sheeran,,,,Choose a version,');
});

test('the playlist runs timeline, dedications, Must-Play, Love List, with each file once and none banned', async () => {
  const titles = ['Before midnight', 'After midnight', 'Dedicated', 'Must', 'Loved'];
  await importTracks([...titles, 'Banned', 'Unasked'].map(tune));
  const plan = await newCrate();
  await plan.add('dnp', tune('Banned'));
  await plan.add('love', { title: 'Banned', artist: '' });
  await plan.add('love', tune('Loved'));
  await plan.add('love', tune('must'));
  await plan.add('must', tune('Must'));
  const [before, after, dedicated] = await Promise.all(
    titles.slice(0, 3).map((title) => plan.add('love', tune(title))),
  );
  await plan.post('dedications', { songId: dedicated.id, fromName: 'Maya', toName: 'Gran' });
  await plan.post('timeline', { title: 'Last Dance', time: '00:30', durationMin: 5, songId: after.id });
  await plan.post('timeline', { title: 'Cake', time: '23:50', durationMin: 5, songId: before.id });
  expect(await plan.paths()).toEqual(titles.map(tune).map(pathOf));
  expect((await plan.statuses()).map(([title]) => title)).toEqual(titles.toSpliced(4, 0, 'Banned'));
});

const macarena = { title: 'Macarena', artist: 'Los del Río' };
const macarenaRemix = { ...macarena, title: 'Macarena (Club Remix)' };
const singleLadies = { title: 'Single Ladies (Put a Ring on It)', artist: 'Beyoncé' };

test.each([
  ['a title alone', { title: 'Macarena' }, macarena, macarena, 'banned'],
  ['a song without its subtitle', { title: 'Single Ladies', artist: 'Beyonce' }, singleLadies, singleLadies, 'banned'],
  ['a song whose remix nobody named', macarena, { title: 'Macarena' }, macarenaRemix, 'banned'],
  ['a song whose remix is wanted', macarena, macarenaRemix, macarenaRemix, 'found'],
  ['a remix', macarenaRemix, macarena, macarena, 'found'],
  ["another artist's song", tune('Macarena'), macarena, macarena, 'found'],
])('a ban on %s', async (_, ban, wanted, file, status) => {
  await importTracks([file]);
  const plan = await newCrate();
  await plan.add('dnp', ban);
  await plan.add('must', wanted);
  expect((await plan.get('crate')).songs).toMatchObject([{ status }]);
  expect(await plan.paths()).toEqual(status === 'found' ? [pathOf(file)] : []);
  expect(await plan.get('crate.csv')).toContain(status === 'found' ? ',Yes,' : ',On Do Not Play,\r\n');
});

test('the edition that was asked for goes before the most played, and a title alone waits for a choice', async () => {
  await importTracks([{ ...tune('Yeah (Dirty)'), plays: 50 }, tune('Yeah [Clean]'), tune('Hello')]);
  const plan = await newCrate();
  await plan.add('must', tune('Yeah (Clean)'));
  await plan.add('must', { title: 'Hello' });
  expect((await plan.paths())[0]).toBe(pathOf(tune('Yeah [Clean]')));
  expect((await plan.statuses())[1]).toEqual(['Hello', 'several', 1]);
});

test('the original is exported until a version is chosen, and the choice outlives a new import', async () => {
  await importTracks([remix, september]);
  const plan = await newCrate();
  const { id } = await plan.add('must', september);
  expect(await plan.paths()).toEqual([pathOf(september)]);
  const version = (await plan.get('crate')).songs[0].versions[1];
  expect(version).toMatchObject({ title: 'September (Club Remix)', fileName: 'remix.mp3' });
  expect((await plan.choose(id, version.id)).body.songs).toMatchObject([{ status: 'found', versionId: version.id }]);

  await importTracks([tune('New'), september, remix]);
  expect(await plan.paths()).toEqual([remix.path]);
  await importTracks([september]);
  expect(await plan.paths()).toEqual([pathOf(september)]);
  expect((await plan.choose(id, version.id)).status).toBe(409);
  expect((await plan.choose(randomUUID(), version.id)).status).toBe(404);
  await server.dj.ok.delete(`${plan.path}/songs/${id}`);
  expect(await plan.paths()).toEqual([]);
});

test('paths are exported exactly, and a line break in a title adds no line', async () => {
  const decomposed = { title: 'Płuca', artist: 'Beyoncé', path: '/Volumes/DJ/Beyonce\u0301/100% #1  Płuca?.mp3' };
  const broken = { ...tune('One\r\n/other.mp3\u2028two'), path: '/C:/Music/One & Two.mp3' };
  const unwritable = { ...tune('Three'), path: '/Music/a\nb.mp3' };
  await importTracks([decomposed, broken, unwritable]);
  const plan = await newCrate();
  for (const song of [decomposed, broken, unwritable]) await plan.add('must', song);
  expect((await plan.get('crate.m3u8')).split(/[\r\n\u2028]/)).toEqual([
    '#EXTM3U',
    '#EXTINF:200,Beyoncé - Płuca',
    decomposed.path,
    '#EXTINF:200,Zydeco Zebras - One /other.mp3 two',
    'C:\\Music\\One & Two.mp3',
    '',
  ]);
});

test.each(['crate.m3u8', 'crate.csv'])('awkward names survive export as %s and import', async (file) => {
  const songs = [{ title: 'Boom', artist: `Royce Da 5'9"` }, september, { title: 'Płuca', artist: 'Beyoncé' }];
  await importTracks(songs);
  const plan = await newCrate();
  for (const song of songs) await plan.add('must', song);
  const { tracks } = await server.dj.ok.post('/playlists/preview', Buffer.from(await plan.get(file)));
  expect(tracks).toMatchObject(songs);
});

test('the spreadsheet has every list, no path for a banned song, and no formula', async () => {
  await importTracks([{ ...tune('Waltz'), path: '/w.mp3' }, tune('Banned')]);
  const plan = await newCrate();
  const { id: songId } = await plan.add('must', { ...tune('Waltz'), note: 'fade at 2:10' });
  await plan.add('love', { title: '=1+1', artist: '@home' });
  await plan.add('dnp', tune('Banned'));
  await plan.post('timeline', { title: 'First Dance', time: '19:00', durationMin: 5, songId });
  await plan.post('dedications', { fromName: 'Maya', toName: 'Gran', message: 'Thank you' });
  expect((await plan.get('crate.csv')).trim().split('\r\n')).toEqual([
    'List,Title,Artist,Length,For,Notes,In library,Location',
    'Timeline,Waltz,Zydeco Zebras,,7:00 PM First Dance,fade at 2:10,Yes,/w.mp3',
    'Dedications,,,,"Gran, from Maya",Thank you,,',
    'Must-Play,Waltz,Zydeco Zebras,,,fade at 2:10,Yes,/w.mp3',
    "Love List,'=1+1,'@home,,,,No,",
    'Do Not Play,Banned,Zydeco Zebras,,,,,',
  ]);
});
