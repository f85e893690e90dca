import { useState, type ReactNode } from 'react';
import { Banner, TextLink } from '@/components/ui';
import { useAccount, useApp } from '@/contexts/AppContext';
import { useConfirm } from '@/hooks/useConfirm';
import { refusalOf } from '@/services/apiError';
import { toast } from '@/utils/toast';

const QUESTION = {
  title: 'Delete your account?',
  message:
    'Your details, messages and plans are erased for good. Your DJ keeps a record of payments, without your name.',
  confirmLabel: 'Delete for good',
  cancelLabel: 'Keep my account',
  destructive: true,
};

export function DeleteAccountLink(): ReactNode {
  const { signOut } = useApp();
  const { api } = useAccount();
  const confirm = useConfirm();
  const [failure, setFailure] = useState<string>();

  async function deleteAccount() {
    setFailure(undefined);
    if (!(await confirm(QUESTION))) return;
    try {
      await api.send('DELETE', '/me');
    } catch (error) {
      return setFailure(refusalOf(error).message);
    }
    await signOut();
    toast.success('Your account is deleted');
  }

  return (
    <>
      <TextLink label="Delete account" tone="danger" onPress={deleteAccount} />
      {failure !== undefined && <Banner tone="danger" message={failure} />}
    </>
  );
}
