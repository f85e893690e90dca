import { parse } from 'csv-parse/sync';
import { invalid } from '../platform/errors';
import { columnsOf, type Columns } from './headers';
import { dialectOf, type TableDialect } from './tableDialects';

export interface Layout {
  dialect: TableDialect;
  delimiter: string;
  columns: Columns;
  /** The header and whatever stands above it. Zero where there is none, and the columns' order is a guess. */
  headerLines: number;
  /** The header's own line. Spreadsheets repeat it above each section. */
  header: string | null;
  isQuoted: boolean;
}

interface Line {
  number: number;
  text: string;
  delimiter: string;
  cells: string[];
  columns: Columns;
}

const DELIMITERS = ['\t', ',', ';', '|'];
const MAX_COLUMNS = 200;
const LIST_ITEM = /^\s*(?:\d+[.)]|[-*•])\s/;

function split(text: string, delimiter: string): string[] {
  if (!text.includes('"')) return text.split(delimiter);
  return parse(text, { delimiter, relax_quotes: true, ltrim: true, skip_records_with_error: true })[0] ?? [];
}

function linesSplitBy(delimiter: string, firstLines: string[]): Line[] {
  return firstLines.flatMap((text, index) => {
    const cells = split(text, delimiter).slice(0, MAX_COLUMNS);
    const isEmpty = cells.every((cell) => !cell.trim());
    return isEmpty ? [] : [{ number: index + 1, text, delimiter, cells, columns: columnsOf(cells) }];
  });
}

function namesTitleAndArtist(text: string): boolean {
  const lines = DELIMITERS.flatMap((delimiter) => linesSplitBy(delimiter, [text]));
  return lines.some(({ columns }) => 'title' in columns && 'artist' in columns);
}

const knownColumns = (line: Line): number => Object.keys(line.columns).length;

/** "Name" is also a song, so a title column alone makes a header only at the top of its table. */
function isHeader(line: Line, index: number, lines: Line[]): boolean {
  if (line.columns.title === undefined) return line.columns.path !== undefined && knownColumns(line) > 1;
  if (knownColumns(line) > 1) return true;
  const width = line.cells.length;
  return width === 1
    ? index === 0 && !/^#|:\s*$/.test(line.text) && !LIST_ITEM.test(lines[1]?.text ?? '')
    : lines.slice(0, index).every(({ cells }) => cells.length < width);
}

/** Every line has the same number of cells, and the first don't read as "Title - Artist". */
function isTable(lines: Line[]): boolean {
  const sample = lines.slice(0, 10);
  const width = sample[0]?.cells.length ?? 0;
  const looksTyped = ({ text, delimiter }: Line): boolean =>
    delimiter !== '\t' && /\s(?:[-–—]|by)\s|^\d+[.)]\s/i.test(text);
  const isTyped = sample.slice(0, width === 2 ? 3 : 1).some(looksTyped);
  return sample.length > 1 && width > 1 && !isTyped && sample.every(({ cells }) => cells.length === width);
}

function layoutOf({ cells, columns, delimiter, text, number }: Line): Layout {
  const dialect = dialectOf(cells, columns, delimiter);
  const isQuoted = !dialect.unquoted || text.startsWith('"');
  return { dialect, delimiter, columns, headerLines: number, header: number > 0 ? text : null, isQuoted };
}

/** How the file's table is laid out, or null where it is not a table. */
export function findLayout(firstLines: string[]): Layout | null {
  const sureHeader = firstLines.findIndex(namesTitleAndArtist);
  const candidates = sureHeader < 0 ? firstLines : firstLines.slice(0, sureHeader + 1);
  const splits = DELIMITERS.map((delimiter) => linesSplitBy(delimiter, candidates));
  const [header] = splits
    .flatMap((lines) => lines.filter(isHeader))
    .sort((one, other) => knownColumns(other) - knownColumns(one) || other.cells.length - one.cells.length);
  if (header) return layoutOf(header);

  const rows = splits.find(isTable);
  if (!rows) return null;
  const first = rows[0]!;
  const title = rows.every(({ cells }) => /^\d+\.?$|^[•*-]?$/.test(cells[0]!.trim())) ? 1 : 0;
  const width = first.cells.length - title;
  if (width === 1) return null;
  if (width > 2 || knownColumns(first) > 1) {
    throw invalid('This table has no column of song titles that we know. Head its columns "Title" and "Artist".');
  }
  return layoutOf({ ...first, cells: [], number: 0, columns: { title, artist: title + 1 } });
}
