import type { PushTarget } from '@dancecard/domain/notifications';
import { notify, sidesToTell } from '../notifications/notify';
import type { UserWork, Work } from '../platform/services';
import { announceChange, lockEventHead, type EventHead } from './lockedEvent';

/**
 * Adds a line to the booking's history and announces the change. With `news`, the other side also gets a badge, and a
 * push that opens that screen.
 */
export async function recordActivity(
  work: Work,
  event: EventHead,
  summary: string,
  news?: { screen: PushTarget['screen'] },
): Promise<void> {
  const { tx, actor, now } = work;
  const told = news ? sidesToTell(actor) : [];
  await tx.run(
    `insert into activity (event_id, actor_id, actor_role, summary, unseen_by_client, unseen_by_provider, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)`,
    [event.id, actor?.id, actor?.role, summary, told.includes('client'), told.includes('provider'), now],
  );
  if (news) await notify(work, event, { title: event.name, body: summary, screen: news.screen });
  announceChange(work, event);
}

/** Clears the badge for the history up to the line that the user has seen. */
export async function markActivitySeen(work: UserWork, eventId: string, upTo = Number.MAX_SAFE_INTEGER): Promise<void> {
  const event = await lockEventHead(work, eventId);
  const unseen = `unseen_by_${work.actor.role}`;
  const cleared = await work.tx.run(
    `update activity set ${unseen} = false where event_id = $1 and id <= $2 and ${unseen}`,
    [eventId, upTo],
  );
  if (cleared) announceChange(work, event);
}
