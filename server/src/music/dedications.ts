import { randomUUID } from 'node:crypto';
import {
  checkRoomForDedication,
  type Dedication,
  type DedicationEdit,
  type NewDedication,
} from '@dancecard/domain/dedications';
import { enforce, notFound } from '../platform/errors';
import type { UserWork } from '../platform/services';
import { DEDICATION_COLUMNS } from './musicColumns';
import { openPlan } from './openPlan';
import { requirePlayable } from './songUses';

export async function addDedication(work: UserWork, eventId: string, dedication: NewDedication): Promise<Dedication> {
  const { tx } = work;
  const { id = randomUUID(), songId, fromName, toName, message = '' } = dedication;
  const count = await openPlan(work, eventId, () => tx.run('select from dedications where event_id = $1', [eventId]));
  enforce(checkRoomForDedication(count));
  await requirePlayable(tx, eventId, songId);
  return tx.one(
    `insert into dedications as d (event_id, id, song_id, from_name, to_name, message)
     values ($1, $2, $3, $4, $5, $6) returning ${DEDICATION_COLUMNS}`,
    [eventId, id, songId, fromName, toName, message],
  );
}

export async function editDedication(
  work: UserWork,
  eventId: string,
  id: string,
  edit: DedicationEdit,
): Promise<Dedication> {
  const { tx } = work;
  const select = `select ${DEDICATION_COLUMNS} from dedications d where event_id = $1 and id = $2`;
  const before = await openPlan(work, eventId, () => tx.maybeOne<Dedication>(select, [eventId, id]));
  if (!before) throw notFound('Dedication');
  await requirePlayable(tx, eventId, edit.songId);
  const { songId, fromName, toName, message } = { ...before, ...edit };
  return tx.one(
    `update dedications d set song_id = $3, from_name = $4, to_name = $5, message = $6
     where event_id = $1 and id = $2 returning ${DEDICATION_COLUMNS}`,
    [eventId, id, songId, fromName, toName, message],
  );
}

export async function deleteDedication(work: UserWork, eventId: string, id: string): Promise<void> {
  await openPlan(work, eventId);
  await work.tx.run('delete from dedications where event_id = $1 and id = $2', [eventId, id]);
}
