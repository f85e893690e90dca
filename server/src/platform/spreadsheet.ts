import { stringify } from 'csv-stringify/sync';
import { download, type Content } from './route';

/** A CSV file that spreadsheets open as UTF-8, in which no text becomes a formula. */
export function spreadsheet(name: string, rows: (string | number | null)[][]): Content {
  const options = { bom: true, escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n;\t]/ } as const;
  return download(`${name}.csv`, 'text/csv; charset=utf-8', stringify(rows, options));
}
