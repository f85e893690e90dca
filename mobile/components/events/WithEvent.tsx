import type { EventDetail } from '@dancecard/domain/events';
import { useDeferredValue, useMemo, type ComponentType, type ReactNode } from 'react';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useEvent } from '@/hooks/useEvent';
import { useScreenFocused } from '@/hooks/useScreenFocused';

/** Draws a screen under events/[id] once its event has loaded. */
export function WithEvent({ screen: Loaded }: { screen: ComponentType<{ event: EventDetail }> }): ReactNode {
  const { data, ...loading } = useEvent();
  // A covered screen lets the one on top draw a change first.
  const deferred = useDeferredValue(data);
  const event = useScreenFocused() ? data : deferred;
  const loaded = useMemo(() => event && <Loaded key={event.id} event={event} />, [Loaded, event]);
  if (loaded) return loaded;
  return (
    <Screen back>
      <Unloaded {...loading} />
    </Screen>
  );
}
