import type { Library, LibraryImport } from '@dancecard/domain/library';
import { MAX_LENGTH } from '@dancecard/domain/limits';
import { foldText } from '@dancecard/domain/songIdentity';
import { excerpt } from '@dancecard/domain/words';
import { insertInBatches } from '../catalogue/batches';
import { replaceSongs } from '../catalogue/songIndex';
import { keysOfTitle } from '../catalogue/titles';
import type { Queries, Transaction } from '../platform/database';
import { STAFF_ROOM, type Live } from '../platform/live';
import { takeLock } from '../platform/sql';
import type { Track, TrackFile } from '../tracks/readTracks';

const LIBRARY_COLUMNS = 'source, track_count as "trackCount", imported_at as "importedAt"';

const INSERT_FILES = `
  insert into library_files (path, title, artist, duration_ms, popularity, title_key, base_key)
  select * from unnest($1::text[], $2::text[], $3::text[], $4::int[], $5::real[], $6::text[], $7::text[])`;

/** Some programs keep a remix's name in a field of its own. */
function withVersionInTitle(track: Track): Track {
  if (!track.version || foldText(track.title).includes(foldText(track.version))) return track;
  return { ...track, title: excerpt(`${track.title} (${track.version})`, MAX_LENGTH.name) };
}

/** A playlist has no way to write a path with a line break. */
const hasPlayablePath = ({ path }: Track): boolean => path !== null && !/[\r\n]/.test(path);

async function replaceFiles(tx: Transaction, tracks: Track[]): Promise<void> {
  await tx.run('delete from library_files');
  // An untagged "ABBA - Waterloo.mp3" gets a row for each way to read its name.
  await insertInBatches(tx, INSERT_FILES, tracks.filter(hasPlayablePath), (track) =>
    [track, ...track.otherReadings].map(({ title, artist }) => {
      const { titleKey, baseKey } = keysOfTitle(title);
      return [track.path, title, artist, track.durationMs, track.popularity ?? 0, titleKey, baseKey];
    }),
  );
  await tx.run('analyze library_files (title_key, base_key)');
}

/** Everyone sees the old library until the transaction commits. Imports take turns. */
export async function replaceLibrary(tx: Transaction, live: Live, file: TrackFile, now: Date): Promise<LibraryImport> {
  await takeLock(tx, 'library');
  const tracks = file.tracks.map(withVersionInTitle);
  await replaceFiles(tx, tracks);
  await replaceSongs(tx, 'library', tracks);
  const library = await tx.one<Library>(
    `insert into library (source, track_count, imported_at) values ($1, $2, $3)
     on conflict (only_row) do update set source = $1, track_count = $2, imported_at = $3
     returning ${LIBRARY_COLUMNS}`,
    [file.source, tracks.length, now],
  );
  tx.afterCommit(() => live.io.to(STAFF_ROOM).emit('business:changed'));
  return { ...library, skipped: file.skipped };
}

export async function readLibrary(db: Queries): Promise<Library | null> {
  return (await db.maybeOne<Library>(`select ${LIBRARY_COLUMNS} from library`, [])) ?? null;
}
