import type { ReactNode } from 'react';
import { Stack } from '@/components/ui';

export default function RootLayout(): ReactNode {
  return <Stack />;
}
