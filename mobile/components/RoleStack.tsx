import type { Role } from '@dancecard/domain/accounts';
import { Redirect, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Stack } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';

/** One role's screens. Both roles have /messages, so a link to it can arrive at the other's. */
export function RoleStack({ owner }: { owner: Role }): ReactNode {
  const { role } = useAccount();
  const isShared = usePathname() === '/messages';
  return role === owner ? <Stack /> : <Redirect href={isShared ? `/(${role})/(tabs)/messages` : '/'} />;
}
