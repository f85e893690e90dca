import type { ReactNode } from 'react';
import { RoleStack } from '@/components/RoleStack';

export default function ClientLayout(): ReactNode {
  return <RoleStack owner="client" />;
}
