import { randomUUID } from 'node:crypto';
import { MAX_COUNT } from '@dancecard/domain/limits';
import { checkBesidePending, checkNewPayment, takesDate } from '@dancecard/domain/paying';
import { isCheckoutMethod, type NewPayment, type Payment } from '@dancecard/domain/payments';
import { describePayment } from '@dancecard/domain/paymentWords';
import { recordActivity } from '../bookings/activity';
import { claimDate, limitUnpaidHolds } from '../bookings/availability';
import { lockEvent, type LockedEvent } from '../bookings/lockedEvent';
import { conflict, enforce } from '../platform/errors';
import type { UserWork, Work } from '../platform/services';
import { settleLedger } from './ledger';
import { readPayment } from './paymentQueries';
import { mailPaymentReceipt } from './receipts';

/** Checks a payment or checkout that is about to start, and claims the date if it is the deposit. */
export async function admitPayment(
  work: UserWork,
  event: LockedEvent,
  offer: Pick<Payment, 'method' | 'kind' | 'amountCents' | 'state'> & { overbook?: boolean },
): Promise<void> {
  const { actor, services } = work;
  enforce(checkNewPayment(event, offer, actor.role, services.today()));
  if (offer.state === 'pending') enforce(checkBesidePending(event, offer.amountCents));
  if (!takesDate(event, offer.kind)) return;
  if (actor.role === 'client') await limitUnpaidHolds(work, event);
  await claimDate(work, event, offer.overbook);
}

/** Stores a payment with all that follows from it. For one taken by Square, `externalRef` is Square's id. */
export async function addPayment(
  work: Work,
  before: LockedEvent,
  entry: Omit<Payment, 'eventId' | 'dispute' | 'refunds'>,
): Promise<Payment> {
  const { id, method, kind, amountCents, state, externalRef, checkoutId, recordedBy, createdAt } = entry;
  const squareId = isCheckoutMethod(method) ? externalRef : null;
  await work.tx.run(
    `insert into payments (id, event_id, method, kind, amount_cents, state, external_ref, square_payment_id, checkout_id,
       recorded_by, created_at, received_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, case when $6 = 'confirmed' then $11::timestamptz end)`,
    [id, before.id, method, kind, amountCents, state, externalRef, squareId, checkoutId, recordedBy, createdAt],
  );
  const isRequest = before.status === 'draft';
  const event = await settleLedger(work, before, isRequest ? { status: 'requested' } : {});
  const payment = await readPayment(work.tx, id);
  const summary = `${describePayment(payment)} ${state}${isRequest ? '. Booking requested' : ''}`;
  await recordActivity(work, event, summary, { screen: isRequest ? 'event' : 'payments' });
  if (state === 'confirmed') await mailPaymentReceipt(work, event, payment);
  return payment;
}

async function limitPendingPayments({ tx }: Work, eventId: string): Promise<void> {
  const pending = await tx.run("select from payments where event_id = $1 and state = 'pending'", [eventId]);
  if (pending >= MAX_COUNT.pendingPayments)
    throw conflict('too_many_pending', `An event can have at most ${MAX_COUNT.pendingPayments} pending payments`);
}

/** A Venmo, Zelle or cash payment. A client's waits for the provider. */
export async function recordPayment(work: UserWork, input: NewPayment): Promise<Payment> {
  const { id = randomUUID(), externalRef } = input;
  const state = work.actor.role === 'provider' ? (input.state ?? 'confirmed') : 'pending';
  const event = await lockEvent(work, input.eventId);
  await admitPayment(work, event, { ...input, state });
  if (state === 'pending') await limitPendingPayments(work, event.id);
  return addPayment(work, event, {
    ...input,
    id,
    state,
    externalRef: externalRef || null,
    checkoutId: null,
    recordedBy: work.actor.id,
    createdAt: work.now.toISOString(),
  });
}
