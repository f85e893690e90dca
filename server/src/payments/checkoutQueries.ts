import type { Checkout } from '@dancecard/domain/payments';
import { lockEvent, type LockedEvent } from '../bookings/lockedEvent';
import type { Queries } from '../platform/database';
import { notFound } from '../platform/errors';
import type { Work } from '../platform/services';
import { CHECKOUT_COLUMNS } from './paymentQueries';

export async function readCheckout(db: Queries, id: string): Promise<Checkout> {
  const checkout = await db.maybeOne<Checkout>(`select ${CHECKOUT_COLUMNS} from checkouts c where c.id = $1`, [id]);
  if (!checkout) throw notFound('Checkout');
  return checkout;
}

/** A checkout is guarded by the lock on its event. */
export async function lockCheckout(work: Work, id: string): Promise<{ event: LockedEvent; checkout: Checkout }> {
  const event = await lockEvent(work, (await readCheckout(work.tx, id)).eventId);
  return { event, checkout: await readCheckout(work.tx, id) };
}

export async function setCheckoutState({ tx }: Work, id: string, state: Checkout['state']): Promise<void> {
  await tx.run('update checkouts set state = $2 where id = $1', [id, state]);
}
