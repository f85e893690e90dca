import { markDays, monthAround, type DayMark } from '@dancecard/domain/bookingCalendar';
import type { EventSummary } from '@dancecard/domain/events';
import { useEffect } from 'react';
import { availability, blockedDates, eventList } from '@/stores/resources';
import { usePaged } from './usePaged';
import { useResource, type Loadable } from './useResource';

export interface BookingMonth {
  events: EventSummary[];
  marks: Record<string, DayMark[]>;
}

/** The bookings, holds and blocked dates of the month around a date. */
export function useBookingMonth(date: string): Loadable<BookingMonth> {
  const range = monthAround(date);
  const { data: events, hasMore, loadMore, ...list } = usePaged(eventList(range), 'id');
  const { data: blocked, ...blocks } = useResource(blockedDates);
  const unavailable = useResource(availability(range)).data?.unavailable ?? [];

  useEffect(() => {
    if (hasMore) void loadMore();
  }, [hasMore, loadMore, events]);

  // Until all of it is known, a date that is taken could look free.
  if (!events || hasMore) return { ...list, data: undefined };
  return { ...blocks, data: blocked && { events, marks: markDays({ events, blocked, unavailable }) } };
}
