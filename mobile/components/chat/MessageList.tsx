import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, FlatList, View, type ListRenderItemInfo } from 'react-native';
import { Badge, contentColumn, IconButton, LONG_LIST, stackedWhenLong, Text, TextLink } from '@/components/ui';
import { colors } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { useReadMark } from '@/hooks/useReadMark';
import type { OpenThread } from '@/hooks/useThread';
import type { ThreadLine } from '@/stores/threadLines';
import { dayLabel, dayOf } from '@/utils/messageTimes';
import { Bubble } from './Bubble';

const NEAR_END = 60;
// A new message scrolls into view only for a reader who is at the end already.
const holdPosition = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };

export interface MessageListHandle {
  showLatest(): void;
}

function EarlierMessages({ thread }: { thread: OpenThread }) {
  const isOnline = useOnline();
  if (thread.isLoaded && !thread.hasOlder) return null;
  return (
    <View className="min-h-11 items-center justify-center">
      {!isOnline ? (
        <Text variant="caption" tone="muted" className="text-center">
          Any earlier messages will load when you’re online.
        </Text>
      ) : thread.isLoadingOlder || !(thread.isLoaded || thread.error) ? (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.brand.DEFAULT} />
      ) : (
        <TextLink label="Load earlier messages" onPress={thread.hasOlder ? thread.loadOlder : thread.refresh} />
      )}
    </View>
  );
}

interface Props {
  eventId: string;
  thread: OpenThread;
  ref: Ref<MessageListHandle>;
}

export function MessageList({ eventId, thread, ref }: Props): ReactNode {
  const list = useRef<FlatList<ThreadLine>>(null);
  const [isAtEnd, setAtEnd] = useState(true);
  const today = dayOf(useNow());
  const showLatest = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ showLatest }));
  useReadMark(eventId, isAtEnd ? thread.readablePosition : undefined);

  function renderLine({ item: { key, ...line }, index }: ListRenderItemInfo<ThreadLine>) {
    const before = thread.lines[index + 1];
    const day = dayOf(line.at);
    const startsDay = !before || dayOf(before.at) !== day;
    return <Bubble {...line} divider={startsDay ? dayLabel(day, today, 'weekday') : undefined} />;
  }

  return (
    <View className="flex-1 bg-canvas">
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        role="region"
        aria-label="Conversation"
        data={thread.lines}
        renderItem={renderLine}
        // On Android, text in clipped rows can't be selected.
        removeClippedSubviews={false}
        {...LONG_LIST}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={holdPosition}
        contentContainerClassName={`grow justify-end px-6 py-3 ${contentColumn} ${stackedWhenLong(thread.lines.length)}`}
        onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y <= NEAR_END)}
        onEndReached={thread.error ? undefined : thread.loadOlder}
        onEndReachedThreshold={2}
        ListFooterComponent={<EarlierMessages thread={thread} />}
      />
      {!isAtEnd && (
        <View className="absolute bottom-3 self-center rounded-full border border-line bg-surface">
          <IconButton
            icon="chevron-down"
            label={thread.unreadCount > 0 ? `Latest messages, ${thread.unreadCount} new` : 'Latest messages'}
            onPress={showLatest}
          />
          <Badge count={thread.unreadCount} className="absolute -right-1 -top-1" />
        </View>
      )}
    </View>
  );
}
