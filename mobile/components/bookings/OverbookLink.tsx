import { mayOverbook } from '@dancecard/domain/status';
import type { ReactNode } from 'react';
import { TextLink } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useOverbookQuestion } from '@/hooks/useOverbook';
import type { Command } from '@/stores/commands';
import type { OutboxEntry } from '@/stores/outboxShelf';

/** For a queued Confirm or date move that found its date full. Draws nothing for any other write. */
export function OverbookLink({ entry: { id, command, refusal } }: { entry: OutboxEntry }): ReactNode {
  const { role, outbox } = useAccount();
  const isMeant = useOverbookQuestion();
  if (!refusal || !mayOverbook(role, refusal)) return null;

  const overbook = async () => {
    if (!(await isMeant(refusal))) return;
    outbox.enqueue({ ...command, body: { ...command.body, overbook: true } } as Command);
    outbox.discard(id);
  };
  return <TextLink label="Overbook" onPress={overbook} />;
}
