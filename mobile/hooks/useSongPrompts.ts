import type { EventDetail } from '@dancecard/domain/events';
import { LIST_LABELS, type Song, type SongList } from '@dancecard/domain/music';
import type { SongName } from '@dancecard/domain/songIdentity';
import { previewPlacement, songUses } from '@dancecard/domain/songLists';
import { toast } from '@/utils/toast';
import { useConfirm } from './useConfirm';

interface SongPrompts {
  /** Resolves to the write's `move`, or to null when the song can't go there or the user backs out. */
  askToPlace(song: SongName & { id?: string }, list: SongList): Promise<{ move: boolean } | null>;
  askToDelete(song: Song): Promise<boolean>;
}

/** Asks only when something would be lost: a place on another list, or the song of a moment or a dedication. */
export function useSongPrompts(event: EventDetail): SongPrompts {
  const confirm = useConfirm();

  function describeLoss(leaving: { id?: string }[]): string {
    const uses = songUses(event);
    const names = leaving.flatMap(({ id = '' }) => uses.get(id) ?? []).map((name) => `“${name}”`);
    return names.length === 0 ? '' : `${names.join(' and ')} will be left without a song.`;
  }

  async function acceptsLoss(message: string, verb: string, song: SongName): Promise<boolean> {
    return !message || confirm({ title: `${verb} “${song.title}”?`, message, confirmLabel: verb, destructive: true });
  }

  return {
    askToDelete: (song) => acceptsLoss(describeLoss([song]), 'Delete', song),

    async askToPlace(song, list) {
      const { refusal, displaced } = previewPlacement(song, list, event.songs);
      if (refusal) {
        toast.info(refusal.message);
        return null;
      }
      const loss = list === 'dnp' ? describeLoss([song, ...displaced]) : '';
      if (!displaced[0]) return (await acceptsLoss(loss, 'Ban', song)) ? { move: false } : null;
      const [from, to] = [LIST_LABELS[displaced[0].list], LIST_LABELS[list]];
      const move = await confirm({
        title: `Already on ${from}`,
        message: `“${song.title}” can’t be on both ${from} and ${to}. ${loss}`.trim(),
        confirmLabel: `Move to ${to}`,
        cancelLabel: `Keep on ${from}`,
      });
      return move ? { move } : null;
    },
  };
}
