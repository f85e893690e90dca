import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { businessLabel, type Settings } from '@dancecard/domain/business';
import type { EventDetail } from '@dancecard/domain/events';
import { formatDate } from '@dancecard/domain/time';
import { excerpt } from '@dancecard/domain/words';
import PDFDocument from 'pdfkit';
import { bannerOf, sectionsOf, type Cell } from './content';
import { COLORS, CONTENT_WIDTH, PAGE, STYLES } from './look';
import { MARK_WIDTH, paginate, type PlacedRow } from './paginate';
import { drawLines, heightOf, wrap } from './typeset';

const RIGHT = PAGE.margin + CONTENT_WIDTH;
const BANNER_PADDING = 18;
const RECORD_RADIUS = 56;

function drawRecord(pdf: PDFKit.PDFDocument, x: number, y: number): void {
  pdf.circle(x, y, RECORD_RADIUS).fill(COLORS.brandLight).lineWidth(0.6);
  for (const groove of [26, 34, 42, 50]) pdf.circle(x, y, groove).stroke(COLORS.brand);
  pdf.circle(x, y, 16).fill(COLORS.gold).circle(x, y, 2.5).fill(COLORS.brand);
}

/** Returns where the banner ends. */
function drawBanner(pdf: PDFKit.PDFDocument, event: EventDetail): number {
  const width = CONTENT_WIDTH - BANNER_PADDING - 2 * RECORD_RADIUS;
  const lines = bannerOf(event).flatMap((paragraph) => wrap(pdf, paragraph, width));
  const height = heightOf(lines) + 2 * BANNER_PADDING;
  pdf.save().roundedRect(PAGE.margin, PAGE.margin, CONTENT_WIDTH, height, 12).clip();
  pdf.rect(PAGE.margin, PAGE.margin, CONTENT_WIDTH, height).fill(COLORS.brand);
  drawRecord(pdf, RIGHT - 42, PAGE.margin + height - 36);
  pdf.restore();
  drawLines(pdf, lines, PAGE.margin + BANNER_PADDING, PAGE.margin + BANNER_PADDING);
  return PAGE.margin + height;
}

function drawMark(pdf: PDFKit.PDFDocument, mark: Cell['mark'], x: number, y: number): void {
  if (mark === 'box') pdf.roundedRect(x, y, 9, 9, 2).lineWidth(0.8).stroke(COLORS.muted);
  if (mark === 'cross') pdf.path(`M${x} ${y} m1.5 1.5 l6 6 m0 -6 l-6 6`).lineWidth(1.3).stroke(COLORS.danger);
}

function drawRow(pdf: PDFKit.PDFDocument, { top, cells, rule }: PlacedRow): void {
  for (const { x, lines, mark } of cells) {
    drawMark(pdf, mark, x - MARK_WIDTH, top + 2.2);
    drawLines(pdf, lines, x, top);
  }
  if (rule) pdf.moveTo(PAGE.margin, rule.y).lineTo(RIGHT, rule.y).lineWidth(rule.width).stroke(rule.color);
}

function drawFooter(pdf: PDFKit.PDFDocument, about: string, pageNumber: string): void {
  const number = wrap(pdf, [[pageNumber, STYLES.detail]], CONTENT_WIDTH);
  const numberStart = RIGHT - number[0]!.width;
  const [firstLine] = wrap(pdf, [[about, STYLES.detail]], numberStart - PAGE.margin);
  drawLines(pdf, [firstLine!], PAGE.margin, PAGE.footer);
  drawLines(pdf, number, numberStart, PAGE.footer);
}

/** The event's plan as a PDF to print. It holds no prices, since it is handed to venues and planners. */
export async function renderRunSheet(
  event: EventDetail,
  { businessName, today }: Pick<Settings, 'businessName' | 'today'>,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    lang: 'en-US',
    displayTitle: true,
    info: { Title: `Run sheet: ${event.name}`, Creator: 'Dancecard' },
  });
  const pages = await paginate(pdf, sectionsOf(event, businessLabel(businessName)), drawBanner(pdf, event));
  const about = `${excerpt(event.name, 40)} · Dancecard run sheet as of ${formatDate(today, 'medium')}`;
  for (const [index, rows] of pages.entries()) {
    if (index > 0) pdf.addPage();
    for (const row of rows) {
      drawRow(pdf, row);
      await setImmediate();
    }
    drawFooter(pdf, about, `Page ${index + 1} of ${pages.length}`);
  }
  pdf.end();
  return buffer(pdf);
}
