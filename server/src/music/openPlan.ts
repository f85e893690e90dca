import { checkPlanEditable } from '@dancecard/domain/locks';
import { announceChange, lockEventHead } from '../bookings/lockedEvent';
import { enforce } from '../platform/errors';
import type { UserWork } from '../platform/services';

/**
 * Every write to music, dedications or the timeline starts here. `read` shares the lock's round trip and runs after it,
 * so it sees what the previous writer left.
 */
export async function openPlan<Read>(work: UserWork, eventId: string, read: () => Promise<Read>): Promise<Read>;
export async function openPlan(work: UserWork, eventId: string): Promise<void>;
export async function openPlan(work: UserWork, eventId: string, read?: () => Promise<unknown>): Promise<unknown> {
  const [event, result] = await Promise.all([lockEventHead(work, eventId), read?.()]);
  enforce(checkPlanEditable(event, work.actor.role, work.now));
  announceChange(work, event);
  return result;
}
