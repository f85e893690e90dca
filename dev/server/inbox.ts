import type { Mailer } from '@dancecard/server/notifications/mailer';
import type { PushService } from '@dancecard/server/notifications/pushService';

export interface InboxItem {
  id: number;
  kind: 'mail' | 'push';
  /** An e-mail address, also for a push. */
  to: string;
  pushToken?: string;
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
  pushService(emailOf: (userId: string) => Promise<string>): PushService;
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
    pushService: (emailOf) => ({
      async send({ token, title, body, data }) {
        receive({ kind: 'push', to: await emailOf(data.userId), pushToken: token, title, text: body, data });
        return String(lastId);
      },
      checkReceipt: async () => {},
    }),
  };
}
