import type { EventSummary } from './events';
import { addDays } from './time';

export type DayMark = 'booked' | 'held' | 'blocked';

/** The first and last dates of the month that holds this one. */
export function monthAround(date: string): { from: string; to: string } {
  const firstOf = (day: string): string => `${day.slice(0, 7)}-01`;
  const from = firstOf(date);
  return { from, to: addDays(firstOf(addDays(from, 31)), -1) };
}

export function markDays(month: {
  events: Pick<EventSummary, 'date' | 'status' | 'holdsDate'>[];
  blocked: string[];
  unavailable: string[];
}): Record<string, DayMark[]> {
  const marks: Record<string, DayMark[]> = {};
  function add(date: string, mark: DayMark): void {
    marks[date] = [...new Set([...(marks[date] ?? []), mark])];
  }
  for (const { date, status, holdsDate } of month.events)
    if (holdsDate) add(date, status === 'requested' ? 'held' : 'booked');
  for (const date of month.blocked) add(date, 'blocked');
  // A date that is taken for no other reason is held by a checkout in progress.
  for (const date of month.unavailable) marks[date] ??= ['held'];
  return marks;
}
