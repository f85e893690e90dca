import type { EventDetail, EventRecord } from './events';
import { daysBetween, formatMinutes, formatTime, fromMinutes, MINUTES_PER_DAY, toMinutes, type Hours } from './time';
import { minutesIntoEventDay, type TimelineItem } from './timeline';

type Night = Hours & Pick<EventDetail, 'timeline'>;

/** Where the DJ stepped to. Its time and order find the place again should the moment be deleted. */
type Bookmark = Pick<TimelineItem, 'id' | 'time' | 'order'> | 'beforeFirst';

/** What the DJ has done in Show mode. It stays on their phone, and never changes the plan. */
export interface ShowProgress {
  /** Null until the first step. Till then the night follows the clock. */
  bookmark: Bookmark | null;
  /** Negative when early. */
  lateMin: number;
  /** Of songs and dedications. */
  tickedIds: string[];
}

export const FRESH_SHOW: ShowProgress = { bookmark: null, lateMin: 0, tickedIds: [] };
export const SHIFT_MIN = 5;
const SETUP_MIN = 3 * 60;
const US_CLOCK_CHANGE = '02:00';

/**
 * Whole minutes since the midnight that starts `date` at the venue, whatever the phone's zone. `saved` is the event as
 * the server last had it, since a date or time that waits in the outbox has no instant yet.
 */
export function venueClock(
  date: string,
  saved: (Hours & Pick<EventRecord, 'date' | 'startsAt' | 'endsAt'>) | undefined,
  now: Date,
): number | null {
  if (!saved?.startsAt || !saved.endsAt) return null;
  const since = (instant: string): number => Math.floor((now.getTime() - Date.parse(instant)) / 60_000);
  // The two differ only on a night when the clocks change.
  const byStart = toMinutes(saved.startTime) + since(saved.startsAt);
  const byEnd = minutesIntoEventDay(saved.endTime, saved) + since(saved.endsAt);
  const clock = byStart < minutesIntoEventDay(US_CLOCK_CHANGE, saved) ? byStart : byEnd;
  return daysBetween(date, saved.date) * MINUTES_PER_DAY + clock;
}

/** The clock once the DJ may be setting up, and null before: until then, Show mode is a rehearsal. */
export function liveClock(night: Night, clock: number | null): number | null {
  const moments = night.timeline.map(({ time }) => minutesIntoEventDay(time, night));
  return clock !== null && clock >= Math.min(toMinutes(night.startTime), ...moments) - SETUP_MIN ? clock : null;
}

/** The place in the timeline of what is on now, or -1 before the first moment. */
export function currentPlace(night: Night, { bookmark, lateMin }: ShowProgress, clock: number | null): number {
  const minuteOf = ({ time }: { time: string }): number => minutesIntoEventDay(time, night);
  const lastThat = (hasBegun: (moment: TimelineItem) => boolean): number => night.timeline.filter(hasBegun).length - 1;
  if (bookmark === 'beforeFirst') return -1;
  if (!bookmark) {
    const latest = night.timeline[lastThat((moment) => clock !== null && minuteOf(moment) + lateMin <= clock)];
    // Of several moments at one time, the clock must not skip to the last.
    return night.timeline.findIndex(({ time }) => time === latest?.time);
  }
  const place = night.timeline.findIndex(({ id }) => id === bookmark.id);
  if (place >= 0) return place;
  return lastThat((moment) => (minuteOf(moment) - minuteOf(bookmark) || moment.order - bookmark.order) < 0);
}

export function bookmarkAt(night: Night, place: number): Bookmark {
  const moment = night.timeline[Math.min(place, night.timeline.length - 1)];
  return moment ? { id: moment.id, time: moment.time, order: moment.order } : 'beforeFirst';
}

/** "7:10 PM" for a moment planned at 19:00 on a night that runs 10 minutes late. */
export function shiftedTime(time: string, lateMin: number): string {
  return formatTime(fromMinutes(toMinutes(time) + lateMin));
}

/** "in 28 min", "due now", "3 min overdue" */
export function describeWait(time: string, night: Hours, lateMin: number, clock: number): string {
  const wait = minutesIntoEventDay(time, night) + lateMin - clock;
  if (wait === 0) return 'due now';
  return wait > 0 ? `in ${formatMinutes(wait)}` : `${formatMinutes(-wait)} overdue`;
}

export function describeShift(lateMin: number): string {
  return lateMin === 0 ? 'On time' : `Running ${formatMinutes(Math.abs(lateMin))} ${lateMin > 0 ? 'late' : 'early'}`;
}
