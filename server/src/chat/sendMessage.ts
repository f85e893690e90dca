import { businessLabel } from '@dancecard/domain/business';
import type { Message, NewMessage } from '@dancecard/domain/messages';
import { CLIENT_NAME } from '../bookings/eventColumns';
import { lockEventHead, type EventHead } from '../bookings/lockedEvent';
import { notify } from '../notifications/notify';
import { conflict } from '../platform/errors';
import { transact, type Actor, type Services, type UserWork } from '../platform/services';
import { MESSAGE_COLUMNS } from './messageColumns';

async function findEarlierSend({ db }: Services, actor: Actor, input: NewMessage): Promise<Message | undefined> {
  const message = await db.maybeOne<Message>(
    `select ${MESSAGE_COLUMNS} from messages m where sender_id = $1 and client_id = $2`,
    [actor.id, input.clientId],
  );
  if (message && message.eventId !== input.eventId)
    throw conflict('id_taken', 'That clientId belongs to a message in another thread');
  return message;
}

async function senderName({ tx, actor }: UserWork, event: EventHead): Promise<string> {
  const names = await tx.one<{ client: string; business: string }>(
    `select ${CLIENT_NAME} as client, s.business_name as business
     from events e join users u on u.id = e.client_id, settings s where e.id = $1`,
    [event.id],
  );
  return actor.role === 'client' ? names.client : businessLabel(names.business);
}

/** Resolves to nothing if another server stored the same send first. */
async function appendMessage(work: UserWork, { eventId, body, clientId }: NewMessage): Promise<Message | undefined> {
  const { services, tx, actor } = work;
  const event = await lockEventHead(work, eventId);
  // Read under the lock, so that times rise with positions.
  const sentAt = services.clock();
  const [message, sender] = await Promise.all([
    tx.maybeOne<Message>(
      `insert into messages as m (event_id, position, sender_id, sender_role, client_id, body, sent_at)
       values ($1, coalesce((select last_position from threads where event_id = $1), 0) + 1, $2, $3, $4, $5, $6)
       on conflict (sender_id, client_id) do nothing returning ${MESSAGE_COLUMNS}`,
      [event.id, actor.id, actor.role, clientId, body, sentAt],
    ),
    senderName(work, event),
  ]);
  if (!message) return undefined;
  tx.afterCommit(() => services.live.audience(event).emit('message:new', message));
  await notify(work, event, { title: `${sender} · ${event.name}`, body, screen: 'chat' });
  return message;
}

/** A repeat of a send, however late, resolves to the first message and does nothing else. */
export async function sendMessage(services: Services, actor: Actor, input: NewMessage): Promise<Message> {
  const earlier = await findEarlierSend(services, actor, input);
  if (earlier) return earlier;
  await services.rateLimits.take('messages', actor.id);
  const message = await transact(services, actor, (work) => appendMessage(work, input));
  if (message) return message;
  await services.rateLimits.giveBack('messages', actor.id);
  return sendMessage(services, actor, input);
}
