import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/contexts/AppContext';
import { isUnsentIn, type UnsentMessage } from '@/stores/threadLines';

/** A thread's queued and failed messages, oldest first. */
export function useUnsentMessages(eventId: string): UnsentMessage[] {
  return useStore(
    useAccount().outbox.store,
    useShallow(({ entries }) => entries.filter((entry) => isUnsentIn(eventId, entry))),
  );
}
