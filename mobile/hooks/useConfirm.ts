import { useCallback } from 'react';
import { useChoice } from './useChoice';

interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const discardChanges: Confirmation = {
  title: 'Discard changes?',
  message: 'What you typed hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const ask = useChoice();
  return useCallback(
    async ({ confirmLabel, destructive, ...wording }) => {
      const variant = destructive ? 'danger' : 'primary';
      return (await ask({ ...wording, choices: [{ value: 'yes', label: confirmLabel, variant }] })) === 'yes';
    },
    [ask],
  );
}
