import type { Thread } from '@dancecard/domain/messages';
import { threadList } from '@/stores/threads';
import { useEvent } from './useEvent';
import { usePaged } from './usePaged';
import type { Loadable } from './useResource';

export type ThreadSubject = Omit<Thread, 'unreadCount'>;

/** A listed thread opens at once, and offline too, even if its event isn't saved on this phone. */
export function useThreadSubject(): Loadable<ThreadSubject> {
  const { id, data: event, error, refresh } = useEvent();
  const listed = usePaged(threadList, 'eventId').data?.find(({ eventId }) => eventId === id);
  const lastMessage = listed?.lastMessage ?? null;
  const known = event
    ? { eventId: event.id, eventName: event.name, eventDate: event.date, clientName: event.clientName, lastMessage }
    : error?.code !== 'not_found' && listed;
  return { data: known || undefined, error, refresh };
}
