const NUMBERS = 'zero one two three four five six seven eight nine ten'.split(' ');

const USUAL_SPELLINGS = new Map(
  Object.entries({
    ...Object.fromEntries(NUMBERS.entries()),
    100: 'hundred',
    1000: 'thousand',
    alright: 'all right',
    boi: 'boy',
    boyz: 'boys',
    cause: 'because',
    cuz: 'because',
    dr: 'doctor',
    gimme: 'give me',
    gonna: 'going to',
    gotta: 'got to',
    lil: 'little',
    luv: 'love',
    mr: 'mister',
    nite: 'night',
    ok: 'okay',
    tha: 'the',
    thru: 'through',
    til: 'until',
    till: 'until',
    u: 'you',
    ur: 'your',
    wanna: 'want to',
    ya: 'you',
  }),
);

const UNUSUAL = new RegExp(`\\b(?:${[...USUAL_SPELLINGS.keys()].join('|')})\\b`, 'g');

/** One spelling for folded words that sound alike, since people type a title as they have heard it. */
export function inUsualSpelling(words: string): string {
  return words
    .replace(/\b(\d+)(?=[a-z])/g, '$1 ')
    .replace(UNUSUAL, (word) => USUAL_SPELLINGS.get(word)!)
    .replace(/([a-z]{2}in)g\b/g, '$1'); // Believin'
}
