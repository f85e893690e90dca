import type { SongName } from '@dancecard/domain/songIdentity';

/** What people put between a title and its artist, the surest sign first. */
const SEPARATORS = [/\t/g, /\s(?:--?|[–—−|~])\s/g, /\sby\s/gi, /[–—]|\s-|-\s/g];
/** These are as often part of a title: "Hello, Goodbye", "Ob-La-Di". */
const DOUBTFUL_SEPARATORS = /[-,;/:]/g;
const MAX_SPLITS = 3;

const QUOTED = /^["“„«]([^"“”]+)["”“»]$|^['‘]([^'‘’]+)['’]$/;
const QUOTED_TITLE_FIRST = /^["“„«]([^"“”]+)["”“»](?:$|\s*(?:by\s|[-–—,:])|\s(?![([]|.*\s[-–—]\s))/i;
/** "Stand by Me" and "Stand by Your Man" name no artist. */
const NOT_AN_ARTIST = /^(?:(?:me|you|myself|yourself|now|night|day|side|one|step)$|(?:my|your)\s)/i;
/** Nor is "Anything by Nickelback" a song called "Anything". Kept whole, it warns Show mode of all their songs. */
const WHOLE_ARTIST = /^(?:anything|nothing|(?:any|all|no) (?:songs?|music)) by /i;

const unquote = (text: string): string => text.replace(QUOTED, '$1$2');

function splitsAt(separator: RegExp, text: string): SongName[] {
  const matches = [...text.matchAll(separator)].slice(-MAX_SPLITS).reverse();
  return matches.flatMap((match) => {
    const left = text.slice(0, match.index).trim().replace(/,$/, '');
    const right = text.slice(match.index + match[0].length).trim();
    if (!left || !right) return [];
    const titleFirst = { title: unquote(left), artist: right };
    if (/by/i.test(match[0])) return NOT_AN_ARTIST.test(right) ? [] : [titleFirst];
    const artistFirst = { title: unquote(right), artist: left };
    return QUOTED.test(right) ? [artistFirst] : [titleFirst, artistFirst];
  });
}

const sureReadings = (text: string): SongName[] => SEPARATORS.flatMap((separator) => splitsAt(separator, text));

/** Each way that a title without an artist, such as a file's name, could hold both. */
export function splitReadings(title: string): SongName[] {
  return sureReadings(title.replace(/^\d{2}[.\s]+(?:- )?(?=.* - )/, ''));
}

/** Each way to read a typed line, likeliest first. The whole line as a title is always among them. */
export function typedReadings(line: string): SongName[] {
  const whole = { title: unquote(line), artist: '' };
  if (WHOLE_ARTIST.test(line)) return [whole];
  const quoted = QUOTED_TITLE_FIRST.exec(line);
  if (quoted) return [{ title: quoted[1]!, artist: unquote(line.slice(quoted[0].length).trim()) }, whole];
  const sure = sureReadings(line);
  return sure.length > 0 ? [...sure, whole] : [whole, ...splitsAt(DOUBTFUL_SEPARATORS, line)];
}
