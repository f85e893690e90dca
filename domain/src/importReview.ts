import type { PreviewTrack } from './library';
import { checkSongPlacement, type Song, type SongList } from './music';
import { foldText, leadArtistKeys, titleKey, type SongName } from './songIdentity';

type ImportedSong = Pick<Song, 'title' | 'artist' | 'durationMs' | 'catalogId' | 'artworkUrl'>;

/** How the user wants a track read. Swapping title and artist applies to it as a custom song. */
export interface Reading {
  usesMatch: boolean;
  isSwapped: boolean;
}

export interface ImportLine extends Reading {
  /** Its place in the import. */
  index: number;
  track: PreviewTrack;
  /** What would be added. */
  song: ImportedSong;
  identities: string[];
  isTicked: boolean;
}

export type Verdict = 'add' | 'unticked' | 'duplicate' | 'conflict' | 'full';

export interface ReviewedLine {
  line: ImportLine;
  verdict: Verdict;
  /** Why it can't be ticked, in words for the user. */
  reason?: string;
}

/** A new song that won't be added. */
export const isLeftOut = ({ verdict }: ReviewedLine): boolean => verdict === 'unticked' || verdict === 'full';

/** Two songs are the same when they share one of these, which finds twins among thousands in one pass. */
function identitiesOf({ title, artist }: SongName): string[] {
  const key = titleKey(title);
  return leadArtistKeys(artist).map((lead) => `${key} ${lead}`);
}

export function readLine(line: Pick<ImportLine, 'index' | 'track' | 'isTicked'> & Reading): ImportLine {
  const { match, ...written } = line.track;
  const swapped = line.isSwapped && written.artist !== '' && { title: written.artist, artist: written.title };
  const custom = { ...written, ...swapped, id: null, artworkUrl: null };
  const { id: catalogId, ...song } = line.usesMatch && match ? match : custom;
  return { ...line, song: { ...song, catalogId }, identities: identitiesOf(song) };
}

export function toImportLines(tracks: PreviewTrack[]): ImportLine[] {
  return tracks.map((track, index) =>
    readLine({ index, track, isTicked: true, usesMatch: track.match !== null, isSwapped: false }),
  );
}

/** Whether a match says something else than the line did, beyond case, punctuation and order. */
export function isReworded({ track, song }: ImportLine): boolean {
  const wordsOf = ({ title, artist }: SongName): string => String(foldText(`${title} ${artist}`).split(' ').sort());
  return wordsOf(track) !== wordsOf(song);
}

/** What adding the lines to `list` would come to. Ticked lines take its free places in order. */
export function reviewImport(
  lines: ImportLine[],
  list: SongList,
  songs: (SongName & { list: SongList })[],
): ReviewedLine[] {
  const listed = new Map<string, typeof songs>();
  for (const song of songs) {
    for (const identity of identitiesOf(song)) listed.set(identity, [...(listed.get(identity) ?? []), song]);
  }
  const earlier = new Set<string>();
  let listSize = songs.filter((song) => song.list === list).length;
  const isFull = (): boolean => checkSongPlacement({ list, listSize, twins: [] }) !== null;

  const reviewed = lines.map((line): ReviewedLine => {
    const twins = line.identities.flatMap((identity) => listed.get(identity) ?? []);
    const clash = checkSongPlacement({ list, listSize: 0, twins });
    if (clash)
      return { line, verdict: clash.code === 'song_conflict' ? 'conflict' : 'duplicate', reason: clash.message };
    if (line.identities.some((identity) => earlier.has(identity))) {
      return { line, verdict: 'duplicate', reason: 'Repeated in this import' };
    }
    for (const identity of line.identities) earlier.add(identity);
    if (!line.isTicked || isFull()) return { line, verdict: 'unticked' };
    listSize++;
    return { line, verdict: 'add' };
  });
  if (!isFull()) return reviewed;
  return reviewed.map((row) => (row.verdict === 'unticked' ? { ...row, verdict: 'full', reason: 'Won’t fit' } : row));
}

/** Lines that didn't fit lose their tick, so a freed place waits for the user's own pick. */
export function toggleLine(reviewed: ReviewedLine[], index: number): ImportLine[] {
  return reviewed.map(({ line, verdict }) => {
    const isTicked = line.index === index ? verdict !== 'add' : line.isTicked && verdict !== 'full';
    return isTicked === line.isTicked ? line : { ...line, isTicked };
  });
}
