import type { Candidate } from './candidates';
import { FILLERS, withoutSpaces, wordsOfSong } from './searchText';
import { countTypos, typosAllowed } from './typos';

/** What each departure from a song's name costs, where a typo costs 1. */
const COST = {
  shortenedTitle: 0.04,
  artistAlone: 0.15,
  unfinished: 0.3,
  leftToType: 0.19,
  looseWords: 0.5,
  titleLeftOut: 0.45,
  strayWord: 2,
  wrongArtist: 2.9,
  obscurity: 1.2,
};
const DISTINCTIVE_TITLE_LENGTH = 10;

export interface Ranked {
  song: Candidate;
  /** Below 1 when nothing is misspelt. */
  cost: number;
}

function phraseCost(typed: string, phrase: string): number {
  const extra = phrase.length - typed.length;
  const whole = Math.abs(extra) > typosAllowed(typed) ? Infinity : countTypos(typed, phrase);
  if (extra <= 0) return whole;
  const typos = countTypos(typed, phrase.slice(0, typed.length));
  return Math.min(whole, typos + COST.unfinished * (1 + typos) + (COST.leftToType * extra) / phrase.length);
}

/** Reads the query, spaces aside, as the title, the artist, or one after the other. */
function costAsPhrase(typed: string, song: Candidate): number {
  const titles = withoutSpaces(song.titleForms).split('|');
  const artists = song.artistForms
    .split('|')
    .flatMap((artist) => (artist.startsWith('the ') ? [artist, artist.slice(4)] : artist))
    .map(withoutSpaces);
  const links = typed.includes('by') ? ['', 'by'] : [''];
  let best = Math.min(...artists.map((artist) => phraseCost(typed, artist))) + COST.artistAlone;
  for (const title of titles) {
    const isNamed = title.length >= DISTINCTIVE_TITLE_LENGTH && (typed.startsWith(title) || typed.endsWith(title));
    let cost = Math.min(phraseCost(typed, title), isNamed ? COST.wrongArtist : Infinity);
    for (const artist of artists) {
      if (typed.length > artist.length) cost = Math.min(cost, phraseCost(typed, artist + title));
      for (const link of links) cost = Math.min(cost, phraseCost(typed, title + link + artist));
    }
    best = Math.min(best, cost + (title.length < titles.at(-1)!.length - 1 ? COST.shortenedTitle : 0));
  }
  return best;
}

function wordCost(typed: string, word: string, isLast: boolean): number {
  if (typed === word) return 0;
  if (word.startsWith(typed) && (isLast || typed.length > 2)) return isLast ? COST.unfinished / 2 : 1;
  if (Math.abs(typed.length - word.length) > typosAllowed(typed)) return Infinity;
  const typos = countTypos(typed, word);
  return typos > typosAllowed(typed) ? Infinity : typos;
}

/** Reads the query as some of the song's words, in any order. */
function costAsWords(typedWords: string[], song: Candidate): number {
  const unused = wordsOfSong(song);
  let total = COST.looseWords;
  typedWords.forEach((typed, index) => {
    const costs = unused.map((word) => wordCost(typed, word, index === typedWords.length - 1));
    const cost = Math.min(...costs);
    if (cost > 0 && FILLERS.has(typed) && typedWords.length > 1) return;
    if (cost < Infinity) unused.splice(costs.indexOf(cost), 1);
    total += cost < Infinity ? cost : Math.max(COST.strayWord, typed.length / 2);
  });
  const title = song.titleForms.split('|')[0]!.split(' ');
  return total + (COST.titleLeftOut * title.filter((word) => unused.includes(word)).length) / title.length;
}

/** The candidates that the query could mean, likeliest first. */
export function rank(words: string[], candidates: Candidate[]): Ranked[] {
  const typed = words.join('');
  const distinctWords = [...new Set(words)];
  const score = ({ song, cost }: Ranked): number => cost + COST.obscurity * (1 - song.popularity / 100);
  return candidates
    .map((song) => {
      const asPhrase = costAsPhrase(typed, song);
      return {
        song,
        cost: asPhrase <= COST.looseWords ? asPhrase : Math.min(asPhrase, costAsWords(distinctWords, song)),
      };
    })
    .filter(({ cost }) => cost < typosAllowed(typed) + 1)
    .sort((a, b) => score(a) - score(b) || (a.song.id < b.song.id ? -1 : 1));
}
