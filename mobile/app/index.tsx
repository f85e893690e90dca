import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useStage } from '@/hooks/useStage';

const HOMES = { signedOut: '/sign-in', nameless: '/welcome', client: '/events', provider: '/bookings' } as const;

export default function Home(): ReactNode {
  return <Redirect href={HOMES[useStage()]} />;
}
