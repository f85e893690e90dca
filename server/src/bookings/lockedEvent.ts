import type { EventFields, EventRecord } from '@dancecard/domain/events';
import type { Ledger } from '@dancecard/domain/ledger';
import type { EventStatus } from '@dancecard/domain/status';
import type { Queries } from '../platform/database';
import { notFound } from '../platform/errors';
import type { OwnedEvent } from '../platform/live';
import type { Actor, Work } from '../platform/services';
import { LISTED_COLUMNS, LOCKS_AT, UNLISTED_COLUMNS } from './eventColumns';

/** Enough of an event to write to its plan or its thread. */
export interface EventHead extends OwnedEvent {
  name: string;
  status: EventStatus;
  locksAt: string;
}

type Terms = 'packageId' | 'packageName' | 'packageHours' | 'packageDescription' | 'priceCents' | 'depositCents';

export interface LockedEvent
  extends EventHead, EventFields, Ledger, Pick<EventRecord, Terms | 'declineReason' | 'bookedByProvider'> {
  claimedLate: boolean;
}

const HEAD_COLUMNS = `e.id, e.client_id as "clientId", e.name, e.status, iso(${LOCKS_AT}) as "locksAt"`;
const ALL_COLUMNS = `${LISTED_COLUMNS}, ${UNLISTED_COLUMNS}, e.claimed_late as "claimedLate", iso(${LOCKS_AT}) as "locksAt"`;

/** To a client, someone else's event doesn't exist. */
export function visibleTo<Event extends { clientId: string }>(actor: Actor | null, event: Event | undefined): Event {
  if (!event || (actor?.role === 'client' && actor.id !== event.clientId)) throw notFound('Event');
  return event;
}

async function lock<Event extends EventHead>({ tx, actor }: Work, id: string, columns: string): Promise<Event> {
  return visibleTo(actor, await tx.maybeOne<Event>(`select ${columns} from events e where e.id = $1 for update`, [id]));
}

/** Every write to an event starts here, or with `lockEventHead`, so its writes happen one after another. */
export function lockEvent(work: Work, id: string): Promise<LockedEvent> {
  return lock(work, id, ALL_COLUMNS);
}

export function lockEventHead(work: Work, id: string): Promise<EventHead> {
  return lock(work, id, HEAD_COLUMNS);
}

export function lockEventsOf({ tx }: Work, clientId: string): Promise<LockedEvent[]> {
  return tx.rows(`select ${ALL_COLUMNS} from events e where e.client_id = $1 order by e.id for update`, [clientId]);
}

/** The same check for a read. */
export async function readEventHead(db: Queries, actor: Actor, id: string): Promise<EventHead> {
  return visibleTo(actor, await db.maybeOne<EventHead>(`select ${HEAD_COLUMNS} from events e where e.id = $1`, [id]));
}

/** Sends `event:changed` once the transaction has committed. */
export function announceChange({ services, tx }: Work, event: OwnedEvent): void {
  tx.afterCommit(() => services.live.eventChanged(event));
}
