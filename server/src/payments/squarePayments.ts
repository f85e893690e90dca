import { randomUUID } from 'node:crypto';
import { takesDate } from '@dancecard/domain/paying';
import { lockDate } from '../bookings/availability';
import type { LockedEvent } from '../bookings/lockedEvent';
import type { Work } from '../platform/services';
import { lockCheckout, setCheckoutState } from './checkoutQueries';
import type { PaymentReport } from './gateway';
import { readLiveCheckout } from './liveCheckout';
import { addPayment } from './recordPayment';

/** A checkout that is still live has kept its place, whatever else has come to the date since. */
async function isTooLate(work: Work, event: LockedEvent, checkoutId: string): Promise<boolean> {
  const { isFree } = await lockDate(work, event);
  // It may have expired during the wait for the lock, and its place gone to whoever held that.
  const live = await readLiveCheckout({ ...work, now: work.services.clock() }, event.id);
  return !isFree && live?.id !== checkoutId;
}

/** Money that Square has taken is recorded whatever has become of its checkout, its event or its date. */
export async function recordSquarePayment(work: Work, report: PaymentReport): Promise<void> {
  const ours = await work.tx.maybeOne<{ id: string; startedBy: string }>(
    'select id, started_by as "startedBy" from checkouts where square_order_id = $1 or (id = $2 and square_order_id is null)',
    [report.orderId, report.checkoutId],
  );
  // The business's other sales are reported too.
  if (!ours) return;
  const { event, checkout } = await lockCheckout(work, ours.id);
  const claimedLate = takesDate(event, checkout.kind) ? await isTooLate(work, event, checkout.id) : event.claimedLate;
  await setCheckoutState(work, checkout.id, 'paid');
  await addPayment(
    work,
    { ...event, claimedLate },
    {
      id: randomUUID(),
      method: checkout.method,
      kind: checkout.kind,
      amountCents: report.amountCents,
      state: 'confirmed',
      externalRef: report.paymentId,
      checkoutId: checkout.id,
      recordedBy: ours.startedBy,
      createdAt: report.takenAt ?? work.now.toISOString(),
    },
  );
}
