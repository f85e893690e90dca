import { otherSide, type Role } from '@dancecard/domain/accounts';
import type { EventDetail, EventRecord } from '@dancecard/domain/events';
import { sortTimeline } from '@dancecard/domain/timeline';
import { DEDICATION_COLUMNS, SONG_COLUMNS } from '../music/musicColumns';
import { isLiveCheckout } from '../payments/liveCheckout';
import { CHECKOUT_COLUMNS, PAYMENT_COLUMNS } from '../payments/paymentQueries';
import type { Queries } from '../platform/database';
import type { Actor, Services, UserWork } from '../platform/services';
import { jsonArray, jsonObject } from '../platform/sql';
import { MOMENT_COLUMNS } from '../timeline/momentColumns';
import { isDateTaken } from './availability';
import { CLIENT_NAME, ENDS_AT, LISTED_COLUMNS, LOCKS_AT, STARTS_AT, UNLISTED_COLUMNS } from './eventColumns';
import { visibleTo } from './lockedEvent';

const HISTORY_LINES = 200;

/** An EventSummary of `events e` and its client, `users u`. `now` is SQL. */
export function summaryColumns(role: Role, now: string): string {
  return `${LISTED_COLUMNS}, ${CLIENT_NAME} as "clientName", iso(e.created_at) as "createdAt", iso(e.updated_at) as "updatedAt",
    case when e.claimed_late and e.holds_date and e.status = 'requested'
      then ${isDateTaken({ date: 'e.date', exceptEventId: 'e.id', now })} else false end as "dateConflict",
    case when e.pending_cents > 0 then ${jsonObject(`select method, amount_cents as "amountCents", iso(created_at) as "createdAt"
      from payments where event_id = e.id and state = 'pending' order by position limit 1`)} end as "oldestPending",
    (select true from songs where event_id = e.id limit 1) is not null as "hasSongs",
    (select true from timeline_items where event_id = e.id limit 1) is not null as "hasTimeline",
    (select count(*) from messages
      where event_id = e.id and sender_role = '${otherSide(role)}' and read_at is null) as "unreadMessages",
    (select count(*) from activity where event_id = e.id and unseen_by_${role}) as "unseenUpdates"`;
}

const RECORD_COLUMNS = `${UNLISTED_COLUMNS}, u.email as "clientEmail", coalesce(u.phone, nullif(e.contact_phone, '')) as "clientPhone",
  iso(${STARTS_AT}) as "startsAt", iso(${ENDS_AT}) as "endsAt", iso(${LOCKS_AT}) as "locksAt", ${LOCKS_AT}::date as "locksOn"`;

const DETAIL_COLUMNS = `${RECORD_COLUMNS},
  ${jsonArray(`select ${PAYMENT_COLUMNS} from payments p where p.event_id = e.id order by p.position`)} as payments,
  ${jsonObject(`select ${CHECKOUT_COLUMNS} from checkouts c where c.event_id = e.id and ${isLiveCheckout('$2')}`)} as checkout,
  ${jsonArray(`select ${SONG_COLUMNS} from songs s where s.event_id = e.id order by s.sort_order, s.id`)} as songs,
  ${jsonArray(`select ${DEDICATION_COLUMNS} from dedications d where d.event_id = e.id order by d.position`)} as dedications,
  ${jsonArray(`select ${MOMENT_COLUMNS} from timeline_items t where t.event_id = e.id order by t.id`)} as timeline,
  ${jsonArray(`select id, summary, actor_role as "actorRole", iso(created_at) as "createdAt"
    from activity where event_id = e.id order by event_id desc, id desc limit ${HISTORY_LINES}`)} as history`;

function eventReader<Event extends EventRecord>(
  columns: string,
): (db: Queries, actor: Actor, id: string, now: Date) => Promise<Event> {
  const select = (role: Role): string =>
    `select ${summaryColumns(role, '$2')}, ${columns} from events e join users u on u.id = e.client_id where e.id = $1`;
  const statements = { client: select('client'), provider: select('provider') };
  return async (db, actor, id, now) => visibleTo(actor, await db.maybeOne<Event>(statements[actor.role], [id, now]));
}

const readRecord = eventReader<EventRecord>(RECORD_COLUMNS);
const readDetail = eventReader<EventDetail>(DETAIL_COLUMNS);

export function readEventRecord({ tx, actor, now }: UserWork, id: string): Promise<EventRecord> {
  return readRecord(tx, actor, id, now);
}

export async function readEventDetail({ db, clock }: Services, actor: Actor, id: string): Promise<EventDetail> {
  const event = await readDetail(db, actor, id, clock());
  return { ...event, timeline: sortTimeline(event.timeline, event) };
}
