import { expect, test } from 'vitest';
import { listForPickedSong, previewPlacement, songUses, summarizeList, wantedEntry, wantedSongs } from './songLists';

const atLast = (list) => ({ id: list, list, title: 'At Last', artist: 'Etta James' });
const many = (count, list, durationMs = 230_000) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${index}`,
    list,
    title: `Song ${index}`,
    artist: '',
    durationMs,
  }));

test.each([
  ['must', [], '0 of 100 songs'],
  ['must', [...many(24, 'must'), ...many(3, 'love')], '24 of 100 songs · 1 h 32 min'],
  ['love', [...many(2, 'love'), ...many(1, 'love', null)], '3 of 100 songs · over 8 min'],
  ['dnp', many(6, 'dnp'), '6 of 100 songs'],
])('summary %#', (list, songs, summary) => {
  expect(summarizeList(list, songs)).toBe(summary);
});

test('a ban displaces both wanted entries, a wish only the ban, and a moved entry never itself', () => {
  const typed = { title: 'at last!', artist: 'ETTA JAMES' };
  const wanted = [atLast('must'), atLast('love')];
  expect(previewPlacement(typed, 'dnp', wanted)).toEqual({ refusal: null, displaced: wanted });
  expect(previewPlacement(typed, 'love', [atLast('dnp')]).displaced).toEqual([atLast('dnp')]);
  expect(previewPlacement(typed, 'love', [atLast('must')])).toEqual({ refusal: null, displaced: [] });
  expect(previewPlacement(atLast('must'), 'dnp', wanted).displaced).toEqual([atLast('love')]);
});

test('a move is no way onto a full list, or onto the same list twice', () => {
  expect(previewPlacement(atLast('dnp'), 'must', many(100, 'must')).refusal.code).toBe('list_full');
  expect(previewPlacement(atLast('love'), 'must', [atLast('must')]).refusal.message).toBe('Already on Must-Play');
});

test('a picked song joins Must-Play until that is full', () => {
  expect([99, 100].map((count) => listForPickedSong(many(count, 'must')))).toEqual(['must', 'love']);
});

test('a song is used by its moments, then its dedications', () => {
  const timeline = [
    { songId: 'a', title: 'First Dance' },
    { songId: null, title: 'Toasts' },
  ];
  expect([...songUses({ timeline, dedications: [{ songId: 'a', toName: 'Nana' }] })]).toEqual([
    ['a', ['First Dance', 'For Nana']],
  ]);
});

test('a song on both wanted lists counts once, as its Must-Play entry, and a banned one not at all', () => {
  const both = [atLast('love'), atLast('must')];
  expect([wantedEntry(atLast('love'), both), wantedSongs(both)]).toEqual([atLast('must'), [atLast('must')]]);
  expect([wantedEntry(atLast('dnp'), [atLast('dnp')]), wantedSongs([atLast('dnp')])]).toEqual([undefined, []]);
});
