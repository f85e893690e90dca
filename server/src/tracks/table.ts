import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { invalid } from '../platform/errors';
import { fromLength, fromMilliseconds, fromPlayCount, fromPopularity } from './numbers';
import { nativePath } from './paths';
import type { Row } from './tableDialects';
import type { Layout } from './tableLayout';
import { linesOf, MAX_ENTRY_LENGTH, type TextFile } from './text';
import type { Entry, TrackList } from './trackList';

/** Exports, ours included, put an apostrophe before text that a spreadsheet would run as a formula. */
const FORMULA_GUARD = /^'(?=[=+\-@\t\r＝＋－＠])/;

/** Empty cells only, or Markdown's rules and fences. */
const EMPTY_ROW = /^(?:""|[\s,;|:`-])+$/;

/** A total under a spreadsheet, or the date that heads a Serato set. */
const SUMMARY = /^(?:totals?:?|\d{1,4}[./-]\d\d?[./-]\d{2,4})$/i;

function toEntry(row: Row): Entry {
  return {
    title: row('title'),
    // Exportify joins artists with commas and escapes those within a name.
    artist: row('artist').replaceAll('\\,', ','),
    version: row('version'),
    durationMs: fromMilliseconds(row('milliseconds')) ?? fromLength(row('length')),
    path: nativePath(row('path')),
    popularity: fromPopularity(row('popularity')) ?? fromPlayCount(row('plays')),
    skip: !row('artist') && SUMMARY.test(row('title')) ? 'summaryRow' : undefined,
  };
}

async function* bodyOf(file: TextFile, { header, headerLines, dialect }: Layout): AsyncGenerator<string> {
  let above = headerLines;
  for await (const lines of linesOf(file)) {
    const body = lines.slice(above).filter((line) => line !== header && !EMPTY_ROW.test(line));
    above = Math.max(0, above - lines.length);
    if (body.length > 0) yield `${(dialect.repair ? body.map(dialect.repair) : body).join('\n')}\n`;
  }
}

export async function readTable(file: TextFile, layout: Layout, list: TrackList): Promise<string> {
  const { dialect, delimiter, columns, headerLines } = layout;
  const parser = parse({
    delimiter,
    record_delimiter: '\n',
    quote: layout.isQuoted,
    ltrim: delimiter !== '\t',
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    max_record_size: MAX_ENTRY_LENGTH,
  });
  let rows = 0;
  try {
    await pipeline(bodyOf(file, layout), parser, async (records: AsyncIterable<string[]>) => {
      for await (const cells of records) {
        const row: Row = (column) => (cells[columns[column] ?? cells.length] ?? '').trim().replace(FORMULA_GUARD, '');
        const entry = toEntry(row);
        entry.skip = dialect.skip?.(row, rows) || entry.skip;
        if (headerLines === 0 && entry.artist) entry.otherReadings = [{ title: entry.artist, artist: row('title') }];
        list.add(entry);
        rows++;
      }
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw invalid(
      `This file is cut short, or a quotation mark near row ${headerLines + parser.info.records + 1} is never closed`,
    );
  }
  return dialect.source;
}
