import { setImmediate } from 'node:timers/promises';
import { checkFileSize } from '@dancecard/domain/library';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { invalid, tooLarge } from '../platform/errors';
import { refuseOtherFiles } from './otherFiles';

type Bytes = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface TextFile {
  /** The first piece and its lines, for telling the format. */
  head: string;
  firstLines: string[];
  /** The whole text, from the start. It can be read once. */
  pieces: AsyncIterable<string>;
}

/** Both are small enough that the slowest parser gets through one in a few milliseconds. */
const PIECE_BYTES = 16 * 1024;
const LINES_PER_TURN = 128;
const FIRST_LINES = 50;
/** No row, line or tag of a real file comes near this many characters. */
export const MAX_ENTRY_LENGTH = 256 * 1024;

const LINE_BREAK = /\r\n|\r|\n/;
const CONTROLS_AND_BOMS = /[\0-\x08\x0b\x0c\x0e-\x1f\ufeff\ufffe\uffff]/g;
const DAMAGED = 'This file’s text is damaged or in an older encoding. Save it as UTF-8 and try again.';

export function refuseLargeFile(bytes: number, maxBytes: number): void {
  const refusal = checkFileSize(bytes, maxBytes);
  if (refusal) throw tooLarge(refusal.message);
}

/** Hands `read` the bytes as text, and lets go of their source however that ends. */
export async function openText<Result>(
  bytes: Bytes,
  maxBytes: number,
  read: (file: TextFile) => Promise<Result>,
): Promise<Result> {
  const text = decode(evenPieces(bytes, maxBytes));
  try {
    const head = (await text.next()).value ?? '';
    const pieces = (async function* () {
      yield head;
      yield* text;
    })();
    return await read({ head, firstLines: head.split(LINE_BREAK, FIRST_LINES), pieces });
  } finally {
    await text.return(undefined);
  }
}

/** Whole lines, a few at a time. */
export async function* linesOf(file: TextFile): AsyncGenerator<string[]> {
  let unfinished = '';
  let afterReturn = false;
  for await (const piece of file.pieces) {
    const lines = (afterReturn && piece.startsWith('\n') ? piece.slice(1) : piece).split(LINE_BREAK);
    afterReturn = piece.endsWith('\r');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    if (unfinished.length > MAX_ENTRY_LENGTH) {
      throw invalid('This file has a line far too long to be a song. Put each song on a line of its own.');
    }
    for (let at = 0; at < lines.length; at += LINES_PER_TURN) {
      if (at > 0) await setImmediate();
      yield lines.slice(at, at + LINES_PER_TURN);
    }
  }
  yield [unfinished];
}

/** The same pieces however the bytes arrive, with a turn for other requests after each. */
async function* evenPieces(bytes: Bytes, maxBytes: number): AsyncGenerator<Buffer> {
  let total = 0;
  let piece = Buffer.allocUnsafe(PIECE_BYTES);
  let filled = 0;
  for await (const chunk of bytes) {
    total += chunk.length;
    refuseLargeFile(total, maxBytes);
    for (let at = 0; at < chunk.length;) {
      const part = chunk.subarray(at, at + PIECE_BYTES - filled);
      piece.set(part, filled);
      at += part.length;
      filled += part.length;
      if (filled < PIECE_BYTES) break;
      yield piece;
      await setImmediate();
      piece = Buffer.allocUnsafe(PIECE_BYTES);
      filled = 0;
    }
  }
  yield piece.subarray(0, filled);
}

async function* decode(pieces: AsyncIterable<Buffer>): AsyncGenerator<string, undefined> {
  let decoder;
  for await (const piece of pieces) {
    const isFirst = !decoder;
    if (isFirst) refuseOtherFiles(piece);
    decoder ??= new TextDecoder(getBOMEncoding(piece) ?? 'utf-8', { fatal: true });
    let text;
    try {
      text = decoder.decode(piece, { stream: true });
    } catch {
      throw invalid(DAMAGED);
    }
    // Music tags hold stray control characters, but no text file opens with a NUL.
    if (isFirst && text.slice(0, 16).includes('\0')) throw invalid(DAMAGED);
    yield text.replace(CONTROLS_AND_BOMS, '');
  }
  try {
    decoder?.decode();
  } catch {
    throw invalid('This file is cut short (truncated) or in an older encoding. Export it again, as UTF-8.');
  }
}
