import type { IdeaTag } from '@dancecard/domain/ideas';
import { remembering } from '@dancecard/domain/remembering';
import { leadArtistKeys, type SongName } from '@dancecard/domain/songIdentity';
import type { Transaction } from '../platform/database';
import { insertInBatches } from './batches';
import type { Origin } from './knownSongs';
import { formsOfArtist, formsOfTitle, wordsOfSong } from './searchText';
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
  select origin, id, title, artist, duration_ms, popularity, title_key, base_key,
    title_forms, artist_forms, string_to_array(moments, ' '), array_to_tsvector(string_to_array(words, ' '))
  from unnest($1::text[], $2::uuid[], $3::text[], $4::text[], $5::int[], $6::real[], $7::text[], $8::text[],
    $9::text[], $10::text[], $11::text[], $12::text[])
  as song (origin, id, title, artist, duration_ms, popularity, title_key, base_key,
    title_forms, artist_forms, moments, words)`;

const INSERT_WORDS = `
  insert into known_words (origin, word, popularity, typo_keys)
  select origin, word, popularity, string_to_array(keys, ' ')
  from unnest($1::text[], $2::text[], $3::real[], $4::text[]) as known (origin, word, popularity, keys)`;

/** Keeps the most popular entry of each song. Resolves to their words, each with its best song's popularity. */
async function insertSongs(tx: Transaction, origin: Origin, songs: IndexedSong[]): Promise<Map<string, number>> {
  const identities = new Set<string>();
  const vocabulary = new Map<string, number>();
  const readArtist = remembering(songs.length, (name) => ({
    key: leadArtistKeys(name)[0],
    forms: formsOfArtist(name),
  }));
  const mostPopularFirst = songs.toSorted((a, b) => (b.popularity ?? 0) - (a.popularity ?? 0));
  await insertInBatches(tx, INSERT_SONGS, mostPopularFirst, (song) => {
    const { titleKey, baseKey } = keysOfTitle(song.title);
    const artist = readArtist(song.artist);
    const identity = `${titleKey} ${artist.key}`;
    if (identities.has(identity)) return [];
    identities.add(identity);
    const popularity = song.popularity ?? 0;
    const forms = { titleForms: formsOfTitle(song.title), artistForms: artist.forms };
    const words = wordsOfSong(forms);
    for (const word of words) if (!vocabulary.has(word)) vocabulary.set(word, popularity);
    const shown = [origin, stableId(identity), song.title, song.artist, song.durationMs, popularity];
    const lists = [song.moments ?? [], words].map((list) => list.join(' '));
    return [[...shown, titleKey, baseKey, forms.titleForms, forms.artistForms, ...lists]];
  });
  return vocabulary;
}

/** Searches see the old songs until the transaction commits. The caller holds the origin's lock. */
export async function replaceSongs(tx: Transaction, origin: Origin, songs: IndexedSong[]): Promise<void> {
  await tx.run('delete from known_songs where origin = $1', [origin]);
  await tx.run('delete from known_words where origin = $1', [origin]);
  const vocabulary = await insertSongs(tx, origin, songs);
  await insertInBatches(tx, INSERT_WORDS, [...vocabulary], ([word, popularity]) => [
    [origin, word, popularity, typoKeys(word).join(' ')],
  ]);
  // Until autovacuum came round, every search would read through the indexes' unsorted new entries.
  await tx.run(`select gin_clean_pending_list('known_songs_words'), gin_clean_pending_list('known_words_typo_keys')`);
  await tx.run('analyze known_songs (origin, title_key, base_key), known_words (origin)');
}
