import { win32 } from 'node:path';
import type { EventDetail } from '@dancecard/domain/events';
import type { Crate, CrateSong, TrackVersion } from '@dancecard/domain/library';
import type { Song } from '@dancecard/domain/music';
import { twinsOf } from '@dancecard/domain/songIdentity';
import { songOf, songsOn } from '@dancecard/domain/songLists';
import { readEventDetail } from '../bookings/eventQueries';
import { lockEventHead } from '../bookings/lockedEvent';
import { SONG_COLUMNS } from '../music/musicColumns';
import { conflict, notFound } from '../platform/errors';
import type { Actor, Services, Work } from '../platform/services';
import { readLibrary } from './library';
import { fetchVersions, type Version } from './versions';

interface CrateEntry {
  song: Song;
  status: CrateSong['status'];
  versions: Version[];
  exported: Version | undefined;
}

/** With paths, so it is never sent as it is. */
export interface MatchedCrate {
  event: EventDetail;
  entries: CrateEntry[];
}

/** The timeline's songs in order, then those of dedications, Must-Play and Love List. */
function wantedSongs({ songs, timeline, dedications }: EventDetail): Song[] {
  const planned = [...timeline, ...dedications].flatMap((item) => songOf(item, { songs }) ?? []);
  return [...new Set([...planned, ...songsOn('must', songs), ...songsOn('love', songs)])];
}

export async function matchCrate(services: Services, actor: Actor, eventId: string): Promise<MatchedCrate> {
  const event = await readEventDetail(services, actor, eventId);
  const versionsOf = await fetchVersions(services.db, event.songs);
  const choices = await services.db.rows<{ songId: string; versionId: string }>(
    'select song_id as "songId", version_id as "versionId" from crate_choices where event_id = $1',
    [eventId],
  );
  const entries = wantedSongs(event)
    .filter((song, _, wanted) => twinsOf(song, wanted)[0] === song)
    .map((song): CrateEntry => {
      const { versions, isBanned } = versionsOf(song);
      const choice = choices.find(({ songId }) => songId === song.id);
      const chosen = versions.find(({ id }) => id === choice?.versionId);
      const exported = chosen ?? versions[0];
      if (!exported) return { song, versions, exported, status: isBanned ? 'banned' : 'missing' };
      // "Hello" alone may not be the "Hello" that the DJ has.
      const isSure = versions.length === 1 && exported.isAsked && (song.artist !== '' || exported.artist === '');
      return { song, versions, exported, status: chosen || isSure ? 'found' : 'several' };
    });
  return { event, entries };
}

function toTrackVersion({ id, title, artist, durationMs, path }: Version): TrackVersion {
  return { id, title, artist, durationMs, fileName: win32.basename(path) };
}

export async function readCrate(services: Services, actor: Actor, eventId: string): Promise<Crate> {
  const { entries } = await matchCrate(services, actor, eventId);
  const songs = entries.map(({ song: { id, title, artist, artworkUrl, durationMs }, status, versions, exported }) => {
    const choice = { status, versions: versions.map(toTrackVersion), versionId: exported?.id ?? null };
    return { id, title, artist, artworkUrl, durationMs, ...choice };
  });
  return { library: await readLibrary(services.db), songs };
}

export async function chooseVersion(work: Work, eventId: string, songId: string, versionId: string): Promise<void> {
  const { tx } = work;
  await lockEventHead(work, eventId);
  const songs = await tx.rows<Song>(`select ${SONG_COLUMNS} from songs s where s.event_id = $1`, [eventId]);
  const song = songs.find(({ id, list }) => id === songId && list !== 'dnp');
  if (!song) throw notFound('Song');
  const versionsOf = await fetchVersions(tx, songs);
  if (!versionsOf(song).versions.some(({ id }) => id === versionId)) {
    throw conflict('version_gone', 'That version is no longer in your library');
  }
  await tx.run(
    `insert into crate_choices (event_id, song_id, version_id) values ($1, $2, $3)
     on conflict (event_id, song_id) do update set version_id = $3`,
    [eventId, songId, versionId],
  );
}
