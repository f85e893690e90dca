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

interface Candidate extends Pick<Version, 'isAsked'> {
  file: LibraryFile;
  isAskedEdition: boolean;
}

function closestFirst(a: Candidate, b: Candidate): number {
  return (
    Number(b.isAsked) - Number(a.isAsked) ||
    Number(b.isAskedEdition) - Number(a.isAskedEdition) ||
    b.file.popularity - a.file.popularity ||
    a.file.title.length - b.file.title.length ||
    (a.file.path < b.file.path ? -1 : 1)
  );
}

/** A song's files, closest first. `isBanned` where it has some, and Do Not Play covers them all. */
type VersionsOf = (song: Song) => { versions: Version[]; isBanned: boolean };

/** Takes all of an event's songs, since a ban finds its files just as a wanted song does. */
export async function fetchVersions(db: Queries, songs: Song[]): Promise<VersionsOf> {
  const namesakesOf = await fetchNamesakes<LibraryFile>(db, FILES, songs.map(keyedName));

  function candidatesFor(song: Song): Candidate[] {
    const name = keyedName(song);
    // "(Clean)" and "(Taylor's Version)" don't make another song, but they say which file is meant.
    const edition = foldText(song.title.replace(plainTitle(song.title), ''));
    return namesakesOf(name)
      .filter((file) => mayBeBy(name, file))
      .map((file) => ({
        file,
        isAsked: isRecordingOf(name, file),
        isAskedEdition: edition !== '' && foldText(file.title).includes(edition),
      }));
  }

  const nearBans = songsOn('dnp', songs).flatMap(candidatesFor);
  const bannedPaths = new Set(nearBans.flatMap(({ file, isAsked }) => (isAsked ? file.path : [])));
  const doubtfulPaths = new Set(nearBans.map(({ file }) => file.path));
  return (song) => {
    const candidates = candidatesFor(song);
    const versions = candidates
      // A remix of a banned song is played only when it was asked for by name.
      .filter(({ file, isAsked }) => !(isAsked && song.artist ? bannedPaths : doubtfulPaths).has(file.path))
      .sort(closestFirst)
      .slice(0, MAX_VERSIONS)
      .map(({ file, isAsked }) => ({ ...file, isAsked, id: stableId(file.path) }))
      .filter((version, index, all) => all.findIndex(({ id }) => id === version.id) === index);
    return { versions, isBanned: candidates.length > 0 && versions.length === 0 };
  };
}
