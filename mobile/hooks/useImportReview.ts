import type { EventDetail } from '@dancecard/domain/events';
import {
  readLine,
  reviewImport,
  toggleLine,
  toImportLines,
  type ImportLine,
  type Reading,
  type ReviewedLine,
} from '@dancecard/domain/importReview';
import type { PreviewTrack } from '@dancecard/domain/library';
import { LIST_LABELS, type Song, type SongList } from '@dancecard/domain/music';
import { countOf } from '@dancecard/domain/words';
import { useMemo, useState } from 'react';
import { useAccount } from '@/contexts/AppContext';
import { haptics } from '@/utils/haptics';
import { toast } from '@/utils/toast';
import { useStableCallback } from './useStableCallback';
import { useSubmit } from './useSubmit';

export interface ImportReview {
  rows: ReviewedLine[];
  tickedCount: number;
  isAdding: boolean;
  error: string | undefined;
  toggle(index: number): void;
  tickAll(isTicked: boolean): void;
  reread(applies: (line: ImportLine) => boolean, reading: Partial<Reading>): void;
  /** Resolves to whether the ticked songs were saved or queued. */
  add(): Promise<boolean>;
}

export function useImportReview(event: EventDetail, list: SongList, tracks: PreviewTrack[]): ImportReview {
  const { newId } = useAccount();
  const submit = useSubmit();
  const [lines, setLines] = useState(() => toImportLines(tracks));
  const [error, setError] = useState<string>();
  // Songs join the event as soon as they are sent, and would all turn into duplicates of themselves.
  const [songsBeforeAdding, setSongsBeforeAdding] = useState<Song[]>();
  const songs = songsBeforeAdding ?? event.songs;
  const rows = useMemo(() => reviewImport(lines, list, songs), [lines, list, songs]);
  const ticked = rows.filter(({ verdict }) => verdict === 'add');

  async function add(): Promise<boolean> {
    setSongsBeforeAdding(songs);
    const body = { list, songs: ticked.map(({ line }) => ({ ...line.song, id: newId() })) };
    const refusal = await submit({ type: 'song.addMany', eventId: event.id, body });
    setError(refusal?.message);
    if (refusal) setSongsBeforeAdding(undefined);
    else toast.success(`${countOf(ticked.length, 'song')} added to ${LIST_LABELS[list]}`);
    return !refusal;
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
