import type { ReactNode } from 'react';
import { WithEvent } from '@/components/events/WithEvent';
import { EventPayments } from '@/components/payments/EventPayments';

export default function PaymentsScreen(): ReactNode {
  return <WithEvent screen={EventPayments} />;
}
