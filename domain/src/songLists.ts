import type { EventDetail } from './events';
import { MAX_COUNT } from './limits';
import { checkSongPlacement, excludedBy, type CatalogueSong, type Song, type SongList } from './music';
import type { Refusal } from './refusal';
import { twinsOf, type SongName } from './songIdentity';
import { formatMinutes } from './time';

/** A song as the user picked it: from search, from the event's lists, or typed in. */
export type PickedSong = SongName & Partial<Pick<Song, 'catalogId' | 'artworkUrl' | 'durationMs'>>;

export function toPicked(song: CatalogueSong | Song): PickedSong {
  const { title, artist, artworkUrl, durationMs } = song;
  return { title, artist, artworkUrl, durationMs, catalogId: 'catalogId' in song ? song.catalogId : song.id };
}

/** "At Last · Etta James" */
export function describeSong({ title, artist }: SongName): string {
  return artist ? `${title} · ${artist}` : title;
}

export function songOf({ songId }: { songId: string | null }, { songs }: { songs: Song[] }): Song | undefined {
  return songs.find(({ id }) => id === songId);
}

export function songsOn(list: SongList, songs: Song[]): Song[] {
  return songs.filter((song) => song.list === list);
}

/** "24 of 100 songs · 1 h 32 min". Custom songs have no length, and banned ones no running time. */
export function summarizeList(list: SongList, songs: Song[]): string {
  const listed = songsOn(list, songs);
  const count = `${listed.length} of ${MAX_COUNT.songsPerList} songs`;
  const minutes = Math.round(listed.reduce((sum, song) => sum + (song.durationMs ?? 0), 0) / 60_000);
  if (list === 'dnp' || minutes === 0) return count;
  return `${count} · ${listed.every((song) => song.durationMs) ? '' : 'over '}${formatMinutes(minutes)}`;
}

/** By song id, the names of the moments and dedications that have it. */
export function songUses({
  timeline,
  dedications,
}: Pick<EventDetail, 'timeline' | 'dedications'>): Map<string, string[]> {
  const uses = new Map<string, string[]>();
  const dedicated = dedications.map(({ songId, toName }) => ({ songId, title: `For ${toName}` }));
  for (const { songId, title } of [...timeline, ...dedicated]) {
    if (songId) uses.set(songId, [...(uses.get(songId) ?? []), title]);
  }
  return uses;
}

export interface Placement {
  /** What stops it even with a move. */
  refusal: Refusal | null;
  /** The entries that a move would take off the other lists. */
  displaced: Song[];
}

/** What putting a song on `list` would come to. With the id of one of `songs`, it is that entry that moves. */
export function previewPlacement(song: SongName & { id?: string }, list: SongList, songs: Song[]): Placement {
  const twins = twinsOf(song, songs).filter((twin) => twin.id !== song.id);
  const refusal = checkSongPlacement({ list, listSize: songsOn(list, songs).length, twins, move: true });
  return { refusal, displaced: excludedBy(list, twins) };
}

/** The entry that a moment or a dedication gets for this song, if the event already wants it. */
export function wantedEntry(song: SongName, songs: Song[]): Song | undefined {
  const twins = twinsOf(song, songs);
  return songsOn('must', twins)[0] ?? songsOn('love', twins)[0];
}

/** Must-Play, then the rest of the Love List. */
export function wantedSongs(songs: Song[]): Song[] {
  const musts = songsOn('must', songs);
  return [...musts, ...songsOn('love', songs).filter((song) => twinsOf(song, musts).length === 0)];
}

/** The list that a new song joins when it is picked for a moment or a dedication. */
export function listForPickedSong(songs: Song[]): SongList {
  return songsOn('must', songs).length < MAX_COUNT.songsPerList ? 'must' : 'love';
}
