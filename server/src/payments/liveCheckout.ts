import type { Checkout } from '@dancecard/domain/payments';
import type { Job } from '../platform/jobs';
import type { Work } from '../platform/services';
import { CHECKOUT_COLUMNS } from './paymentQueries';

export const closeLinkJob: Job<{ checkoutId: string }> = { name: 'close-link' };

/** A condition on `checkouts c`. `now` is SQL. */
export function isLiveCheckout(now: string): string {
  return `c.state in ('open', 'closing') and c.expires_at > ${now}`;
}

export function readLiveCheckout({ tx, now }: Work, eventId: string): Promise<Checkout | undefined> {
  return tx.maybeOne(`select ${CHECKOUT_COLUMNS} from checkouts c where c.event_id = $1 and ${isLiveCheckout('$2')}`, [
    eventId,
    now,
  ]);
}

/** Ends the event's checkout, if it has one, and has its link closed at Square, where links never expire. */
export async function retireCheckout({ services, tx }: Work, eventId: string): Promise<void> {
  const ended = await tx.maybeOne<{ id: string }>(
    "update checkouts set state = 'closed' where event_id = $1 and state in ('open', 'closing') returning id",
    [eventId],
  );
  if (ended) await services.jobs.enqueue(tx, closeLinkJob, { checkoutId: ended.id });
}
