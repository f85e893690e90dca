import type { Song } from '@dancecard/domain/music';
import { twinsOf, type SongName } from '@dancecard/domain/songIdentity';
import { stableId } from '../catalogue/stableId';
import type { Queries } from '../platform/database';
import { fetchNamesakes, keyedName, shareLeadArtist, shareTitle, type KeyedName } from './namesakes';
import { mentions } from './typedMatch';

interface LibraryFile extends SongName {
  path: string;
  durationMs: number | null;
  popularity: number;
}

export interface Version extends LibraryFile {
  id: string;
  /** False for a remix, say, or a file credited otherwise. */
  isAsked: boolean;
}

const FILES = { columns: 'path, title, artist, duration_ms as "durationMs", popularity', table: 'library_files' };
const MAX_VERSIONS = 30;

const isRecordingOf = (song: KeyedName, file: KeyedName): boolean =>
  (!song.artist || shareLeadArtist(song, file)) && shareTitle(song, file);

const mayBeBy = (song: KeyedName, file: KeyedName): boolean =>
  !song.artist || !file.artist || shareLeadArtist(song, file) || mentions(file.artist, song.artist);

function closestFirst(a: Omit<Version, 'id'>, b: Omit<Version, 'id'>): number {
  return (
    Number(b.isAsked) - Number(a.isAsked) ||
    b.popularity - a.popularity ||
    a.title.length - b.title.length ||
    (a.path < b.path ? -1 : 1)
  );
}

/** Takes all of an event's songs. Resolves to a function that lists a song's files, less any that are banned. */
export async function fetchVersions(db: Queries, songs: Song[]): Promise<(song: Song) => Version[]> {
  const namesakesOf = await fetchNamesakes<LibraryFile>(db, FILES, songs.map(keyedName));
  const bans = songs.filter(({ list }) => list === 'dnp');
  const bannedPaths = new Set(bans.flatMap((ban) => twinsOf(ban, namesakesOf(keyedName(ban)))).map(({ path }) => path));
  return (song) => {
    const name = keyedName(song);
    return namesakesOf(name)
      .filter((file) => !bannedPaths.has(file.path) && mayBeBy(name, file))
      .map((file) => ({ ...file, isAsked: isRecordingOf(name, file) }))
      .sort(closestFirst)
      .filter((file, index, files) => files.findIndex(({ path }) => path === file.path) === index)
      .slice(0, MAX_VERSIONS)
      .map((file) => ({ ...file, id: stableId(file.path) }));
  };
}
