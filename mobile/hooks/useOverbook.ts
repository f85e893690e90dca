import type { Refusal } from '@dancecard/domain/refusal';
import { mayOverbook } from '@dancecard/domain/status';
import { useAccount } from '@/contexts/AppContext';
import { useConfirm } from './useConfirm';

type Attempt = (choice: { overbook?: true }) => Promise<Refusal | null>;

/** Warns a provider with a `date_unavailable` refusal, and resolves to whether they want the date anyway. */
export function useOverbookQuestion(): (refusal: Refusal) => Promise<boolean> {
  const confirm = useConfirm();
  return ({ message }) =>
    confirm({ title: 'Overbook this date?', message: `${message}.`, confirmLabel: 'Overbook', cancelLabel: 'Not now' });
}

/** Runs a write that takes a date. If the date is full, a provider is warned and may run it again to overbook. */
export function useOverbook(): (attempt: Attempt) => Promise<Refusal | null> {
  const { role } = useAccount();
  const isMeant = useOverbookQuestion();
  return async (attempt) => {
    const refusal = await attempt({});
    return refusal && mayOverbook(role, refusal) && (await isMeant(refusal)) ? attempt({ overbook: true }) : refusal;
  };
}
