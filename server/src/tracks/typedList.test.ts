import { MAX_IMPORT } from '@dancecard/domain/limits';
import { expect, test } from 'vitest';
import { readTracks } from './readTracks';

const read = (text) => readTracks([Buffer.from(text)], MAX_IMPORT.playlist);

test.each([
  ['At Last - Etta James', 'At Last', 'Etta James'],
  ['12) At Last – Etta James', 'At Last', 'Etta James'],
  ['• “At Last” by Etta James', 'At Last', 'Etta James'],
  ['- [x] **At Last** — Etta James', 'At Last', 'Etta James'],
  ['Etta James - "At Last"', 'At Last', 'Etta James'],
  ['First dance: [At Last by Etta James](https://video.example/1)', 'At Last', 'Etta James'],
  ['1.September - Earth, Wind & Fire https://video.example/2', 'September', 'Earth, Wind & Fire'],
  ['Stand by Me', 'Stand by Me', ''],
  ['Stand by Me by Ben E. King', 'Stand by Me', 'Ben E. King'],
  ['Stand by Me - Ben E. King', 'Stand by Me', 'Ben E. King'],
  ['22 - Taylor Swift', '22', 'Taylor Swift'],
  ['3 - 9 to 5 - Dolly Parton', '9 to 5', 'Dolly Parton'],
  ['Anything by Nickelback', 'Anything by Nickelback', ''],
  ['a. Yeah! - Usher', 'Yeah!', 'Usher'],
  ['First dance - At Last by Etta James', 'At Last', 'Etta James'],
  ['Father/daughter dance - My Girl - The Temptations', 'My Girl', 'The Temptations'],
  ['Last Dance - Donna Summer', 'Last Dance', 'Donna Summer'],
  ['7:00 PM First dance: At Last - Etta James', 'At Last', 'Etta James'],
  ['[03:12] At Last - Etta James', 'At Last', 'Etta James'],
  ['4:44 - Jay-Z', '4:44', 'Jay-Z'],
  ['Ob-La-Di, Ob-La-Da', 'Ob-La-Di, Ob-La-Da', ''],
  ['Star Wars: Main Title - John Williams', 'Star Wars: Main Title', 'John Williams'],
  [`Boom by Royce Da 5'9"`, 'Boom', `Royce Da 5'9"`],
])('%s is %s by %s', async (line, title, artist) => {
  expect((await read(line)).tracks).toMatchObject([{ title, artist }]);
});

test.each([
  ['Etta James - At Last', 'At Last', 'Etta James'],
  ['*NSYNC - Bye Bye Bye', 'Bye Bye Bye', '*NSYNC'],
  ['"Weird Al" Yankovic - Eat It', 'Eat It', '"Weird Al" Yankovic'],
  ['Queen - Somebody to Love - Live', 'Somebody to Love - Live', 'Queen'],
  ['Blinded by the Light', 'Blinded by the Light', ''],
  ['Last Dance: Donna Summer', 'Last Dance', 'Donna Summer'],
  ['Africa, Toto', 'Africa', 'Toto'],
  ['Africa-Toto', 'Africa', 'Toto'],
])('%s may also be %s by %s', async (line, title, artist) => {
  expect((await read(line)).tracks[0].otherReadings).toContainEqual({ title, artist });
});

test('headings are passed over, and prose and bare links are counted', async () => {
  const { source, tracks, skipped } = await read(`Hi Sam,
We talked it over at the weekend and think that these would get everyone up.
# Reception
Song - Artist
Slow ones:
1. Hello, Goodbye
2. Name
---
https://music.example/playlist/1`);
  expect(source).toBe('typed list');
  expect(tracks.map(({ title }) => title)).toEqual(['Hello, Goodbye', 'Name']);
  expect(skipped).toEqual({ notMusic: 2, link: 1 });
});

test('a comma on every line does not make a table', async () => {
  const { tracks } = await read('Hello, Goodbye\nSeptember - Earth, Wind & Fire');
  expect(tracks.map(({ title }) => title)).toEqual(['Hello, Goodbye', 'September']);
});

test.each([
  ['1 Halo\n2 - September\n3 9 to 5 - Dolly Parton', ['Halo', 'September', '9 to 5']],
  ['1 Thing\n7 Rings\n22 - Taylor Swift', ['1 Thing', '7 Rings', '22']],
])('a bare number is dropped only where it counts the lines: %j', async (text, titles) => {
  expect((await read(text)).tracks.map(({ title }) => title)).toEqual(titles);
});

test('a link to a playlist is refused with what to do instead', async () => {
  await expect(read('https://music.example/playlist/1')).rejects.toThrow(/link.*CSV/);
});

test.each(['Songs', 'Song/Artist', 'Song & Artist'])(
  '"%s" above a numbered list is only a heading',
  async (heading) => {
    expect((await read(`${heading}\n1. At Last - Etta James`)).tracks).toMatchObject([{ title: 'At Last' }]);
  },
);
