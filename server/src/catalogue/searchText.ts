import { foldText, leadArtistReadings, plainTitle } from '@dancecard/domain/songIdentity';
import { baseTitle } from './titles';
import { inUsualSpelling } from './usualSpelling';

/** Of a folded query. */
const MAX_TYPED_LENGTH = 120;

/** Words that people add or leave out freely, so a song need not have them. */
export const FILLERS = new Set(['and', 'n', 'the', 'by', 'feat', 'ft', 'featuring']);

function asSpelt(text: string): string {
  const withInitialsJoined = text.replace(/\b([a-z])\.+(?=[a-z]\b)/gi, '$1');
  return foldText(withInitialsJoined) || text.replace(/[\s|]/g, '');
}

/** The one fold for index and query: words with single spaces between them. */
export function searchText(text: string): string {
  return inUsualSpelling(asSpelt(text));
}

/** A short last word keeps its spelling: the "u" of "shut u" is more likely unfinished than "you". */
export function wordsOfQuery(query: string): string[] {
  const text = asSpelt(query).slice(0, MAX_TYPED_LENGTH);
  const unfinished = /(?:^| )[a-z]{1,3}$/.exec(text)?.index ?? text.length;
  return (inUsualSpelling(text.slice(0, unfinished)) + text.slice(unfinished)).split(' ').filter(Boolean);
}

export function withoutSpaces(text: string): string {
  return text.replaceAll(' ', '');
}

/** The ways a song's title and its artist may be typed, shortest first, with "|" between them. */
export interface SearchForms {
  titleForms: string;
  artistForms: string;
}

/** The song's own spelling stays too, since a misspelt or unfinished word isn't respelt in the query. */
function joinForms(names: string[]): string {
  const forms = [...new Set(names)].map(asSpelt).flatMap((form) => [inUsualSpelling(form), form]);
  return [...new Set(forms)].join('|');
}

export function formsOfTitle(title: string): string {
  return joinForms([baseTitle(title), plainTitle(title), title]);
}

export function formsOfArtist(artist: string): string {
  return joinForms(leadArtistReadings(artist));
}

/** Every word of a song. The lead artist's name also counts as one word, as in "acdc" and "beegees". */
export function wordsOfSong({ titleForms, artistForms }: SearchForms): string[] {
  const words = `${titleForms} ${artistForms} ${withoutSpaces(artistForms.split('|', 1)[0]!)}`.split(/[ |]/);
  return [...new Set(words)].filter(({ length }) => length > 0 && length <= MAX_TYPED_LENGTH);
}
