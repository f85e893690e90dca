import type { ReactNode } from 'react';
import { AccountSection } from '@/components/account/AccountSection';
import { DeleteAccountLink } from '@/components/account/DeleteAccountLink';
import { Screen } from '@/components/ui';

export default function ProfileScreen(): ReactNode {
  return (
    <Screen title="Profile" subtitle="How your DJ reaches you">
      <AccountSection />
      <DeleteAccountLink />
    </Screen>
  );
}
