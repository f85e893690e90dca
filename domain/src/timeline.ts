import { z } from 'zod';
import { idField, optionalText, requiredText, timeField, wholeNumber } from './fields';
import { MAX_COUNT, MAX_LENGTH } from './limits';
import { orderField } from './music';
import { refuse, type Refusal } from './refusal';
import { crossesMidnight, formatTime, MINUTES_PER_DAY, toMinutes, type Hours } from './time';

export interface TimelineItem {
  id: string;
  eventId: string;
  title: string;
  time: string;
  durationMin: number;
  notes: string;
  songId: string | null;
  /** Breaks ties between equal times. A new moment goes last. */
  order: number;
}

export const momentSchema = z.object({
  title: requiredText('Title', MAX_LENGTH.momentTitle),
  time: timeField,
  durationMin: wholeNumber('Minutes', 0, MINUTES_PER_DAY),
  notes: optionalText('Notes', MAX_LENGTH.momentNotes).optional(),
  songId: idField.nullish(),
  order: orderField.optional(),
});

export const newMomentSchema = momentSchema.extend({
  id: idField.optional(),
  durationMin: momentSchema.shape.durationMin.default(0),
});
export type NewMoment = z.infer<typeof newMomentSchema>;

export const momentEditSchema = momentSchema.partial();
export type MomentEdit = z.infer<typeof momentEditSchema>;

export function checkRoomForMoment(count: number): Refusal | null {
  if (count < MAX_COUNT.moments) return null;
  return refuse('list_full', `A timeline can have at most ${MAX_COUNT.moments} moments`);
}

export function isNextDay(time: string, event: Hours): boolean {
  return (crossesMidnight(event) && time <= event.endTime) || (time < '05:00' && event.startTime >= '12:00');
}

/** "7:00 PM", "12:20 AM, next day" */
export function formatMomentTime(time: string, event: Hours): string {
  return isNextDay(time, event) ? `${formatTime(time)}, next day` : formatTime(time);
}

/** Minutes since the midnight that starts the event's date. */
export function minutesIntoEventDay(time: string, event: Hours): number {
  return toMinutes(time) + (isNextDay(time, event) ? MINUTES_PER_DAY : 0);
}

export function sortTimeline<Item extends Pick<TimelineItem, 'time' | 'order'>>(
  items: readonly Item[],
  event: Hours,
): Item[] {
  return [...items].sort(
    (a, b) => minutesIntoEventDay(a.time, event) - minutesIntoEventDay(b.time, event) || a.order - b.order,
  );
}

/** The edits that put a moment ahead of the one before it at the same time. `timeline` is in order. */
export function moveEarlier(moment: TimelineItem, timeline: TimelineItem[]): Pick<TimelineItem, 'id' | 'order'>[] {
  const tied = timeline.filter(({ time }) => time === moment.time);
  const place = tied.findIndex(({ id }) => id === moment.id);
  if (place < 1) return [];
  tied.splice(place - 1, 0, ...tied.splice(place, 1));
  return tied.flatMap(({ id, order }, index) => (order === index ? [] : [{ id, order: index }]));
}
