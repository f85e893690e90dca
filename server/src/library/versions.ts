import type { Song } from '@dancecard/domain/music';
import { foldText, plainTitle, type SongName } from '@dancecard/domain/songIdentity';
import { songsOn } from '@dancecard/domain/songLists';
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

function closestTo(song: SongName): (a: Omit<Version, 'id'>, b: Omit<Version, 'id'>) => number {
  // "(Clean)" and "(Taylor's Version)" don't make another song, but they say which file is meant.
  const edition = foldText(song.title.replace(plainTitle(song.title), ''));
  const isThatEdition = ({ title }: SongName): number => Number(foldText(title).includes(edition));
  return (a, b) =>
    Number(b.isAsked) - Number(a.isAsked) ||
    isThatEdition(b) - isThatEdition(a) ||
    b.popularity - a.popularity ||
    a.title.length - b.title.length ||
    (a.path < b.path ? -1 : 1);
}

/** A song's files, closest first. `isBanned` where it has some, and Do Not Play covers them all. */
type VersionsOf = (song: Song) => { versions: Version[]; isBanned: boolean };

/** Takes all of an event's songs, since a ban finds its files just as a wanted song does. */
export async function fetchVersions(db: Queries, songs: Song[]): Promise<VersionsOf> {
  const namesakesOf = await fetchNamesakes<LibraryFile>(db, FILES, songs.map(keyedName));

  function filesOf(song: Song): Omit<Version, 'id'>[] {
    const name = keyedName(song);
    const files = namesakesOf(name).filter((file) => mayBeBy(name, file));
    return files.map((file) => ({ ...file, isAsked: isRecordingOf(name, file) }));
  }

  const nearBans = songsOn('dnp', songs).flatMap(filesOf);
  const bannedPaths = new Set(nearBans.flatMap(({ path, isAsked }) => (isAsked ? path : [])));
  const doubtfulPaths = new Set(nearBans.map(({ path }) => path));
  return (song) => {
    const files = filesOf(song);
    const versions = files
      // A remix of a banned song is played only when it was asked for by name.
      .filter(({ path, isAsked }) => !(isAsked && song.artist ? bannedPaths : doubtfulPaths).has(path))
      .sort(closestTo(song))
      .filter((file, index, sorted) => sorted.findIndex(({ path }) => path === file.path) === index)
      .slice(0, MAX_VERSIONS)
      .map((file) => ({ ...file, id: stableId(file.path) }));
    return { versions, isBanned: files.length > 0 && versions.length === 0 };
  };
}
