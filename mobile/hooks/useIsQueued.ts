import { useStore } from 'zustand';
import { useAccount } from '@/contexts/AppContext';
import { touches, type Command } from '@/stores/commands';
import { isQueued } from '@/stores/outbox';

/** Whether a write to the subject (see `touches`) is waiting. One that is simply on its way doesn't count. */
export function useIsQueued(subject: string, matches = (_: Command): boolean => true): boolean {
  return useStore(
    useAccount().outbox.store,
    ({ entries, isHeldUp }) =>
      isHeldUp && entries.some((entry) => isQueued(entry) && touches(entry.command, subject) && matches(entry.command)),
  );
}
