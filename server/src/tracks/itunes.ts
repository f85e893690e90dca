import { fromMilliseconds, fromPlayCount } from './numbers';
import { nativePath } from './paths';
import type { Entry, Track, TrackList } from './trackList';
import type { XmlListener } from './xmlListener';

const NOT_MUSIC_FLAGS = ['Podcast', 'Movie', 'TV Show', 'Audiobook'];
const KEYS = new Set([
  ...NOT_MUSIC_FLAGS,
  'Track ID',
  'Name',
  'Artist',
  'Total Time',
  'Location',
  'Play Count',
  'Kind',
]);

/** plist > dict > section > track or playlist > its fields > playlist item > its track's id */
const DEPTH = { root: 1, section: 3, record: 4, field: 5, itemId: 7 };

/** Whether Apple's "Kind" names something other than a song or a music video. */
export const isOtherKind = (kind = ''): boolean => /stream|book|\bpdf\b|\bapp\b|ringtone/i.test(kind);

function toEntry(fields: Map<string, string>): Entry {
  const isMusic = !isOtherKind(fields.get('Kind')) && NOT_MUSIC_FLAGS.every((flag) => fields.get(flag) !== 'true');
  return {
    title: fields.get('Name'),
    artist: fields.get('Artist'),
    durationMs: fromMilliseconds(fields.get('Total Time')),
    path: nativePath(fields.get('Location')),
    popularity: fromPlayCount(fields.get('Play Count')),
    skip: isMusic ? undefined : 'notMusic',
  };
}

/** A property list names nothing in its tags: each value follows a `<key>`. */
export function listenToItunes(list: TrackList): XmlListener {
  const fields = new Map<string, string>();
  const tracksById = new Map<number, Track>();
  const playlistOrder = new Set<Track>();
  let playlists = 0;
  let section = '';
  let key = '';
  let text = '';

  function closeInTracks(name: string, depth: number): void {
    if (depth === DEPTH.field) {
      if (name === 'key') key = text;
      else if (KEYS.has(key)) fields.set(key, name === 'true' ? name : text);
    } else if (depth === DEPTH.record && name === 'dict') {
      const track = list.add(toEntry(fields));
      if (track) tracksById.set(Number(fields.get('Track ID')), track);
      fields.clear();
    }
  }

  function closeInPlaylists(name: string, depth: number): void {
    if (depth === DEPTH.record) playlists++;
    const track = playlists === 0 && depth === DEPTH.itemId && name === 'integer' && tracksById.get(Number(text));
    if (track) playlistOrder.add(track);
  }

  return {
    open: () => (text = ''),
    text: (more) => (text += more),
    close(name, depth) {
      if (depth === DEPTH.section && name === 'key') section = text;
      else if (section === 'Tracks') closeInTracks(name, depth);
      else if (section === 'Playlists') closeInPlaylists(name, depth);
      // An exported playlist has an order of its own; a whole library has many.
      if (depth === DEPTH.root && playlists === 1) list.tracks = [...new Set([...playlistOrder, ...list.tracks])];
    },
  };
}
