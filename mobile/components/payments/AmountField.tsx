import type { ComponentProps, ReactNode } from 'react';
import { Field } from '@/components/ui';

export function AmountField(field: Omit<ComponentProps<typeof Field>, 'label'>): ReactNode {
  return <Field label="Amount ($)" inputMode="decimal" returnKeyType="done" selectTextOnFocus {...field} />;
}
