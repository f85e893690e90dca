import { MAX_IMPORT, MAX_LENGTH } from '@dancecard/domain/limits';
import { songNameSchema } from '@dancecard/domain/music';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HttpError } from '../platform/errors';
import { readTracks } from './readTracks';

const read = (...chunks) => readTracks(chunks, MAX_IMPORT.playlist);

test.each([
  ['\xff\xd8\xff\xe0\0\x10JFIF', 'a photo'],
  ['\x89PNG\r\n', 'a photo'],
  ['\0\0\0\x18ftypheic', 'a photo'],
  ['PK\x03\x04', 'Excel'],
  ['[playlist]\r\nFile1=/Music/a.mp3', 'a PLS playlist'],
  ['%PDF-1.7', 'a PDF'],
  ['ID3\x04\0', 'audio'],
  ['name          playtime     deck\n-----', 'Serato’s text export'],
  ['Title,Artist\nHalo,Beyonc\xe9\n', 'Save it as UTF-8'],
  ['H\0a\0l\0o\0', 'Save it as UTF-8'],
  ['Title,Artist\nSOS,ABBA\n"Halo,Bey', 'near row 3 is never closed'],
  ['Title,Artist\n', 'No songs found'],
  ['', 'No songs found'],
])('the bytes %j are refused, naming "%s"', async (bytes, cause) => {
  const refusal = { status: 400, message: expect.stringContaining(cause) };
  await expect(read(Buffer.from(bytes, 'latin1'))).rejects.toMatchObject(refusal);
});

test.each([
  ['bytes', '', `${' '.repeat(1000)}\n`, 413, 'the limit is 5 MB'],
  ['typed lines', '', 'SOS - ABBA\n', 413, 'the limit is 5,000 tracks'],
  ['rows', 'Title,Artist\n', 'SOS,ABBA\n', 413, 'the limit is 5,000 tracks'],
  ['skipped rows', 'Title,Artist\n', ',ABBA\n', 413, 'too many rows'],
  ['XML', '<NML><COLLECTION>', '<ENTRY TITLE="SOS"/>', 413, 'the limit is 5,000 tracks'],
  ['line', '', 'la ', 400, 'line far too long'],
])('a source of endless %s is refused and let go', async (_, opening, repeated, status, cause) => {
  let isOpen = true;
  function* endless() {
    try {
      yield Buffer.from(opening);
      for (;;) yield Buffer.from(repeated.repeat(100));
    } finally {
      isOpen = false;
    }
  }
  const reading = readTracks(endless(), MAX_IMPORT.playlist);
  await expect(reading).rejects.toMatchObject({ status, message: expect.stringContaining(cause) });
  expect(isOpen).toBe(false);
});

test('a file at the track limit reads the same however its bytes arrive, and gives other work turns', async () => {
  const titles = Array.from({ length: MAX_IMPORT.playlist.tracks }, (_, index) => `夜🎉\n${index}`);
  const bytes = Buffer.from(
    `Title,Artist\n${titles.map((title) => `"${title}",é\n`).join('')}`.replaceAll('\n', '\r\n'),
  );
  let turns = 0;
  let next = setImmediate(function count() {
    turns++;
    next = setImmediate(count);
  });
  const whole = await read(bytes);
  clearImmediate(next);
  expect(whole.tracks.map(({ title }) => title)).toEqual(titles);
  expect(turns).toBeGreaterThan(20);
  const trickle = Array.from({ length: Math.ceil(bytes.length / 7) }, (_, at) => bytes.subarray(7 * at, 7 * at + 7));
  expect(await read(...trickle)).toEqual(whole);
});

test('a name too long for a song is shortened', async () => {
  const { tracks } = await read(Buffer.from(`Title,Artist\n${'🎉'.repeat(300)},${'a'.repeat(300)}`));
  expect(tracks[0].artist).toBe(`${'a'.repeat(MAX_LENGTH.name - 1)}…`);
  expect(songNameSchema.safeParse(tracks[0]).error).toBeUndefined();
});

const FILES = [
  'Spotify URI,Track Name,Artist Name,Duration (ms)\n"spotify:track:1","A "b", c","Beyoncé","1000"\n',
  '#\tTrack Title\tArtist\tTime\tLocation\n1\tSOS\tABBA\t3:22\tfile:///a%20b.mp3\n2\t\t\t\tfile:///c%0.mp3',
  '<DJ_PLAYLISTS><COLLECTION><TRACK Name="A &amp; B" TotalTime="9" Location="file:///a"/></COLLECTION></DJ_PLAYLISTS>',
  '<plist><dict><key>Tracks</key><dict><dict><key>Name</key><string>SOS</string></dict></dict></dict></plist>',
  '#EXTM3U\n#EXTINF:1,A - B\n/a.mp3\n#EXTVDJ:<title>C</title>\nC:\\c.mp3',
  '1. "SOS" by ABBA\nFirst dance: [A - B](https://a.example)\n',
];
const SPLINTERS = [...'\0",;|\t\r\n<>&%0 ', '&#0;', '&#xD800;', '%00', ' - ', '\ufeff', '\u2028', '1e999'];
const splinter = fc.constantFrom(...SPLINTERS).map((text) => Buffer.from(text));
const edit = fc.tuple(fc.nat(120), fc.nat(3), fc.oneof(splinter, splinter, fc.uint8Array({ maxLength: 1 })));
const damagedFile = fc
  .tuple(fc.constantFrom(...FILES), fc.array(edit, { maxLength: 4 }))
  .map(([file, edits]) =>
    edits.reduce(
      (bytes, [at, removed, added]) => Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + removed)]),
      Buffer.from(file),
    ),
  );
const rubble = fc.array(splinter, { size: 'medium' }).map((parts) => Buffer.concat(parts));

test('any bytes give usable tracks or a refusal', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), rubble, damagedFile, damagedFile), async (bytes) => {
      const outcome = await read(bytes).catch((error) => error);
      if (outcome instanceof Error) return void expect(outcome).toBeInstanceOf(HttpError);
      expect(outcome.tracks.length).toBeGreaterThan(0);
      for (const track of outcome.tracks) {
        expect(JSON.stringify(track)).not.toContain('\\u0000');
        expect(track.title).not.toBe('');
        expect(track.durationMs ?? 1).toSatisfy((ms) => Number.isInteger(ms) && ms > 0);
      }
    }),
    { seed: 6, numRuns: 3000 },
  );
});

test.each([
  '#EXTM3U\n#EXTINF:200,/Users/dj/ABBA - SOS.mp3\n/Users/dj/ABBA - SOS.mp3',
  'https://radio.example/live\nC:\\Users\\dj\\ABBA - SOS.alac',
  'Title,Artist\nMusic/dj/ABBA - SOS.mp3,',
])('no name tells of the folders in %j', async (text) => {
  const { tracks } = await readTracks([Buffer.from(text)], MAX_IMPORT.library);
  expect(tracks).toMatchObject([{ title: 'ABBA - SOS', artist: '' }]);
});
