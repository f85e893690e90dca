import type { SongList } from './music';
import { foldText, plainTitle, twinsOf, type SongName } from './songIdentity';

const ANSWER_ORDER: SongList[] = ['dnp', 'must', 'love'];
const JOINING_WORD = /^(?:the|a|and|n|by|from|feat|ft)$/;
const ASKING_WORD = /^(?:can|could|you|play|please|some|something|any|anything|all|no|nothing|that|songs?|music)$/;

const wordsOf = (text: string): string[] => (foldText(text) || text).split(/\s+/).filter(Boolean);

/** Leaves them in where they are all there is, as in "Something". */
function without(filler: RegExp, words: string[]): string[] {
  const rest = words.filter((word) => !filler.test(word));
  return rest.length > 0 ? rest : words;
}

/** A slip is a wrong, missing or extra letter, or two letters swapped. */
function beginsLike(text: string, typed: string, slips: number): boolean {
  if (text.startsWith(typed)) return true;
  if (slips === 0) return false;
  let same = 0;
  while (text[same] === typed[same]) same++;
  const [meant, wrong] = [text.slice(same), typed.slice(same)];
  const letter = meant.charAt(0);
  const repairs = [
    letter + wrong.slice(1),
    letter + wrong,
    wrong.slice(1),
    wrong.charAt(1) + wrong[0] + wrong.slice(2),
  ];
  return repairs.some((repaired) => beginsLike(meant, repaired, slips - 1));
}

type Comparison = (text: string, typed: string) => boolean;

const exactly: Comparison = (text, typed) => text.startsWith(typed);

// With its first letter changed, a short word is simply another word.
const roughly: Comparison = (text, typed) =>
  (typed.length > 5 || text[0] === typed[0]) && beginsLike(text, typed, Math.min(2, Math.floor(typed.length / 4)));

/** Whether each typed word begins one of `words`. Spaces may be left out or added: "ymca", "up town funk". */
function holds(words: string[], typed: string[], compare: Comparison): boolean {
  const tails = words.map((_, index) => words.slice(index).join(''));
  const begins = (word: string): boolean => tails.some((tail) => compare(tail, word));
  return typed.every(begins) || tails.some((tail) => tail.startsWith(typed.join('')));
}

/** The event's songs that a guest's request may mean: banned ones first, then must-plays, then loved ones. */
export function matchRequest<Song extends SongName & { list: SongList }>(request: string, songs: Song[]): Song[] {
  const typed = without(JOINING_WORD, wordsOf(request));
  if (typed.length === 0) return [];
  const gist = without(ASKING_WORD, typed);
  const nameOf = ({ title, artist }: Song): string[] => [...wordsOf(title), ...wordsOf(artist)];
  const gistOfTitle = ({ title }: Song): string[] =>
    without(ASKING_WORD, without(JOINING_WORD, wordsOf(plainTitle(title))));
  // The request says more than the entry: another artist's cover, or a song under "Anything by Nickelback".
  const isMentioned = (song: Song): boolean =>
    gistOfTitle(song).every((word) => typed.some((other) => roughly(word, other) && roughly(other, word)));
  const bansEveryVersion = (song: Song): boolean => song.list === 'dnp' && song.artist === '' && isMentioned(song);

  // The strictest reading that finds anything decides, so a lookalike raises no false alarm.
  const readings: ((song: Song) => boolean)[] = [
    (song) => holds(nameOf(song), typed, exactly),
    (song) => holds(nameOf(song), gist, exactly),
    (song) => holds(nameOf(song), gist, roughly),
    isMentioned,
  ];
  const reading = readings.find((matches) => songs.some(matches));
  const found = songs.filter((song) => reading?.(song) || bansEveryVersion(song));
  return ANSWER_ORDER.flatMap((list) => found.filter((song) => song.list === list)).filter(
    (song, _, ordered) => twinsOf(song, ordered)[0] === song,
  );
}
