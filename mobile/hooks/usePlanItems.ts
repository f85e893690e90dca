import type { Dedication, NewDedication } from '@dancecard/domain/dedications';
import type { EventDetail } from '@dancecard/domain/events';
import type { Refusal } from '@dancecard/domain/refusal';
import { listForPickedSong, wantedEntry, type PickedSong } from '@dancecard/domain/songLists';
import type { NewMoment, TimelineItem } from '@dancecard/domain/timeline';
import { excerpt } from '@dancecard/domain/words';
import { changedFields } from '@dancecard/domain/changedFields';
import { useAccount } from '@/contexts/AppContext';
import type { PlanCommand } from '@/stores/commands';
import { toast } from '@/utils/toast';
import { useStableCallback } from './useStableCallback';
import { useSubmit } from './useSubmit';

/** The song in a form. It has an id while it is the one that was saved, and `move` once the user has lifted its ban. */
export type SongChoice = (PickedSong & { id?: string; move?: boolean }) | null;

interface Kinds {
  moment: { item: TimelineItem; fields: NewMoment };
  dedication: { item: Dedication; fields: NewDedication };
}

interface PlanItems<Kind extends keyof Kinds> {
  save(before: Kinds[Kind]['item'] | null, fields: Kinds[Kind]['fields'], song: SongChoice): Promise<Refusal | null>;
  remove(item: Kinds[Kind]['item']): void;
}

/** Saves and deletes the two kinds of item that can have a song. */
export function usePlanItems<Kind extends keyof Kinds>(kind: Kind, event: EventDetail): PlanItems<Kind> {
  const { outbox, newId } = useAccount();
  const submit = useSubmit();
  const command = (action: 'add' | 'edit' | 'delete', itemId: string, body?: object): PlanCommand =>
    ({ type: `${kind}.${action}`, eventId: event.id, itemId, body }) as PlanCommand;

  // A new song joins a list only now, so a form that is abandoned leaves nothing behind.
  async function listSong(song: SongChoice): Promise<{ songId: string | null; refusal?: Refusal | null }> {
    const listedId = song && (song.id ?? wantedEntry(song, event.songs)?.id);
    if (!song || listedId) return { songId: listedId ?? null };
    const songId = newId();
    const body = { ...song, list: listForPickedSong(event.songs) };
    return { songId, refusal: await submit({ type: 'song.add', eventId: event.id, itemId: songId, body }) };
  }

  return {
    async save(before, fields, song) {
      const { songId, refusal } = await listSong(song);
      if (refusal) return refusal;
      if (!before) return submit(command('add', newId(), { ...fields, songId }));
      const edit = changedFields<object>(before, { ...fields, songId });
      return Object.keys(edit).length === 0 ? null : submit(command('edit', before.id, edit));
    },
    remove: useStableCallback((item) => {
      outbox.enqueue(command('delete', item.id));
      const name = 'title' in item ? `“${item.title}”` : `the dedication to ${excerpt(item.toName, 40)}`;
      toast.undo(`Deleted ${name}`, () => outbox.enqueue(command('add', item.id, item)));
    }),
  };
}
