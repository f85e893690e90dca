import { hasGap } from '@dancecard/domain/messageHistory';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AppContext';
import { hasArrived, threadLines, type ThreadLine } from '@/stores/threadLines';
import { loadOlderMessages, threadHistory } from '@/stores/threads';
import { useResource, type Loadable } from './useResource';
import type { ThreadSubject } from './useThreadSubject';
import { useUnsentMessages } from './useUnsentMessages';

export interface OpenThread extends Omit<Loadable<unknown>, 'data'> {
  /** Newest first. */
  lines: ThreadLine[];
  isLoaded: boolean;
  unreadCount: number;
  /** How far a read mark may go. Unset while messages are missing, since nobody has seen those. */
  readablePosition: number | undefined;
  hasOlder: boolean;
  isLoadingOlder: boolean;
  loadOlder(): void;
}

export function useThread({ eventId, lastMessage }: ThreadSubject): OpenThread {
  const { cache, outbox, userId, role } = useAccount();
  const { data, error, refresh } = useResource(threadHistory(eventId));
  const unsent = useUnsentMessages(eventId);
  const isHeldUp = useStore(outbox.store, (state) => state.isHeldUp);
  const isEventQueued = useStore(outbox.store, ({ entries }) =>
    entries.some(({ command }) => command.type === 'event.create' && command.eventId === eventId),
  );
  const [isLoadingOlder, setLoadingOlder] = useState(false);

  const history = useMemo(() => data ?? (lastMessage ? [lastMessage] : []), [data, lastMessage]);
  const lines = useMemo(
    () => threadLines(history, unsent, { userId, role, isHeldUp }),
    [history, unsent, userId, role, isHeldUp],
  );
  const unread = history.filter(({ senderRole, readAt }) => senderRole !== role && readAt === null);
  const hasOlder = (data?.at(-1)?.position ?? 1) > 1;

  useEffect(() => {
    for (const entry of unsent) if (entry.refusal && hasArrived(entry, history)) outbox.discard(entry.id);
  }, [unsent, history, outbox]);

  function loadOlder(): void {
    if (!hasOlder || isLoadingOlder) return;
    setLoadingOlder(true);
    void loadOlderMessages(cache, eventId).then(() => setLoadingOlder(false));
  }

  return {
    lines,
    error,
    refresh,
    // The server doesn't know an event that is still in the outbox, and its thread is simply empty.
    isLoaded: data !== undefined || isEventQueued || error?.code === 'not_found',
    unreadCount: unread.length,
    readablePosition: data && !hasGap(data) ? unread[0]?.position : undefined,
    hasOlder,
    isLoadingOlder,
    loadOlder,
  };
}
