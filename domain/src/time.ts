import dayjs from 'dayjs';

export const MINUTES_PER_DAY = 24 * 60;

const DATE_STYLES = {
  short: 'MMM D',
  medium: 'MMM D, YYYY',
  weekday: 'ddd, MMM D',
  full: 'ddd, MMM D, YYYY',
  long: 'dddd, MMMM D, YYYY',
  monthAndYear: 'MMMM YYYY',
  month: 'MMM',
  day: 'D',
} as const;

// Noon exists on every date in every zone, so a wall-clock date reads the same everywhere.
const noonOn = (date: string): dayjs.Dayjs => dayjs(`${date}T12:00`);

export function formatDate(date: string, style: keyof typeof DATE_STYLES): string {
  return noonOn(date).format(DATE_STYLES[style]);
}

export function addDays(date: string, days: number): string {
  return noonOn(date).add(days, 'day').format('YYYY-MM-DD');
}

export function daysBetween(from: string, to: string): number {
  return Math.round(noonOn(to).diff(noonOn(from), 'day', true));
}

export function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** HH:mm, wrapping around midnight. */
export function fromMinutes(minutes: number): string {
  const inDay = ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

/** 6:30 PM */
export function formatTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}:${time.slice(3, 5)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export interface Hours {
  startTime: string;
  endTime: string;
}

export function crossesMidnight({ startTime, endTime }: Hours): boolean {
  return endTime < startTime;
}

export function lengthInMinutes(hours: Hours): number {
  return toMinutes(hours.endTime) - toMinutes(hours.startTime) + (crossesMidnight(hours) ? MINUTES_PER_DAY : 0);
}

/** 6:00 PM – 12:30 AM */
export function formatHours({ startTime, endTime }: Hours): string {
  return `${formatTime(startTime)} – ${formatTime(endTime)}`;
}

/** "1 h 32 min", "2 h", "5 min" */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** 3:05 */
export function formatSongLength(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
