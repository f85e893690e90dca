import type { ReactNode } from 'react';
import { Conversation } from '@/components/chat/Conversation';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useThreadSubject } from '@/hooks/useThreadSubject';

export default function ChatScreen(): ReactNode {
  const subject = useThreadSubject();
  if (subject.data) return <Conversation key={subject.data.eventId} subject={subject.data} />;
  return (
    <Screen back>
      <Unloaded {...subject} />
    </Screen>
  );
}
