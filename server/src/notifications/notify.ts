import type { Role } from '@dancecard/domain/accounts';
import type { PushTarget } from '@dancecard/domain/notifications';
import { excerpt } from '@dancecard/domain/words';
import type { Job } from '../platform/jobs';
import type { OwnedEvent } from '../platform/live';
import type { Actor, Work } from '../platform/services';

interface Notice {
  title: string;
  body: string;
  screen: PushTarget['screen'];
}

export interface PushNotice extends Notice {
  eventId: string;
  clientId: string;
  sides: Role[];
  /** Narrows it to one phone. */
  sessionId?: string;
}

export const pushJob: Job<PushNotice> = { name: 'push' };

/** Nobody is told of their own side's action. What Square reports is news to both. */
export function sidesToTell(actor: Actor | null): Role[] {
  return (['client', 'provider'] as const).filter((side) => side !== actor?.role);
}

/** Pushes to the other side, if the transaction commits. */
export function notify(
  { services, tx, actor }: Work,
  event: OwnedEvent,
  { title, body, screen }: Notice,
): Promise<void> {
  return services.jobs.enqueue(tx, pushJob, {
    eventId: event.id,
    clientId: event.clientId,
    sides: sidesToTell(actor),
    title: excerpt(title, 80),
    body: excerpt(body, 240),
    screen,
  });
}
