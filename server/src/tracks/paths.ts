import { unescape } from 'node:querystring';

const DRIVE = /^[a-z]:/i;
const FILE_URL = /^file:(?:\/\/(?:localhost)?)?/i;
/** "https://…", "spotify:track:…", "netsearch://…" and rekordbox's notation for Beatport. */
const STREAM = /^\/*(?:[a-z][a-z\d+.-]+:\S|v4\/catalog\/)/i;
/** Older iTunes on a Mac: "Macintosh HD:Users:dj:Song.mp3". */
const COLON_PATH = /^([^:/\\]{2,})(:[^/\s][^\\]*\.\w{2,4})$/;
const EXTENSION = /\.[a-z\d]{2,9}$/i;
const FROM_ROOT = /^(?:file:|[a-z]:|~|\.\.?)?[\\/]{1,3}\p{L}.*[\\/]/iu;

export const MEDIA_FILE = /\.(?:mp[34]|m4[apv]|aac|aiff?|wav|flac|ogg|opus|wma)$/i;

/** Whether text that stands where a name belongs tells of folders. "AC/DC" doesn't. */
export function isPath(text: string): boolean {
  return FROM_ROOT.test(text) || (MEDIA_FILE.test(text) && /[\\/]/.test(text));
}

const onWindows = (path: string): string => path.replaceAll('/', '\\');

function onMac(volume: string, path: string): string {
  const isStartupDisk = !volume || volume.startsWith('Macintosh HD') || path.startsWith('/Users/');
  return isStartupDisk ? path : `/Volumes/${volume}${path}`;
}

/** DJ programs leave "#", "?" and "%" unescaped in their URLs, where a URL parser would cut the path or throw. */
function fromFileUrl(url: string): string | null {
  const path = unescape(url.replace(FILE_URL, ''));
  if (!path || STREAM.test(path)) return null;
  if (DRIVE.test(path)) return onWindows(path);
  if (DRIVE.test(path.slice(1))) return onWindows(path.slice(1));
  if (path.startsWith('//')) return onWindows(path);
  return path.startsWith('/') ? path : onWindows(`//${path}`);
}

/** A location as the DJ's own system spells it, or null where it is not a file. */
export function nativePath(location = ''): string | null {
  if (FILE_URL.test(location)) return location.includes('%00') ? null : fromFileUrl(location);
  const colons = COLON_PATH.exec(location);
  // In that notation a slash stands for a colon in a name.
  if (colons)
    return onMac(
      colons[1]!,
      colons[2]!.replace(/[:/]/g, (mark) => (mark === ':' ? '/' : ':')),
    );
  return !location.trim() || STREAM.test(location) ? null : location;
}

export function traktorPath(volume = '', directory = '', file = ''): string | null {
  if (!file || !directory.startsWith('/:')) return null;
  const path = directory.replaceAll('/:', '/') + file;
  return DRIVE.test(volume) || volume.startsWith('\\\\') ? onWindows(volume + path) : onMac(volume, path);
}

export function titleFromPath(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1).replace(EXTENSION, '');
}
