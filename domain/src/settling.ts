import type { Role } from './accounts';
import { netCents, refundCents, type Ledger } from './ledger';
import { formatMoney } from './money';
import { checkWithinBalance } from './paying';
import { isCheckoutMethod, type NewRefund, type Payment, type PaymentMove } from './payments';
import { refuse, type Refusal } from './refusal';
import { isCalledOff, type EventStatus } from './status';

type Account = Ledger & { status: EventStatus };

/** Whether the provider decides this payment's state, and so can also correct it. */
export function isDecidable(payment: Payment): boolean {
  return !isCheckoutMethod(payment.method) && payment.refunds.length === 0;
}

/** A move to the state that the payment already has is allowed, and changes nothing. */
export function checkPaymentMove(event: Account, payment: Payment, move: PaymentMove, role: Role): Refusal | null {
  if (role === 'client' && move.state === 'confirmed') return refuse('forbidden', 'Only your DJ can confirm a payment');
  if (!isDecidable(payment)) {
    const why = isCheckoutMethod(payment.method) ? 'was taken by Square' : 'has a refund';
    return refuse('payment_fixed', `This payment ${why}, so it can’t be marked ${move.state}`);
  }
  if (payment.state === move.state) return null;
  const expected = role === 'client' ? 'pending' : (move.from ?? payment.state);
  if (payment.state !== expected) return refuse('payment_moved', `This payment has already been ${payment.state}`);
  // A booking that is off has no balance. What arrives for it is confirmed, and then refunded or kept.
  return move.state === 'confirmed' && !isCalledOff(event.status)
    ? checkWithinBalance(event, payment.amountCents)
    : null;
}

export function refundableCents(payment: Payment): number {
  return Math.max(0, netCents(payment) - refundCents(payment, 'pending'));
}

export function isDisputed({ dispute }: Payment): boolean {
  return dispute === 'inquiry' || dispute === 'open';
}

export function checkSquareRefund(payment: Payment): Refusal | null {
  if (!isCheckoutMethod(payment.method))
    return refuse('not_via_square', 'Only a card or Square payment can be refunded through Square');
  return isDisputed(payment) ? refuse('disputed', 'Square can’t refund a payment while it is disputed') : null;
}

export function checkRefund(payment: Payment, { amountCents, viaSquare }: NewRefund): Refusal | null {
  const leftCents = refundableCents(payment);
  if (amountCents <= leftCents) return viaSquare ? checkSquareRefund(payment) : null;
  if (leftCents > 0)
    return refuse('over_refundable', `At most ${formatMoney(leftCents)} of this payment can be refunded`);
  const why = payment.state === 'confirmed' ? 'already being refunded' : payment.state;
  return refuse('over_refundable', `This payment is ${why}, so there is nothing to refund`);
}

export function refundingCents(payments: Payment[]): number {
  return payments.reduce((sum, payment) => sum + refundCents(payment, 'pending'), 0);
}

/** What is due back and not yet on its way. */
export function unreturnedCents(event: Ledger, payments: Payment[]): number {
  return Math.max(0, event.refundDueCents - refundingCents(payments));
}

export function checkKeep(event: Account, payments: Payment[]): Refusal | null {
  if (event.status !== 'cancelled') return refuse('not_cancelled', 'Money can be kept only on a cancelled booking');
  return unreturnedCents(event, payments) === 0 ? refuse('nothing_to_keep', 'Nothing is left to keep') : null;
}
