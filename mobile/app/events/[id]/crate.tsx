import type { ReactNode } from 'react';
import { CrateScreen } from '@/components/crate/CrateScreen';
import { ProviderOnly } from '@/components/ProviderOnly';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useEvent } from '@/hooks/useEvent';
import { useResource } from '@/hooks/useResource';
import { eventCrate } from '@/stores/resources';

export default function CrateRoute(): ReactNode {
  const event = useEvent();
  const crate = useResource(eventCrate(event.id));
  return (
    <ProviderOnly>
      {event.data && crate.data ? (
        <CrateScreen event={event.data} crate={crate.data} />
      ) : (
        <Screen back title="Crate">
          <Unloaded {...(event.data ? crate : event)} />
        </Screen>
      )}
    </ProviderOnly>
  );
}
