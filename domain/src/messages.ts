import { z } from 'zod';
import type { Role } from './accounts';
import { idField, requiredText } from './fields';
import { MAX_LENGTH } from './limits';
import type { Refusal } from './refusal';

export interface Message {
  id: string;
  eventId: string;
  senderId: string;
  senderRole: Role;
  /** The sending phone's own id for it. */
  clientId: string;
  /** 1, 2, 3… within its thread, without gaps. As a `cursor` it asks for the messages before it. */
  position: number;
  body: string;
  sentAt: string;
  readAt: string | null;
}

export interface Thread {
  eventId: string;
  eventName: string;
  eventDate: string;
  clientName: string;
  lastMessage: Message | null;
  unreadCount: number;
}

export const newMessageSchema = z.object({
  eventId: idField,
  body: requiredText('Message', MAX_LENGTH.message),
  clientId: requiredText('clientId', MAX_LENGTH.name),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

/** Marks the other side's messages read, up to a position or else all of them. */
export const readMarkSchema = z.object({ eventId: idField, position: z.int32().positive().optional() });
export type ReadMark = z.infer<typeof readMarkSchema>;

export interface ReadReceipt {
  eventId: string;
  readerRole: Role;
  position: number;
  readAt: string;
}

export interface EventsToServer {
  'message:send'(message: NewMessage, acknowledge: (reply: { message: Message } | { error: Refusal }) => void): void;
  'message:read'(mark: ReadMark, acknowledge: (reply: { error?: Refusal }) => void): void;
}

export interface EventsToApp {
  'message:new'(message: Message): void;
  'message:read'(receipt: ReadReceipt): void;
  'event:changed'(change: { eventId: string }): void;
  /** Packages, settings or blocked dates. */
  'business:changed'(): void;
}
