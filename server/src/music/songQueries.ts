import { randomUUID } from 'node:crypto';
import type { NewSong, Song, SongList } from '@dancecard/domain/music';
import { titleKey, type SongName } from '@dancecard/domain/songIdentity';
import type { Queries } from '../platform/database';
import type { Work } from '../platform/services';
import { releaseSongs } from './songUses';

interface Surroundings {
  listSize: number;
  lastOrder: number;
  /** The event's songs, on any list, that share a title with a newcomer. */
  namesakes: Pick<Song, 'id' | 'list' | 'title' | 'artist'>[];
}

export function readSurroundings(
  tx: Queries,
  eventId: string,
  list: SongList,
  newcomers: SongName[],
): Promise<Surroundings> {
  return tx.one(
    `select count(*) filter (where list = $2) as "listSize", coalesce(max(sort_order), 0) as "lastOrder",
       coalesce(json_agg(json_build_object('id', id, 'list', list, 'title', title, 'artist', artist))
         filter (where title_key = any($3)), '[]') as namesakes
     from songs where event_id = $1`,
    [eventId, list, newcomers.map(({ title }) => titleKey(title))],
  );
}

// Any other address would make the other side's phone call a host of the sender's choosing.
function ownCover(publicUrl: string, artworkUrl?: string | null): string | null {
  return artworkUrl?.replace(/[\w-]+\.\w+$/, '') === `${publicUrl}/covers/` ? artworkUrl : null;
}

export function insertSong({ services, tx, now }: Work, eventId: string, song: NewSong & { order: number }): Song {
  const { id = randomUUID(), list, title, artist, catalogId = null, durationMs = null, note = '', order } = song;
  const cover = ownCover(services.publicUrl, song.artworkUrl);
  const coverPath = cover?.slice(services.publicUrl.length);
  const createdAt = now.toISOString();
  tx.send(
    `insert into songs
       (id, event_id, list, title, artist, title_key, catalog_id, artwork_url, duration_ms, note, sort_order, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)`,
    [id, eventId, list, title, artist, titleKey(title), catalogId, coverPath, durationMs, note, order, createdAt],
  );
  return { id, eventId, list, title, artist, catalogId, artworkUrl: cover, durationMs, note, order, createdAt };
}

export async function removeSongs(tx: Queries, eventId: string, songs: { id: string }[]): Promise<void> {
  if (songs.length === 0) return;
  const ids = songs.map(({ id }) => id);
  await Promise.all([
    releaseSongs(tx, eventId, ids),
    tx.run('delete from songs where event_id = $1 and id = any($2)', [eventId, ids]),
  ]);
}
