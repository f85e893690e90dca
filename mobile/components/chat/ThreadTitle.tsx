import { businessLabel } from '@dancecard/domain/business';
import type { EventSummary } from '@dancecard/domain/events';
import { formatDate } from '@dancecard/domain/time';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Text, Touchable } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useResource } from '@/hooks/useResource';
import { settings } from '@/stores/resources';

/** Names the other side, and leads to the event. */
export function ThreadTitle({ event }: { event: EventSummary }): ReactNode {
  const { role } = useAccount();
  const business = useResource(settings).data;
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the event"
      onPress={() => router.navigate(`/events/${event.id}` as Href)}
      className="min-h-11 justify-center"
    >
      <Text role="heading" weight="medium" numberOfLines={1}>
        {role === 'client' ? businessLabel(business?.businessName) : event.clientName}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
        {event.name} · {formatDate(event.date, 'short')}
      </Text>
    </Touchable>
  );
}
