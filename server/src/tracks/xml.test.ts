import { MAX_IMPORT } from '@dancecard/domain/limits';
import { expect, test } from 'vitest';
import { readTracks } from './readTracks';

const read = (xml) => readTracks([Buffer.from(`\n<?xml version="1.0"?>\n${xml}`)], MAX_IMPORT.library);
const rekordbox = (tracks) => `<DJ_PLAYLISTS><COLLECTION>${tracks}</COLLECTION>
  <PLAYLISTS><NODE><TRACK Key="1"/></NODE></PLAYLISTS></DJ_PLAYLISTS>`;

test('rekordbox: files, streams and untagged tracks, without samples or playlist references', async () => {
  const file = await read(
    rekordbox(`
      <TRACK Name="Boom" Artist="Royce Da 5&apos;9&quot;" Mix="Clean" TotalTime="235" PlayCount="9" Comments="&#0;\x01"
        Location="file://localhost/C:/Music/Boom%20%231.mp3"><POSITION_MARK Name="Drop"/></TRACK>
      <TRACK Name="Halo" Artist="Beyonc&#233;" TotalTime="0" Location="file://localhostsoundcloud:tracks:1"/>
      <TRACK Name="" Location="file://localhost/Users/dj/Intro.v2.wav"/>
      <TRACK Name="HORN" Location="file://localhost/C:/PioneerDJ/Sampler/HORN.wav"/>`),
  );
  expect(file.source).toBe('rekordbox collection');
  expect(file.skipped).toEqual({ sample: 1 });
  expect(file.tracks).toMatchObject([
    { artist: `Royce Da 5'9"`, version: 'Clean', durationMs: 235_000, popularity: 50, path: 'C:\\Music\\Boom #1.mp3' },
    { artist: 'Beyoncé', durationMs: null, path: null },
    { title: 'Intro.v2', artist: '' },
  ]);
});

test('Traktor: loops are samples, and playlist entries are not tracks', async () => {
  const file = await read(`<NML><COLLECTION>
    <ENTRY TITLE="Kick"><LOOPINFO SAMPLE_TYPE_INFO="1"></LOOPINFO></ENTRY>
    <ENTRY TITLE="SOS" ARTIST="ABBA"><LOCATION VOLUME="D:" DIR="/:Music/:" FILE="SOS.mp3"></LOCATION>
      <ALBUM TITLE="Gold"></ALBUM><INFO PLAYTIME="202" PLAYTIME_FLOAT="201.5"></INFO></ENTRY>
    </COLLECTION><PLAYLISTS><ENTRY TITLE="Reference"></ENTRY></PLAYLISTS></NML>`);
  expect(file.skipped).toEqual({ sample: 1 });
  expect(file.tracks).toMatchObject([{ title: 'SOS', durationMs: 201_500, path: 'D:\\Music\\SOS.mp3' }]);
});

test('VirtualDJ: the database and a list', async () => {
  const track = { title: 'SOS', artist: 'ABBA', version: 'Live', durationMs: 202_123, path: 'D:/100%25/SOS.m4a' };
  const database = await read(`<VirtualDJ_Database>
    <Song FilePath="D:/100%25/SOS.m4a"><Tags Author="ABBA" Title="SOS" Remix="Live"/><Infos SongLength="202.1234"/></Song>
    <Song FilePath="D:\\Horn.vdjsample"/><Song FilePath="D:\\Toto\\Africa.mp3"/></VirtualDJ_Database>`);
  expect(database).toMatchObject({ skipped: { sample: 1 }, tracks: [track, { title: 'Africa', artist: '' }] });
  const list = await read(`<VirtualFolder>
    <song path="D:/100%25/SOS.m4a" artist="ABBA" title="SOS" remix="Live" songlength="202.123"/></VirtualFolder>`);
  expect(list.tracks).toMatchObject([track]);
});

test("iTunes: music only, in its one playlist's order", async () => {
  const id = (number) => `<key>Track ID</key><integer>${number}</integer>`;
  const track = (number, name, more) =>
    `<key>${number}</key><dict>${id(number)}<key>Name</key><string>${name}</string>${more}</dict>`;
  const file = await read(`<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "PropertyList-1.0.dtd">
    <plist><dict><key>Tracks</key><dict>
      ${track(1, 'Me &#38; You', '<key>Total Time</key><integer>147922</integer>')}
      ${track(2, 'News', '<key>Podcast</key><true/>')}
      ${track(3, 'Radio', '<key>Kind</key><string>Internet audio stream</string>')}
      ${track(4, 'SOS', '<key>Location</key><string>file:///Users/dj/S%20O%20S.m4a</string>')}
    </dict><key>Playlists</key><array><dict><key>Name</key><string>Party</string>
      <key>Playlist Items</key><array><dict>${id(4)}</dict><dict>${id(1)}</dict></array></dict></array></dict></plist>`);
  expect(file.skipped).toEqual({ notMusic: 2 });
  expect(file.tracks).toMatchObject([
    { title: 'SOS', path: '/Users/dj/S O S.m4a' },
    { title: 'Me & You', durationMs: 147_922 },
  ]);
});

test('a file cut off anywhere is called truncated', async () => {
  const whole = Buffer.from(`<?xml version="1.0"?>${rekordbox('<TRACK Name="Płuca &amp; 夜"/>')}`);
  for (let length = 5; length < whole.length; length++) {
    await expect(readTracks([whole.subarray(0, length)], MAX_IMPORT.library)).rejects.toThrow('truncated');
  }
});

test.each(['"ha ha"', 'SYSTEM "package.json"'])('an entity declared as %s is not expanded', async (value) => {
  const xml = `<!DOCTYPE DJ_PLAYLISTS [<!ENTITY x ${value}>]>${rekordbox('<TRACK Name="&x;"/>')}`;
  await expect(read(xml)).rejects.toThrow('custom entity on line 2');
});

test.each([
  ['another program', '<svg></svg>', 'not one from rekordbox'],
  ['crossed tags', rekordbox('<TRACK Name="SOS">'), 'damaged on line 2'],
  ['endless nesting', rekordbox('<a>'.repeat(500)), 'damaged'],
  ['an endless attribute', rekordbox(`<TRACK Name="${'a'.repeat(400_000)}"/>`), 'damaged'],
])('XML of %s is refused', async (_, xml, cause) => {
  await expect(read(xml)).rejects.toThrow(cause);
});
