import type { EventSummary, Overview } from '@dancecard/domain/events';
import type { EventStatus } from '@dancecard/domain/status';
import { eventList, overview } from '@/stores/resources';
import { useDebounced } from './useDebounced';
import { useOnline } from './useOnline';
import { usePaged, type Paged } from './usePaged';
import { useResource } from './useResource';

export type BookingFilter = 'all' | 'attention' | EventStatus;

export function useBookings(filter: BookingFilter, search: string): Paged<EventSummary> & { counts?: Overview } {
  const q = useDebounced(search.trim()) || undefined;
  const narrowed = filter === 'all' ? {} : filter === 'attention' ? { attention: true } : { status: filter };
  const bookings = usePaged(eventList({ ...narrowed, q }), 'id');
  const all = usePaged(eventList(), 'id');
  // A status's own list is only as fresh as its last opening, while the whole list is always saved.
  const siftsSaved = !useOnline() && narrowed.status && !q && !(all.hasMore && bookings.data);
  const counts = useResource(overview);
  return {
    ...(siftsSaved ? { ...all, data: all.data?.filter(({ status }) => status === filter) } : bookings),
    counts: counts.data,
    refresh: async () => void (await Promise.all([bookings.refresh(), counts.refresh()])),
  };
}
