import type { EventDetail } from '@dancecard/domain/events';
import { bookmarkAt, currentPlace, FRESH_SHOW, liveClock, venueClock, type ShowProgress } from '@dancecard/domain/show';
import type { TimelineItem } from '@dancecard/domain/timeline';
import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AppContext';
import { eventDetail } from '@/stores/resources';
import { haptics } from '@/utils/haptics';
import { toast } from '@/utils/toast';
import { useNote } from './useNote';
import { useNow } from './useNow';

export interface Show extends Pick<ShowProgress, 'lateMin' | 'tickedIds'> {
  /** Minutes into the event's day at the venue. Null in a rehearsal. */
  clock: number | null;
  current: TimelineItem | undefined;
  next: TimelineItem | undefined;
  hasProgress: boolean;
  step(by: 1 | -1): void;
  shift(minutes: number): void;
  toggleTick(id: string): void;
  reset(): void;
}

const CLOCK_TICK_MS = 5000;

export function useShow(event: EventDetail): Show {
  const { cache } = useAccount();
  const saved = useStore(cache.store, () => cache.read(eventDetail(event.id)));
  const clock = liveClock(event, venueClock(event.date, saved, useNow(CLOCK_TICK_MS)));
  // Kept apart, so that a song ticked in rehearsal isn't taken for played on the night.
  const [kept, keep] = useNote<ShowProgress>(`${clock === null ? 'rehearsal' : 'show'}/${event.id}`);
  const progress = kept ?? FRESH_SHOW;
  const { lateMin, tickedIds } = progress;
  const place = currentPlace(event, progress, clock);

  function change(changes: Partial<ShowProgress>): void {
    haptics.tap();
    keep({ ...progress, ...changes });
  }

  return {
    clock,
    lateMin,
    tickedIds,
    current: event.timeline[place],
    next: event.timeline[place + 1],
    hasProgress: kept !== undefined,
    step: (by) => change({ bookmark: bookmarkAt(event, place + by) }),
    shift: (minutes) => change({ lateMin: lateMin + minutes }),
    toggleTick: (id) =>
      change({ tickedIds: tickedIds.includes(id) ? tickedIds.filter((other) => other !== id) : [...tickedIds, id] }),
    reset() {
      keep(undefined);
      toast.undo('Show mode is reset', () => keep(progress));
    },
  };
}
