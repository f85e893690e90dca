import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import { joinArabic } from './arabic';

const { resolve } = createRequire(import.meta.url);

/** Onest has Latin and Cyrillic. UnifontEX is plainer, but has nearly every other script, and emoji, in 3 MB. */
const FONT_FILES = {
  regular: '@expo-google-fonts/onest/400Regular/Onest_400Regular.ttf',
  bold: '@expo-google-fonts/onest/600SemiBold/Onest_600SemiBold.ttf',
  fallback: '@fontsource/unifontex/files/unifontex-latin-400-normal.woff',
};

export type FontName = keyof typeof FONT_FILES;

/** A stretch of text that one font sets in one direction. */
export interface Stretch {
  text: string;
  script: 'onest' | 'other' | 'rightToLeft';
}

const opened: Partial<Record<FontName, Font>> = {};

/** Opened on first use, so most servers never load the fallback. */
export function fontNamed(name: FontName): Font {
  return (opened[name] ??= create(readFileSync(resolve(FONT_FILES[name]))) as Font);
}

const INVISIBLE = /[\p{Cc}\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;
const PLAIN_RUN_OR_LETTER =
  /((?:[\p{sc=Hebrew}\p{sc=Arabic}]\p{M}*(?: (?=[\p{sc=Hebrew}\p{sc=Arabic}]))?)+)|[ -~]+(?!\p{M})|.\p{M}*/gu;
const UNPRINTABLE = '[?]';

function covers(name: FontName, text: string): boolean {
  return Array.from(text).every((character) => fontNamed(name).hasGlyphForCodePoint(character.codePointAt(0)!));
}

function stretchOf([text, rightToLeft]: RegExpMatchArray): Stretch {
  if (covers('regular', text)) return { text, script: 'onest' };
  if (!covers('fallback', text)) return { text: UNPRINTABLE, script: 'onest' };
  return rightToLeft ? { text: joinArabic(text), script: 'rightToLeft' } : { text, script: 'other' };
}

/** Makes `text` one line and cuts it where the font must change. */
export function stretchesOf(text: string): Stretch[] {
  const stretches: Stretch[] = [];
  for (const match of text.replace(/\s+/g, ' ').replace(INVISIBLE, '').normalize().matchAll(PLAIN_RUN_OR_LETTER)) {
    const stretch = stretchOf(match);
    const last = stretches.at(-1);
    if (last?.script === stretch.script) last.text += stretch.text;
    else stretches.push(stretch);
  }
  return stretches;
}
