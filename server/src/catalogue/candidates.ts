import { titleKey } from '@dancecard/domain/songIdentity';
import type { Queries } from '../platform/database';
import { KNOWN_SONG_COLUMNS, type KnownSong } from './knownSongs';
import { FILLERS, type SearchForms } from './searchText';
import { correctWords } from './spelling';
import { hasTitleKey } from './titles';

export interface Candidate extends KnownSong, SearchForms {}

const COLUMNS = `${KNOWN_SONG_COLUMNS}, title_forms as "titleForms", artist_forms as "artistForms"`;
const MAX_WORDS = 10;
const MAX_JOINED_LENGTH = 24;

// The subquery hides the words from the planner, which would scan the whole table for a long list of them.
const matching = (tsquery: string, limit: number): string =>
  `(select ${COLUMNS} from known_songs where words @@ (select ${tsquery}::tsquery) order by popularity desc limit ${limit})`;

const AS_TYPED = `${matching('$1', 50)}
  union (select ${COLUMNS} from known_songs
    where title_key >= $2 and title_key < $2 || chr(1114111) order by popularity desc limit 25)
  union (select song.* from unnest($3::text[]) as part, lateral (
      select ${COLUMNS} from known_songs where ${hasTitleKey('part')}
      order by words @@ $4::tsquery desc, popularity desc limit 25
    ) song order by length(part) desc limit 40)`;

const CORRECTED = `${matching('$1', 60)} union ${matching('$2', 100)}`;

const lexeme = (word: string): string => `'${word.replace(/['\\]/g, '$&$&')}'`;
const allOf = (terms: string[]): string => `(${terms.join(' & ')})`;
const anyOf = (terms: string[]): string => `(${terms.join(' | ')})`;

function neededWords(words: string[]): string[] {
  const needed = words.filter((word) => !FILLERS.has(word));
  return (needed.length > 0 ? needed : words).slice(0, MAX_WORDS);
}

/** The last word may be unfinished. A single letter starts too many words to be worth looking up. */
function typedTerms(words: string[]): string[] {
  const terms = words.map(lexeme);
  if (words.at(-1)!.length > 1) return terms.with(-1, `${terms.at(-1)}:*`);
  return terms.length > 1 ? terms.slice(0, -1) : terms;
}

function halvesOf(text: string): [string, string][] {
  const letters = Array.from(text);
  return letters.slice(1).map((_, index) => [letters.slice(0, index + 1).join(''), letters.slice(index + 1).join('')]);
}

/** Songs with every typed word, and those whose title starts or ends the query, wherever its spaces fall. */
export function findAsTyped(db: Queries, query: string, words: string[]): Promise<Candidate[]> {
  const key = titleKey(query);
  const parts = [key, key.replace(/^the/, ''), `the${key}`].flatMap((whole) => [whole, ...halvesOf(whole).flat()]);
  const needed = neededWords(words);
  const ends = allOf([needed[0]!, needed.at(-1)!].map((word) => `${lexeme(word)}:*`));
  return db.rows(AS_TYPED, [allOf(typedTerms(needed)), key, [...new Set(parts)], ends]);
}

/** Songs that match once words are respelled, split or joined, even if one word still doesn't. */
export async function findCorrected(db: Queries, typedWords: string[]): Promise<Candidate[]> {
  const words = neededWords(typedWords);
  const corrections = await correctWords(db, words);
  const terms = words.map((word, index) => {
    const isUnfinished = index === words.length - 1 && word.length > 2;
    const joins = [(words[index - 1] ?? '') + word, word + (words[index + 1] ?? '')];
    const isKnown = corrections[index]!.includes(word);
    const splits = isKnown || word.length > MAX_JOINED_LENGTH ? [] : halvesOf(word);
    return anyOf([
      ...[...new Set([word, ...corrections[index]!, ...joins])].map(lexeme),
      ...splits.map((halves) => allOf(halves.map(lexeme))),
      ...(isUnfinished ? [`${lexeme(word)}:*`] : []),
    ]);
  });
  const allButOne = terms.length > 1 ? anyOf(terms.map((_, index) => allOf(terms.toSpliced(index, 1)))) : null;
  return db.rows(CORRECTED, [allOf(terms), allButOne]);
}
