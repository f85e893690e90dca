import type { SkippedRows, SkipReason } from '@dancecard/domain/library';
import { MAX_LENGTH } from '@dancecard/domain/limits';
import type { SongName } from '@dancecard/domain/songIdentity';
import { countOf, excerpt } from '@dancecard/domain/words';
import { tooLarge } from '../platform/errors';
import { isPath, titleFromPath } from './paths';
import { splitReadings } from './readings';

export interface Track extends SongName {
  durationMs: number | null;
  /** As the DJ's own computer spells it; null for a streamed track or a list without files. */
  path: string | null;
  /** From 0 to 100. */
  popularity: number | null;
  /** The remix field, or ''. */
  version: string;
  /** Where the file doesn't say which words are the title: what else they could mean, likeliest first. */
  otherReadings: readonly SongName[];
}

/** What a format could find out about one of its rows. */
export type Entry = Partial<Track> & { skip?: SkipReason };

const NO_READINGS: readonly SongName[] = [];
const MAX_OTHER_READINGS = 8;
const MAX_PATH_LENGTH = 4096;

/** V8 keeps a substring as a view of its source, so without a copy the tracks would hold the whole file in memory. */
const copyOf = (text: string): string => text && Buffer.from(text).toString();

/** Names reach clients, so one that holds a path, as a bad tag may, loses its folders. */
function tidy(text = ''): string {
  const trimmed = (isPath(text.trim()) ? titleFromPath(text.trim()) : text).trim();
  const max = MAX_LENGTH.name;
  return copyOf(trimmed.length > max ? excerpt(trimmed.slice(0, 4 * max), max) : trimmed);
}

const tidyName = ({ title, artist }: SongName): SongName => ({ title: tidy(title), artist: tidy(artist) });

/** Collects entries under the rules that all formats share. */
export class TrackList {
  tracks: Track[] = [];
  readonly skipped: SkippedRows = {};
  private skippedCount = 0;

  constructor(private readonly maxTracks: number) {}

  add(entry: Entry): Track | null {
    const path = entry.path && entry.path.length <= MAX_PATH_LENGTH ? copyOf(entry.path) : null;
    const title = tidy(entry.title) || tidy(titleFromPath(path ?? ''));
    const skip = entry.skip ?? (title ? null : 'untitled');
    if (skip) {
      if (++this.skippedCount > this.maxTracks) throw this.tooMany('rows');
      this.skipped[skip] = (this.skipped[skip] ?? 0) + 1;
      return null;
    }
    if (this.tracks.length === this.maxTracks) throw this.tooMany('songs');
    const artist = tidy(entry.artist);
    const readings = entry.otherReadings ?? (artist ? NO_READINGS : splitReadings(title));
    const track = {
      title,
      artist,
      durationMs: entry.durationMs ?? null,
      path,
      popularity: entry.popularity ?? null,
      version: tidy(entry.version),
      otherReadings: readings.length > 0 ? readings.slice(0, MAX_OTHER_READINGS).map(tidyName) : NO_READINGS,
    };
    this.tracks.push(track);
    return track;
  }

  private tooMany(what: string): Error {
    return tooLarge(`This list has too many ${what}: the limit is ${countOf(this.maxTracks, 'track')}`);
  }

  whyEmpty(): string {
    if (this.skipped.link) {
      return 'A link doesn’t say what its songs are. Paste their names, or save the playlist as a CSV and choose that file.';
    }
    return Object.keys(this.skipped).length > 0
      ? 'No songs found: this file holds only samples, podcasts or rows without a title'
      : 'No songs found. List one song a line, such as "September - Earth, Wind & Fire".';
  }
}
