import { setImmediate } from 'node:timers/promises';
import type { Cell, Section } from './content';
import { COLORS, CONTENT_WIDTH, PAGE, STYLES } from './look';
import { heightOf, wrap, type Line } from './typeset';

interface SetCell {
  /** Where its text starts. */
  x: number;
  lines: Line[];
  mark?: Cell['mark'];
}

/** A row, or the part of one that fell on a page. */
export interface PlacedRow {
  top: number;
  cells: SetCell[];
  rule: { y: number; color: string; width: number } | null;
}

export const MARK_WIDTH = 16;
const GUTTER = 12;
const PADDING = 5;
const SECTION_GAP = 10;
const HEADING_HEIGHT = 30;
/** A taller row flows over the page break. Any other moves to the next page whole. */
const MAX_UNBROKEN_HEIGHT = 180;

const tallest = (cells: SetCell[]): number => Math.max(...cells.map(({ lines }) => heightOf(lines)));

function setRow(pdf: PDFKit.PDFDocument, cells: Cell[]): SetCell[] {
  let left = PAGE.margin;
  return cells.map(({ width, paragraphs, mark }) => {
    const indent = mark ? MARK_WIDTH : 0;
    const x = left + indent;
    left += width;
    return { x, mark, lines: paragraphs.flatMap((paragraph) => wrap(pdf, paragraph, width - indent - GUTTER)) };
  });
}

/** Removes from `lines`, and returns, those that fit in `room`. */
function takeLines(lines: Line[], room: number): Line[] {
  let used = 0;
  const firstOver = lines.findIndex(({ height }) => (used += height) > room);
  return lines.splice(0, firstOver < 0 ? lines.length : firstOver);
}

/** Lays the sections out from `firstTop` down. A section's heading returns on each of its pages. */
export async function paginate(pdf: PDFKit.PDFDocument, sections: Section[], firstTop: number): Promise<PlacedRow[][]> {
  const pages: PlacedRow[][] = [[]];
  let y = firstTop;
  const room = (): number => PAGE.bottom - y - 2 * PADDING;

  function place(cells: SetCell[], rule: { color: string; width: number } | null): void {
    const top = y + PADDING;
    y = top + tallest(cells) + PADDING;
    pages.at(-1)!.push({ top, cells, rule: rule && { ...rule, y } });
  }

  for (const { heading, color = COLORS.brand, rows } of sections) {
    let hasStarted = false;
    if (rows.length > 0) y += SECTION_GAP;
    for (const row of rows) {
      let cells = setRow(pdf, row);
      while (tallest(cells) > 0) {
        const needed = Math.min(tallest(cells), MAX_UNBROKEN_HEIGHT) + (hasStarted ? 0 : HEADING_HEIGHT);
        const isPageFull = needed > room();
        if (isPageFull) {
          pages.push([]);
          y = PAGE.margin;
        }
        if (isPageFull || !hasStarted) {
          const words = hasStarted ? `${heading}, continued` : heading;
          const lines = wrap(pdf, [[words, { ...STYLES.heading, color }]], CONTENT_WIDTH);
          place([{ x: PAGE.margin, lines }], { color, width: 1.2 });
          hasStarted = true;
        }
        const fitting = cells.map((cell) => ({ ...cell, lines: takeLines(cell.lines, room()) }));
        cells = cells.map(({ x, lines }) => ({ x, lines }));
        const isRuled = tallest(cells) === 0 && row !== rows.at(-1);
        place(fitting, isRuled ? { color: COLORS.rule, width: 0.5 } : null);
      }
      // A plan at the limits has hundreds of pages, and other requests shouldn't wait for it.
      await setImmediate();
    }
  }
  return pages;
}
