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
};
const MAX_KEY_LENGTH = 200;

/** Lower-case words without accents or punctuation. Letters of every script survive. */
export function foldText(text: string): string {
  return text
    .replace(/['’‘`´ʼ]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\ufe00-\ufe0f]/g, '')
    .normalize('NFC')
    .replace(/[łøđðıßæœþ]/g, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/([a-z])!(?=[a-z])/g, '$1i')
    .replace(/\$(?=[a-z])/g, 's')
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

function keyOf(text: string): string {
  const folded = foldText(text).replace(/^the /, '').replace(/ and /g, ' ');
  // A name of punctuation alone, such as "!!!", is its own key.
  return Array.from((folded || text).replace(/\s/g, ''))
    .slice(0, MAX_KEY_LENGTH)
    .join('');
}

const GUEST_CREDIT = /[([](?:feat|ft|featuring|with)[. ][^)\]]*[)\]]|\s(?:feat\.?|ft\.?|featuring)\s[^([]*/gi;
const EDITION =
  /^(?:\d{4}|\d+th|remaster(?:ed)?|digital(?:ly)?|single|album|lp|radio|original|mono|stereo|explicit|clean|dirty|deluxe|anniversary|bonus|track|edition|version|edit|mix| )+$|^from /;
const LAST_SUFFIX = /(?:\(([^()]*)\)|\[([^[\]]*)\]|\s[-–—]\s((?:(?!\s[-–—]\s).)*))$/;

/** The title without guest credits and without suffixes that only name an edition, such as "- Remastered 2011". */
export function plainTitle(title: string): string {
  let plain = title.replace(GUEST_CREDIT, ' ').trim() || title;
  for (let suffix = LAST_SUFFIX.exec(plain); suffix?.index; suffix = LAST_SUFFIX.exec(plain)) {
    if (!EDITION.test(foldText(suffix[0]))) break;
    plain = plain.slice(0, suffix.index).trim();
  }
  return plain;
}

export function titleKey(title: string): string {
  return keyOf(plainTitle(title));
}

/**
 * Every reading of who leads a credit, shortest first. A comma or "&" may join two acts ("Mark Ronson, Bruno Mars") or
 * belong to one name ("Earth, Wind & Fire"), and the text doesn't say which.
 */
export function leadArtistKeys(artist: string): string[] {
  const names = artist
    .replace(GUEST_CREDIT, ' ')
    .split(/[,;&]|\s(?:and|with|x|vs\.?|\+|\/)\s/i)
    .map((name) => keyOf(name.trim()))
    .filter(Boolean);
  return names.length === 0 ? [keyOf(artist)] : names.map((_, index) => names.slice(0, index + 1).join(''));
}

export function sameLeadArtist(one: string, other: string): boolean {
  const readings = leadArtistKeys(one);
  return leadArtistKeys(other).some((reading) => readings.includes(reading));
}

/** Those of `songs` that are the same song as `song`. */
export function twinsOf<Song extends SongName>(song: SongName, songs: readonly Song[]): Song[] {
  const key = titleKey(song.title);
  return songs.filter((other) => titleKey(other.title) === key && sameLeadArtist(song.artist, other.artist));
}
