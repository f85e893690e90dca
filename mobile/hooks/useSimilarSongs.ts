import type { Song } from '@dancecard/domain/music';
import { foldText } from '@dancecard/domain/songIdentity';
import Fuse from 'fuse.js';
import { useMemo } from 'react';

const MAX_MATCHES = 4;
const OPTIONS = {
  keys: [{ name: 'name', getFn: ({ title, artist }: Song) => foldText(`${title} ${artist}`) }],
  ignoreLocation: true,
  threshold: 0.25,
};

/** The few of an event's own songs that come closest to what was typed. It works offline. */
export function useSimilarSongs(songs: Song[], typed: string): Song[] {
  const index = useMemo(() => new Fuse(songs, OPTIONS), [songs]);
  const words = foldText(typed);
  return useMemo(
    () => (words ? index.search(words, { limit: MAX_MATCHES }).map(({ item }) => item) : []),
    [index, words],
  );
}
