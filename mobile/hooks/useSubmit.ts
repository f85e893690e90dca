import type { Refusal } from '@dancecard/domain/refusal';
import { useCallback, useEffect, useRef } from 'react';
import { useAccount } from '@/contexts/AppContext';
import type { Command } from '@/stores/commands';

/** Sends a form's write through the outbox. Resolves to its refusal, or to null once it is saved or queued. */
export function useSubmit(): (command: Command) => Promise<Refusal | null> {
  const { outbox } = useAccount();
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);
  return useCallback(
    async (command) => {
      const outcome = await outbox.submit(command, () => isMounted.current);
      return outcome.status === 'refused' ? outcome.refusal : null;
    },
    [outbox],
  );
}
