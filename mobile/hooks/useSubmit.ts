import type { Refusal } from '@dancecard/domain/refusal';
import { useCallback } from 'react';
import { useAccount } from '@/contexts/AppContext';
import type { Command } from '@/stores/commands';
import { useIsMounted } from './useIsMounted';

/** Sends a form's write through the outbox. Resolves to its refusal, or to null once it is saved or queued. */
export function useSubmit(): (command: Command) => Promise<Refusal | null> {
  const { outbox } = useAccount();
  const isMounted = useIsMounted();
  return useCallback(
    async (command) => {
      const outcome = await outbox.submit(command, isMounted);
      return outcome.status === 'refused' ? outcome.refusal : null;
    },
    [outbox, isMounted],
  );
}
