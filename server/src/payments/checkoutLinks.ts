import type { Checkout } from '@dancecard/domain/payments';
import { announceChange } from '../bookings/lockedEvent';
import type { Worker } from '../platform/jobs';
import { transact, type Services } from '../platform/services';
import { lockCheckout, setCheckoutState } from './checkoutQueries';
import { gatewayOf, GatewayRefusal, type LinkRequest } from './gateway';
import { closeLinkJob, retireCheckout } from './liveCheckout';

/** Gives the id of a checkout's link. If none is stored, Square makes it, or repeats the answer that we lost. */
export async function ensureLink(services: Services, id: string): Promise<string> {
  const stored = await services.db.one<LinkRequest & { linkId: string | null }>(
    `select id, title, amount_cents as "amountCents", return_url as "returnUrl", square_link_id as "linkId"
     from checkouts where id = $1`,
    [id],
  );
  if (stored.linkId) return stored.linkId;
  const { linkId, orderId, url } = await gatewayOf(services).createLink(stored);
  await services.db.run('update checkouts set square_link_id = $2, square_order_id = $3, url = $4 where id = $1', [
    id,
    linkId,
    orderId,
    url,
  ]);
  return linkId;
}

export async function closeLink(services: Services, checkoutId: string): Promise<void> {
  const linkId = await ensureLink(services, checkoutId).catch((error) => {
    // Square never made this link.
    if (error instanceof GatewayRefusal) return null;
    throw error;
  });
  if (linkId && !(await gatewayOf(services).closeLink(linkId)).confirmed) return;
  await transact(services, null, async (work) => {
    const { event, checkout } = await lockCheckout(work, checkoutId);
    if (checkout.state !== 'closing') return;
    await setCheckoutState(work, checkoutId, 'closed');
    announceChange(work, event);
  });
}

export const closeLinkWorker: Worker<Services, { checkoutId: string }> = {
  job: closeLinkJob,
  run: (services, { checkoutId }) => closeLink(services, checkoutId),
};

/** Ends this checkout, unless it has ended meanwhile or no longer meets the condition. */
export function abandonCheckout(
  services: Services,
  id: string,
  condition = (_: Checkout): boolean => true,
): Promise<void> {
  return transact(services, null, async (work) => {
    const { event, checkout } = await lockCheckout(work, id);
    if (checkout.state === 'closed' || checkout.state === 'paid' || !condition(checkout)) return;
    await retireCheckout(work, event.id);
    announceChange(work, event);
  });
}
