import { checkSongChoice, type Song } from '@dancecard/domain/music';
import type { Queries } from '../platform/database';
import { enforce } from '../platform/errors';

/** Refuses a song that a moment or a dedication of this event can't have. */
export async function requirePlayable(tx: Queries, eventId: string, songId?: string | null): Promise<void> {
  if (!songId) return;
  const select = 'select list from songs where event_id = $1 and id = $2';
  enforce(checkSongChoice(await tx.maybeOne<Pick<Song, 'list'>>(select, [eventId, songId])));
}

/** Leaves the moments and dedications that had these songs without one. */
export async function releaseSongs(tx: Queries, eventId: string, songIds: string[]): Promise<void> {
  await Promise.all(
    ['timeline_items', 'dedications'].map((table) =>
      tx.run(`update ${table} set song_id = null where event_id = $1 and song_id = any($2)`, [eventId, songIds]),
    ),
  );
}
