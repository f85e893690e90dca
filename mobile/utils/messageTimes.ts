import { daysBetween, formatDate, formatTime } from '@dancecard/domain/time';
import dayjs from 'dayjs';

// Unlike an event's times, a message's are told in the phone's own zone.
export const dayOf = (instant: string | Date): string => dayjs(instant).format('YYYY-MM-DD');

export const timeLabel = (instant: string): string => formatTime(dayjs(instant).format('HH:mm'));

export function dayLabel(day: string, today: string, style: 'weekday' | 'short'): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return ['Today', 'Yesterday'][daysBetween(day, today)] ?? formatDate(day, isThisYear ? style : 'medium');
}

/** The time for today, and otherwise the day. */
export function recencyLabel(instant: string, today: string): string {
  return dayOf(instant) === today ? timeLabel(instant) : dayLabel(dayOf(instant), today, 'short');
}
