import { z } from 'zod';
import { idField } from './fields';
import type { CatalogueSong } from './music';
import { refuse, type Refusal } from './refusal';
import type { SongName } from './songIdentity';
import { countOf } from './words';

export function checkFileSize(bytes: number, maxBytes: number): Refusal | null {
  return bytes > maxBytes ? refuse('too_large', `This file is too large: the limit is ${maxBytes / 2 ** 20} MB`) : null;
}

const SKIP_REASONS = {
  untitled: 'no title',
  link: 'only a link',
  notMusic: 'not a song',
  sample: 'sample or loop',
  summaryRow: 'summary of the set',
};

export type SkipReason = keyof typeof SKIP_REASONS;

/** How many of a file's rows were left out, for each reason that occurred. */
export type SkippedRows = Partial<Record<SkipReason, number>>;

/** A line for each reason, such as "2 rows skipped: no title". */
export function describeSkipped(skipped: SkippedRows): string[] {
  return Object.entries(skipped).map(
    ([reason, count]) => `${countOf(count, 'row')} skipped: ${SKIP_REASONS[reason as SkipReason]}`,
  );
}

/** Title and artist are as written in the file. */
export interface PreviewTrack extends SongName {
  durationMs: number | null;
  /** The song we know it to be. Without one, the track is added as a custom song. */
  match: CatalogueSong | null;
}

export interface PlaylistPreview {
  tracks: PreviewTrack[];
  skipped: SkippedRows;
}

export interface Library {
  /** The kind of file it came from, such as "rekordbox collection". */
  source: string;
  trackCount: number;
  importedAt: string;
}

/** The reply of GET /library. */
export interface LibraryStatus {
  library: Library | null;
}

/** The reply of PUT /library. */
export interface LibraryImport extends Library {
  skipped: SkippedRows;
}

/** One of the DJ's files. Only providers see these. */
export interface TrackVersion extends SongName {
  /** The same for as long as the file keeps its path. */
  id: string;
  durationMs: number | null;
  fileName: string;
}

export interface CrateSong extends CatalogueSong {
  /**
   * `several` asks the DJ to choose, also where the only version is another recording, such as a remix. `banned` is a
   * wanted song whose files Do Not Play covers under another name, such as its title alone.
   */
  status: 'found' | 'missing' | 'several' | 'banned';
  /** Closest first. */
  versions: TrackVersion[];
  /** The version that is exported: the DJ's choice, or else the closest. Null without any. */
  versionId: string | null;
}

/** An event's wanted songs, each once and under its own id, in the playlist's order. */
export interface Crate extends LibraryStatus {
  songs: CrateSong[];
}

/** The body of PUT /events/:id/crate/:songId, which replies with the Crate. */
export const versionChoiceSchema = z.object({ versionId: idField });
export type VersionChoice = z.infer<typeof versionChoiceSchema>;

/** The crate once the choice is made. A version that has left the library changes nothing. */
export function withVersionChosen(crate: Crate, songId: string, { versionId }: VersionChoice): Crate {
  const offersIt = (song: CrateSong): boolean => song.id === songId && song.versions.some(({ id }) => id === versionId);
  return {
    ...crate,
    songs: crate.songs.map((song) => (offersIt(song) ? { ...song, status: 'found', versionId } : song)),
  };
}
