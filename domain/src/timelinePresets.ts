import { fromMinutes, toMinutes, type Hours } from './time';
import type { TimelineItem } from './timeline';

/** Each with the time that it usually takes. */
export const MOMENT_PRESETS = [
  { title: 'Grand Entrance', durationMin: 10 },
  { title: 'First Dance', durationMin: 5 },
  { title: 'Cake Cutting', durationMin: 10 },
  { title: 'Toasts', durationMin: 15 },
  { title: 'Bouquet Toss', durationMin: 5 },
  { title: 'Last Dance', durationMin: 5 },
] as const;

export function usualMinutes(title: string): number {
  return MOMENT_PRESETS.find((preset) => preset.title === title)?.durationMin ?? 10;
}

/** People plan in sequence, so a new moment starts where the latest addition ends. */
export function suggestMomentTime(event: Hours & { timeline: TimelineItem[] }): string {
  const [latest] = [...event.timeline].sort((a, b) => b.order - a.order);
  return latest ? fromMinutes(toMinutes(latest.time) + latest.durationMin) : event.startTime;
}
