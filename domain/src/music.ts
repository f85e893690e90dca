import { z } from 'zod';
import { idField, optionalText, requiredText, wholeNumber } from './fields';
import { MAX_COUNT, MAX_LENGTH } from './limits';
import { refuse, refuseField, type Refusal } from './refusal';

export const SONG_LISTS = ['must', 'love', 'dnp'] as const;
export type SongList = (typeof SONG_LISTS)[number];

export const LIST_LABELS: Record<SongList, string> = { must: 'Must-Play', love: 'Love List', dnp: 'Do Not Play' };

/** A search result. */
export interface CatalogueSong {
  id: string;
  title: string;
  artist: string;
  artworkUrl: string | null;
  durationMs: number | null;
}

export interface Song extends CatalogueSong {
  eventId: string;
  list: SongList;
  catalogId: string | null;
  note: string;
  /** Its place among the event's songs. A new song goes last; Undo passes the old place back. */
  order: number;
  createdAt: string;
}

const MAX_ORDER = 1_000_000_000;
export const orderField = wholeNumber('Order', 0, MAX_ORDER);

export function orderAfter(order: number): number {
  return Math.min(order + 1, MAX_ORDER);
}

const listField = z.enum(SONG_LISTS, 'List must be must, love or dnp');
const noteField = optionalText('Note', MAX_LENGTH.songNote);

export const songNameSchema = z.object({
  title: requiredText('Title', MAX_LENGTH.name),
  artist: optionalText('Artist', MAX_LENGTH.name).default(''),
});

const songSchema = songNameSchema.extend({
  id: idField.optional(),
  catalogId: optionalText('Catalogue id', MAX_LENGTH.name).nullish(),
  artworkUrl: optionalText('Artwork address', MAX_LENGTH.address).nullish(),
  durationMs: wholeNumber('Length in milliseconds', 0, 86_400_000).nullish(),
  note: noteField.optional(),
});

/** `move` answers a `song_conflict` refusal: take the song off the lists that exclude this one. */
export const newSongSchema = songSchema.extend({
  list: listField,
  order: orderField.optional(),
  move: z.boolean().optional(),
});
export type NewSong = z.infer<typeof newSongSchema>;

export const songEditSchema = z.object({ list: listField, note: noteField, move: z.boolean() }).partial();
export type SongEdit = z.infer<typeof songEditSchema>;

export const songBatchSchema = z.object({
  list: listField,
  songs: z
    .array(songSchema)
    .min(1, 'Choose at least one song')
    .max(MAX_COUNT.songsPerList, `A list holds at most ${MAX_COUNT.songsPerList} songs`),
});
export type SongBatch = z.infer<typeof songBatchSchema>;

/** The reply of POST /events/:id/songs/batch. A `reason` is in words for the user. */
export interface SongBatchResult {
  added: Song[];
  skipped: { title: string; artist: string; reason: string }[];
}

/** The twins that can't stay once their song is on `list`: only Do Not Play excludes the others. */
export function excludedBy<Twin extends { list: SongList }>(list: SongList, twins: Twin[]): Twin[] {
  return twins.filter((twin) => (twin.list === 'dnp') !== (list === 'dnp'));
}

/** `twins` are the event's other entries for the same song. */
export function checkSongPlacement(placement: {
  list: SongList;
  listSize: number;
  twins: { list: SongList }[];
  move?: boolean;
}): Refusal | null {
  const { list, listSize, twins, move } = placement;
  if (twins.some((twin) => twin.list === list)) return refuse('duplicate_song', `Already on ${LIST_LABELS[list]}`);
  const [excluded] = excludedBy(list, twins);
  if (excluded && !move) return refuse('song_conflict', `Already on ${LIST_LABELS[excluded.list]}`);
  if (listSize >= MAX_COUNT.songsPerList) {
    return refuse('list_full', `${LIST_LABELS[list]} is full: a list holds ${MAX_COUNT.songsPerList} songs`);
  }
  return null;
}

/** For a moment or a dedication. `song` is the event's own entry with the chosen id, if it has one. */
export function checkSongChoice(song: { list: SongList } | undefined): Refusal | null {
  if (!song) return refuseField('songId', 'That song isn’t on this event’s lists');
  return song.list === 'dnp' ? refuse('song_conflict', `That song is on ${LIST_LABELS.dnp}`) : null;
}
