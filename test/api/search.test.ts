import { IDEA_TAGS } from '@dancecard/domain/ideas';
import { twinsOf } from '@dancecard/domain/songIdentity';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fileServer } from '../support/fileServer';

const server = fileServer();
const search = (q) => server.dj.ok.get(`/songs/search?${new URLSearchParams({ q })}`);

test.each([
  ['dont stop believing', "Don't Stop Believin'", 'Journey'],
  ['ymca', 'Y.M.C.A.', 'Village People'],
  ['septmber earth wind', 'September', 'Earth, Wind & Fire'],
  ['earth wind and fire september', 'September', 'Earth, Wind & Fire'],
  ['queen dancing', 'Dancing Queen', 'ABBA'],
  ['dancing q', 'Dancing Queen', 'ABBA'],
  ['dancnig qeuen', 'Dancing Queen', 'ABBA'],
  ['at last by etta james', 'At Last', 'Etta James'],
  ['uptownfunk', 'Uptown Funk', 'Mark Ronson'],
  ['bruno mars uptown funk', 'Uptown Funk', 'Mark Ronson'],
  ['mr bright side', 'Mr. Brightside', 'The Killers'],
  ['shook me all night', 'You Shook Me All Night Long', 'AC/DC'],
  ['never going to give u up', 'Never Gonna Give You Up', 'Rick Astley'],
  ['dancijng queeb', 'Dancing Queen', 'ABBA'],
  ['sipwrstition', 'Superstition', 'Stevie Wonder'],
  ['walk the moon shut u', 'Shut Up and Dance', 'Walk the Moon'],
  ['leonard skinner sweet home alabama', 'Sweet Home Alabama', 'Lynyrd Skynyrd'],
  ['jackson five abc', 'ABC', 'The Jackson 5'],
  ['CRAZY IN LOVE BEYONCE\u0301', 'Crazy in Love', 'Beyoncé'],
])('"%s" finds %s first', async (query, title, artist) => {
  const [first] = await search(query);
  expect(twinsOf({ title, artist }, [first])).toEqual([first]);
});

test.each([
  ['beyonce', 'Beyoncé'],
  ['pink', 'P!nk'],
  ['acdc', 'AC/DC'],
  ['ac/dc', 'AC/DC'],
  ['beatles', 'The Beatles'],
  ['witney huston', 'Whitney Houston'],
])('"%s" alone lists songs by %s', async (query, artist) => {
  const credits = (await search(query)).slice(0, 5).map((song) => song.artist);
  expect(credits[0]).toContain(artist);
  expect(credits.filter((credit) => credit.includes(artist)).length).toBeGreaterThanOrEqual(3);
});

test.each(['', ' ', '%', "'", '\\', '|', '_', 'zzqxj vvkkw'])('"%s" finds nothing', async (query) => {
  expect(await search(query)).toEqual([]);
});

test('one letter finds titles that start with it', async () => {
  expect((await search('s'))[0].title).toMatch(/^(The )?S/);
});

test('any text gets a list without repeats', async () => {
  const piece = fc.oneof(
    fc.constantFrom('&:*', "'", '\\', '!', '(', ')', '|', '<->', ' ', ' - ', 'the', 'love', 'feat.'),
    fc.string({ unit: 'grapheme', maxLength: 3 }),
  );
  const listsOnce = fc.asyncProperty(fc.array(piece, { maxLength: 8 }), async (pieces) => {
    const songs = await search(pieces.join(''));
    expect(songs.filter((song) => twinsOf(song, songs).length > 1)).toEqual([]);
  });
  const examples = [[['&:*']], [['la '.repeat(66)]], [['㍿'.repeat(200)]], [['ﷺ'.repeat(200)]]];
  await fc.assert(listsOnce, { seed: 4, numRuns: 150, examples });
});

test('an overlong search is refused', async () => {
  const { status, body } = await server.dj.get(`/songs/search?q=${'a'.repeat(201)}`);
  expect([status, body.error.message]).toEqual([400, 'A search can be at most 200 characters']);
});

test("a result has the interface's five fields, and a cover that anyone may fetch and keep", async () => {
  const [song] = await search('september');
  expect(Object.keys(song)).toEqual(['id', 'title', 'artist', 'artworkUrl', 'durationMs']);
  const cover = await fetch(song.artworkUrl);
  expect(Object.fromEntries(cover.headers)).toMatchObject({
    'content-type': 'image/svg+xml',
    'cache-control': expect.stringContaining('immutable'),
    'cross-origin-resource-policy': 'cross-origin',
  });
  expect(await cover.text()).toMatch(/^<svg /);
  expect((await server.anonymous.get('/covers/length.svg')).status).toBe(404);
});

test('every tag has ideas, and an unknown one is refused', async () => {
  const titlesFor = async (tag) => (await server.dj.ok.get(`/songs/ideas?for=${tag}`)).map(({ title }) => title);
  for (const tag of IDEA_TAGS) expect((await titlesFor(tag)).length, tag).toBeGreaterThan(5);
  expect(await titlesFor('first-dance')).toContain('At Last');
  expect(await titlesFor('banned')).not.toContain('At Last');
  expect((await server.dj.get('/songs/ideas?for=polka')).status).toBe(400);
});
