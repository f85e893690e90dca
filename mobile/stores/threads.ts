import type { Role } from '@dancecard/domain/accounts';
import type { Page } from '@dancecard/domain/fields';
import { MAX_COUNT } from '@dancecard/domain/limits';
import { hasGap, mergeHistories, settledPart, withReceipt, type History } from '@dancecard/domain/messageHistory';
import type { Message, Thread } from '@dancecard/domain/messages';
import { withQuery, type Api } from '@/services/api';
import type { Live } from '@/services/live';
import type { Cache, Resource } from './cache';
import type { Outbox } from './outbox';
import { dependsOnEvent, paged } from './resources';

const STORED_MESSAGES = 100;
// Further behind than this, the phone starts again from the newest messages and pages back on demand.
const MAX_CATCH_UP = 400;

export const threadList = paged<Thread>('/threads');

/** Loads back from the newest message until it meets what is held and can't have changed. */
async function catchUp(api: Api, path: string, held: History = []): Promise<History> {
  const settled = settledPart(held);
  const wantedFrom = settled[0] ? settled[0].position + 1 : (held.at(-1)?.position ?? Infinity);
  let page = await api.get<Page<Message>>(path);
  const fresh = page.items;
  while (Number(page.next) > wantedFrom && fresh.length < MAX_CATCH_UP) {
    const limit = Math.min(Number(page.next) - wantedFrom, MAX_COUNT.pageSize);
    page = await api.get(withQuery(path, { cursor: page.next, limit }));
    fresh.push(...page.items);
  }
  const joined = mergeHistories(fresh, settled);
  return page.next === null || hasGap(joined) ? fresh : joined;
}

export function threadHistory(eventId: string): Resource<History> {
  const key = `/events/${eventId}/messages`;
  return { key, load: (api, held) => catchUp(api, key, held), toStored: (held) => held.slice(0, STORED_MESSAGES) };
}

export function loadOlderMessages(cache: Cache, eventId: string): Promise<void> {
  const resource = threadHistory(eventId);
  return cache.refresh(resource, async (api, held = []) => {
    const older = await api.get<Page<Message>>(withQuery(resource.key, { cursor: held.at(-1)?.position, limit: 100 }));
    return [...held, ...older.items];
  });
}

/** Puts messages and read marks into the cache as they come, and keeps the unread counts true. */
export function followThreads(account: { live: Live; cache: Cache; outbox: Outbox; role: Role }): void {
  const { live, cache, outbox, role } = account;

  function hold(message: Message): Promise<void> {
    const resource = threadHistory(message.eventId);
    const stored = cache.update(resource, (held = []) => mergeHistories(held, [message]));
    if (hasGap(cache.read(resource) ?? [])) void cache.refresh(resource);
    return stored;
  }

  function refreshLists(eventId: string, changesUnreadCount: boolean): void {
    cache.invalidate((key) => (changesUnreadCount ? dependsOnEvent(key, eventId) : key === threadList.key));
  }

  outbox.onSent(({ command }, reply) => command.type === 'message.send' && hold(reply as Message));
  live.socket
    .on('message:new', (message) => {
      void hold(message);
      refreshLists(message.eventId, message.senderRole !== role);
    })
    .on('message:read', (receipt) => {
      void cache.update(threadHistory(receipt.eventId), (held) => held && withReceipt(held, receipt));
      refreshLists(receipt.eventId, receipt.readerRole === role);
    });
}
