import type { ReactNode } from 'react';
import { Conversation } from '@/components/chat/Conversation';
import { Screen } from '@/components/ui';
import { Unloaded } from '@/components/Unloaded';
import { useEvent } from '@/hooks/useEvent';

export default function ChatScreen(): ReactNode {
  const event = useEvent();
  if (event.data) return <Conversation key={event.id} event={event.data} />;
  return (
    <Screen back>
      <Unloaded {...event} />
    </Screen>
  );
}
