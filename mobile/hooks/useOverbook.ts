import type { Refusal } from '@dancecard/domain/refusal';
import { useAccount } from '@/contexts/AppContext';
import { useConfirm } from './useConfirm';

type Attempt = (choice: { overbook?: true }) => Promise<Refusal | null>;

/** Runs a write that takes a date. If the date is full, a provider is warned and may run it again to overbook. */
export function useOverbook(): (attempt: Attempt) => Promise<Refusal | null> {
  const { role } = useAccount();
  const confirm = useConfirm();
  return async (attempt) => {
    const refusal = await attempt({});
    if (role !== 'provider' || refusal?.code !== 'date_unavailable') return refusal;
    const isMeant = await confirm({
      title: 'Overbook this date?',
      message: `${refusal.message}.`,
      confirmLabel: 'Overbook',
      cancelLabel: 'Not now',
    });
    return isMeant ? attempt({ overbook: true }) : refusal;
  };
}
