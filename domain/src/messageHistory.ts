import type { Message, ReadReceipt } from './messages';

/** The part of one thread that a phone holds, newest first. */
export type History = Message[];

/** Where both have a message, `preferred` has the copy that is kept. */
export function mergeHistories(preferred: History, other: History): History {
  const byPosition = new Map([...other, ...preferred].map((message) => [message.position, message]));
  return [...byPosition.values()].sort((a, b) => b.position - a.position);
}

export function hasGap(history: History): boolean {
  return history.length > 0 && history[0]!.position - history.at(-1)!.position >= history.length;
}

/** The oldest messages, as far as they are read and follow each other. These never need loading again. */
export function settledPart(history: History): History {
  let start = history.length;
  const isSettled = ({ readAt, position }: Message, before?: Message): boolean =>
    readAt !== null && (!before || before.position === position - 1);
  while (start > 0 && isSettled(history[start - 1]!, history[start])) start--;
  return history.slice(start);
}

export function withReceipt(history: History, { readerRole, position, readAt }: ReadReceipt): History {
  const isCovered = (message: Message): boolean =>
    message.readAt === null && message.senderRole !== readerRole && message.position <= position;
  return history.map((message) => (isCovered(message) ? { ...message, readAt } : message));
}
