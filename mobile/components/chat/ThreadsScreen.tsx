import { countOf } from '@dancecard/domain/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState, ListScreen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useAccount } from '@/contexts/AppContext';
import { useNow } from '@/hooks/useNow';
import { usePaged } from '@/hooks/usePaged';
import { useResource } from '@/hooks/useResource';
import { overview } from '@/stores/resources';
import { threadList } from '@/stores/threads';
import { dayOf } from '@/utils/messageTimes';
import { ThreadRow } from './ThreadRow';

const WHEN_EMPTY = {
  client: {
    message: 'Each event you plan gets its own conversation with your DJ.',
    action: { label: 'Plan an event', onPress: () => router.push('/events/new') },
  },
  provider: { message: 'Clients’ messages arrive here. To write first, open their booking.' },
};

export function ThreadsScreen(): ReactNode {
  const { role } = useAccount();
  const threads = usePaged(threadList, 'eventId');
  const unread = useResource(overview).data?.unreadMessages;
  const today = dayOf(useNow());
  return (
    <ListScreen
      title="Messages"
      subtitle={unread ? countOf(unread, 'unread message') : 'One conversation per event'}
      list={{
        data: threads.data,
        keyExtractor: ({ eventId }) => eventId,
        renderItem: ({ item }) => <ThreadRow thread={item} today={today} />,
        onEndReached: threads.loadMore,
        ListEmptyComponent: threads.data ? (
          <EmptyState icon="chatbubbles-outline" title="No messages yet" {...WHEN_EMPTY[role]} />
        ) : (
          <Unloaded {...threads} />
        ),
      }}
    />
  );
}
