import type { ReactNode } from 'react';
import { RoleStack } from '@/components/RoleStack';

export default function ProviderLayout(): ReactNode {
  return <RoleStack owner="provider" />;
}
