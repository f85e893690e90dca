import { leadArtistReadings, plainTitle, type SongName } from '@dancecard/domain/songIdentity';
import type { KnownSong } from '../catalogue/knownSongs';
import { searchSongs } from '../catalogue/search';
import { FILLERS, searchText, withoutSpaces } from '../catalogue/searchText';
import { baseTitle, namesOtherRecording } from '../catalogue/titles';
import { countTypos } from '../catalogue/typos';
import type { Queries } from '../platform/database';

const MIN_LENGTH_FOR_A_TYPO = 7;
const MAX_WORDS = 12;

const numbersIn = (text: string): string =>
  String(text.match(/\d+|\b(?:[ivx]+|one|two|three|four|five|six|seven|eight|nine|ten)\b/g));
const withoutArticle = (name: string): string => searchText(name).replace(/^the /, '');

/** One slip in a long name is a typo, unless it makes "Part II" of "Part I". */
function spells(typed: string, name: string): boolean {
  const [one, other] = [withoutArticle(typed), withoutArticle(name)];
  const typos = countTypos(withoutSpaces(one), withoutSpaces(other));
  return typos === 0 || (typos === 1 && other.length >= MIN_LENGTH_FOR_A_TYPO && numbersIn(one) === numbersIn(other));
}

/** Whether a credit names this artist anywhere, be it as a guest or by a part of their name, like "Sinatra". */
export function mentions(credit: string, artist: string): boolean {
  const name = withoutArticle(leadArtistReadings(artist)[0]!);
  return name.length > 2 && !FILLERS.has(name) && ` ${searchText(credit)} `.includes(` ${name} `);
}

function describes({ title, artist }: SongName, song: KnownSong): boolean {
  const titles = [plainTitle(song.title), ...(namesOtherRecording(song.title) ? [] : [baseTitle(song.title)])];
  if (!titles.some((known) => spells(plainTitle(title), known))) return false;
  return mentions(song.artist, artist) || leadArtistReadings(song.artist).some((lead) => spells(artist, lead));
}

/** "dancing queen abba" may change from title to artist, or the reverse, at any space. */
function splitsOf({ title: line }: SongName): SongName[] {
  const words = line.split(' ');
  if (words.length > MAX_WORDS) return [];
  return words.slice(1).flatMap((_, index) => {
    const [left, right] = [words.slice(0, index + 1).join(' '), words.slice(index + 1).join(' ')];
    return [
      { title: left, artist: right },
      { title: right, artist: left },
    ];
  });
}

/** The only song whose title and artist a hand-typed line gives, allowing for a slip or a shortened name. */
export async function matchTypedLine(db: Queries, readings: SongName[]): Promise<KnownSong | undefined> {
  const names = readings.flatMap((reading) => (reading.artist ? reading : splitsOf(reading)));
  if (names.length === 0) return undefined;
  const found = await searchSongs(db, `${readings[0]!.title} ${readings[0]!.artist}`);
  const described = found.filter((song) => names.some((name) => describes(name, song)));
  return described.length === 1 ? described[0] : undefined;
}
