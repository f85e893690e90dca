import { formatMinutes, type Hours } from './time';
import { minutesIntoEventDay, sortTimeline, type TimelineItem } from './timeline';

type Span = Pick<TimelineItem, 'time' | 'durationMin'>;

function minutesShared(one: Span, other: Span, event: Hours): number {
  const start = minutesIntoEventDay(one.time, event);
  const otherStart = minutesIntoEventDay(other.time, event);
  return Math.min(start + one.durationMin, otherStart + other.durationMin) - Math.max(start, otherStart);
}

/** "Overlaps Toasts by 5 min", naming the longest overlap. Null when the moment has its time to itself. */
export function describeOverlap(moment: Span, others: TimelineItem[], event: Hours): string | null {
  const [longest, ...more] = others
    .map((other) => ({ title: other.title, minutes: minutesShared(moment, other, event) }))
    .filter(({ minutes }) => minutes > 0)
    .sort((a, b) => b.minutes - a.minutes);
  if (!longest) return null;
  const warning = `Overlaps ${longest.title} by ${formatMinutes(longest.minutes)}`;
  return more.length === 0 ? warning : `${warning}, and ${more.length} more`;
}

/** The timeline in order. Of two moments that overlap, the later one carries the warning. */
export function withOverlaps(event: Hours & { timeline: TimelineItem[] }): {
  moment: TimelineItem;
  overlap: string | null;
}[] {
  return sortTimeline(event.timeline, event).map((moment, index, sorted) => ({
    moment,
    overlap: describeOverlap(moment, sorted.slice(0, index), event),
  }));
}
