import { beforeAll, expect, test } from 'vitest';
import { rekordboxXml } from '../support/djLibrary';
import { fileServer } from '../support/fileServer';

const server = fileServer();
let client;
const send = (text) => client.post('/playlists/preview', Buffer.from(text));
const matchesOf = async (text) =>
  (await send(text)).body.tracks.map(({ match }) => match && `${match.title} / ${match.artist}`);

beforeAll(async () => {
  client = await server.client();
  const titles = ['Quokka Quadrille (Hop Along)', 'Wombat Waltz Part II', 'Numbat Nocturne (Live)', 'Bilby Blues'];
  const tracks = titles.map((title) => ({ title, artist: 'Zydeco Zebras' }));
  await server.dj.ok.put('/library', rekordboxXml([...tracks, { title: 'Bilby Blues', artist: 'Yodelling Yaks' }]));
});

test.each([
  ['Dancing Queen - ABBA', 'Dancing Queen / ABBA'],
  ['2. abba - dancing queen', 'Dancing Queen / ABBA'],
  ['• Dancing Queen by Abba', 'Dancing Queen / ABBA'],
  ['dancing queen abba', 'Dancing Queen / ABBA'],
  ['Dancing Qeuen - ABBA', 'Dancing Queen / ABBA'],
  ['Stand by Me by Ben E. King', 'Stand by Me / Ben E. King'],
  ['Fly Me to the Moon - Sinatra', expect.stringMatching(/^Fly Me to the Moon.* \/ Frank Sinatra/)],
  ['Uptown Funk - Bruno Mars', expect.stringMatching(/^Uptown Funk \/ Mark Ronson/)],
  ['Quokka Quadrille', 'Quokka Quadrille (Hop Along) / Zydeco Zebras'],
  ['Bilby Blues - Yodeling Yaks', 'Bilby Blues / Yodelling Yaks'],
  ['Bilby Blues (Zydeco Zebras)', 'Bilby Blues / Zydeco Zebras'],
])('the typed line "%s" is matched', async (line, song) => {
  expect(await matchesOf(line)).toEqual([song]);
});

test.each([
  ['another artist', "Dancing Queen - Jordan's Band"],
  ['another artist in brackets', "Dancing Queen (Jordan's Band)"],
  ['another recording', 'Dancing Queen (Acoustic) - ABBA'],
  ['a song known only live', 'Numbat Nocturne - Zydeco Zebras'],
  ['another part', 'Wombat Waltz Part III - Zydeco Zebras'],
  ['a title of two songs', 'Bilby Blues'],
  ['part of a title', 'Dancing - ABBA'],
  ['an artist alone', 'Zydeco Zebras'],
])('%s is left as a custom song', async (_, line) => {
  expect(await matchesOf(line)).toEqual([null]);
});

test('a file keeps its tracks as written, each beside the song that search gives', async () => {
  const [september] = await client.ok.get('/songs/search?q=september+earth+wind');
  const [bilby] = await client.ok.get('/songs/search?q=bilby+blues+zebras');
  const { body } = await send(`Track Name,Artist Name(s),Duration (ms)
September - Remastered 2011,"Earth, Wind & Fire",215093
Bilby Blues,Zydeco Zebras;Yak,
Quoll,"Royce Da 5'9""",
,Nobody,1000`);
  expect(body).toEqual({
    tracks: [
      { title: 'September - Remastered 2011', artist: 'Earth, Wind & Fire', durationMs: 215_093, match: september },
      { title: 'Bilby Blues', artist: 'Zydeco Zebras;Yak', durationMs: null, match: bilby },
      { title: 'Quoll', artist: `Royce Da 5'9"`, durationMs: null, match: null },
    ],
    skipped: { untitled: 1 },
  });
});

test('a long playlist keeps each match with its track', async () => {
  const isKnown = Array.from({ length: 1200 }, (_, index) => index % 7 === 0);
  const rows = isKnown.map((known, index) => (known ? 'Dancing Queen,ABBA' : `Demo ${index},ABBA`));
  expect((await matchesOf(['title,artist', ...rows].join('\n'))).map(Boolean)).toEqual(isKnown);
});

test.each([
  [/5 MB/, 'Dancing Queen - ABBA\n'.repeat(300_000)],
  [/5,000 tracks/, 'Dancing Queen - ABBA\n'.repeat(100_000)],
])('a playlist past %s is refused', async (limit, text) => {
  const { status, body } = await send(text);
  expect([status, body.error.message]).toEqual([413, expect.stringMatching(limit)]);
});
