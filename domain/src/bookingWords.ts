import type { EventSummary } from './events';
import { depositDueCents } from './ledger';
import { formatMoney } from './money';
import { isCalledOff } from './status';
import { daysBetween } from './time';
import { countOf } from './words';

function countdown(date: string, today: string): string {
  const days = daysBetween(today, date);
  const nearby = ['Yesterday', 'Today', 'Tomorrow'][days + 1];
  return nearby ?? (days > 0 ? `In ${countOf(days, 'day')}` : `${countOf(-days, 'day')} ago`);
}

/** For a client's card: how far off the event is, unless something matters more. */
export function dateStanding(event: EventSummary, today: string): string {
  if (event.refundDueCents > 0) return 'Refund pending';
  if (isCalledOff(event.status)) return 'Not going ahead';
  if (event.dateConflict) return 'Date conflict';
  return event.holdsDate ? countdown(event.date, today) : 'Date not secured yet';
}

/** For a provider's row: "deposit paid", "$700.00 owed". */
export function moneyStanding(event: EventSummary): string {
  if (isCalledOff(event.status)) {
    if (event.refundDueCents > 0) return `${formatMoney(event.paidCents)} paid`;
    return event.keptCents > 0 ? `${formatMoney(event.keptCents)} kept` : 'nothing owed';
  }
  if (event.balanceCents === 0) return 'paid in full';
  if (depositDueCents(event) > 0) return 'deposit due';
  if (event.paidCents < event.depositCents) return 'deposit pending';
  return event.status === 'requested' ? 'deposit paid' : `${formatMoney(event.balanceCents)} owed`;
}

/** "under an hour", "5 hours", "3 days" */
export function timeWaited(since: string, now: Date): string {
  const hours = Math.floor((now.getTime() - Date.parse(since)) / 3_600_000);
  if (hours < 1) return 'under an hour';
  return hours < 24 ? countOf(hours, 'hour') : countOf(Math.floor(hours / 24), 'day');
}
