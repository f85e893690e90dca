import type { EventRecord } from '@dancecard/domain/events';
import { isCalledOff } from '@dancecard/domain/status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow, SectionTitle } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { CalendarRow } from './CalendarRow';
import { RunSheetRow } from './RunSheetRow';

export function EventTools({ event }: { event: EventRecord }): ReactNode {
  const { role } = useAccount();
  if (isCalledOff(event.status)) return null;
  return (
    <View>
      <SectionTitle title="For the day" />
      {role === 'provider' && (
        <>
          <ListRow
            icon="albums-outline"
            title="Crate"
            subtitle="Their songs, from your library"
            onPress={() => router.push(`/events/${event.id}/crate`)}
          />
          <ListRow
            icon="moon-outline"
            title="Show mode"
            subtitle="Run the night, even with no signal"
            onPress={() => router.push(`/events/${event.id}/show`)}
          />
        </>
      )}
      <RunSheetRow event={event} />
      {event.status === 'confirmed' && <CalendarRow event={event} />}
    </View>
  );
}
