import type { ReactNode } from 'react';
import { EventOverview } from '@/components/events/EventOverview';
import { WithEvent } from '@/components/events/WithEvent';

export default function EventDetailScreen(): ReactNode {
  return <WithEvent screen={EventOverview} />;
}
