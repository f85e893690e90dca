import { MAX_IMPORT } from '@dancecard/domain/limits';
import { expect, test } from 'vitest';
import { readTracks } from './readTracks';

test.each([
  [
    '#EXTM3U\r\n#EXTINF:215,Earth, Wind & Fire - September - Live\r\nD:\\Music\\09.mp3\r\n',
    { title: 'September - Live', artist: 'Earth, Wind & Fire', durationMs: 215_000, path: 'D:\\Music\\09.mp3' },
  ],
  ['#EXTM3U\r#EXTINF:-1,Radio\rhttps://radio.example/live', { title: 'Radio', durationMs: null, path: null }],
  ['#EXTM3U\n#EXTINF\n../Music/SOS.flac', { title: 'SOS', artist: '', path: '../Music/SOS.flac' }],
  [
    '#EXTVDJ:<artist>Sam & Dave</artist><title>Me &amp; You</title><songlength>9.5</songlength>\n/Volumes/M/1.m4a',
    { title: 'Me & You', artist: 'Sam & Dave', durationMs: 9500 },
  ],
  [
    '/Music/01 ABBA - SOS.mp3\n',
    { title: '01 ABBA - SOS', otherReadings: expect.arrayContaining([{ title: 'SOS', artist: 'ABBA' }]) },
  ],
])('%j is one track', async (text, track) => {
  const file = await readTracks([Buffer.from(text)], MAX_IMPORT.library);
  expect(file).toMatchObject({ source: 'M3U playlist', tracks: [track] });
});
