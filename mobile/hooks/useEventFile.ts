import { excerpt } from '@dancecard/domain/words';
import { useSharedDownload } from './useSharedDownload';

const MIME_TYPES = { 'crate.m3u8': 'audio/x-mpegurl', 'crate.csv': 'text/csv', 'run-sheet.pdf': 'application/pdf' };
// A file's name holds 255 bytes, and a character takes up to four.
const MAX_NAME_CHARACTERS = 55;

export function useEventFile(
  event: { id: string; name: string },
  file: keyof typeof MIME_TYPES,
): ReturnType<typeof useSharedDownload> {
  return useSharedDownload({
    path: `/events/${event.id}/${file}`,
    name: `${excerpt(event.name, MAX_NAME_CHARACTERS)} ${file.replace('-', ' ')}`,
    mimeType: MIME_TYPES[file],
  });
}
