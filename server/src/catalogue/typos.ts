import { distance } from 'fastest-levenshtein';

const MAX_SWAP_DISTANCE = 4;

/** How many letters of the longer text the other lacks, in whatever order. */
function unsharedLetters(one: string, other: string): number {
  const left = one.split('');
  for (const letter of other.split('')) {
    const index = left.indexOf(letter);
    if (index >= 0) left.splice(index, 1);
  }
  return left.length + Math.max(0, other.length - one.length);
}

/** Edit distance, except that two swapped letters are one slip and not two. */
export function countTypos(typed: string, meant: string): number {
  const edits = distance(typed, meant);
  if (edits < 2 || edits > MAX_SWAP_DISTANCE) return edits;
  return Math.ceil((edits + unsharedLetters(typed, meant)) / 2);
}

/** How many typos a text can hold and still be recognised. */
export function typosAllowed({ length }: string): number {
  return length < 3 ? 0 : length < 5 ? 1 : 2 + Math.floor(length / 12);
}
