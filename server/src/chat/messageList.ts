import { pageSizeField, type Page } from '@dancecard/domain/fields';
import type { Message } from '@dancecard/domain/messages';
import { z } from 'zod';
import { readEventHead } from '../bookings/lockedEvent';
import type { Actor, Services } from '../platform/services';
import { MESSAGE_COLUMNS } from './messageColumns';

const PAST_EVERY_POSITION = 2 ** 31 - 1;

export const messagePageSchema = z.object({
  limit: pageSizeField,
  cursor: z
    .string('That is not a valid cursor')
    .regex(/^\d{1,9}$/, 'That is not a valid cursor')
    .transform(Number)
    .default(PAST_EVERY_POSITION),
});

export async function listMessages(
  { db }: Services,
  actor: Actor,
  eventId: string,
  { cursor, limit }: z.infer<typeof messagePageSchema>,
): Promise<Page<Message>> {
  await readEventHead(db, actor, eventId);
  const items = await db.rows<Message>(
    `select ${MESSAGE_COLUMNS} from messages m where event_id = $1 and position < $2 order by position desc limit $3`,
    [eventId, cursor, limit],
  );
  const oldest = items.at(-1)?.position ?? 1;
  return { items, next: oldest > 1 ? String(oldest) : null };
}
