import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MusicPlanner } from '@/components/music/MusicPlanner';
import { segmentNamed } from '@/components/music/segments';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useEvent } from '@/hooks/useEvent';

export default function MusicScreen(): ReactNode {
  const event = useEvent();
  const segment = segmentNamed(useLocalSearchParams<{ list?: string }>().list);
  if (event.data) return <MusicPlanner event={event.data} segment={segment} />;
  return (
    <Screen back title="Music">
      <Unloaded {...event} />
    </Screen>
  );
}
