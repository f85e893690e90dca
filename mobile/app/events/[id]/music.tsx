import type { ReactNode } from 'react';
import { MusicPlanner } from '@/components/music/MusicPlanner';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useEvent } from '@/hooks/useEvent';

export default function MusicScreen(): ReactNode {
  const event = useEvent();
  if (event.data) return <MusicPlanner event={event.data} />;
  return (
    <Screen back title="Music">
      <Unloaded {...event} />
    </Screen>
  );
}
