import { countOf } from '@dancecard/domain/words';
import { useAccount, useApp } from '@/contexts/AppContext';
import { useConfirm } from './useConfirm';

/** Asks first when unsent writes would be lost. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useApp();
  const { outbox } = useAccount();
  const confirm = useConfirm();
  return async () => {
    const unsent = outbox.store.getState().entries.length;
    const question = {
      title: 'Sign out and lose changes?',
      message: `You have ${countOf(unsent, 'unsent change')}, which signing out discards.`,
      confirmLabel: 'Discard and sign out',
      cancelLabel: 'Stay signed in',
      destructive: true,
    };
    if (unsent === 0 || (await confirm(question))) await signOut();
  };
}
