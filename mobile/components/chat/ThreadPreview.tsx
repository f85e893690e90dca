import type { Thread } from '@dancecard/domain/messages';
import { excerpt } from '@dancecard/domain/words';
import type { ReactNode } from 'react';
import { Text } from '@/components/ui';
import type { TextTone } from '@/constants/theme';
import { useAccount } from '@/contexts/AppContext';
import { useDraft } from '@/hooks/useDraft';
import { useUnsentMessages } from '@/hooks/useUnsentMessages';

interface Preview {
  text: string;
  lead?: string;
  leadTone?: TextTone;
}

/** A thread's last message, unless something of the user's own still waits in it. */
export function ThreadPreview({ thread: { eventId, lastMessage, unreadCount } }: { thread: Thread }): ReactNode {
  const { userId } = useAccount();
  const [draft] = useDraft(eventId);
  const unsent = useUnsentMessages(eventId);
  const isUnread = unreadCount > 0;

  function choose(): Preview {
    const failed = unsent.find(({ refusal }) => refusal);
    const queued = unsent.at(-1);
    if (failed) return { lead: 'Not sent', leadTone: 'danger', text: failed.command.body.text };
    if (queued) return { lead: 'Queued', leadTone: 'brand', text: queued.command.body.text };
    if (draft.trim() && !isUnread) return { lead: 'Draft', leadTone: 'brand', text: draft };
    if (!lastMessage) return { text: 'Start the conversation' };
    return { lead: lastMessage.senderId === userId ? 'You' : undefined, text: lastMessage.body };
  }

  const { text, lead, leadTone = 'muted' } = choose();
  return (
    <Text
      variant="detail"
      tone={isUnread ? 'ink' : 'muted'}
      weight={isUnread ? 'medium' : 'regular'}
      numberOfLines={1}
      className="flex-1"
    >
      {lead !== undefined && (
        <Text variant="detail" tone={leadTone} weight="medium">
          {`${lead}: `}
        </Text>
      )}
      {excerpt(text, 120)}
    </Text>
  );
}
