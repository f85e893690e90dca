import { MAX_IMPORT } from '@dancecard/domain/limits';
import { expect, test } from 'vitest';
import { spreadsheet } from '../platform/spreadsheet';
import { readTracks } from './readTracks';

const read = (content) => readTracks([Buffer.from(content)], MAX_IMPORT.playlist);
const rowsOf = ({ tracks }) => tracks.map(({ title, artist, durationMs }) => [title, artist, durationMs]);

const CLEAN = 'Title,Artist,Length\nHalo,Beyoncé,4:21\nSeptember,"Earth, Wind & Fire",3:35\n';

test.each([
  ['nothing odd', CLEAN],
  ['semicolons', 'sep=;\nTitle;Artist;Length\nHalo;Beyoncé;4:21\nSeptember;Earth, Wind & Fire;3:35'],
  ['other letter case and spaces', CLEAN.replace('Title,Artist,Length', ' TITLE , artist ,"LENGTH"')],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n,,\n"","",""\n')],
  ['a title above the header', `Our wedding, June 2027\n,,\n${CLEAN}`],
  ['CRLF', CLEAN.replaceAll('\n', '\r\n')],
  ['CR', CLEAN.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN.replace('4:21\n', '4:21\r')],
  ['two byte-order marks', `\ufeff\ufeff${CLEAN}`],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['ragged rows', CLEAN.replace('4:21', '4:21,our song,really')],
  ['a total', `${CLEAN}Total,,7:56`],
  ['a column of guests', 'Name,Song,Artist,Time\nMaya,Halo,Beyoncé,261\nJo,September,"Earth, Wind & Fire",215s'],
  ['a repeated header', CLEAN.replace('September', 'Title,Artist,Length\nSeptember')],
  ...['Song Request', 'What song will get you dancing?'].map((question) => [
    `guests' answers to "${question}"`,
    `Name,${question},Artist,Time\nMaya,Halo,Beyoncé,261\nJo,September,"Earth, Wind & Fire",215`,
  ]),
  [
    'Markdown',
    '| Song | Artist | Time |\n|---|:--|--:|\n| Halo | Beyoncé | 4:21 |\n| September | Earth, Wind & Fire | 3:35 |',
  ],
])('a spreadsheet with %s gives the same songs', async (_, content) => {
  expect(rowsOf(await read(content))).toEqual([
    ['Halo', 'Beyoncé', 261_000],
    ['September', 'Earth, Wind & Fire', 215_000],
  ]);
});

test.each([
  'Track-Name,Künstlername(n),Track-Dauer (ms)',
  "Nom du titre,Nom(s) de l'artiste,Durée du titre (ms)",
  'Nombre de la canción,Nombre(s) del artista,Duración de la canción (ms)',
  "Nome della traccia,Nome dell'artista,Durata della traccia (ms)",
  'Nummernaam,Naam van artiest,Nummerduur (ms)',
  'Nome da faixa,Nome(s) do artista,Duração da faixa (ms)',
  'トラック名,アーティスト名,トラックの長さ（ミリ秒）',
  'track_name,artists,duration_ms',
  'Song Title,Artist or Band,Milliseconds',
])('the header %s is understood', async (header) => {
  expect(rowsOf(await read(`${header}\nHer Majesty,The Beatles,25000`))).toEqual([
    ['Her Majesty', 'The Beatles', 25_000],
  ]);
});

test('only the title column is needed', async () => {
  expect(rowsOf(await read('Track name\n"Hello, Goodbye"\nABBA - SOS'))).toEqual([
    ['Hello, Goodbye', '', null],
    ['ABBA - SOS', '', null],
  ]);
  await expect(read('Artist,Album,Year\nABBA,Arrival,1976')).rejects.toThrow('no column of song titles');
});

test('two columns without a header may be in either order', async () => {
  const { tracks } = await read('ABBA\tSOS\nToto\tAfrica');
  expect(tracks[1]).toMatchObject({ title: 'Toto', otherReadings: [{ title: 'Africa', artist: 'Toto' }] });
});

test('our own export comes back as it went out', async () => {
  const songs = [
    ['=SUM(A1)', '+44'],
    ['-ish', '@home'],
    ["'Til Tuesday", `Royce Da 5'9"`],
    ['Two\nlines; "quoted"', 'Earth, Wind & Fire'],
  ];
  const { body } = spreadsheet('crate', [['List', 'Title', 'Artist'], ...songs.map((song) => ['Must-Play', ...song])]);
  expect(rowsOf(await read(body))).toEqual(songs.map((song) => [...song, null]));
});

test('Exportify: unescaped quotes, escaped commas and episodes', async () => {
  const file = await read(`Spotify URI,Track Name,Artist Name,Track Duration (ms),Popularity
"spotify:track:1","Sonata "Moonlight", Adagio","Royce Da 5'9"","1000","42"
"spotify:episode:2","Episode 9","","1000","0"
"spotify:track:3","Boogie ""Wonderland""","Earth\\, Wind & Fire, The Emotions","2000","80"`);
  expect(rowsOf(file)).toEqual([
    ['Sonata "Moonlight", Adagio', `Royce Da 5'9"`, 1000],
    ['Boogie "Wonderland"', 'Earth, Wind & Fire, The Emotions', 2000],
  ]);
  expect(file).toMatchObject({ skipped: { notMusic: 1 }, tracks: [{ popularity: 42 }, { popularity: 80 }] });
});

test('TuneMyMusic: albums and untitled rows are counted', async () => {
  const file = await read(
    'Track name,Artist name,Playlist name,Type\nSOS,ABBA,Mix,Playlist\n,,Mix,Playlist\nArrival,ABBA,Mix,Album',
  );
  expect(file).toMatchObject({ tracks: [{ title: 'SOS' }], skipped: { untitled: 1, notMusic: 1 } });
});

test('Serato: the summary is skipped, and time on the deck is no length', async () => {
  const file = await read('"name","playtime","deck"\n"Friday","02:00:00",""\n"ABBA - SOS","00:01:30","1"');
  expect(file).toMatchObject({ source: 'Serato history', skipped: { summaryRow: 1 }, tracks: [{ durationMs: null }] });
  expect(file.tracks[0].otherReadings).toContainEqual({ title: 'SOS', artist: 'ABBA' });
});

test('rekordbox text: quotation marks are ordinary characters', async () => {
  const file = await read(
    '#\tTrack-Titel\tInterpret\tBPM\tZeit\n1\t"Heroes"\tDavid Bowie\t112\t06:11\n2\t"12 Mix\tToto',
  );
  expect(rowsOf(file)).toEqual([
    ['"Heroes"', 'David Bowie', 371_000],
    ['"12 Mix', 'Toto', null],
  ]);
});

test('Apple Music text: short rows, play counts and colon paths', async () => {
  const gap = '\t'.repeat(25);
  const file = await read(
    `Nom\tArtiste\tDurée${gap}Lectures\tEmplacement\rSOS\tABBA\t202${gap}500\tMacintosh HD:Users:dj:SOS.m4a\rAfrica\tToto\t295${gap}\r`,
  );
  expect(file.source).toBe('Apple Music playlist');
  expect(file.tracks).toMatchObject([
    { durationMs: 202_000, popularity: 100, path: '/Users/dj/SOS.m4a' },
    { title: 'Africa', popularity: null, path: null },
  ]);
});
