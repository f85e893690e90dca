import type { EventSummary } from './events';
import { LOCK_HOURS } from './locks';
import { amountDue } from './paying';
import { isCalledOff, isOpen } from './status';
import { daysBetween } from './time';

export type EventPlace = 'detail' | 'edit' | 'package' | 'pay' | 'payments' | 'music' | 'timeline' | 'chat';

export interface NextStep {
  label: string;
  place: EventPlace;
}

/** This close to the date, the balance comes before planning. */
const BALANCE_FIRST_DAYS = 14;

/** What stands between the event and being paid for, or null when there is nothing to pay now. */
export function payingStep(event: EventSummary, today: string): NextStep | null {
  if (isCalledOff(event.status)) return null;
  if (!event.holdsDate && event.date < today) return { label: 'Choose a new date', place: 'edit' };
  if (!event.packageId) return { label: 'Choose a package', place: 'package' };
  const { kind, amountCents } = amountDue(event);
  return amountCents > 0 ? { label: `Pay ${kind}`, place: 'pay' } : null;
}

function planningStep(event: EventSummary): NextStep | null {
  if (!event.hasSongs) return { label: 'Pick your music', place: 'music' };
  if (event.hasTimeline) return null;
  return { label: event.type === 'wedding' ? 'Choose your first dance' : 'Plan the timeline', place: 'timeline' };
}

/** The one thing that the client should do next. */
export function nextStep(event: EventSummary, today: string): NextStep {
  const paying = payingStep(event, today);
  if (event.status === 'declined') return { label: 'See why', place: 'detail' };
  if (!isOpen(event.status)) return paying ?? { label: 'View details', place: 'detail' };
  if (event.dateConflict) return { label: 'Message your DJ', place: 'chat' };

  const daysLeft = daysBetween(today, event.date);
  const canBalanceWait = event.holdsDate && amountDue(event).kind === 'balance' && daysLeft > BALANCE_FIRST_DAYS;
  if (paying && !canBalanceWait) return paying;
  const planning = daysLeft > LOCK_HOURS / 24 ? planningStep(event) : null;
  return planning ?? paying ?? { label: 'See the timeline', place: 'timeline' };
}
