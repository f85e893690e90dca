import { otherSide } from '@dancecard/domain/accounts';
import type { Overview } from '@dancecard/domain/events';
import { dateField, idField, optionalText, pageSizeField, timeField } from '@dancecard/domain/fields';
import { MAX_LENGTH } from '@dancecard/domain/limits';
import { EVENT_STATUSES } from '@dancecard/domain/status';
import { z } from 'zod';
import type { Actor, Services } from '../platform/services';
import { parameters } from '../platform/sql';
import { summaryColumns } from './eventQueries';

const MAX_SEARCH_WORDS = 4;
const NEEDS_ATTENTION = "(e.status = 'requested' or e.pending_cents > 0 or e.refund_due_cents > 0)";

export const eventFilterSchema = z.object({
  status: z.enum(EVENT_STATUSES, `status must be one of ${EVENT_STATUSES.join(', ')}`).optional(),
  attention: z.stringbool().optional(),
  q: optionalText('Search', MAX_LENGTH.name).optional(),
  from: dateField.optional(),
  to: dateField.optional(),
  limit: pageSizeField,
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([dateField, timeField, idField], 'That is not a valid cursor'))
    .optional(),
});
type EventFilter = z.infer<typeof eventFilterSchema>;
type Bind = (value: unknown) => string;

function matchesWord(word: string, bind: Bind): string {
  const pattern = `'%' || searchable(${bind(word.replace(/[\\%_]/g, '\\$&'))}) || '%'`;
  return `(e.search_text like ${pattern} or e.client_id = any(array(select id from users where search_text like ${pattern})))`;
}

function conditionsFor(actor: Actor, filter: EventFilter, bind: Bind): string {
  const conditions = [
    actor.role === 'client' ? `e.client_id = ${bind(actor.id)}` : 'true',
    filter.status && `e.status = ${bind(filter.status)}`,
    filter.attention && NEEDS_ATTENTION,
    filter.from && `e.date >= ${bind(filter.from)}`,
    filter.to && `e.date <= ${bind(filter.to)}`,
    ...(filter.q?.split(/\s+/, MAX_SEARCH_WORDS) ?? []).map((word) => matchesWord(word, bind)),
  ];
  return conditions.filter(Boolean).join(' and ');
}

/** A page of EventSummary as JSON text: upcoming events soonest first, then past ones latest first. */
export async function listEvents({ db, clock, today }: Services, actor: Actor, filter: EventFilter): Promise<string> {
  const { values, bind } = parameters();
  const { cursor, limit } = filter;
  const businessDate = today();
  const matching = `select * from events e where ${conditionsFor(actor, filter, bind)}`;
  const [day, size] = [`${bind(businessDate)}::date`, bind(limit + 1)];
  const place = '(e.date, e.start_time, e.id)';
  const mark = cursor && `(${cursor.map(bind).join(', ')})`;
  const isInPast = cursor && cursor[0] < businessDate;
  const upcoming = isInPast ? 'false' : mark ? `${place} > ${mark}` : `e.date >= ${day}`;
  const past = isInPast ? `${place} < ${mark}` : `e.date < ${day}`;

  const { items } = await (filter.q ? db.unprepared : db).one<{ items: string | null }>(
    `select string_agg(row_to_json(item)::text, E'\\n') as items from (
       select ${summaryColumns(actor.role, bind(clock()))}
       from ((${matching} and ${upcoming} order by e.date, e.start_time, e.id limit ${size})
         union all (${matching} and ${past} order by e.date desc, e.start_time desc, e.id desc limit ${size})
         limit ${size}) e,
         lateral (select display_name, email from users where id = e.client_id limit 1) u
       order by e.date < ${day}, abs(e.date - ${day}),
         case when e.date >= ${day} then (e.start_time, e.id) end, e.start_time desc, e.id desc) item`,
    values,
  );
  const rows = items?.split('\n') ?? [];
  const last = rows.length > limit ? JSON.parse(rows[limit - 1]!) : null;
  const next = last && [last.date, last.startTime, last.id].join('_');
  return `{"items":[${rows.slice(0, limit).join(',')}],"next":${JSON.stringify(next)}}`;
}

export function readOverview({ db }: Services, actor: Actor): Promise<Overview> {
  const { values, bind } = parameters();
  const isOwn = actor.role === 'client' ? `e.client_id = ${bind(actor.id)}` : 'true';
  const ofOwnEvent = actor.role === 'client' ? `event_id in (select id from events e where ${isOwn})` : 'true';
  return db.one(
    `select
       (select count(*) from messages where ${ofOwnEvent} and sender_role = '${otherSide(actor.role)}' and read_at is null) as "unreadMessages",
       (select count(distinct event_id) from activity where ${ofOwnEvent} and unseen_by_${actor.role}) as "eventsWithUpdates",
       (select count(*) from events e where ${isOwn} and ${NEEDS_ATTENTION}) as "needingAttention",
       (select coalesce(json_object_agg(status, count), '{}')
         from (select status, count(*) from events e where ${isOwn} group by status) counts) as "byStatus"`,
    values,
  );
}
