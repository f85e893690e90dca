import { netCents } from '@dancecard/domain/ledger';
import type { Refund } from '@dancecard/domain/payments';
import type { LockedEvent } from '../bookings/lockedEvent';
import type { Work } from '../platform/services';
import type { RefundReport } from './gateway';
import { readRefund, type LockedPayment } from './paymentQueries';
import { addRefund, followRefund } from './refunds';

/** A condition on `refunds r`: we have asked Square for it, or are about to, and have no answer. */
export const IS_UNANSWERED = "r.state = 'pending' and r.square_refund_id is null";

/** A refund that has ended stays as it ended, in whatever order its reports come. */
export async function endRefund(work: Work, event: LockedEvent, id: string, state: Refund['state']): Promise<void> {
  const ended = await work.tx.run("update refunds set state = $2 where id = $1 and state = 'pending' and state <> $2", [
    id,
    state,
  ]);
  if (ended) await followRefund(work, event, await readRefund(work.tx, id));
}

export async function linkRefund({ tx }: Work, id: string, squareId: string): Promise<void> {
  await tx.run('update refunds set square_refund_id = $2, via_square = true where id = $1', [id, squareId]);
}

/** False when the report has to wait: it may be of a refund whose id Square has yet to tell us. */
export async function applyRefundReport(
  work: Work,
  { event, payment }: LockedPayment,
  report: RefundReport,
): Promise<boolean> {
  const { refundId: squareId, amountCents, state } = report;
  const known = await work.tx.maybeOne<{ id: string }>('select id from refunds where square_refund_id = $1', [
    squareId,
  ]);
  if (known) {
    await endRefund(work, event, known.id, state);
    return true;
  }
  const mayBeOurs = await work.tx.run(
    `select from refunds r where payment_id = $1 and amount_cents = $2 and ${IS_UNANSWERED}`,
    [payment.id, amountCents],
  );
  if (mayBeOurs) return false;

  // It was made in Square's dashboard. If the payment can't cover it again, the provider has recorded it already.
  const recorded = payment.refunds.find((refund) => !refund.viaSquare && refund.amountCents === amountCents);
  if (!recorded || amountCents <= netCents(payment)) {
    const refund = await addRefund(work, { paymentId: payment.id, amountCents, state, viaSquare: true, squareId });
    await followRefund(work, event, refund);
  } else if (state === 'completed') await linkRefund(work, recorded.id, squareId);
  return true;
}
