/** Unicode lists each letter's shapes in a row: alone, final and, if it joins the next letter, initial and medial. */
const SHAPES = new Map<string, string[]>();
for (let code = 0xfe80; code <= 0xfef4; code++) {
  const shape = String.fromCharCode(code);
  const letter = shape.normalize('NFKC');
  SHAPES.set(letter, [...(SHAPES.get(letter) ?? []), shape]);
}

const VOWEL_MARKS = /[\u064b-\u0652]/g;

/** The fallback font has Arabic's joined shapes, but no table that picks them. */
export function joinArabic(text: string): string {
  const letters = Array.from(text.replace(VOWEL_MARKS, ''), (letter) => SHAPES.get(letter) ?? [letter]);
  const joinsNext = (index: number): boolean => letters[index]?.length === 4 && (letters[index + 1]?.length ?? 0) > 1;
  return letters.map((shapes, index) => shapes[Number(joinsNext(index - 1)) + 2 * Number(joinsNext(index))]).join('');
}
