import fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldText, titleKey, twinsOf } from './songIdentity';

const isSame = (one, other) => twinsOf(one, [other]).length === 1;
const bothWays = (one, other) => [isSame(one, other), isSame(other, one)];
const titled = (title) => ({ title, artist: 'Someone' });
const by = (artist) => ({ title: 'Something', artist });

test('a custom song typed on a phone is the song that was banned', () => {
  const banned = { title: "Don't Stop Believin'", artist: 'Journey' };
  const cover = { ...banned, artist: 'Glee Cast' };
  expect(twinsOf({ title: 'don’t stop believin’', artist: 'journey' }, [cover, banned])).toEqual([banned]);
});

test.each([
  ['Déjà Vu', 'DEJA VU'],
  ['Déjà Vu', 'De\u0301ja\u0300 Vu'],
  ['Płuca', 'pluca'],
  ['Y.M.C.A.', 'ymca'],
  ['Gimme! Gimme! Gimme!', 'gimme!gimme!gimme!'],
  ["Stayin' Alive", 'Staying Alive'],
  ['Dancing Queen', 'DancingQueen'],
  ['Love & Marriage', 'Love and Marriage'],
  ["Rock'n'Roll Star", 'Rock & Roll Star'],
  ['The Twist', 'Twist'],
  ['Umbrella (feat. JAY-Z)', 'Umbrella'],
  ['Umbrella ft.Jay-Z', 'Umbrella [Featuring Jay Z]'],
  ['Stay (with Justin Bieber)', 'Stay'],
  ['Stuck in the Middle (With You)', 'Stuck in the Middle with You'],
  ['Bohemian Rhapsody - Remastered 2011', 'Bohemian Rhapsody'],
  ['Heroes - Single Version; 2014 Remaster', '"Heroes"'],
  ['Get Lucky (feat. Pharrell Williams) - Radio Edit', 'Get Lucky [Clean]'],
  ['Le Freak - 7" Version', 'Le Freak'],
  ['Happy - From "Despicable Me 2"', 'Happy'],
  ["Love Story (Taylor's Version)", 'Love Story'],
  ['봄날', '봄날'.normalize('NFD')],
  ['ｱｲﾄﾞﾙ', 'アイドル'],
  ['КУКУШКА', 'Кукушка'],
  ['…', '...'],
  ['❤️', '❤'],
])('the titles %s and %s are one song', (one, other) => {
  expect(bothWays(titled(one), titled(other))).toEqual([true, true]);
});

test.each([
  ['봄날', '불타오르네'],
  ['夜に駆ける', 'アイドル'],
  ['カラス', 'ガラス'],
  ['दिल', 'दाल'],
  ['?', '!!!'],
  ['+', '÷'],
  ['🔥', '💃'],
  ['1999', '1979'],
  ['(Remastered)', '(Clean)'],
  ['Sing', 'Sin'],
  ['Theme', 'Me'],
  ['Shout (Part 1)', 'Shout (Part 2)'],
  ['Layla', 'Layla (Acoustic)'],
  ['Levels', 'Levels feat. Etta James - Skrillex Remix'],
  ['Dancing', 'Dancing with Myself'],
])('the titles %s and %s are two songs', (one, other) => {
  expect(bothWays(titled(one), titled(other))).toEqual([false, false]);
});

test.each([
  ['Beyoncé feat. JAY-Z', 'beyonce'],
  ['Mark Ronson ft. Bruno Mars', 'Mark Ronson, Bruno Mars'],
  ['Mark Ronson;Bruno Mars', 'Mark Ronson/Bruno Mars'],
  ['The Beatles', 'Beatles, The'],
  ['Earth, Wind & Fire', 'earth wind and fire'],
  ['Kool & the Gang', 'Kool and The Gang'],
  ['Dan + Shay', 'Dan & Shay'],
  ["Guns N' Roses", 'Guns and Roses'],
  ['Tyler, The Creator', 'Tyler the Creator'],
  ['Lil Nas X', 'Lil Nas X feat. Billy Ray Cyrus'],
  ['AC/DC', 'acdc'],
  ['P!nk', 'Pink'],
  ['Ke$ha', 'Kesha'],
  ['', ' '],
])('the credits "%s" and "%s" have one lead artist', (one, other) => {
  expect(bothWays(by(one), by(other))).toEqual([true, true]);
});

test.each([
  ['Queen', 'Queen Latifah'],
  ['Rihanna feat. Drake', 'Future feat. Drake'],
  ['The Who', 'The The'],
  ['!!!', '???'],
  ['아이유', '방탄소년단'],
  ['Adele', ''],
])('the credits "%s" and "%s" have different lead artists', (one, other) => {
  expect(bothWays(by(one), by(other))).toEqual([false, false]);
});

test('folding keeps words apart', () => {
  expect(foldText('  Señorita’s Cha-Cha & 강남스타일! ')).toBe('senoritas cha cha and 강남스타일');
});

test('any title has a key that is not empty, fits an index, and ignores how accents are encoded', () => {
  const titles = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 200 }).filter((title) => title.trim() !== '');
  const hasSoundKey = fc.property(titles, (title) => {
    expect(Array.from(titleKey(title)).length).toSatisfy((length) => length > 0 && length <= 200);
    expect(titleKey(title.normalize('NFD'))).toBe(titleKey(title.normalize('NFC')));
  });
  fc.assert(hasSoundKey, { seed: 4, numRuns: 500, examples: [['ﷺ'.repeat(200)], ['¨'], ['(feat. X)']] });
});
