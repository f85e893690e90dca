import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { OutboxRow } from '@/components/offline/OutboxRow';
import { EmptyState, ListScreen } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';

export default function OutboxScreen(): ReactNode {
  const entries = useStore(useAccount().outbox.store, (outbox) => outbox.entries);
  return (
    <ListScreen
      back
      title="Unsent changes"
      subtitle="Queued ones go out when you’re online"
      list={{
        data: entries,
        renderItem: ({ item }) => <OutboxRow entry={item} />,
        ListEmptyComponent: (
          <EmptyState icon="checkmark-done-outline" title="All caught up" message="Nothing is waiting to be sent." />
        ),
      }}
    />
  );
}
