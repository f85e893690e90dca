import type { PushTarget } from '@dancecard/domain/notifications';

export interface Push {
  token: string;
  title: string;
  body: string;
  data: PushTarget;
}

/** The push service looked at this push and turned it down. */
export class PushRefused extends Error {}

/** The app is no longer on that phone, so nothing more may be sent to its token. */
export class TokenDead extends PushRefused {}

export interface PushService {
  /** Resolves to a ticket, which only means that the push is queued. */
  send(push: Push): Promise<string>;
  /** Resolves if the ticket's push went out. Any rejection but a PushRefused means that this isn't known yet. */
  checkReceipt(ticket: string): Promise<void>;
}
