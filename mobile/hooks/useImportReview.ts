import type { EventDetail } from '@dancecard/domain/events';
import {
  isLeftOut,
  readLine,
  reviewImport,
  toggleLine,
  toImportLines,
  type ImportLine,
  type Reading,
  type ReviewedLine,
} from '@dancecard/domain/importReview';
import type { PreviewTrack } from '@dancecard/domain/library';
import { LIST_LABELS, type Song, type SongBatchResult, type SongList } from '@dancecard/domain/music';
import { countOf } from '@dancecard/domain/words';
import { useMemo, useState } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { haptics } from '@/utils/haptics';
import { toast } from '@/utils/toast';
import { useIsMounted } from './useIsMounted';
import { useStableCallback } from './useStableCallback';

export interface ImportReview {
  rows: ReviewedLine[];
  tickedCount: number;
  isAdding: boolean;
  error: string | undefined;
  toggle(index: number): void;
  tickAll(isTicked: boolean): void;
  reread(applies: (line: ImportLine) => boolean, reading: Partial<Reading>): void;
  /** Null when refused. `isNoneLeft` once the server has every new song of the import. */
  add(): Promise<{ isNoneLeft: boolean } | null>;
}

export function useImportReview(event: EventDetail, list: SongList, tracks: PreviewTrack[]): ImportReview {
  const { newId, outbox } = useAccount();
  const isMounted = useIsMounted();
  const [lines, setLines] = useState(() => toImportLines(tracks));
  const [error, setError] = useState<string>();
  // Songs join the event as soon as they are sent, and would all turn into duplicates of themselves.
  const [songsBeforeAdding, setSongsBeforeAdding] = useState<Song[]>();
  const songs = songsBeforeAdding ?? event.songs;
  const rows = useMemo(() => reviewImport(lines, list, songs), [lines, list, songs]);
  const ticked = rows.filter(({ verdict }) => verdict === 'add');

  async function add(): ReturnType<ImportReview['add']> {
    setError(undefined);
    setSongsBeforeAdding(songs);
    const body = { list, songs: ticked.map(({ line }) => ({ ...line.song, id: newId() })) };
    const outcome = await outbox.submit({ type: 'song.addMany', eventId: event.id, body }, isMounted);
    if (outcome.status === 'refused') {
      setError(outcome.refusal.message);
      setSongsBeforeAdding(undefined);
      return null;
    }
    if (outcome.status === 'queued') {
      toast.info(`${countOf(ticked.length, 'song')} queued for ${LIST_LABELS[list]}`);
      return { isNoneLeft: false };
    }
    // The lists may have changed on another phone since the review.
    const { added, skipped } = outcome.reply as SongBatchResult;
    const summary = `${countOf(added.length, 'song')} added to ${LIST_LABELS[list]}`;
    const reasons = [...new Set(skipped.map(({ reason }) => reason))].join('; ');
    if (skipped.length > 0) toast.error(`${summary}. ${skipped.length} left out: ${reasons}`);
    else toast.success(summary);
    return { isNoneLeft: skipped.length === 0 && !rows.some(isLeftOut) };
  }

  return {
    rows,
    tickedCount: ticked.length,
    isAdding: songsBeforeAdding !== undefined,
    error,
    add,
    toggle: useStableCallback((index: number) => {
      haptics.select();
      setLines(toggleLine(rows, index));
    }),
    tickAll: (isTicked) => setLines(lines.map((line) => ({ ...line, isTicked }))),
    reread: (applies, reading) =>
      setLines((all) => all.map((line) => (applies(line) ? readLine({ ...line, ...reading }) : line))),
  };
}
