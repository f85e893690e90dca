import { invalid } from '../platform/errors';

const PASTE = 'Copy its songs and paste them as text.';
const EXPORT = 'Export the songs as CSV, XML or M3U8 and import that.';

/** Files that people pick by mistake, by how their bytes begin. */
const OTHER_FILES: [opening: RegExp, what: string, advice: string][] = [
  [
    /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|II\*\0|MM\0\*|RIFF....WEBP|BM....\0\0\0\0|\0...ftyp(?:hei|mif1|avif))/s,
    'a photo',
    'Type or paste the songs instead.',
  ],
  [/^%PDF-/, 'a PDF', PASTE],
  [/^PK(?:\x03\x04|\x05\x06)/, 'a zip, Excel, Numbers or Word file', 'Unzip it, or save it as CSV (UTF-8).'],
  [/^\xd0\xcf\x11\xe0/, 'an Excel or Word file', 'Save it as CSV (UTF-8).'],
  [/^(?:\x1f\x8b|Rar!\x1a|7z\xbc\xaf)/, 'a compressed archive', 'Unpack it and import the file inside.'],
  [/^(?:ID3[\x02-\x04]|fLaC|OggS|RIFF....(?:WAVE|AVI )|FORM....AIF|\0...ftyp|\xff\xfb)/s, 'audio or video', EXPORT],
  [/^(?:vrsn\0|SQLite format 3)/, 'a DJ program’s own database', EXPORT],
  [/^name {5}/, 'Serato’s text export', 'Export the history as CSV instead.'],
  [/^\[playlist\]\s+\w+=/i, 'a PLS playlist', EXPORT],
  [/^\{\\rtf/, 'a rich text (RTF) document', PASTE],
  [/^(?:\[\s*)?\{\s*"/, 'a JSON file', EXPORT],
];

export function refuseOtherFiles(firstBytes: Buffer): void {
  const opening = firstBytes.toString('latin1', 0, 32);
  for (const [pattern, what, advice] of OTHER_FILES) {
    if (pattern.test(opening)) throw invalid(`This is ${what}, which we can’t read songs from. ${advice}`);
  }
}
