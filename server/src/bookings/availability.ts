import { checkUnpaidHolds } from '@dancecard/domain/paying';
import { formatDate } from '@dancecard/domain/time';
import { isLiveCheckout } from '../payments/liveCheckout';
import type { Queries } from '../platform/database';
import { conflict, enforce } from '../platform/errors';
import type { UserWork, Work } from '../platform/services';
import { takeLock } from '../platform/sql';

/** A condition on `events holder`. */
function takesPlace(now: string): string {
  const hasDepositCheckout = `exists (select from checkouts c where c.event_id = holder.id and c.kind = 'deposit' and ${isLiveCheckout(now)})`;
  return `(holder.holds_date or ${hasDepositCheckout})`;
}

/** A condition: the date is blocked, or other events take all its places. Every argument is SQL. */
export function isDateTaken({
  date,
  exceptEventId,
  now,
}: {
  date: string;
  exceptEventId: string;
  now: string;
}): string {
  return `(exists (select from blocked_dates b where b.date = ${date})
    or (select events_per_day from settings) <= (select count(*) from events holder
      where holder.date = ${date} and holder.id is distinct from ${exceptEventId} and ${takesPlace(now)}))`;
}

export async function listUnavailableDates(
  db: Queries,
  range: { from: string; to: string; eventId?: string },
  now: Date,
): Promise<string[]> {
  const rows = await db.rows<{ day: string }>(
    `select day from generate_series(0, $2::date - $1::date) n, lateral (select $1::date + n as day) days
     where ${isDateTaken({ date: 'day', exceptEventId: '$3::uuid', now: '$4' })} order by day`,
    [range.from, range.to, range.eventId, now],
  );
  return rows.map(({ day }) => day);
}

/** Whether the event could take a place on its date. The answer holds until the transaction ends. */
export async function lockDate({ tx, now }: Work, event: { id: string; date: string }): Promise<{ isFree: boolean }> {
  await takeLock(tx, `date ${event.date}`);
  const unavailable = await listUnavailableDates(tx, { from: event.date, to: event.date, eventId: event.id }, now);
  return { isFree: unavailable.length === 0 };
}

/** Refuses a date that is not free, unless a provider has chosen to overbook it. */
export async function claimDate(work: UserWork, event: { id: string; date: string }, overbook = false): Promise<void> {
  const isProvider = work.actor.role === 'provider';
  if ((await lockDate(work, event)).isFree || (isProvider && overbook)) return;
  const why = isProvider ? 'is already fully booked or blocked' : 'is not available. Choose another date';
  throw conflict('date_unavailable', `${formatDate(event.date, 'full')} ${why}`);
}

/** Keeps one client from holding the calendar with deposits that never come. Call it before `claimDate`. */
export async function limitUnpaidHolds({ tx, now }: Work, event: { id: string; clientId: string }): Promise<void> {
  await takeLock(tx, `holds of ${event.clientId}`);
  const held = await tx.run(
    `select from events holder where client_id = $1 and id <> $2 and paid_cents = 0 and status in ('draft', 'requested') and ${takesPlace('$3')}`,
    [event.clientId, event.id, now],
  );
  enforce(checkUnpaidHolds(held));
}
