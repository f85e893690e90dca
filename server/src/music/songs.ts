import {
  checkSongPlacement,
  excludedBy,
  orderAfter,
  type NewSong,
  type Song,
  type SongBatch,
  type SongBatchResult,
  type SongEdit,
} from '@dancecard/domain/music';
import { twinsOf } from '@dancecard/domain/songIdentity';
import { enforce, notFound } from '../platform/errors';
import type { UserWork } from '../platform/services';
import { SONG_COLUMNS } from './musicColumns';
import { openPlan } from './openPlan';
import { insertSong, readSurroundings, removeSongs } from './songQueries';
import { releaseSongs } from './songUses';

export async function addSong(work: UserWork, eventId: string, song: NewSong): Promise<Song> {
  const { list, move } = song;
  const { listSize, lastOrder, namesakes } = await openPlan(work, eventId, () =>
    readSurroundings(work.tx, eventId, list, [song]),
  );
  const twins = twinsOf(song, namesakes);
  enforce(checkSongPlacement({ list, listSize, twins, move }));
  await removeSongs(work.tx, eventId, excludedBy(list, twins));
  return insertSong(work, eventId, { ...song, order: song.order ?? orderAfter(lastOrder) });
}

export async function addSongs(work: UserWork, eventId: string, { list, songs }: SongBatch): Promise<SongBatchResult> {
  const { listSize, lastOrder, namesakes } = await openPlan(work, eventId, () =>
    readSurroundings(work.tx, eventId, list, songs),
  );
  const accepted: (NewSong & { order: number })[] = [];
  const skipped: SongBatchResult['skipped'] = [];
  for (const song of songs) {
    const twins = twinsOf(song, [...namesakes, ...accepted]);
    const refusal = checkSongPlacement({ list, listSize: listSize + accepted.length, twins });
    if (refusal) skipped.push({ title: song.title, artist: song.artist, reason: refusal.message });
    else accepted.push({ ...song, list, order: orderAfter(lastOrder + accepted.length) });
  }
  return { added: accepted.map((song) => insertSong(work, eventId, song)), skipped };
}

export async function editSong(work: UserWork, eventId: string, id: string, edit: SongEdit): Promise<Song> {
  const { tx } = work;
  const song = await openPlan(work, eventId, () =>
    tx.maybeOne<Song>(`select ${SONG_COLUMNS} from songs s where event_id = $1 and id = $2`, [eventId, id]),
  );
  if (!song) throw notFound('Song');
  const { list = song.list, note = song.note, move } = edit;
  if (list !== song.list) {
    const { listSize, namesakes } = await readSurroundings(tx, eventId, list, [song]);
    const twins = twinsOf(song, namesakes).filter((twin) => twin.id !== id);
    enforce(checkSongPlacement({ list, listSize, twins, move }));
    await removeSongs(tx, eventId, excludedBy(list, twins));
    if (list === 'dnp') await releaseSongs(tx, eventId, [id]);
  }
  const update = `update songs s set list = $3, note = $4 where event_id = $1 and id = $2 returning ${SONG_COLUMNS}`;
  return tx.one(update, [eventId, id, list, note]);
}

export async function deleteSong(work: UserWork, eventId: string, id: string): Promise<void> {
  await openPlan(work, eventId);
  await removeSongs(work.tx, eventId, [{ id }]);
}
