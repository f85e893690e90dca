import { isPath, nativePath } from './paths';
import { typedReadings } from './readings';
import { linesOf, type TextFile } from './text';
import type { Entry, TrackList } from './trackList';

const MAX_LINE_LENGTH = 1000;
const HEADING =
  /^#+\s|^```|:\**$|^[-=_*~\s]{3,}$|^(?:song|title|artist)s?(?: ?(?:[-–—/&]|and) ?(?:song|title|artist))?$/i;
const BULLET =
  /^(?:[-*+>–—]\s+|-(?=\p{L})|[•◦▪●‣·☐☑✓✔]\s*|#?\(?\d{1,4}(?:[.)](?!\d)|:\s)\s*|#\d+\s+|\d+\t)?(?:\[[ x]\]\s*)?/iu;
const BARE_NUMBER = /^(\d{1,4})(?: ?[-–])? +/;
const NUMBER_AND_DASH = /^\d{1,3} [-–] (?=.+ (?:[-–—]|by) )/;
/** A time of day, or a place in a mix. "4:44 - Jay-Z" is a song. */
const CLOCK = /^[[(]?\d{1,2}(?::\d\d){1,2}(?: ?[ap]m)?[\])]?(?: [-–—])?\s+(?=[^-–—\s].*(?: [-–—]| by|:) )/i;
const LETTER_BULLET = /^[a-z][.)]\s+/;
const MARKDOWN_LINK = /\[([^[\]]*)\]\([^()\s]*\)/g;
const LINK = /[(<]?(?:https?:\/\/|spotify:)\S+/g;
const EMPHASIS = /(?<!\S)(\*\*?|__?)([^*_]+)\1(?![\p{L}*])/gu;
/** Only words for a part of the day make a label, since titles have colons too. */
const LABEL =
  /^(?=[^:]{0,30}\b(?:(?:pro|re)cessional|(?:pre|post)lude|ceremony|entrance|aisle|first|last|dance|song|mother|father|parents?|bride|groom|cake|bouquet|garter|toasts?|cocktails?|dinner|reception|exit|send.?off)\b)(?:(?! - | by )[^:]){1,40}:\s+/i;
/** With a dash, it takes a moment's full name, and both a title and an artist after it. */
const DASHED_LABEL =
  /^(?:(?:first|last|parents?|(?:father|mother)\W{1,3}(?:daughter|son)) (?:dance|song)|(?:grand )?entrance|cake cutting|(?:bouquet|garter) toss|(?:pro|re)cessional) [-–—] (?=.+ (?:[-–—]|by) )/i;
const GREETING =
  /^(?:(?:hi|hey|hello|dear)\b.{0,30},|(?:thanks|thank you|cheers)[,!]+|here(?: are|'s|’s| is) (?:our|my|the|some|a) (?:\w+ )?(?:songs|list|playlist)\b.*)$/i;
const PROSE_WORDS = 12;

function toEntry(line: string): Entry | null {
  if (!line || HEADING.test(line.slice(0, MAX_LINE_LENGTH))) return null;
  if (line.length > MAX_LINE_LENGTH || GREETING.test(line)) return { skip: 'notMusic' };
  if (isPath(line)) return { path: nativePath(line) };
  const text = line
    .replace(BULLET, '')
    .replace(LETTER_BULLET, '')
    .replace(CLOCK, '')
    .replace(NUMBER_AND_DASH, '')
    .replace(MARKDOWN_LINK, '$1')
    .replace(LINK, '')
    .replace(EMPHASIS, '$2')
    .trim()
    .replace(/\s[-–—]$/, '');
  if (!text && line.search(LINK) >= 0) return { skip: 'link' };
  const [likeliest, ...otherReadings] = typedReadings(text.replace(LABEL, '').replace(DASHED_LABEL, ''));
  // "Last Dance: Donna Summer" only looks labelled.
  if ((!likeliest?.artist && LABEL.test(text)) || DASHED_LABEL.test(text)) otherReadings.push(...typedReadings(text));
  const isProse = !likeliest?.artist && text.split(' ').length >= PROSE_WORDS && /[.!?]$/.test(text);
  return isProse ? { skip: 'notMusic' } : { ...likeliest, otherReadings };
}

/** In "1 Thing" or "22 - Taylor Swift" the number is the title's, unless the lines count up from one. */
function countsLines(lines: string[]): boolean {
  const numbers = lines.flatMap((line) => BARE_NUMBER.exec(line.trim())?.[1] ?? []).map(Number);
  return [1, 2, 3].every((number, index) => numbers[index] === number);
}

export async function readTypedList(file: TextFile, list: TrackList): Promise<string> {
  const isCounted = countsLines(file.firstLines);
  for await (const lines of linesOf(file)) {
    for (const line of lines) {
      const entry = toEntry(isCounted ? line.trim().replace(BARE_NUMBER, '') : line.trim());
      if (entry) list.add(entry);
    }
  }
  return 'typed list';
}
