import { randomUUID } from 'node:crypto';
import { checkBesideCheckout } from '@dancecard/domain/paying';
import { CHECKOUT_MINUTES, type Checkout, type NewCheckout } from '@dancecard/domain/payments';
import { announceChange, lockEvent } from '../bookings/lockedEvent';
import { conflict, enforce, unavailable } from '../platform/errors';
import { forgetReply } from '../platform/idempotency';
import type { Call } from '../platform/route';
import { transact, type Actor, type Services, type UserWork } from '../platform/services';
import { abandonCheckout, closeLink, ensureLink } from './checkoutLinks';
import { lockCheckout, readCheckout, setCheckoutState } from './checkoutQueries';
import { gatewayOf, RETURN_PATH } from './gateway';
import { closeLinkJob, readLiveCheckout, retireCheckout } from './liveCheckout';
import { admitPayment } from './recordPayment';

// Long enough for the request's own call to Square to have ended.
const CLOSE_AGAIN = { afterSeconds: 10 };

/** Stores the checkout, which holds the date, before Square is asked. The same request again finds the same one. */
async function reserveCheckout(work: UserWork, input: NewCheckout): Promise<string> {
  const { id = randomUUID(), method, kind, amountCents } = input;
  const event = await lockEvent(work, input.eventId);
  const live = await readLiveCheckout(work, event.id);
  enforce(checkBesideCheckout(live, input));
  if (live) return live.id;

  await admitPayment(work, event, { ...input, state: 'pending' });
  await retireCheckout(work, event.id);
  const title = `${kind === 'deposit' ? 'Deposit' : 'Payment'} for ${event.name}`;
  await work.tx.run(
    `insert into checkouts (id, event_id, started_by, method, kind, amount_cents, title, return_url, created_at, expires_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9::timestamptz + interval '${CHECKOUT_MINUTES} minutes')`,
    [id, event.id, work.actor.id, method, kind, amountCents, title, work.services.publicUrl + RETURN_PATH, work.now],
  );
  announceChange(work, event);
  return id;
}

export async function startCheckout({ services, actor, write }: Call, input: NewCheckout): Promise<Checkout> {
  gatewayOf(services);
  await services.rateLimits.take('checkouts', actor.id);
  const id = await write((work) => reserveCheckout(work, input));
  try {
    await ensureLink(services, id);
  } catch (error) {
    services.log.warn({ err: error, checkoutId: id }, 'Square gave no checkout link');
    // Nobody has been given the link, so nobody can pay it and the date can go free.
    await abandonCheckout(services, id, ({ url }) => !url);
    await forgetReply(services.db, actor.id, id);
    await services.rateLimits.giveBack('checkouts', actor.id);
    throw unavailable('Square can’t be reached, and nothing was charged. Try again, or pay another way');
  }
  const checkout = await readCheckout(services.db, id);
  if (checkout.state !== 'open' && checkout.state !== 'paid')
    throw conflict('checkout_closed', 'The booking has just changed. Check it and try again');
  return checkout;
}

/** The checkout holds its date until Square confirms that it can't be paid. */
export async function cancelCheckout(services: Services, actor: Actor, id: string): Promise<Checkout> {
  const wasOpen = await transact(services, actor, async (work) => {
    const { event, checkout } = await lockCheckout(work, id);
    if (checkout.state !== 'open') return false;
    await setCheckoutState(work, id, 'closing');
    await services.jobs.enqueue(work.tx, closeLinkJob, { checkoutId: id }, CLOSE_AGAIN);
    announceChange(work, event);
    return true;
  });
  if (wasOpen)
    await closeLink(services, id).catch((error) =>
      services.log.warn({ err: error, checkoutId: id }, 'Square did not close a link'),
    );
  return readCheckout(services.db, id);
}
