import type { Role } from '@dancecard/domain/accounts';
import type { History } from '@dancecard/domain/messageHistory';
import type { MessageCommand } from './commands';
import type { OutboxEntry } from './outboxShelf';

export type UnsentMessage = OutboxEntry & { command: MessageCommand };

/** A message as its thread shows it, whether or not the server has it yet. */
export interface ThreadLine {
  /** The same before and after the server takes it. */
  key: string;
  clientId: string;
  body: string;
  at: string;
  status: 'received' | 'queued' | 'sending' | 'failed' | 'sent' | 'read';
  failure?: string;
}

interface Viewer {
  userId: string;
  role: Role;
  isHeldUp: boolean;
}

export function isUnsentIn(eventId: string, entry: OutboxEntry): entry is UnsentMessage {
  return entry.command.type === 'message.send' && entry.command.eventId === eventId;
}

/** True when the server has it although its acknowledgement hasn't come. */
export function hasArrived({ id }: UnsentMessage, history: History): boolean {
  return history.some(({ clientId }) => clientId === id);
}

/** Newest first, so unsent messages lead. */
export function threadLines(history: History, unsent: UnsentMessage[], viewer: Viewer): ThreadLine[] {
  const waiting = unsent
    .filter((entry) => !hasArrived(entry, history))
    .map(({ id, command, queuedAt, refusal }): ThreadLine => ({
      key: `${viewer.userId}/${id}`,
      clientId: id,
      body: command.body.text,
      at: queuedAt,
      status: refusal ? 'failed' : viewer.isHeldUp ? 'queued' : 'sending',
      failure: refusal?.message,
    }));
  const delivered = history.map(({ senderId, senderRole, clientId, body, sentAt, readAt }): ThreadLine => ({
    key: `${senderId}/${clientId}`,
    clientId,
    body,
    at: sentAt,
    status: senderRole !== viewer.role ? 'received' : readAt ? 'read' : 'sent',
  }));
  return waiting.reverse().concat(delivered);
}
