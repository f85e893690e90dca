import type { EventDetail } from '@dancecard/domain/events';
import { LIST_LABELS } from '@dancecard/domain/music';
import { describeSong, songOf, songsOn, songUses } from '@dancecard/domain/songLists';

export interface Tickable {
  id: string;
  title: string;
  detail: string;
  /** The moment that a song is saved for, or a dedication's song. */
  cue?: string;
  note: string;
}

function mustPlays(event: EventDetail): Tickable[] {
  const uses = songUses(event);
  return songsOn('must', event.songs).map(({ id, title, artist, note }) => ({
    id,
    title,
    detail: artist,
    cue: uses.get(id)?.join(' · '),
    note,
  }));
}

function dedications(event: EventDetail): Tickable[] {
  return event.dedications.map(({ id, songId, fromName, toName, message }) => {
    const song = songOf({ songId }, event);
    return { id, title: `For ${toName}`, detail: `From ${fromName}`, cue: song && describeSong(song), note: message };
  });
}

export const TICK_LISTS = {
  must: { label: LIST_LABELS.must, empty: 'No must-plays for this event.', itemsOf: mustPlays },
  dedications: { label: 'Dedications', empty: 'No dedications for this event.', itemsOf: dedications },
};

export function countTicked(items: Tickable[], tickedIds: string[]): number {
  return items.filter(({ id }) => tickedIds.includes(id)).length;
}
