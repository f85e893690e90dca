import { expect, test } from 'vitest';
import { nativePath, traktorPath } from './paths';

test.each([
  ['file://localhost/Users/dj/Beyonce%CC%81.mp3', '/Users/dj/Beyonce\u0301.mp3'],
  ['file://localhost/Volumes/USB/#1%20Why? 100% +.mp3', '/Volumes/USB/#1 Why? 100% +.mp3'],
  ['file:///D:/My%20Music/a.mp3', 'D:\\My Music\\a.mp3'],
  ['file://localhost//nas/music/a.mp3', '\\\\nas\\music\\a.mp3'],
  ['file://nas/music/a.mp3', '\\\\nas\\music\\a.mp3'],
  ['Gigs:Music:AC/DC:T.N.T.mp3', '/Volumes/Gigs/Music/AC:DC/T.N.T.mp3'],
  ['C:\\Music\\100%20.mp3', 'C:\\Music\\100%20.mp3'],
  ['Intro: Live.mp3', 'Intro: Live.mp3'],
  ['file://localhosttidal:tracks:1', null],
  ['file://localhost//v4/catalog/tracks/1/', null],
  ['netsearch://td1', null],
  ['https://radio.example/live.mp3', null],
  ['file:///a%00.mp3', null],
])('the location %s is %s', (location, path) => {
  expect(nativePath(location)).toBe(path);
});

test.each([
  ['Macintosh HD', '/:Library/:', '/Library/a.mp3'],
  ['Renamed', '/:Users/:dj/:', '/Users/dj/a.mp3'],
  ['Gigs', '/:Music/:', '/Volumes/Gigs/Music/a.mp3'],
  ['C:', '/:Users/:dj/:', 'C:\\Users\\dj\\a.mp3'],
  ['', 'beatport://', null],
])("Traktor's volume %s and folder %s give %s", (volume, directory, path) => {
  expect(traktorPath(volume, directory, 'a.mp3')).toBe(path);
});
