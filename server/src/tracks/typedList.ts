import { typedReadings } from './readings';
import { linesOf, type TextFile } from './text';
import type { Entry, TrackList } from './trackList';

const MAX_LINE_LENGTH = 1000;
const HEADING = /^#+\s|^```|:\**$|^[-=_*~\s]{3,}$|^(?:song|title|artist) [-–—] (?:song|title|artist)$/i;
const BULLET =
  /^(?:[-*+>–—]\s+|-(?=\p{L})|[•◦▪●‣·☐☑✓✔]\s*|#?\(?\d{1,4}(?:[.)](?!\d)|:\s)\s*|#\d+\s+|\d+\t)?(?:\[[ x]\]\s*)?/iu;
const NUMBER_AND_DASH = /^\d{1,3} [-–] (?=.+ (?:[-–—]|by) )/;
const MARKDOWN_LINK = /\[([^[\]]*)\]\([^()\s]*\)/g;
const LINK = /[(<]?(?:https?:\/\/|spotify:)\S+/g;
const EMPHASIS = /(?<!\S)(\*\*?|__?)([^*_]+)\1(?![\p{L}*])/gu;
/** Only words for a part of the day make a label, since titles have colons too. */
const LABEL =
  /^(?=[^:]{0,30}\b(?:(?:pro|re)cessional|(?:pre|post)lude|ceremony|entrance|aisle|first|last|dance|song|mother|father|parents?|bride|groom|cake|bouquet|garter|toasts?|cocktails?|dinner|reception|exit|send.?off)\b)(?:(?! - | by )[^:]){1,40}:\s+/i;
const GREETING =
  /^(?:(?:hi|hey|hello|dear)\b.{0,30},|(?:thanks|thank you|cheers)[,!]+|here(?: are|'s|’s| is) (?:our|my|the|some|a) (?:\w+ )?(?:songs|list|playlist)\b.*)$/i;
const PROSE_WORDS = 12;

function toEntry(typed: string): Entry | null {
  const line = typed.trim();
  if (!line || HEADING.test(line.slice(0, MAX_LINE_LENGTH))) return null;
  if (line.length > MAX_LINE_LENGTH || GREETING.test(line)) return { skip: 'notMusic' };
  const text = line
    .replace(BULLET, '')
    .replace(NUMBER_AND_DASH, '')
    .replace(MARKDOWN_LINK, '$1')
    .replace(LINK, '')
    .replace(EMPHASIS, '$2')
    .trim()
    .replace(/\s[-–—]$/, '');
  const [likeliest, ...otherReadings] = typedReadings(text.replace(LABEL, ''));
  // "Last Dance: Donna Summer" only looks labelled.
  if (!likeliest?.artist && LABEL.test(text)) otherReadings.push(...typedReadings(text));
  const isProse = !likeliest?.artist && text.split(' ').length >= PROSE_WORDS && /[.!?]$/.test(text);
  return isProse ? { skip: 'notMusic' } : { ...likeliest, otherReadings };
}

export async function readTypedList(file: TextFile, list: TrackList): Promise<string> {
  for await (const lines of linesOf(file)) {
    for (const line of lines) {
      const entry = toEntry(line);
      if (entry) list.add(entry);
    }
  }
  return 'typed list';
}
