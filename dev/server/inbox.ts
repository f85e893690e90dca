import type { Mailer } from '@dancecard/server/notifications/mailer';

export interface InboxItem {
  id: number;
  kind: 'mail' | 'push';
  to: string;
  title: string;
  text: string;
  data?: unknown;
  at: string;
}

/** Stands in for the mail server and the push service. */
export interface Inbox {
  /** Newest first. */
  items: InboxItem[];
  mailer: Mailer;
}

const KEPT_ITEMS = 2000;

export function createInbox(onItem?: (item: InboxItem) => void): Inbox {
  const items: InboxItem[] = [];
  let lastId = 0;

  function receive(delivery: Omit<InboxItem, 'id' | 'at'>): void {
    const item = { ...delivery, id: ++lastId, at: new Date().toISOString() };
    items.unshift(item);
    items.splice(KEPT_ITEMS);
    onItem?.(item);
  }

  return {
    items,
    mailer: { send: async ({ to, subject, text }) => receive({ kind: 'mail', to, title: subject, text }) },
  };
}
