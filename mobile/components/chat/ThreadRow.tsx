import type { Thread } from '@dancecard/domain/messages';
import { formatDate } from '@dancecard/domain/time';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge, SongCover, Text, Touchable } from '@/components/ui';
import { useAccount } from '@/contexts/AppContext';
import { eventHref } from '@/utils/eventHref';
import { recencyLabel } from '@/utils/messageTimes';
import { ThreadPreview } from './ThreadPreview';

export const ThreadRow = memo(function ThreadRow({ thread, today }: { thread: Thread; today: string }): ReactNode {
  const { eventId, eventName, eventDate, clientName, lastMessage, unreadCount } = thread;
  // A client always writes to the same DJ, so their threads go by event.
  const [title, subtitle] =
    useAccount().role === 'client'
      ? [eventName, formatDate(eventDate, 'full')]
      : [clientName, `${eventName} · ${formatDate(eventDate, 'short')}`];
  return (
    <Touchable
      onPress={() => router.push(eventHref(eventId, 'chat'))}
      className="flex-row items-center gap-3 border-b border-hairline py-3.5"
    >
      <SongCover song={{ title: eventName }} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text weight={unreadCount > 0 ? 'semibold' : 'medium'} numberOfLines={1} className="flex-1">
            {title}
          </Text>
          {lastMessage && (
            <Text variant="caption" tone="muted">
              {recencyLabel(lastMessage.sentAt, today)}
            </Text>
          )}
        </View>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {subtitle}
        </Text>
        <View className="mt-0.5 flex-row items-center gap-2">
          <ThreadPreview thread={thread} />
          {unreadCount > 0 && (
            <View role="img" aria-label={`${unreadCount} unread`}>
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
});
