import { distance } from 'fastest-levenshtein';

const MAX_EDITS_WITH_SWAPS = 4;

/** Edit distance, except that two swapped letters are one slip and not two. */
export function countTypos(typed: string, meant: string): number {
  const edits = distance(typed, meant);
  if (edits < 2 || edits > MAX_EDITS_WITH_SWAPS) return edits;
  let fewest = edits;
  for (let at = 1; at < typed.length; at++) {
    const pair = typed[at]! + typed[at - 1]!;
    if (!meant.includes(pair)) continue;
    const swapped = typed.slice(0, at - 1) + pair + typed.slice(at + 1);
    if (distance(swapped, meant) < edits) fewest = Math.min(fewest, 1 + countTypos(swapped, meant));
  }
  return fewest;
}

/** How many typos a text can hold and still be recognised. */
export function typosAllowed({ length }: string): number {
  return length < 3 ? 0 : length < 5 ? 1 : 2 + Math.floor(length / 12);
}
