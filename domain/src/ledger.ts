import type { Payment, Refund } from './payments';
import { isCalledOff, type EventStatus } from './status';

/** What follows from an event's status, price and payments. */
export interface Ledger {
  /** Confirmed payments, net of completed refunds. */
  paidCents: number;
  pendingCents: number;
  balanceCents: number;
  refundDueCents: number;
  /** What the provider keeps of a cancelled event's money. */
  keptCents: number;
  /** Whether it takes one of its date's places. A live deposit checkout also does. */
  holdsDate: boolean;
}

function sumCents(entries: { amountCents: number }[]): number {
  return entries.reduce((sum, entry) => sum + entry.amountCents, 0);
}

export function refundCents(payment: Pick<Payment, 'refunds'>, state: Refund['state']): number {
  return sumCents(payment.refunds.filter((refund) => refund.state === state));
}

export function owedEitherWay(event: {
  status: EventStatus;
  priceCents: number;
  paidCents: number;
  keptCents: number;
}): Pick<Ledger, 'balanceCents' | 'refundDueCents'> {
  const owedCents = (isCalledOff(event.status) ? event.keptCents : event.priceCents) - event.paidCents;
  return { balanceCents: Math.max(0, owedCents), refundDueCents: Math.max(0, -owedCents) };
}

/** What the business still holds of a payment. */
export function netCents(payment: Payment): number {
  return payment.state === 'confirmed' ? payment.amountCents - refundCents(payment, 'completed') : 0;
}

export function ledgerOf(
  event: { status: EventStatus; priceCents: number; keptCents: number },
  payments: Payment[],
): Ledger {
  const confirmed = payments.filter((payment) => payment.state === 'confirmed');
  const pending = payments.filter((payment) => payment.state === 'pending');
  const paidCents = payments.reduce((sum, payment) => sum + netCents(payment), 0);
  const keptCents = Math.min(event.keptCents, paidCents);
  const hasDeposit = [...confirmed, ...pending].some((payment) => payment.kind === 'deposit');
  return {
    paidCents,
    pendingCents: sumCents(pending),
    ...owedEitherWay({ ...event, paidCents, keptCents }),
    keptCents,
    holdsDate:
      event.status === 'confirmed' || event.status === 'completed' || (event.status === 'requested' && hasDeposit),
  };
}

/** What is left of the deposit to ask for. A deposit that is pending is not asked for again. */
export function depositDueCents(event: Ledger & { depositCents: number }): number {
  // Without a deposit the date is not held, whatever else has been paid.
  const coveredCents = event.holdsDate ? event.paidCents + event.pendingCents : 0;
  return Math.min(event.balanceCents, Math.max(0, event.depositCents - coveredCents));
}
