import { reconcileWorker } from '@dancecard/server/payments/reconcile';
import { beforeEach, expect } from 'vitest';
import { fileServer } from './fileServer';
import { goldenDraft } from './scenarios';

export const deposit = (event, method) => ({
  eventId: event.id,
  method,
  kind: 'deposit',
  amountCents: event.depositCents,
});

export const balance = (event, method, amountCents) => ({ eventId: event.id, method, kind: 'balance', amountCents });

/** "201", or "409 over_balance". */
export const outcome = ({ status, body }) => [status, body.error?.code].join(' ').trim();

/** The events that Square makes of an action, for the test to deliver as it likes. */
export function eventsOf({ events }, action) {
  const { mode } = events;
  events.take();
  events.mode = 'withhold';
  action();
  events.mode = mode;
  return events.take();
}

export async function deliverAll(square, events) {
  for (const event of events) expect(await square.events.deliver(event)).toBe(200);
}

/** Pays through checkout, delivers Square's events, and gives the Payment. */
export async function payByCard(square, client, request) {
  const checkout = await client.ok.post('/payments/checkout', request);
  await deliverAll(
    square,
    eventsOf(square, () => square.seller.pay(checkout.url)),
  );
  return (await client.ok.get(`/events/${request.eventId}`)).payments.at(-1);
}

/** A file's server whose Square withholds its events until a test delivers them. */
export function moneyServer(options) {
  const server = fileServer(options);
  beforeEach(() => {
    server.square.reset();
    server.square.events.mode = 'withhold';
  });

  async function waitingMails() {
    return server.services.db.run("select from pgboss.job where name = 'mail' and state < 'completed'");
  }

  return Object.assign(server, {
    /** A new client with a Golden draft. `read` gives the event as they see it now. */
    async draft(fields, person) {
      const client = await server.client(person);
      const event = await goldenDraft(client, fields);
      return { client, event, read: () => client.ok.get(`/events/${event.id}`) };
    },
    move: (event, status) => server.dj.ok.post(`/events/${event.id}/status`, { status, reason: 'Plans changed' }),
    deliverWithheld: () => deliverAll(server.square, server.square.events.take()),
    runScheduledJob: () => reconcileWorker.run(server.services),
    async isFree({ date }) {
      return (await server.dj.ok.get(`/availability?from=${date}&to=${date}`)).unavailable.length === 0;
    },
    /** The subjects of a client's receipts, once all mail has gone out. */
    async receiptsOf({ email }) {
      await expect.poll(waitingMails).toBe(0);
      return server
        .mailsTo(email)
        .flatMap(({ title }) => (title.startsWith('Receipt') ? title : []))
        .sort();
    },
  });
}

export function permutations(items) {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) => permutations(items.toSpliced(index, 1)).map((rest) => [item, ...rest]));
}
