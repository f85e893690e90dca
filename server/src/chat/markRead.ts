import { otherSide } from '@dancecard/domain/accounts';
import type { ReadMark } from '@dancecard/domain/messages';
import { lockEventHead } from '../bookings/lockedEvent';
import type { UserWork } from '../platform/services';

/** Providers share a thread, so what one of them has read is read for all. */
export async function markRead(work: UserWork, mark: ReadMark): Promise<void> {
  const { services, tx, actor, now } = work;
  const event = await lockEventHead(work, mark.eventId);
  const { position } = await tx.one<{ position: number | null }>(
    `with marked as (
       update messages set read_at = $4
       where event_id = $1 and sender_role = $2 and read_at is null and position <= coalesce($3, position)
       returning position)
     select max(position) as position from marked`,
    [event.id, otherSide(actor.role), mark.position, now],
  );
  if (position === null) return;
  const receipt = { eventId: event.id, readerRole: actor.role, position, readAt: now.toISOString() };
  tx.afterCommit(() => services.live.audience(event).emit('message:read', receipt));
}
