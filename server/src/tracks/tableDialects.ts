import type { SkipReason } from '@dancecard/domain/library';
import { headerKey, type Column, type Columns } from './headers';
import { isOtherKind } from './itunes';

export type Row = (column: Column) => string;

interface Header {
  has: (name: string) => boolean;
  columns: Columns;
  delimiter: string;
  width: number;
}

export interface TableDialect {
  source: string;
  matches: (header: Header) => boolean;
  /** Quotation marks are ordinary characters. */
  unquoted?: boolean;
  /** Makes a line valid CSV. */
  repair?: (line: string) => string;
  skip?: (row: Row, index: number) => SkipReason | false;
}

/** Old exports put quotes around every cell and leave those inside it single. */
function escapeInnerQuotes(line: string): string {
  if (!line.startsWith('"spotify:') || !line.endsWith('"') || !line.includes('","')) return line;
  const cells = line.slice(1, -1).split('","');
  const escaped = cells.map((cell) => (cell.replaceAll('""', '').includes('"') ? cell.replaceAll('"', '""') : cell));
  return `"${escaped.join('","')}"`;
}

const skipEpisodes = (row: Row): SkipReason | false => row('uri').startsWith('spotify:episode:') && 'notMusic';

/** The first that matches is used. */
const TABLE_DIALECTS: TableDialect[] = [
  {
    source: 'Exportify playlist',
    matches: ({ has }) => has('Spotify URI'),
    repair: escapeInnerQuotes,
    skip: skipEpisodes,
  },
  { source: 'Exportify playlist', matches: ({ columns }) => columns.uri === 0, skip: skipEpisodes },
  {
    source: 'TuneMyMusic playlist',
    matches: ({ has }) => has('Playlist name') && has('Type'),
    skip: (row) => /^(?:album|artist)$/i.test(row('kind')) && 'notMusic',
  },
  {
    source: 'Serato history',
    matches: ({ has }) => has('name') && (has('playtime') || has('deck') || has('start time')),
    skip: (row, index) => index === 0 && !row('artist') && 'summaryRow',
  },
  { source: 'Soundiiz playlist', matches: ({ has }) => has('title') && has('isrc') },
  {
    source: 'rekordbox playlist',
    matches: ({ has, delimiter }) => delimiter === '\t' && has('#') && (has('BPM') || has('Track Title')),
    unquoted: true,
  },
  {
    source: 'Apple Music playlist',
    matches: ({ columns, delimiter, width }) => delimiter === '\t' && columns.title === 0 && width >= 25,
    unquoted: true,
    skip: (row) => isOtherKind(row('kind')) && 'notMusic',
  },
];

const SPREADSHEET: TableDialect = { source: 'spreadsheet', matches: () => true, skip: skipEpisodes };

export function dialectOf(cells: string[], columns: Columns, delimiter: string): TableDialect {
  const keys = new Set(cells.map(headerKey));
  const header = { has: (name: string) => keys.has(headerKey(name)), columns, delimiter, width: cells.length };
  return TABLE_DIALECTS.find(({ matches }) => matches(header)) ?? SPREADSHEET;
}
