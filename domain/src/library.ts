import { z } from 'zod';
import { idField } from './fields';
import type { CatalogueSong } from './music';
import type { SongName } from './songIdentity';

/** How many of a file's rows were left out, by reason. */
export type SkippedRows = Partial<Record<string, number>>;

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
  /** `several` lasts until the DJ has chosen a version. */
  status: 'found' | 'missing' | 'several';
  /** Closest first. */
  versions: TrackVersion[];
  /** The version that is exported: the DJ's choice, or else the closest. Null when missing. */
  versionId: string | null;
}

/** An event's wanted songs, each once and under its own id, in the playlist's order. */
export interface Crate extends LibraryStatus {
  songs: CrateSong[];
}

/** The body of PUT /events/:id/crate/:songId, which replies with the Crate. */
export const versionChoiceSchema = z.object({ versionId: idField });
