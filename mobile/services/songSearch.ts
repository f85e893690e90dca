import type { CatalogueSong } from '@dancecard/domain/music';
import { withQuery, type Api } from './api';

export type SearchSongs = (query: string) => Promise<CatalogueSong[]>;

export function songSearchThrough(api: Api): SearchSongs {
  return (query) => api.get(withQuery('/songs/search', { q: query }));
}
