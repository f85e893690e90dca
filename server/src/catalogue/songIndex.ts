import type { IdeaTag } from '@dancecard/domain/ideas';
import { leadArtistKeys, type SongName } from '@dancecard/domain/songIdentity';
import type { Transaction } from '../platform/database';
import { batchesOf, columnsOf } from './batches';
import type { Origin } from './knownSongs';
import { searchForms, wordsOfSong } from './searchText';
import { typoKeys } from './spelling';
import { stableId } from './stableId';
import { keysOfTitle } from './titles';

export interface IndexedSong extends SongName {
  durationMs: number | null;
  /** 0 to 100 */
  popularity: number | null;
  moments?: IdeaTag[];
}

const INSERT_SONGS = `
  insert into known_songs (origin, id, title, artist, duration_ms, popularity, title_key, base_key,
    title_forms, artist_forms, moments, words)
  select $1, id, title, artist, duration_ms, popularity, title_key, base_key,
    title_forms, artist_forms, string_to_array(moments, ' '), array_to_tsvector(string_to_array(words, ' '))
  from unnest($2::uuid[], $3::text[], $4::text[], $5::int[], $6::real[], $7::text[], $8::text[],
      $9::text[], $10::text[], $11::text[], $12::text[])
    as song (id, title, artist, duration_ms, popularity, title_key, base_key, title_forms, artist_forms, moments, words)`;

const INSERT_WORDS = `
  insert into known_words (origin, word, popularity, typo_keys)
  select $1, word, popularity, string_to_array(keys, ' ')
  from unnest($2::text[], $3::real[], $4::text[]) as known (word, popularity, keys)`;

/** Keeps the most popular entry of each song. Resolves to their words, each with its best song's popularity. */
async function insertSongs(tx: Transaction, origin: Origin, songs: IndexedSong[]): Promise<Map<string, number>> {
  const identities = new Set<string>();
  const vocabulary = new Map<string, number>();
  // Popular songs also end up side by side on disk, where most searches look.
  for (const batch of batchesOf(songs.toSorted((a, b) => (b.popularity ?? 0) - (a.popularity ?? 0)))) {
    const rows = batch.flatMap((song) => {
      const { title, artist, durationMs, moments = [] } = song;
      const popularity = song.popularity ?? 0;
      const keys = keysOfTitle(title);
      const identity = `${keys.titleKey} ${leadArtistKeys(artist)[0]}`;
      if (identities.has(identity)) return [];
      identities.add(identity);
      const forms = searchForms({ title, artist });
      const words = wordsOfSong(forms);
      for (const word of words) if (!vocabulary.has(word)) vocabulary.set(word, popularity);
      const lists = { moments: moments.join(' '), words: words.join(' ') };
      return { id: stableId(identity), title, artist, durationMs, popularity, ...keys, ...forms, ...lists };
    });
    await tx.run(INSERT_SONGS, [
      origin,
      ...columnsOf(rows, ['id', 'title', 'artist', 'durationMs', 'popularity', 'titleKey', 'baseKey']),
      ...columnsOf(rows, ['titleForms', 'artistForms', 'moments', 'words']),
    ]);
  }
  return vocabulary;
}

/** Searches see the old songs until the transaction commits. The caller holds the origin's lock. */
export async function replaceSongs(tx: Transaction, origin: Origin, songs: IndexedSong[]): Promise<void> {
  await tx.run('delete from known_songs where origin = $1', [origin]);
  await tx.run('delete from known_words where origin = $1', [origin]);
  for (const batch of batchesOf([...(await insertSongs(tx, origin, songs))])) {
    const rows = batch.map(([word, popularity]) => ({ word, popularity, keys: typoKeys(word).join(' ') }));
    await tx.run(INSERT_WORDS, [origin, ...columnsOf(rows, ['word', 'popularity', 'keys'])]);
  }
  // Until autovacuum came round, every search would read through the indexes' unsorted new entries.
  await tx.run(`select gin_clean_pending_list('known_songs_words'), gin_clean_pending_list('known_words_typo_keys')`);
  await tx.run('analyze known_songs (origin, title_key, base_key), known_words (origin)');
}
