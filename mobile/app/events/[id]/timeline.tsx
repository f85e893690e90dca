import type { ReactNode } from 'react';
import { TimelinePlanner } from '@/components/timeline/TimelinePlanner';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useEvent } from '@/hooks/useEvent';

export default function TimelineScreen(): ReactNode {
  const event = useEvent();
  if (event.data) return <TimelinePlanner event={event.data} />;
  return (
    <Screen back title="Timeline">
      <Unloaded {...event} />
    </Screen>
  );
}
