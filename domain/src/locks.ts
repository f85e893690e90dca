import type { Role } from './accounts';
import { refuse, type Refusal } from './refusal';
import type { EventStatus } from './status';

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
