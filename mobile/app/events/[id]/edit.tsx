import type { ReactNode } from 'react';
import { EventFormScreen } from '@/components/events/EventFormScreen';
import { WithEvent } from '@/components/events/WithEvent';

export default function EditEventScreen(): ReactNode {
  return <WithEvent screen={EventFormScreen} />;
}
