import type { Role } from './accounts';
import { depositDueCents, type Ledger } from './ledger';
import { MAX_COUNT } from './limits';
import { formatMoney, formatPrice } from './money';
import { CHECKOUT_MINUTES, isCheckoutMethod, type Checkout, type Payment, type PaymentKind } from './payments';
import { refuse, type Refusal } from './refusal';
import { isCalledOff, type EventStatus } from './status';

/** What Square's hosted checkout accepts. */
const CHECKOUT_CENTS = { min: 100, max: 5_000_000 };

export interface Payable extends Ledger {
  status: EventStatus;
  date: string;
  packageId: string | null;
  depositCents: number;
}

type Offer = Pick<Payment, 'method' | 'kind' | 'amountCents'>;

/** Whether a payment of this kind would take a place on the event's date. */
export function takesDate(event: Payable, kind: PaymentKind): boolean {
  return kind === 'deposit' && !event.holdsDate && !isCalledOff(event.status);
}

/** `held` counts the client's other events that hold a date with nothing paid. */
export function checkUnpaidHolds(held: number): Refusal | null {
  const message = `You can hold at most ${MAX_COUNT.unpaidHolds} dates with unpaid deposits. Settle or withdraw one first`;
  return held >= MAX_COUNT.unpaidHolds ? refuse('too_many_holds', message) : null;
}

/** What to ask for next: the rest of the deposit, then the balance that no pending payment covers. */
export function amountDue(event: Payable): Pick<Payment, 'kind' | 'amountCents'> {
  const depositCents = depositDueCents(event);
  if (depositCents > 0) return { kind: 'deposit', amountCents: depositCents };
  return { kind: 'balance', amountCents: Math.max(0, event.balanceCents - event.pendingCents) };
}

/** Money in the provider's hand is the deposit until that has arrived, so the date never rests on a promise it replaces. */
export function amountToRecord(event: Payable): Pick<Payment, 'kind' | 'amountCents'> {
  const unpaid = amountDue({ ...event, pendingCents: 0 });
  return unpaid.kind === 'deposit' ? unpaid : amountDue(event);
}

export function checkPayable(event: Payable): Refusal | null {
  if (isCalledOff(event.status)) return refuse('nothing_owed', `Nothing is owed on a ${event.status} booking`);
  if (!event.packageId) return refuse('no_package', 'Choose a package first');
  return event.balanceCents === 0 ? refuse('over_balance', 'This event is paid in full, so it has no balance') : null;
}

export function checkWithinBalance({ balanceCents }: Ledger, amountCents: number): Refusal | null {
  return amountCents > balanceCents
    ? refuse('over_balance', `${formatMoney(amountCents)} is more than the balance of ${formatMoney(balanceCents)}`)
    : null;
}

function checkKind(event: Payable, { kind, amountCents }: Offer, role: Role): Refusal | null {
  const dueCents = depositDueCents(event);
  const depositFirst = refuse('deposit_first', `The deposit of ${formatMoney(dueCents)} comes first`);
  const depositMade = refuse('deposit_made', 'The deposit has already been made');
  // A provider records whatever sum arrived, so theirs need not match what is due.
  if (role === 'provider' && kind === 'balance') return event.holdsDate ? null : depositFirst;
  if (role === 'provider') return event.holdsDate && event.paidCents >= event.depositCents ? depositMade : null;
  if (dueCents === 0) return kind === 'deposit' ? depositMade : null;
  return kind === 'deposit' && amountCents === dueCents ? null : depositFirst;
}

function checkCheckoutAmount({ method, amountCents }: Offer): Refusal | null {
  const { min, max } = CHECKOUT_CENTS;
  return isCheckoutMethod(method) && (amountCents < min || amountCents > max)
    ? refuse('checkout_amount', `A card payment must be between ${formatPrice(min)} and ${formatPrice(max)}`)
    : null;
}

export function checkNewPayment(event: Payable, offer: Offer, role: Role, today: string): Refusal | null {
  const isTooLate = takesDate(event, offer.kind) && event.date < today;
  return (
    checkPayable(event) ??
    checkWithinBalance(event, offer.amountCents) ??
    checkKind(event, offer, role) ??
    checkCheckoutAmount(offer) ??
    (isTooLate ? refuse('date_passed', 'This event’s date has passed. Choose a new date first') : null)
  );
}

/** For money that has yet to arrive. What a provider has in hand is recorded whatever is pending. */
export function checkBesidePending({ balanceCents, pendingCents }: Ledger, amountCents: number): Refusal | null {
  return amountCents + pendingCents > balanceCents
    ? refuse(
        'pending_first',
        `With ${formatMoney(pendingCents)} already pending, this would be more than the balance of ${formatMoney(balanceCents)}`,
      )
    : null;
}

export function closingNotice({ amountCents }: Checkout): string {
  return `A payment of ${formatMoney(amountCents)} may be on its way. If it doesn’t arrive, you can pay by card again in at most ${CHECKOUT_MINUTES} minutes`;
}

/** An event has one checkout at a time. Asking for the same again resumes it. */
export function checkBesideCheckout(live: Checkout | null | undefined, offer: Offer): Refusal | null {
  if (!live || !isCheckoutMethod(offer.method)) return null;
  if (live.state === 'closing') return refuse('checkout_closing', closingNotice(live));
  const isSame = live.kind === offer.kind && live.amountCents === offer.amountCents;
  return isSame
    ? null
    : refuse('checkout_open', `A checkout for ${formatMoney(live.amountCents)} is open. Resume or cancel it first`);
}

export function pendingPayments(payments: Payment[]): Payment[] {
  return payments.filter((payment) => payment.state === 'pending');
}

/** The pending payments to withdraw to make room for a new one: the newest first, and a deposit last. */
export function pendingInTheWay(event: Ledger, payments: Payment[], amountCents: number): Payment[] {
  const isDeposit = (payment: Payment): number => Number(payment.kind === 'deposit');
  const candidates = pendingPayments(payments)
    .reverse()
    .sort((a, b) => isDeposit(a) - isDeposit(b));
  const chosen: Payment[] = [];
  let { pendingCents } = event;
  for (const payment of candidates) {
    if (!checkBesidePending({ ...event, pendingCents }, amountCents)) break;
    chosen.push(payment);
    pendingCents -= payment.amountCents;
  }
  return chosen;
}

/** Where pending payments cover the whole balance, the client has come to pay the last of them another way. */
export function suggestedCents(event: Payable, payments: Payment[]): number {
  const lastPendingCents = pendingPayments(payments).at(-1)?.amountCents ?? 0;
  return amountDue(event).amountCents || Math.min(event.balanceCents, lastPendingCents);
}
