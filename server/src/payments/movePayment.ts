import { takesDate } from '@dancecard/domain/paying';
import type { Payment, PaymentMove } from '@dancecard/domain/payments';
import { describePayment } from '@dancecard/domain/paymentWords';
import { checkPaymentMove } from '@dancecard/domain/settling';
import { recordActivity } from '../bookings/activity';
import { claimDate } from '../bookings/availability';
import { enforce } from '../platform/errors';
import type { UserWork } from '../platform/services';
import { settleLedger } from './ledger';
import { lockPayment } from './paymentQueries';
import { mailPaymentReceipt } from './receipts';

/** Confirms, rejects, withdraws or corrects a Venmo, Zelle or cash payment. */
export async function movePayment(work: UserWork, id: string, move: PaymentMove): Promise<Payment> {
  const { state } = move;
  const { event: before, payment } = await lockPayment(work, id);
  enforce(checkPaymentMove(before, payment, move, work.actor.role));
  if (payment.state === state) return payment;
  if (state === 'confirmed' && takesDate(before, payment.kind)) await claimDate(work, before, move.overbook);

  await work.tx.run('update payments set state = $2, received_at = coalesce(received_at, $3) where id = $1', [
    id,
    state,
    state === 'confirmed' ? work.now : null,
  ]);
  const event = await settleLedger(work, before);
  const decision = work.actor.role === 'client' ? 'withdrawn' : state;
  const outcome = payment.state === 'pending' ? decision : `corrected from ${payment.state} to ${state}`;
  await recordActivity(work, event, `${describePayment(payment)} ${outcome}`, { screen: 'payments' });
  if (state === 'confirmed') await mailPaymentReceipt(work, event, payment);
  return { ...payment, state };
}
