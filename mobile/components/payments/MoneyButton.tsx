import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/components/ui';
import { useCanMoveMoney } from '@/hooks/usePayments';
import { NEEDS_CONNECTION } from '@/services/apiError';

/** The main button of a screen or sheet about an event's money, which says so when it can't be used offline. */
export function MoneyButton({ eventId, ...button }: ComponentProps<typeof Button> & { eventId: string }): ReactNode {
  const offline = { label: NEEDS_CONNECTION, icon: 'cloud-offline-outline', disabled: true } as const;
  return <Button {...button} {...(!useCanMoveMoney(eventId) && offline)} />;
}
