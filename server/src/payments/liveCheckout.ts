import type { Work } from '../platform/services';

/** A condition on `checkouts c`. `now` is SQL. */
export function isLiveCheckout(now: string): string {
  return `c.state in ('open', 'closing') and c.expires_at > ${now}`;
}

export async function hasLiveCheckout({ tx, now }: Work, eventId: string): Promise<boolean> {
  return (
    (await tx.run(`select from checkouts c where c.event_id = $1 and ${isLiveCheckout('$2')}`, [eventId, now])) > 0
  );
}

/** Ends the event's checkout, if it has one, because what it was for has changed. */
export async function retireCheckout({ tx }: Work, eventId: string): Promise<void> {
  await tx.run("update checkouts set state = 'closed' where event_id = $1 and state in ('open', 'closing')", [eventId]);
}
