import type { EventDetail } from '@dancecard/domain/events';
import type { Song, SongList } from '@dancecard/domain/music';
import { previewPlacement, toPicked, type PickedSong } from '@dancecard/domain/songLists';
import { excerpt } from '@dancecard/domain/words';
import { useAccount } from '@/contexts/AppContext';
import { haptics } from '@/utils/haptics';
import { toast } from '@/utils/toast';
import { useSongPrompts } from './useSongPrompts';
import { useStableCallback } from './useStableCallback';

interface SongActions {
  /** Resolves to whether the song was added. */
  add(song: PickedSong, list: SongList): Promise<boolean>;
  remove(song: Song): Promise<void>;
}

const songHolders = ({ timeline, dedications }: EventDetail) => [
  ...timeline.map(({ id, songId }) => ({ type: 'moment.edit' as const, itemId: id, songId })),
  ...dedications.map(({ id, songId }) => ({ type: 'dedication.edit' as const, itemId: id, songId })),
];

export function useSongActions(event: EventDetail): SongActions {
  const { outbox, newId } = useAccount();
  const { askToPlace, askToDelete } = useSongPrompts(event);
  const eventId = event.id;

  const add = useStableCallback(async (song: PickedSong, list: SongList) => {
    const answer = await askToPlace(song, list);
    if (!answer) return false;
    // A song that moves takes its note along, and its cover if it was only typed this time.
    const [moving] = previewPlacement(song, list, event.songs).displaced;
    const fields = moving && !song.catalogId ? toPicked(moving) : song;
    haptics.tap();
    const body = { ...fields, ...answer, list, note: moving?.note };
    outbox.enqueue({ type: 'song.add', eventId, itemId: newId(), body });
    return true;
  });

  const restore = useStableCallback((song: Song, holderIds: string[]) => {
    const { list, note, order } = song;
    outbox.enqueue({ type: 'song.add', eventId, itemId: song.id, body: { ...toPicked(song), list, note, order } });
    for (const { songId, ...holder } of songHolders(event)) {
      if (!songId && holderIds.includes(holder.itemId))
        outbox.enqueue({ ...holder, eventId, body: { songId: song.id } });
    }
  });

  const remove = useStableCallback(async (song: Song) => {
    if (!(await askToDelete(song))) return;
    const holderIds = songHolders(event).flatMap(({ itemId, songId }) => (songId === song.id ? [itemId] : []));
    outbox.enqueue({ type: 'song.delete', eventId, itemId: song.id });
    toast.undo(`Deleted “${excerpt(song.title, 40)}”`, () => restore(song, holderIds));
  });

  return { add, remove };
}
