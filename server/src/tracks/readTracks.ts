import type { SkippedRows } from '@dancecard/domain/library';
import { invalid } from '../platform/errors';
import { isM3u, readM3u } from './m3u';
import { readTable } from './table';
import { findLayout } from './tableLayout';
import { openText, type TextFile } from './text';
import { TrackList, type Track } from './trackList';
import { readTypedList } from './typedList';
import { isXml, readXml } from './xml';

export type { Track } from './trackList';

export interface TrackFile {
  /** What the file turned out to be, such as "rekordbox collection". */
  source: string;
  tracks: Track[];
  skipped: SkippedRows;
}

/**
 * Reads a playlist or a library in any format of docs/imports.md, told apart by content. It streams, lets other
 * requests run meanwhile, and stops reading at the first reason to refuse the file.
 */
export async function readTracks(
  bytes: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  limit: { bytes: number; tracks: number },
): Promise<TrackFile> {
  const list = new TrackList(limit.tracks);
  const source = await openText(bytes, limit.bytes, (file) => readInto(list, file));
  if (list.tracks.length === 0) throw invalid(list.whyEmpty());
  return { source, tracks: list.tracks, skipped: list.skipped };
}

function readInto(list: TrackList, file: TextFile): Promise<string> {
  if (isXml(file.head)) return readXml(file, list);
  if (isM3u(file.firstLines)) return readM3u(file, list);
  const layout = findLayout(file.firstLines);
  return layout ? readTable(file, layout, list) : readTypedList(file, list);
}
