import { depositDueCents, ledgerOf } from '@dancecard/domain/ledger';
import type { LockedEvent } from '../bookings/lockedEvent';
import type { Work } from '../platform/services';
import { retireCheckout } from './liveCheckout';
import { listPayments } from './paymentQueries';

/** Stores the event's status with the totals that follow from it. Call it after any change to status, price or payments. */
export async function saveLedger({ tx, now }: Work, event: LockedEvent): Promise<LockedEvent> {
  const ledger = ledgerOf(event, await listPayments(tx, event.id));
  const { paidCents, pendingCents, balanceCents, refundDueCents, keptCents, holdsDate } = ledger;
  await tx.run(
    `update events set status = $2, decline_reason = $3, claimed_late = $4, updated_at = $5, paid_cents = $6, pending_cents = $7,
       balance_cents = $8, refund_due_cents = $9, kept_cents = $10, holds_date = $11 where id = $1`,
    [
      event.id,
      event.status,
      event.declineReason,
      event.claimedLate,
      now,
      paidCents,
      pendingCents,
      balanceCents,
      refundDueCents,
      keptCents,
      holdsDate,
    ],
  );
  return { ...event, ...ledger };
}

/** Follows up a change to an event's payments: its totals, and a checkout that was made for another amount due. */
export async function settleLedger(
  work: Work,
  before: LockedEvent,
  changes?: Partial<LockedEvent>,
): Promise<LockedEvent> {
  const event = await saveLedger(work, { ...before, ...changes });
  const isDueTheSame =
    event.balanceCents === before.balanceCents &&
    event.pendingCents <= before.pendingCents &&
    depositDueCents(event) === depositDueCents(before);
  if (!isDueTheSame) await retireCheckout(work, event.id);
  return event;
}
