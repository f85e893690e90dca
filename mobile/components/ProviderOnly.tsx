import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAccount } from '@/contexts/AppContext';

/** For the DJ's screens among those that both roles share. A client who follows a link to one goes home. */
export function ProviderOnly({ children }: PropsWithChildren): ReactNode {
  return useAccount().role === 'provider' ? children : <Redirect href="/" />;
}
