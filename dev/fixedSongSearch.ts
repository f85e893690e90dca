import { foldText } from '@dancecard/domain/songIdentity';
import type { SearchSongs } from '@/services/songSearch';

const SONGS = [
  { title: 'At Last', artist: 'Etta James', durationMs: 180_000 },
  { title: 'September', artist: 'Earth, Wind & Fire', durationMs: 215_000 },
  { title: 'Dancing Queen', artist: 'ABBA', durationMs: 231_000 },
  { title: 'Crazy in Love', artist: 'Beyoncé', durationMs: 236_000 },
  { title: "Don't Stop Believin'", artist: 'Journey', durationMs: 251_000 },
  { title: 'Suavemente', artist: 'Elvis Crespo', durationMs: 267_000 },
].map((song, index) => ({ ...song, id: `fixed-${index}`, artworkUrl: null }));

/** Song search without a server. Hand it to `createApp` as `searchSongs`. */
export const fixedSongSearch: SearchSongs = async (query) => {
  const words = foldText(query).split(' ');
  return SONGS.filter(({ title, artist }) => words.every((word) => foldText(`${title} ${artist}`).includes(word)));
};
