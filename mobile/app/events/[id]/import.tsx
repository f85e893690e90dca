import { SONG_LISTS } from '@dancecard/domain/music';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ImportSteps } from '@/components/imports/ImportSteps';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useEvent } from '@/hooks/useEvent';

export default function ImportRoute(): ReactNode {
  const event = useEvent();
  const { list } = useLocalSearchParams<{ list?: string }>();
  return event.data ? (
    <ImportSteps event={event.data} firstList={SONG_LISTS.find((known) => known === list) ?? 'must'} />
  ) : (
    <Screen back title="Import songs">
      <Unloaded {...event} />
    </Screen>
  );
}
