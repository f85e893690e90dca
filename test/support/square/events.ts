import { createHash, createHmac, randomUUID } from 'node:crypto';
import { SquareError, type EventsRequest } from './requests';

export interface SquareEvent {
  merchant_id: string;
  type: string;
  event_id: string;
  created_at: string;
  data: { type: string; id: string; object: Record<string, object> };
}

export interface Events {
  /** What becomes of new events: sent after the delay, only logged, or kept from both webhook and log for `take`. */
  mode: 'send' | 'lose' | 'withhold';
  /** How many times each is sent. */
  copies: number;
  emit(type: string, subject: { id: string }): void;
  /** Hands over the withheld events, oldest first. */
  take(): SquareEvent[];
  /** Posts an event to the webhook now, and gives the status of the answer. */
  deliver(event: unknown, signature?: string): Promise<number>;
  sign(body: string): string;
  enableLog(): void;
  search(request: EventsRequest): { events?: SquareEvent[]; cursor?: string };
  stop(): void;
}

export interface EventOptions {
  webhookUrl: string;
  webhookKey: string;
  delayMs: number;
  clock(): Date;
}

export function createEvents({ webhookUrl, webhookKey, delayMs, clock }: EventOptions): Events {
  const withheld: SquareEvent[] = [];
  const timers = new Set<ReturnType<typeof setTimeout>>();
  let log: SquareEvent[] | undefined;

  function sendLater(event: SquareEvent): void {
    const timer = setTimeout(() => {
      timers.delete(timer);
      // An event that finds the server down is left to the log.
      events.deliver(event).catch(() => {});
    }, delayMs);
    timers.add(timer);
  }

  const events: Events = {
    mode: 'send',
    copies: 1,
    emit(type, subject) {
      const kind = type.split('.')[0]!;
      const data = { type: kind, id: subject.id, object: { [kind]: structuredClone(subject) } };
      const event = { merchant_id: 'MERCHANT', type, event_id: randomUUID(), created_at: clock().toISOString(), data };
      (events.mode === 'withhold' ? withheld : log)?.push(event);
      if (events.mode === 'send') for (let copy = 0; copy < events.copies; copy++) sendLater(event);
    },
    take: () => withheld.splice(0),
    sign: (body) =>
      createHmac('sha256', webhookKey)
        .update(webhookUrl + body)
        .digest('base64'),
    async deliver(event, signature) {
      // Spaced, so that a signature checked over anything but the raw body fails.
      const body = JSON.stringify(event, null, 1);
      const headers = {
        'content-type': 'application/json',
        'x-square-hmacsha256-signature': signature ?? events.sign(body),
      };
      const response = await fetch(webhookUrl, { method: 'POST', headers, body });
      await response.text();
      return response.status;
    },
    enableLog: () => void (log ??= []),
    search({ query, cursor, limit }) {
      const queryHash = createHash('sha256').update(JSON.stringify(query)).digest('hex');
      const [cursorHash, offset] = cursor?.split(':') ?? [queryHash, '0'];
      if (cursorHash !== queryHash) throw new SquareError(400, 'INVALID_CURSOR', 'The cursor is for another query.');
      const { event_types: types, created_at: range } = query.filter;
      const isInRange = (at: number) => at >= Date.parse(range.start_at) && at <= Date.parse(range.end_at);
      const found = (log ?? []).filter(
        (event) => types.includes(event.type) && isInRange(Date.parse(event.created_at)),
      );
      const end = Number(offset) + limit;
      const page = found.reverse().slice(Number(offset), end);
      return {
        events: page.length > 0 ? page : undefined,
        cursor: end < found.length ? `${queryHash}:${end}` : undefined,
      };
    },
    stop: () => timers.forEach((timer) => clearTimeout(timer)),
  };
  return events;
}
