import { otherSide } from '@dancecard/domain/accounts';
import { idField, pageSizeField, type Page } from '@dancecard/domain/fields';
import type { Thread } from '@dancecard/domain/messages';
import { z } from 'zod';
import { CLIENT_NAME } from '../bookings/eventColumns';
import type { Actor, Services } from '../platform/services';
import { jsonObject, parameters } from '../platform/sql';
import { MESSAGE_COLUMNS } from './messageColumns';

const BAD_CURSOR = 'That is not a valid cursor';

const instantField = z
  .string()
  .regex(/^\d{1,13}$/, BAD_CURSOR)
  .transform((milliseconds) => new Date(Number(milliseconds)));

export const threadPageSchema = z.object({
  limit: pageSizeField,
  cursor: z
    .string(BAD_CURSOR)
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([instantField, idField], BAD_CURSOR))
    .optional(),
});

const STARTED_THREADS = 'select event_id, last_position, last_sent_at as active_at from threads';

/** An event without a message is listed too, as of when it was made, so that its client can write the first. */
const threadsOfClient = (clientId: string): string =>
  `select e.id as event_id, last_position, coalesce(last_sent_at, e.created_at::timestamptz(3)) as active_at
   from events e left join threads on event_id = e.id where e.client_id = ${clientId}`;

export async function listThreads(
  { db }: Services,
  actor: Actor,
  { cursor, limit }: z.infer<typeof threadPageSchema>,
): Promise<Page<Thread>> {
  const { values, bind } = parameters();
  const visible = actor.role === 'client' ? threadsOfClient(bind(actor.id)) : STARTED_THREADS;
  const afterCursor = cursor ? `(active_at, event_id) < (${cursor.map(bind).join(', ')})` : 'true';
  const rows = await db.rows<Thread & { activeAt: string }>(
    `select e.id as "eventId", e.name as "eventName", e.date as "eventDate", ${CLIENT_NAME} as "clientName",
       ${jsonObject(`select ${MESSAGE_COLUMNS} from messages m
         where m.event_id = e.id and m.position = page.last_position`)} as "lastMessage",
       (select count(*) from messages m
         where m.event_id = e.id and sender_role = '${otherSide(actor.role)}' and read_at is null) as "unreadCount",
       page.active_at as "activeAt"
     from (select * from (${visible}) visible where ${afterCursor}
         order by active_at desc, event_id desc limit ${bind(limit + 1)}) page,
       lateral (select * from events where id = page.event_id limit 1) e,
       lateral (select * from users where id = e.client_id limit 1) u
     order by page.active_at desc, page.event_id desc`,
    values,
  );
  const last = rows.length > limit ? rows[limit - 1]! : null;
  return {
    items: rows.slice(0, limit).map(({ activeAt, ...thread }) => thread),
    next: last && `${Date.parse(last.activeAt)}_${last.eventId}`,
  };
}
