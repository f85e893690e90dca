import { fromSeconds } from './numbers';
import { isPath, MEDIA_FILE, nativePath } from './paths';
import { linesOf, type TextFile } from './text';
import type { Entry, TrackList } from './trackList';

const DIRECTIVE = /^\s*#EXT(?:M3U|INF|VDJ)/i;
const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&apos;': "'" };

/** It has M3U's directives, or nothing but file names. */
export function isM3u(firstLines: string[]): boolean {
  if (firstLines.some((line) => DIRECTIVE.test(line))) return true;
  const entries = firstLines.map((line) => line.trim()).filter((line) => line && !line.startsWith('#'));
  const isTable = firstLines.some((line) => /^#[,;\t]/.test(line));
  return !isTable && entries.length > 0 && entries.slice(0, 10).every((line) => MEDIA_FILE.test(line) || isPath(line));
}

/** "#EXTINF:215,Artist - Title". Apple Music writes the title first, hence the other reading. */
function fromExtinf(line: string): Entry {
  const [, seconds, name = ''] = /^#EXTINF:?\s*([-\d.]*)(?:[^,]*,(.*))?/is.exec(line)!;
  const durationMs = fromSeconds(seconds);
  const dash = name.indexOf(' - ');
  if (dash < 0 || isPath(name)) return { title: name, durationMs };
  const artist = name.slice(0, dash).trim();
  const title = name.slice(dash + 3);
  return { title, artist, durationMs, otherReadings: artist ? [{ title: artist, artist: title }] : undefined };
}

/** VirtualDJ's tags only look like XML: "&" may or may not be escaped. */
function fromExtvdj(line: string): Entry {
  const tag = (name: string): string | undefined =>
    line
      .split(`<${name}>`, 2)[1]
      ?.split(`</${name}>`, 1)[0]
      ?.replace(/&\w{2,4};/g, (entity) => ENTITIES[entity] ?? entity);
  return {
    title: tag('title'),
    artist: tag('artist'),
    version: tag('remix'),
    durationMs: fromSeconds(tag('songlength')),
  };
}

export async function readM3u(file: TextFile, list: TrackList): Promise<string> {
  let described: Entry = {};
  for await (const lines of linesOf(file)) {
    for (const padded of lines) {
      const line = padded.trim();
      if (/^#EXTINF/i.test(line)) described = fromExtinf(padded.trimStart());
      else if (/^#EXTVDJ/i.test(line)) described = fromExtvdj(line);
      else if (line && !line.startsWith('#')) {
        described.path = nativePath(line);
        list.add(described);
        described = {};
      }
    }
  }
  return 'M3U playlist';
}
