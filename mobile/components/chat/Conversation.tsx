import { useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState, ScreenFrame } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useAccount } from '@/contexts/AppContext';
import { useThread } from '@/hooks/useThread';
import type { ThreadSubject } from '@/hooks/useThreadSubject';
import { Composer } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';
import { ThreadTitle } from './ThreadTitle';

const INVITATIONS = {
  client: 'Ask your DJ anything about this event.',
  provider: 'Say hello, or ask about the venue.',
};

export function Conversation({ subject }: { subject: ThreadSubject }): ReactNode {
  const { eventId } = subject;
  const { role } = useAccount();
  const thread = useThread(subject);
  const list = useRef<MessageListHandle>(null);
  return (
    <ScreenFrame
      back
      barContent={<ThreadTitle subject={subject} />}
      footer={<Composer eventId={eventId} onSend={() => list.current?.showLatest()} />}
    >
      {thread.lines.length > 0 ? (
        <MessageList ref={list} eventId={eventId} thread={thread} />
      ) : (
        <ScrollView contentContainerClassName="grow px-6">
          {thread.isLoaded ? (
            <EmptyState icon="chatbubbles-outline" title="No messages yet" message={INVITATIONS[role]} />
          ) : (
            <Unloaded {...thread} />
          )}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}
