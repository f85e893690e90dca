import type { Queries } from '../platform/database';
import { countTypos, typosAllowed } from './typos';

const START_LENGTH = 7;
const END_LENGTH = 4;
const CORRECTIONS_PER_WORD = 8;

const startOf = (word: string, length: number): string => Array.from(word).slice(0, length).join('');

function lessOneLetter(text: string): string[] {
  const letters = Array.from(text);
  return letters.length < 3 ? [] : letters.map((_, index) => letters.toSpliced(index, 1).join(''));
}

/**
 * A word's start, whole and with each letter left out in turn: two words a typo apart share one of these. Its end is a
 * key too, for when the start holds two typos.
 */
export function typoKeys(word: string): string[] {
  const start = startOf(word, START_LENGTH);
  const end = word.length > END_LENGTH + 1 ? [`-${Array.from(word).slice(-END_LENGTH).join('')}`] : [];
  return [...new Set([start, ...lessOneLetter(start), ...end])];
}

function lookupKeys(word: string): string[] {
  const lessTwoLetters =
    typosAllowed(word) < 2 ? [] : lessOneLetter(startOf(word, START_LENGTH + 1)).flatMap(lessOneLetter);
  return [...new Set([...typoKeys(word), ...lessTwoLetters])];
}

/** `known` comes most popular first, which settles ties. */
function closestWords(typed: string, known: string[]): string[] {
  return known
    .map((word) => ({
      word,
      typos: Math.min(countTypos(typed, word), countTypos(typed, word.slice(0, typed.length)) + 1),
    }))
    .filter(({ typos }) => typos <= typosAllowed(typed))
    .sort((a, b) => a.typos - b.typos)
    .slice(0, CORRECTIONS_PER_WORD)
    .map(({ word }) => word);
}

/** For each typed word, the words of known songs that may have been meant. */
export async function correctWords(db: Queries, words: string[]): Promise<string[][]> {
  const rows = await db.rows<{ known: string | null }>(
    `select (select string_agg(word, ' ' order by popularity desc, word)
       from known_words where typo_keys && string_to_array(keys, ' ')) as known
     from unnest($1::text[]) with ordinality typed (keys, position) order by position`,
    [words.map((word) => lookupKeys(word).join(' '))],
  );
  return rows.map(({ known }, index) => closestWords(words[index]!, [...new Set(known?.split(' '))]));
}
