import { foldText, plainTitle, titleKey } from '@dancecard/domain/songIdentity';

const ADDITIONS = /\([^()]*\)|\[[^[\]]*\]|\s[-–—]\s.*/g;
const OTHER_RECORDING =
  /\b(re ?mix|rmx|mix|edit|version|live|vivo|acoustic|unplugged|instrumental|karaoke|a ?cap+el+a|demo|cover|dub|extended|intro|outro|bootleg|mashup|rework|reprise|slowed|sped|piano|ver|vip|flip|part|pt)\b/;

/** The title without anything in brackets or after a dash, which a song shares with its remixes. */
export function baseTitle(title: string): string {
  const plain = plainTitle(title);
  return plain.replace(ADDITIONS, ' ').trim() || plain;
}

/** True of "September (Live)", and not of a subtitle as in "Escape (The Piña Colada Song)". */
export function namesOtherRecording(title: string): boolean {
  const additions = plainTitle(title).match(ADDITIONS) ?? [];
  return additions.some((addition) => !addition.startsWith('(') || OTHER_RECORDING.test(foldText(addition)));
}

export interface TitleKeys {
  titleKey: string;
  baseKey: string;
}

export function keysOfTitle(title: string): TitleKeys {
  const key = titleKey(title);
  const base = baseTitle(title);
  return { titleKey: key, baseKey: base === title ? key : titleKey(base) };
}

/** A condition on a table with both keys, in the form that its two indexes serve. `key` is SQL. */
export function hasTitleKey(key: string): string {
  return `(title_key = ${key} or (base_key = ${key} and base_key <> title_key))`;
}
