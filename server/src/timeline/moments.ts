import { randomUUID } from 'node:crypto';
import { orderAfter } from '@dancecard/domain/music';
import { checkRoomForMoment, type MomentEdit, type NewMoment, type TimelineItem } from '@dancecard/domain/timeline';
import { openPlan } from '../music/openPlan';
import { requirePlayable } from '../music/songUses';
import { enforce, notFound } from '../platform/errors';
import type { UserWork } from '../platform/services';
import { MOMENT_COLUMNS } from './momentColumns';

export async function addMoment(work: UserWork, eventId: string, moment: NewMoment): Promise<TimelineItem> {
  const { tx } = work;
  const { count, lastOrder } = await openPlan(work, eventId, () =>
    tx.one<{ count: number; lastOrder: number }>(
      'select count(*), coalesce(max(sort_order), 0) as "lastOrder" from timeline_items where event_id = $1',
      [eventId],
    ),
  );
  const { id = randomUUID(), title, time, durationMin, notes = '', songId, order = orderAfter(lastOrder) } = moment;
  enforce(checkRoomForMoment(count));
  await requirePlayable(tx, eventId, songId);
  return tx.one(
    `insert into timeline_items as t (event_id, id, title, time, duration_min, notes, song_id, sort_order)
     values ($1, $2, $3, $4, $5, $6, $7, $8) returning ${MOMENT_COLUMNS}`,
    [eventId, id, title, time, durationMin, notes, songId, order],
  );
}

export async function editMoment(work: UserWork, eventId: string, id: string, edit: MomentEdit): Promise<TimelineItem> {
  const { tx } = work;
  const select = `select ${MOMENT_COLUMNS} from timeline_items t where event_id = $1 and id = $2`;
  const before = await openPlan(work, eventId, () => tx.maybeOne<TimelineItem>(select, [eventId, id]));
  if (!before) throw notFound('Moment');
  await requirePlayable(tx, eventId, edit.songId);
  const { title, time, durationMin, notes, songId, order } = { ...before, ...edit };
  return tx.one(
    `update timeline_items t set title = $3, time = $4, duration_min = $5, notes = $6, song_id = $7, sort_order = $8
     where event_id = $1 and id = $2 returning ${MOMENT_COLUMNS}`,
    [eventId, id, title, time, durationMin, notes, songId, order],
  );
}

export async function deleteMoment(work: UserWork, eventId: string, id: string): Promise<void> {
  await openPlan(work, eventId);
  await work.tx.run('delete from timeline_items where event_id = $1 and id = $2', [eventId, id]);
}
