import { foldText, leadArtistReadings, plainTitle, type SongName } from '@dancecard/domain/songIdentity';
import { baseTitle } from './titles';

const NUMBERS = 'zero one two three four five six seven eight nine ten'.split(' ');
const SPELLED_OUT = new Map([
  ...NUMBERS.map((word, number) => [String(number), word] as const),
  ['100', 'hundred'],
  ['1000', 'thousand'],
]);

/** Of a folded query. */
export const MAX_TYPED_LENGTH = 120;

/** Words that people add or leave out freely, so a song need not have them. */
export const FILLERS = new Set(['and', 'n', 'the', 'by', 'feat', 'ft', 'featuring']);

/** The one fold for index and query: words with single spaces between them. */
export function searchText(text: string): string {
  const folded = foldText(text.replace(/\b([a-z])\.(?=[a-z]\b)/gi, '$1')); // Y.M.C.A.
  if (!folded) return text.replace(/[\s|]/g, '');
  return folded
    .replace(/([a-z]{2}in)g\b/g, '$1') // Believin'
    .replace(/\b\d+\b/g, (number) => SPELLED_OUT.get(number) ?? number);
}

export function withoutSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** The ways a song's title and its artist may be typed, shortest first, with "|" between them. */
export interface SearchForms {
  titleForms: string;
  artistForms: string;
}

function joinForms(names: string[]): string {
  return [...new Set([...new Set(names)].map(searchText))].join('|');
}

export function searchForms({ title, artist }: SongName): SearchForms {
  return {
    titleForms: joinForms([baseTitle(title), plainTitle(title), title]),
    artistForms: joinForms(leadArtistReadings(artist)),
  };
}

/** Every word of a song. The lead artist's name also counts as one word, as in "acdc" and "beegees". */
export function wordsOfSong({ titleForms, artistForms }: SearchForms): string[] {
  const artists = artistForms.split('|');
  const words = `${titleForms.split('|').at(-1)} ${artists.at(-1)}`.split(' ');
  if (artists[0]!.includes(' ')) words.push(withoutSpaces(artists[0]!));
  return words.filter(({ length }) => length > 0 && length <= MAX_TYPED_LENGTH);
}
