import type { SongList } from './music';
import { foldText } from './songIdentity';

/** The catalogue's tags, each with the heading shown above its songs in an empty search sheet. */
export const IDEA_HEADINGS = {
  ceremony: 'For the ceremony',
  cocktail: 'For cocktail hour',
  dinner: 'For dinner',
  entrance: 'Big entrances',
  'first-dance': 'Popular first dances',
  'parent-dance': 'Dances with a parent',
  cake: 'For cutting the cake',
  toast: 'For raising a glass',
  bouquet: 'For the bouquet toss',
  'last-dance': 'To end the night',
  party: 'Floor fillers',
  slow: 'Slow dances',
  singalong: 'Everyone sings along',
  'line-dance': 'Line dances',
  birthday: 'For a birthday',
  dedication: 'Often dedicated',
  banned: 'Commonly banned',
} as const;

export type IdeaTag = keyof typeof IDEA_HEADINGS;
export const IDEA_TAGS = Object.keys(IDEA_HEADINGS) as IdeaTag[];

export const LIST_IDEA_TAGS: Record<SongList | 'dedications', IdeaTag> = {
  must: 'party',
  love: 'singalong',
  dnp: 'banned',
  dedications: 'dedication',
};

// The first match wins, so "Birthday cake" is a birthday and "Father's toast" a toast.
const MOMENT_WORDS: [IdeaTag, RegExp][] = [
  ['birthday', /\b(birthday|candles?)\b/],
  ['toast', /\b(toasts?|speech(es)?|champagne|awards?)\b/],
  ['ceremony', /\b(ceremony|(pro|re)cessional|prelude|vows?|aisle|seating)\b/],
  ['entrance', /\b(entrances?|entry|intros?|introductions?)\b/],
  ['parent-dance', /\b(father|mother|dad|daddy|mom|mum|parent|daughter|son)s?\b/],
  ['first-dance', /\b(first|1st) (dance|song)\b/],
  ['last-dance', /\b(last|final|finale|closing|send ?off|exit|farewell)\b/],
  ['cake', /\b(cake|dessert)\b/],
  ['bouquet', /\b(bouquet|garter)\b/],
  ['cocktail', /\b(cocktails?|drinks|arrivals?|arrive|welcome|networking)\b/],
  ['dinner', /\b(dinner|lunch|brunch|buffet|meal|supper)\b/],
  ['line-dance', /\b(line|group) danc/],
  ['slow', /\b(slow|anniversary|waltz)\b/],
  ['singalong', /\b(sing ?along|karaoke)\b/],
  ['dedication', /\b(dedications?|tribute)\b/],
];

export function momentIdeaTag(title: string): IdeaTag {
  const words = foldText(title);
  return MOMENT_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'party';
}
