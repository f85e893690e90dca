import { expect, test } from 'vitest';
import { isReworded, readLine, reviewImport, toggleLine, toImportLines } from './importReview';
import { twinsOf } from './songIdentity';

const SEPTEMBER = {
  id: 'c1',
  title: 'September',
  artist: 'Earth, Wind & Fire',
  artworkUrl: '/c1',
  durationMs: 215_000,
};
const track = (title, artist = '', match = null) => ({ title, artist, durationMs: null, match });
const numbered = (count, name = 'Song') => Array.from({ length: count }, (_, n) => track(`${name} ${n}`, 'The Band'));
const verdicts = (reviewed) => reviewed.map(({ verdict }) => verdict);
const added = (reviewed) => reviewed.filter(({ verdict }) => verdict === 'add').map(({ line }) => line.index);

test('names duplicates, repeats and conflicts, in both directions', () => {
  const songs = [
    { title: 'At Last', artist: 'Etta James', list: 'must' },
    { title: 'Macarena', artist: 'Los del Río', list: 'dnp' },
    { title: 'Halo', artist: 'Beyoncé', list: 'love' },
  ];
  const lines = toImportLines([
    track('at last', 'etta james'),
    track('Macarena', 'Los Del Rio'),
    track('Halo', 'Beyonce'),
    track('Earth Wind and Fire', 'Septmber', SEPTEMBER),
    track('September - Remastered 2011', 'Earth, Wind & Fire'),
  ]);
  expect(reviewImport(lines, 'must', songs).map(({ verdict, reason }) => [verdict, reason])).toEqual([
    ['duplicate', 'Already on Must-Play'],
    ['conflict', 'Already on Do Not Play'],
    ['add', undefined],
    ['add', undefined],
    ['duplicate', 'Repeated in this import'],
  ]);
  expect(verdicts(reviewImport(lines, 'dnp', songs))).toEqual([
    'conflict',
    'duplicate',
    'conflict',
    'add',
    'duplicate',
  ]);
});

test('takes two songs for the same exactly when the lists do', () => {
  const titles = ['Uptown Funk', 'uptown funk (feat. Bruno Mars)', 'Uptown', '!!!', '???', '夜に駆ける'];
  const artists = ['', 'Mark Ronson', 'Mark Ronson, Bruno Mars', 'Bruno Mars & Mark Ronson', 'Funk Mark Ronson'];
  const names = titles.flatMap((title) => artists.map((artist) => track(title, artist)));
  for (const one of names) {
    for (const other of names) {
      const [, second] = verdicts(reviewImport(toImportLines([one, other]), 'must', []));
      expect(second).toBe(twinsOf(one, [other]).length > 0 ? 'duplicate' : 'add');
    }
  }
});

test('fills the list in order, and keeps a freed place for the song that is ticked next', () => {
  const songs = numbered(98, 'Old').map((song) => ({ ...song, list: 'must' }));
  const review = (lines) => reviewImport(lines, 'must', songs);
  const full = review(toImportLines(numbered(5000)));
  expect(added(full)).toEqual([0, 1]);
  expect(verdicts(full).filter((verdict) => verdict === 'full')).toHaveLength(4998);

  const freed = review(toggleLine(full, 0));
  expect(added(freed)).toEqual([1]);
  expect(verdicts(freed)).not.toContain('full');

  const refilled = review(toggleLine(freed, 4321));
  expect(added(refilled)).toEqual([1, 4321]);
  expect(refilled[0].verdict).toBe('full');
});

test('an unticked song does not come back through its repeat', () => {
  const reviewed = reviewImport(toImportLines([track('Halo', 'Beyoncé'), track('HALO', 'Beyonce')]), 'love', []);
  expect(verdicts(reviewImport(toggleLine(reviewed, 0), 'love', []))).toEqual(['unticked', 'duplicate']);
});

test('a match that is turned down leaves the words as written, which can be swapped', () => {
  const [line, titleOnly] = toImportLines([track('Earth Band', 'September', SEPTEMBER), track('Our Song')]);
  expect(line.song).toEqual({ ...SEPTEMBER, id: undefined, catalogId: 'c1' });
  const custom = { catalogId: null, artworkUrl: null, durationMs: null };
  expect(readLine({ ...line, usesMatch: false }).song).toEqual({ ...custom, title: 'Earth Band', artist: 'September' });
  expect(readLine({ ...line, usesMatch: false, isSwapped: true }).song).toMatchObject({ title: 'September' });
  expect(readLine({ ...titleOnly, isSwapped: true }).song.title).toBe('Our Song');
});

test('a match counts as reworded only when its words differ', () => {
  const written = [track('earth wind and fire', 'september', SEPTEMBER), track('September', '', SEPTEMBER)];
  expect(toImportLines(written).map(isReworded)).toEqual([false, true]);
});
