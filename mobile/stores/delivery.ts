import type { EventDetail, EventRecord } from '@dancecard/domain/events';
import { ANSWER_TIMEOUT_MS, type Api } from '@/services/api';
import { ApiError, noAnswer } from '@/services/apiError';
import type { Live } from '@/services/live';
import type { Cache } from './cache';
import { eventIdOf, isBookingCommand, requestFor } from './commands';
import type { Connection } from './connection';
import type { OutboxEntry } from './outboxShelf';
import { overlay, showsIn, targetOf } from './overlay';
import { dependsOnEvent, eventDetail } from './resources';

export async function deliver(
  { api, live, connection }: { api: Api; live: Live; connection: Connection },
  { id, command }: OutboxEntry,
): Promise<unknown> {
  if (command.type !== 'message.send')
    return api.send(...requestFor(command), { key: id, timeoutMs: ANSWER_TIMEOUT_MS });
  let wasOffline = false;
  const stopWatching = connection.onLost(() => (wasOffline = true));
  const message = await live
    .sendMessage({ eventId: command.eventId, body: command.body.text, clientId: id })
    .finally(stopWatching);
  if (message) return message;
  if (wasOffline) throw noAnswer();
  live.disconnect();
  live.connect();
  throw (await connection.probe())
    ? new ApiError(408, { code: 'unacknowledged', message: 'The server didn’t confirm this message' })
    : noAnswer();
}

/** Moves an accepted write from the overlay into the cache, so that the screen doesn't flicker while it refreshes. */
export async function absorb(cache: Cache, entry: OutboxEntry, reply: unknown): Promise<void> {
  const { command } = entry;
  const target = targetOf(command);
  if (!target) return;
  const keys = new Set([target, ...Object.keys(cache.store.getState()).filter((key) => showsIn(key, command))]);
  const updates = [...keys].map((key) => cache.update({ key }, (data) => overlay(key, data, [entry])));
  if (isBookingCommand(command)) {
    updates.push(
      cache.update(
        eventDetail(command.eventId),
        (event): EventDetail | undefined => event && { ...event, ...(reply as EventRecord) },
      ),
    );
  }
  const eventId = eventIdOf(command);
  cache.invalidate((key) => key === target || (eventId !== undefined && dependsOnEvent(key, eventId)));
  await Promise.all(updates);
}
