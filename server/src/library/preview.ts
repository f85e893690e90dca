import type { PlaylistPreview } from '@dancecard/domain/library';
import { MAX_COUNT } from '@dancecard/domain/limits';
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

async function matchAsWritten(db: Queries, tracks: Track[], isTyped: boolean): Promise<Match[]> {
  const readings = tracks.map((track) => readingsOf(track).map(keyedName));
  const namesakesOf = await fetchNamesakes<KnownSong>(db, KNOWN_SONGS, readings.flat());
  return readings.map((names) => names.map((name) => matchName(name, namesakesOf(name), isTyped)).find(Boolean));
}

/** A doubtful track gets no match: kept as a custom song it loses nothing, while a wrong match gets played. */
export async function previewPlaylist({ db, publicUrl }: Services, file: TrackFile): Promise<PlaylistPreview> {
  const isTyped = file.source === 'typed list';
  const matches: Match[] = [];
  for (const batch of batchesOf(file.tracks)) matches.push(...(await matchAsWritten(db, batch, isTyped)));

  // A second look costs a search, so only as many lines get one as a list can hold.
  const unmatched = isTyped ? [...matches.keys()].filter((index) => !matches[index]) : [];
  for (const index of unmatched.slice(0, MAX_COUNT.songsPerList)) {
    matches[index] = await matchTypedLine(db, readingsOf(file.tracks[index]!));
  }

  const tracks = file.tracks.map(({ title, artist, durationMs }, index) => {
    const match = matches[index];
    return { title, artist, durationMs, match: match ? toCatalogueSong(publicUrl, match) : null };
  });
  return { tracks, skipped: file.skipped };
}
