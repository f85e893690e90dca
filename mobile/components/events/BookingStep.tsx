import type { ReactNode } from 'react';
import { Text } from '@/components/ui';

/** Details, package, deposit. */
export function BookingStep({ step }: { step: number }): ReactNode {
  return (
    <Text variant="detail" tone="muted">
      Step {step} of 3
    </Text>
  );
}
