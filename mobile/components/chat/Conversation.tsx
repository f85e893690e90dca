import type { EventSummary } from '@dancecard/domain/events';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState, ScreenFrame } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useAccount } from '@/contexts/AppContext';
import { useThread } from '@/hooks/useThread';
import { Composer } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';
import { ThreadTitle } from './ThreadTitle';

const INVITATIONS = {
  client: 'Ask your DJ anything about this event.',
  provider: 'Say hello, or ask about the venue.',
};

export function Conversation({ event }: { event: EventSummary }): ReactNode {
  const { role } = useAccount();
  const thread = useThread(event.id);
  const list = useRef<MessageListHandle>(null);
  return (
    <ScreenFrame
      back
      barContent={<ThreadTitle event={event} />}
      footer={<Composer eventId={event.id} onSend={() => list.current?.showLatest()} />}
    >
      <View className="flex-1 bg-canvas">
        {thread.lines.length > 0 ? (
          <MessageList ref={list} eventId={event.id} thread={thread} />
        ) : (
          <ScrollView contentContainerClassName="grow px-6">
            {thread.isLoaded ? (
              <EmptyState icon="chatbubbles-outline" title="No messages yet" message={INVITATIONS[role]} />
            ) : (
              <Unloaded {...thread} />
            )}
          </ScrollView>
        )}
      </View>
    </ScreenFrame>
  );
}
