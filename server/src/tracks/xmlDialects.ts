import { listenToItunes } from './itunes';
import { fromPlayCount, fromSeconds } from './numbers';
import { nativePath, traktorPath } from './paths';
import type { TrackList } from './trackList';
import { elementsAt, type XmlListener } from './xmlListener';

interface XmlDialect {
  source: string;
  root: string;
  listen: (list: TrackList) => XmlListener;
}

export const XML_DIALECTS: XmlDialect[] = [
  {
    source: 'rekordbox collection',
    root: 'DJ_PLAYLISTS',
    listen: elementsAt(['COLLECTION', 'TRACK'], (track) => ({
      title: track.Name,
      artist: track.Artist,
      version: track.Mix,
      durationMs: fromSeconds(track.TotalTime),
      path: nativePath(track.Location),
      popularity: fromPlayCount(track.PlayCount),
      skip: track.Location?.includes('/Sampler/') ? 'sample' : undefined,
    })),
  },
  {
    source: 'Traktor collection',
    root: 'NML',
    listen: elementsAt(['COLLECTION', 'ENTRY'], (entry, children) => {
      const info = children.get('INFO');
      const location = children.get('LOCATION');
      return {
        title: entry.TITLE,
        artist: entry.ARTIST,
        version: info?.MIX,
        durationMs: fromSeconds(info?.PLAYTIME_FLOAT) ?? fromSeconds(info?.PLAYTIME),
        path: traktorPath(location?.VOLUME, location?.DIR, location?.FILE),
        popularity: fromPlayCount(info?.PLAYCOUNT),
        skip: children.has('LOOPINFO') ? 'sample' : undefined,
      };
    }),
  },
  {
    source: 'VirtualDJ database',
    root: 'VirtualDJ_Database',
    listen: elementsAt(['Song'], (song, children) => {
      // Before version 8 the tags were called Display.
      const tags = children.get('Tags') ?? children.get('Display');
      const infos = children.get('Infos');
      return {
        title: tags?.Title,
        artist: tags?.Author,
        version: tags?.Remix,
        durationMs: fromSeconds(infos?.SongLength),
        path: nativePath(song.FilePath),
        popularity: fromPlayCount(infos?.PlayCount),
        skip: song.FilePath?.toLowerCase().endsWith('.vdjsample') ? 'sample' : undefined,
      };
    }),
  },
  {
    source: 'VirtualDJ list',
    root: 'VirtualFolder',
    listen: elementsAt(['song'], (song) => ({
      title: song.title,
      artist: song.artist,
      version: song.remix,
      durationMs: fromSeconds(song.songlength),
      path: nativePath(song.path),
    })),
  },
  { source: 'Apple Music library', root: 'plist', listen: listenToItunes },
];
