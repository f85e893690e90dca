import { businessLabel } from '@dancecard/domain/business';
import { formatDate } from '@dancecard/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text, Touchable } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { useResource } from '@/hooks/useResource';
import type { ThreadSubject } from '@/hooks/useThreadSubject';
import { settings } from '@/stores/resources';
import { eventHref } from '@/utils/eventHref';

/** Names the other side, and leads to the event. */
export function ThreadTitle({ subject }: { subject: ThreadSubject }): ReactNode {
  const { role } = useAccount();
  const business = useResource(settings).data;
  return (
    <Touchable
      role="link"
      accessibilityHint="Opens the event"
      onPress={() => router.navigate(eventHref(subject.eventId))}
      className="min-h-11 justify-center"
    >
      <Text role="heading" weight="medium" numberOfLines={1}>
        {role === 'client' ? businessLabel(business?.businessName) : subject.clientName}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1} ellipsizeMode="middle">
        {subject.eventName} · {formatDate(subject.eventDate, 'short')}
      </Text>
    </Touchable>
  );
}
