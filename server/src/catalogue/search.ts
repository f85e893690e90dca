import { twinsOf } from '@dancecard/domain/songIdentity';
import type { Queries } from '../platform/database';
import { findAsTyped, findCorrected } from './candidates';
import { preferCatalogue, type KnownSong } from './knownSongs';
import { rank, type Ranked } from './ranking';
import { wordsOfQuery } from './searchText';

const MAX_RESULTS = 25;
const CLOSE_ENOUGH = 0.5;
const MAX_COST_BEHIND_FIRST = 1.5;

function distinctSongs(ranked: Ranked[]): KnownSong[] {
  const songs = ranked.filter(({ cost }) => cost <= ranked[0]!.cost + MAX_COST_BEHIND_FIRST).map(({ song }) => song);
  const results: KnownSong[] = [];
  for (const song of songs) {
    if (results.length === MAX_RESULTS) break;
    if (twinsOf(song, results).length === 0) results.push(preferCatalogue(twinsOf(song, songs))!);
  }
  return results;
}

/** Searches the catalogue and the library. Spelling is corrected only when nothing is close as typed. */
export async function searchSongs(db: Queries, query: string): Promise<KnownSong[]> {
  const words = wordsOfQuery(query);
  if (words.length === 0) return [];
  const asTyped = rank(words, await findAsTyped(db, query, words));
  if (asTyped.some(({ cost }) => cost < CLOSE_ENOUGH)) return distinctSongs(asTyped);
  return distinctSongs(rank(words, [...asTyped.map(({ song }) => song), ...(await findCorrected(db, words))]));
}
