import { fontNamed, stretchesOf, type Stretch } from './fonts';
import type { Style } from './look';

export type Span = [text: string, style: Style];
export type Paragraph = Span[];

interface Run extends Stretch {
  style: Style;
  width: number;
}

export interface Line {
  runs: Run[];
  width: number;
  height: number;
}

const LINE_HEIGHT = 1.36;
const BASELINE = 0.76;
const WORDS = /[^ ]+ ?| /g;
const LETTERS = /.\p{M}{0,4}/gu;

function selectFont(pdf: PDFKit.PDFDocument, { script, style }: Pick<Run, 'script' | 'style'>): PDFKit.PDFDocument {
  const onest = style.bold ? 'bold' : 'regular';
  // pdfkit takes an opened font, which its published types don't say yet.
  const font = fontNamed(script === 'onest' ? onest : 'fallback') as unknown as Buffer;
  return pdf.font(font, style.size);
}

/** Words, or single letters where a word is wider than a line. */
function wordsOf(pdf: PDFKit.PDFDocument, [text, style]: Span, maxWidth: number): Run[] {
  return stretchesOf(text).flatMap(({ text: stretch, script }) => {
    selectFont(pdf, { script, style });
    const measure = (part: string): Run => ({ text: part, script, style, width: pdf.widthOfString(part) });
    const words = stretch.match(WORDS)!.map(measure);
    return words.flatMap((word) => (word.width > maxWidth ? word.text.match(LETTERS)!.map(measure) : word));
  });
}

/** pdfkit's own wrapping can't measure a paragraph that changes font, and we need its height before drawing it. */
export function wrap(pdf: PDFKit.PDFDocument, paragraph: Paragraph, maxWidth: number): Line[] {
  const lines: Line[] = [];
  for (const word of paragraph.flatMap((span) => wordsOf(pdf, span, maxWidth))) {
    let line = lines.at(-1);
    if (!line && word.text === ' ') continue;
    if (!line || (word.text !== ' ' && line.width + word.width > maxWidth)) {
      line = { runs: [], width: 0, height: 0 };
      lines.push(line);
    }
    line.width += word.width;
    line.height = Math.max(line.height, word.style.size * LINE_HEIGHT);
    const run = line.runs.at(-1);
    if (run?.script === word.script && run.style === word.style) {
      run.text += word.text;
      run.width += word.width;
    } else line.runs.push(word);
  }
  return lines;
}

export const heightOf = (lines: Line[]): number => lines.reduce((sum, line) => sum + line.height, 0);

export function drawLines(pdf: PDFKit.PDFDocument, lines: Line[], left: number, top: number): void {
  let y = top;
  for (const line of lines) {
    let x = left;
    for (const run of line.runs) {
      // Given features, pdfkit lays the run out whole and not word by word, which puts its words in order too.
      const features = run.script === 'rightToLeft' ? [] : undefined;
      selectFont(pdf, run)
        .fillColor(run.style.color)
        .text(run.text, x, y + line.height * BASELINE, { lineBreak: false, baseline: 'alphabetic', features });
      x += run.width;
    }
    y += line.height;
  }
}
