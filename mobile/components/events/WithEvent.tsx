import type { EventDetail } from '@dancecard/domain/events';
import type { ComponentType, ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useEvent } from '@/hooks/useEvent';

/** Draws a screen under events/[id] once its event has loaded. */
export function WithEvent({ screen: Loaded }: { screen: ComponentType<{ event: EventDetail }> }): ReactNode {
  const { data: event, ...loading } = useEvent();
  if (event) return <Loaded key={event.id} event={event} />;
  return (
    <Screen back>
      <Unloaded {...loading} />
    </Screen>
  );
}
