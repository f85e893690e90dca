import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EventCard } from '@/components/events/EventCard';
import { EmptyState, IconButton, ListScreen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { usePaged } from '@/hooks/usePaged';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useToday } from '@/hooks/useToday';
import { eventList } from '@/stores/resources';

const planEvent = () => router.push('/events/new');

export default function EventsScreen(): ReactNode {
  const events = usePaged(eventList(), 'id');
  const pull = usePullToRefresh(events.refresh);
  const today = useToday();
  return (
    <ListScreen
      title="Events"
      subtitle="Everything for your big days"
      actions={<IconButton icon="add" label="Add an event" variant="primary" onPress={planEvent} />}
      list={{
        ...pull,
        data: events.data,
        renderItem: ({ item }) => <EventCard event={item} today={today} />,
        onEndReached: events.loadMore,
        ListEmptyComponent: events.data ? (
          <EmptyState
            icon="disc-outline"
            title="No events yet"
            message="Tell us the date and the place, choose a package, and the music is taken care of."
            action={{ label: 'Plan an event', onPress: planEvent }}
          />
        ) : (
          <Unloaded {...events} />
        ),
      }}
    />
  );
}
