import { remembering } from './remembering';

export interface SongName {
  title: string;
  artist: string;
}

const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const MAX_KEY_LENGTH = 200;
const MAX_REMEMBERED_TITLES = 10_000;

function withoutAccents(text: string): string {
  return text
    .replace(/[’‘´ʼʻ]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\ufe00-\ufe0f]/g, '')
    .normalize('NFC')
    .replace(/[łøđðıßæœþς]/g, (letter) => PLAIN_LETTERS[letter]!);
}

/** Lower-case words without accents or punctuation. Letters of every script survive. */
export function foldText(text: string): string {
  if (!/[^a-z0-9 ]| {2}/i.test(text)) return text.toLowerCase().trim();
  const isAscii = !/[^ -~]/.test(text);
  return (isAscii ? text.toLowerCase() : withoutAccents(text))
    .replace(/&|'n'| \+ /g, ' and ')
    .replace(/['`]/g, '')
    .replace(/\b([a-z])!(?=[a-z]{2})/g, '$1i') // P!nk
    .replace(/\$(?=[a-z])/g, 's') // Ke$ha
    .replace(isAscii ? /[^a-z0-9]+/g : /[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

function keyOf(text: string): string {
  const words = foldText(text).replace(/^the | (?:and|n)(?= )/g, '');
  // A name of punctuation alone, such as "!!!", is its own key.
  const key = (words || text.normalize('NFKC')).replace(/\s|\ufe0f/g, '').replace(/(..in)g/g, '$1'); // Believin'
  return key.length > MAX_KEY_LENGTH ? Array.from(key).slice(0, MAX_KEY_LENGTH).join('') : key;
}

const BRACKETED_GUEST = /[([](?:feat|ft|featuring|with(?! (?:you|your|me|my|myself|us)\b))[. ][^()[\]]*[)\]]/gi;
const TRAILING_GUEST = /\s(?:feat[. ]|ft[. ]|featuring ).*?(?=[([]|\s[-–—]\s|$)/gi;
const LAST_SUFFIX = /(?:\([^()]*\)|\[[^[\]]*\]|\s[-–—]\s(?:(?!\s[-–—]\s).)*)$/;
const EDITION_WORDS =
  '\\d{4}|\\d+th|(?:7|12|45)(?= )|inch|re ?master(?:ed)?|re ?recorded|remasterizado|digital(?:ly)?|single|album|lp|' +
  'radio|original|mono|stereo|explicit|clean|dirty|deluxe|anniversary|bonus|track|taylors|edition|version|edit|mix';
const EDITION = new RegExp(`^(?:(?:${EDITION_WORDS})(?: |$))+$|^from `);

/** The title without guest credits and without suffixes that only name an edition, such as "- Remastered 2011". */
export function plainTitle(title: string): string {
  if (!/[([\-–—]|\sf(?:ea)?t/i.test(title)) return title.trim();
  let plain = title.replace(BRACKETED_GUEST, ' ').replace(TRAILING_GUEST, ' ').trim() || title;
  for (let suffix = LAST_SUFFIX.exec(plain); suffix?.index; suffix = LAST_SUFFIX.exec(plain)) {
    if (!EDITION.test(foldText(suffix[0]))) break;
    plain = plain.slice(0, suffix.index).trim();
  }
  return plain;
}

export function titleKey(title: string): string {
  return keyOf(plainTitle(title));
}

const BEFORE_NEXT_ACT = /(?=[,;&+/([×]|\s(?:and|with|x|y|vs|feat|ft|featuring)[.\s])/i;
const MAX_READINGS = 6;

/**
 * Every reading of who leads a credit, shortest first. A comma or "&" may join two acts ("Mark Ronson, Bruno Mars") or
 * belong to one name ("Earth, Wind & Fire"), and the text doesn't say which.
 */
export function leadArtistReadings(artist: string): string[] {
  const parts = artist.trim().split(BEFORE_NEXT_ACT);
  const shorter = parts.slice(1, MAX_READINGS).map((_, index) => parts.slice(0, index + 1).join(''));
  return [...shorter, artist];
}

export function leadArtistKeys(artist: string): string[] {
  return leadArtistReadings(artist).map(keyOf);
}

function sameLeadArtist(one: string, other: string): boolean {
  const readings = leadArtistKeys(one);
  return leadArtistKeys(other).some((reading) => readings.includes(reading));
}

// Reviewing a playlist compares each of its tracks with the same few hundred songs.
const rememberedTitleKey = remembering(MAX_REMEMBERED_TITLES, titleKey);

/** Those of `songs` that are the same song as `song`. */
export function twinsOf<Song extends SongName>(song: SongName, songs: readonly Song[]): Song[] {
  const key = rememberedTitleKey(song.title);
  return songs.filter((other) => rememberedTitleKey(other.title) === key && sameLeadArtist(song.artist, other.artist));
}
