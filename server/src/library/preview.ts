import { setImmediate } from 'node:timers/promises';
import type { PlaylistPreview } from '@dancecard/domain/library';
import type { SongName } from '@dancecard/domain/songIdentity';
import { batchesOf } from '../catalogue/batches';
import { KNOWN_SONG_COLUMNS, preferCatalogue, toCatalogueSong, type KnownSong } from '../catalogue/knownSongs';
import type { Queries } from '../platform/database';
import type { Services } from '../platform/services';
import type { Track, TrackFile } from '../tracks/readTracks';
import { fetchNamesakes, keyedName, shareLeadArtist, shareTitle, type KeyedName } from './namesakes';
import { matchTypedLine } from './typedMatch';

type Namesake = KnownSong & KeyedName;
type Match = KnownSong | undefined;

const TRACKS_PER_QUERY = 1000;
const TRACKS_PER_TURN = 50;
/** Each costs a search. */
const MAX_SECOND_LOOKS = 50;
const SEARCHES_AT_ONCE = 3;
const KNOWN_SONGS = { columns: KNOWN_SONG_COLUMNS, table: 'known_songs' };

const readingsOf = (track: Track): SongName[] => [track, ...track.otherReadings];

/** Nothing where the name fits two different songs. A title alone is enough only in a typed list. */
function matchName(name: KeyedName, namesakes: Namesake[], isTyped: boolean): Match {
  const isByAnyone = isTyped && !name.artist;
  // Brackets that we can't account for may hold the artist: "Hallelujah (Pentatonix)".
  const isAccountedFor = (song: Namesake): boolean => [song.titleKey, song.baseKey].includes(name.titleKey);
  const fitting = namesakes.filter(
    (song) => (isByAnyone ? isAccountedFor(song) : shareLeadArtist(song, name)) && shareTitle(song, name),
  );
  const exact = fitting.filter((song) => song.titleKey === name.titleKey);
  if (exact.length > 0 && !isByAnyone) return preferCatalogue(exact);
  const isOneSong = fitting.every((song) => shareLeadArtist(song, fitting[0]!) && shareTitle(song, fitting[0]!));
  return isOneSong ? preferCatalogue(fitting) : undefined;
}

/** Other requests get a turn now and then, since a typed line may have many readings and a title many namesakes. */
async function mapInTurns<Item, Result>(items: Item[], map: (item: Item) => Result): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of batchesOf(items, TRACKS_PER_TURN)) {
    results.push(...batch.map(map));
    await setImmediate();
  }
  return results;
}

async function matchAsWritten(db: Queries, tracks: Track[], isTyped: boolean): Promise<Match[]> {
  const readings = await mapInTurns(tracks, (track) => readingsOf(track).map(keyedName));
  const namesakesOf = await fetchNamesakes<KnownSong>(db, KNOWN_SONGS, readings.flat());
  return mapInTurns(readings, (names) =>
    names.map((name) => matchName(name, namesakesOf(name), isTyped)).find(Boolean),
  );
}

/** A doubtful track gets no match: kept as a custom song it loses nothing, while a wrong match gets played. */
export async function previewPlaylist({ db, publicUrl }: Services, file: TrackFile): Promise<PlaylistPreview> {
  const isTyped = file.source === 'typed list';
  const matches: Match[] = [];
  for (const batch of batchesOf(file.tracks, TRACKS_PER_QUERY))
    matches.push(...(await matchAsWritten(db, batch, isTyped)));

  const unmatched = isTyped ? [...matches.keys()].filter((index) => !matches[index]) : [];
  const queue = unmatched.slice(0, MAX_SECOND_LOOKS).values();
  async function takeSecondLooks(): Promise<void> {
    for (const index of queue) matches[index] = await matchTypedLine(db, readingsOf(file.tracks[index]!));
  }
  await Promise.all(Array.from({ length: SEARCHES_AT_ONCE }, takeSecondLooks));

  const tracks = file.tracks.map(({ title, artist, durationMs }, index) => {
    const match = matches[index];
    return { title, artist, durationMs, match: match ? toCatalogueSong(publicUrl, match) : null };
  });
  return { tracks, skipped: file.skipped };
}
