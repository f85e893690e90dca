import { LIST_LABELS, SONG_LISTS } from '@dancecard/domain/music';
import { twinsOf } from '@dancecard/domain/songIdentity';
import { formatSongLength, formatTime } from '@dancecard/domain/time';
import { download, type Content } from '../platform/route';
import { spreadsheet } from '../platform/spreadsheet';
import type { MatchedCrate } from './crate';
import type { Version } from './versions';

const HEADER = ['List', 'Title', 'Artist', 'Length', 'For', 'Notes', 'In library', 'Location'];
const IN_LIBRARY = { found: 'Yes', several: 'Choose a version', missing: 'No', banned: `On ${LIST_LABELS.dnp}` };

function playlistLines({ title, artist, durationMs, path }: Version): string[] {
  const seconds = durationMs ? Math.round(durationMs / 1000) : -1;
  const name = (artist ? `${artist} - ${title}` : title).replace(/[\s\p{Cc}]+/gu, ' ');
  // A line that starts with "#" would be read as a comment.
  return [`#EXTINF:${seconds},${name}`, path.startsWith('#') ? `./${path}` : path];
}

export function cratePlaylist({ event, entries }: MatchedCrate): Content {
  const files = new Map(entries.flatMap(({ exported }) => (exported ? [[exported.path, exported]] : [])));
  const lines = ['#EXTM3U', ...[...files.values()].flatMap(playlistLines)];
  return download(`${event.name} crate.m3u8`, 'audio/x-mpegurl; charset=utf-8', `${lines.join('\n')}\n`);
}

export function crateSpreadsheet({ event, entries }: MatchedCrate): Content {
  const wanted = entries.map(({ song, status, exported }) => ({ ...song, status, path: exported?.path }));

  function row(list: string, songId: string | null, occasion = '', words = ''): (string | null)[] {
    const song = event.songs.find(({ id }) => id === songId);
    if (!song) return [list, null, null, null, occasion, words, null, null];
    const [entry] = song.list === 'dnp' ? [] : twinsOf(song, wanted);
    const length = song.durationMs ? formatSongLength(song.durationMs) : null;
    const notes = [words, song.note].filter(Boolean).join('\n');
    const inLibrary = entry ? IN_LIBRARY[entry.status] : null;
    return [list, song.title, song.artist, length, occasion, notes, inLibrary, entry?.path ?? null];
  }

  return spreadsheet(`${event.name} songs`, [
    HEADER,
    ...event.timeline
      .filter(({ songId }) => songId)
      .map(({ songId, time, title, notes }) => row('Timeline', songId, `${formatTime(time)} ${title}`, notes)),
    ...event.dedications.map(({ songId, fromName, toName, message }) =>
      row('Dedications', songId, `${toName}, from ${fromName}`, message),
    ),
    ...SONG_LISTS.flatMap((list) =>
      event.songs.filter((song) => song.list === list).map(({ id }) => row(LIST_LABELS[list], id)),
    ),
  ]);
}
