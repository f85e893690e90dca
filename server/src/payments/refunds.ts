import { randomUUID } from 'node:crypto';
import type { EventRecord } from '@dancecard/domain/events';
import { formatMoney } from '@dancecard/domain/money';
import type { NewRefund, Refund } from '@dancecard/domain/payments';
import { checkKeep, checkRefund, unreturnedCents } from '@dancecard/domain/settling';
import { recordActivity } from '../bookings/activity';
import { readEventRecord } from '../bookings/eventQueries';
import { lockEvent, type LockedEvent } from '../bookings/lockedEvent';
import { enforce } from '../platform/errors';
import type { UserWork, Work } from '../platform/services';
import { gatewayOf } from './gateway';
import { settleLedger } from './ledger';
import { listPayments, lockPayment, readRefund } from './paymentQueries';
import { mailRefundReceipt } from './receipts';

const OUTCOMES = { pending: 'started through Square', completed: 'made', failed: 'failed at Square' };

export async function addRefund(
  { tx, now }: Work,
  entry: Omit<Refund, 'id' | 'createdAt'> & { id?: string; squareId?: string },
): Promise<Refund> {
  const { id = randomUUID(), paymentId, amountCents, state, viaSquare, squareId } = entry;
  await tx.run(
    `insert into refunds (id, payment_id, amount_cents, state, via_square, square_refund_id, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [id, paymentId, amountCents, state, viaSquare, squareId, now],
  );
  return readRefund(tx, id);
}

/** Takes a payment's completed refunds off what is paid. */
export async function countRefunds(work: Work, event: LockedEvent, paymentId: string): Promise<LockedEvent> {
  await work.tx.run(
    `update payments p set state = 'refunded' where id = $1
       and amount_cents <= (select sum(amount_cents) from refunds where payment_id = p.id and state = 'completed')`,
    [paymentId],
  );
  return settleLedger(work, event);
}

/** All that follows from a refund's reaching its present state. */
export async function followRefund(work: Work, before: LockedEvent, refund: Refund): Promise<void> {
  const event = await countRefunds(work, before, refund.paymentId);
  const summary = `Refund of ${formatMoney(refund.amountCents)} ${OUTCOMES[refund.state]}`;
  await recordActivity(work, event, summary, refund.state === 'pending' ? undefined : { screen: 'payments' });
  if (refund.state === 'completed') await mailRefundReceipt(work, event, refund);
}

/** One through Square is only stored here, as in progress. `sendRefund` asks Square once that has committed. */
export async function recordRefund(work: UserWork, paymentId: string, input: NewRefund): Promise<Refund> {
  const { event, payment } = await lockPayment(work, paymentId);
  enforce(checkRefund(payment, input));
  if (input.viaSquare) gatewayOf(work.services);
  const refund = await addRefund(work, { ...input, paymentId, state: input.viaSquare ? 'pending' : 'completed' });
  await followRefund(work, event, refund);
  return refund;
}

/** Keeps what is left of a cancelled event's money, apart from refunds that are on their way. */
export async function keepMoney(work: UserWork, eventId: string): Promise<EventRecord> {
  const before = await lockEvent(work, eventId);
  const payments = await listPayments(work.tx, eventId);
  enforce(checkKeep(before, payments));
  const cents = unreturnedCents(before, payments);
  const event = await settleLedger(work, before, { keptCents: before.keptCents + cents });
  await recordActivity(work, event, `${formatMoney(cents)} kept after the cancellation`, { screen: 'payments' });
  return readEventRecord(work, eventId);
}
