import { MAX_LENGTH } from '@dancecard/domain/limits';
import type { CatalogueSong } from '@dancecard/domain/music';
import { excerpt } from '@dancecard/domain/words';
import { useEffect, useState } from 'react';
import { useAccount } from '@/contexts/AppContext';

const TYPING_PAUSE_MS = 150;

interface SongSearch {
  status: 'searching' | 'done' | 'failed';
  /** While searching, those of the query before. */
  results: CatalogueSong[];
  retry(): void;
}

export function useSongSearch(query: string): SongSearch {
  const { searchSongs } = useAccount();
  const [reply, setReply] = useState<{ query: string; results: CatalogueSong[] | null } | null>(null);
  const isAnswered = reply?.query === query;

  useEffect(() => {
    if (isAnswered) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const results = await searchSongs(excerpt(query, MAX_LENGTH.name)).catch(() => null);
      if (isCurrent) setReply({ query, results });
    }, TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [searchSongs, query, isAnswered]);

  const outcome = reply?.results ? 'done' : 'failed';
  return { status: isAnswered ? outcome : 'searching', results: reply?.results ?? [], retry: () => setReply(null) };
}
