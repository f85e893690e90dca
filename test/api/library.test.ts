import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { rekordboxXml } from '../support/djLibrary';
import { fileServer } from '../support/fileServer';

const server = fileServer();
const importTracks = (tracks) => server.dj.ok.put('/library', rekordboxXml(tracks));
const search = (q, user = server.dj) => user.ok.get(`/songs/search?${new URLSearchParams({ q })}`);
const titlesFound = async (q) => (await search(q)).map(({ title }) => title);
const manyBy = (artist, length) => Array.from({ length }, (_, index) => ({ title: `Etude ${index}`, artist }));
const quokka = { title: 'Quokka Quadrille', artist: 'Zydeco Zebras' };

async function openStaffApp() {
  const socket = await server.dj.socket();
  onTestFinished(() => socket.close());
  return () => socket.heard;
}

function startUpload(length) {
  const headers = { authorization: `Bearer ${server.dj.token}`, 'content-length': length };
  const upload = request(`${server.url}/library`, { method: 'PUT', headers }).on('error', () => {});
  onTestFinished(() => void upload.destroy());
  return upload;
}

test('there is no library until one is imported', async () => {
  expect(await server.dj.ok.get('/library')).toEqual({ library: null });
  const { skipped, ...library } = await importTracks([quokka, { ...quokka, path: '/Music/Sampler/horn.wav' }]);
  expect(skipped).toEqual({ sample: 1 });
  expect(library).toEqual({ source: 'rekordbox collection', trackCount: 1, importedAt: expect.stringMatching(/Z$/) });
  expect(await server.dj.ok.get('/library')).toEqual({ library });
});

test("its songs join a client's search, each once and without paths", async () => {
  const client = await server.client();
  const september = await search('september earth wind fire', client);
  await importTracks([
    quokka,
    { title: 'QUOKKA QUADRILLE (Clean)', artist: 'The Zydeco Zebras feat. Yak' },
    { title: 'september - Remastered 2011', artist: 'Earth Wind and Fire', plays: 500 },
    { title: '봄날', artist: '방탄소년단' },
    { title: '?', artist: '!!!' },
    { title: '㍿'.repeat(200), artist: 'ﷺ'.repeat(200), path: '/long.mp3' },
    { title: '|', artist: '' },
  ]);
  const found = await search('qoukka quadrile', client);
  expect(found).toMatchObject([{ ...quokka, durationMs: 200_000 }]);
  expect(JSON.stringify(found)).not.toMatch(/Users|mp3/);
  expect(await search('september earth wind fire', client)).toEqual(september);
  expect(await Promise.all(['봄날', '?', '!!!'].map(titlesFound))).toEqual([['봄날'], ['?'], ['?']]);
});

test('a new import replaces the old', async () => {
  await importTracks([quokka]);
  await importTracks([{ ...quokka, title: 'Wombat Waltz' }]);
  expect(await titlesFound('zydeco zebras')).toEqual(['Wombat Waltz']);
});

const photo = Buffer.concat([Buffer.from('ffd8ffe000104a464946', 'hex'), Buffer.alloc(4_000_000, 0x91)]);
const entity = `<?xml version="1.0"?><!DOCTYPE x [<!ENTITY a "Expanded">]>
<DJ_PLAYLISTS><COLLECTION><TRACK Name="&a;" Artist="Zydeco Zebras"/></COLLECTION></DJ_PLAYLISTS>`;

test.each([
  ['a photo', photo, /photo|picture|image/i],
  ['truncated XML', rekordboxXml(manyBy('Zydeco Zebras', 900)).subarray(0, -300), /truncated|cut short/i],
  ['an entity of its own', Buffer.from(entity), /entit/i],
  ['an empty file', Buffer.alloc(0), /No songs|empty/i],
])('%s is refused by name, and the library stays as it was', async (_, bytes, cause) => {
  await importTracks([quokka]);
  const before = await server.dj.ok.get('/library');
  const { status, body } = await server.dj.put('/library', bytes);
  expect([status, body.error.message]).toEqual([400, expect.stringMatching(cause)]);
  expect(await server.dj.ok.get('/library')).toEqual(before);
  expect(await titlesFound('zydeco zebras')).toEqual([quokka.title]);
});

test('a file past the limit is refused before it is sent', async () => {
  const upload = startUpload(300 * 2 ** 20);
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  expect([response.statusCode, (await json(response)).error.message]).toEqual([413, expect.stringMatching(/256 MB/)]);
});

test('an upload that breaks off imports nothing', async () => {
  await importTracks([quokka]);
  const refusals = () => server.logLines.filter((line) => line.includes('"route":"/library","status":400')).length;
  const before = refusals();
  const upload = startUpload(1_000_000);
  upload.write(`title,artist\n${'Wombat Waltz,Zydeco Zebras\n'.repeat(2000)}`, () => upload.destroy());
  await expect.poll(refusals).toBe(before + 1);
  expect(await titlesFound('zydeco zebras')).toEqual([quokka.title]);
});

test('of two imports at once one wins whole, and searches meanwhile see exactly one library', async () => {
  const libraryOf = (title, size) => [...manyBy('Filler', size - 1), { ...quokka, title }];
  await importTracks(libraryOf('Old', 1));
  let isImporting = true;
  const imports = Promise.all([importTracks(libraryOf('Left', 1200)), importTracks(libraryOf('Right', 1100))]).finally(
    () => (isImporting = false),
  );
  while (isImporting) expect(await titlesFound('zydeco zebras')).toHaveLength(1);
  await imports;
  const { library } = await server.dj.ok.get('/library');
  expect(await titlesFound('zydeco zebras')).toEqual([{ 1200: 'Left', 1100: 'Right' }[library.trackCount]]);
});

test("a provider's open app hears of an import", async () => {
  const heard = await openStaffApp();
  await importTracks([quokka]);
  await expect.poll(heard).toEqual([['business:changed']]);
});

test('the operator command imports a file named from where npm was started, and open apps hear of it', async () => {
  const heard = await openStaffApp();
  const folder = await mkdtemp(join(tmpdir(), 'dancecard-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, 'songs.csv'), 'Title,Artist\nNumbat Nocturne,Zydeco Zebras\n,Nobody\n');
  const env = { ...process.env, DATABASE_URL: server.databaseUrl, INIT_CWD: folder };
  const run = (name) =>
    promisify(execFile)(process.execPath, ['--import=tsx', 'server/src/commands/library.ts', name], { env });
  expect((await run('songs.csv')).stdout).toMatch(/^Imported 1 track \(.+\)\n1 row skipped: no title\n$/);
  await expect(run('nothing.xml')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^There is no file/),
  });
  expect(await titlesFound('zydeco zebras')).toEqual(['Numbat Nocturne']);
  await expect.poll(heard).toEqual([['business:changed']]);
});
