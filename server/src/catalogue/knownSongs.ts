import type { CatalogueSong } from '@dancecard/domain/music';
import { coverUrl } from './covers';

export type Origin = 'catalogue' | 'library';

export interface KnownSong extends Omit<CatalogueSong, 'artworkUrl'> {
  origin: Origin;
  popularity: number;
}

export const KNOWN_SONG_COLUMNS = 'id, origin, title, artist, duration_ms as "durationMs", popularity';

export function toCatalogueSong(publicUrl: string, { id, title, artist, durationMs }: KnownSong): CatalogueSong {
  return { id, title, artist, artworkUrl: coverUrl(publicUrl, id), durationMs };
}

/** Of one song's entries, the catalogue's has the tidiest spelling. */
export function preferCatalogue<Song extends KnownSong>(twins: Song[]): Song | undefined {
  return twins.find(({ origin }) => origin === 'catalogue') ?? twins[0];
}
