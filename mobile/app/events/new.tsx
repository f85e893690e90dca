import type { ReactNode } from 'react';
import { EventFormScreen } from '@/components/events/EventFormScreen';

export default function NewEventScreen(): ReactNode {
  return <EventFormScreen />;
}
