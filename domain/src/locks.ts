import type { Role } from './accounts';
import { refuse, type Refusal } from './refusal';
import { isOpen, type EventStatus } from './status';
import { formatDate } from './time';

export const LOCK_HOURS = 48;

export function checkDetailsEditable(event: { status: EventStatus }): Refusal | null {
  return event.status === 'completed' ? refuse('read_only', 'This event is completed, so it is read-only') : null;
}

/** For music, dedications and the timeline. */
export function checkPlanEditable(
  event: { status: EventStatus; locksAt: string | null },
  role: Role,
  now: Date,
): Refusal | null {
  const isLocked = role === 'client' && event.locksAt !== null && now.getTime() >= Date.parse(event.locksAt);
  return (
    checkDetailsEditable(event) ??
    (isLocked
      ? refuse(
          'locked',
          `Music and timeline edits lock ${LOCK_HOURS} hours before the start. Message your DJ to change something.`,
        )
      : null)
  );
}

/** "edits lock Jun 10", or for a provider "client edits locked". Null for an event that is over. */
export function describeLock(
  event: { status: EventStatus; locksAt: string | null; locksOn: string | null },
  role: Role,
  now: Date,
): string | null {
  if (!isOpen(event.status) || !event.locksOn) return null;
  const edits = role === 'client' ? 'edits' : 'client edits';
  return checkPlanEditable(event, 'client', now)
    ? `${edits} locked`
    : `${edits} lock ${formatDate(event.locksOn, 'short')}`;
}
