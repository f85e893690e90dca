import { formatDollars } from '@dancecard/domain/money';
import { METHOD_LABELS, type PaymentMethod } from '@dancecard/domain/payments';
import { CLIENT_NAME } from '../bookings/eventColumns';
import type { Content } from '../platform/route';
import type { Services } from '../platform/services';
import { spreadsheet } from '../platform/spreadsheet';

interface Entry {
  id: string;
  date: string;
  type: 'deposit' | 'balance' | 'refund';
  method: PaymentMethod;
  state: string;
  amountCents: number;
  reference: string | null;
  client: string;
  event: string;
  eventDate: string;
}

const amountIn =
  (...states: string[]) =>
  (entry: Entry): string | null =>
    states.includes(entry.state) ? formatDollars(entry.amountCents) : null;

// Received and Refunded hold only money that moved, so each can be summed as it stands.
const COLUMNS: Record<string, (entry: Entry) => string | null> = {
  Date: (entry) => entry.date,
  Client: (entry) => entry.client,
  Event: (entry) => entry.event,
  'Event date': (entry) => entry.eventDate,
  Type: (entry) => entry.type,
  Method: (entry) => METHOD_LABELS[entry.method],
  State: (entry) => entry.state,
  Amount: (entry) => formatDollars(entry.amountCents),
  Received: amountIn('confirmed', 'refunded'),
  Refunded: amountIn('completed'),
  Reference: (entry) => entry.reference,
  'Receipt number': (entry) => entry.id,
};

/** Every payment and refund, oldest first, dated in the business's zone. Money that was promised is dated when it came. */
export async function paymentsCsv({ db, today }: Services): Promise<Content> {
  const entries = await db.rows<Entry>(
    `select m.id, m.dated_at::date as date, m.type, m.method, m.state, m.amount_cents as "amountCents", m.reference,
       ${CLIENT_NAME} as client, e.name as event, e.date as "eventDate"
     from (select id, event_id, coalesce(received_at, created_at) as dated_at, kind as type, method, state, amount_cents,
         external_ref as reference from payments
       union all
       select r.id, p.event_id, r.created_at, 'refund', p.method, r.state, r.amount_cents, r.square_refund_id
       from refunds r join payments p on p.id = r.payment_id) m
     join events e on e.id = m.event_id join users u on u.id = e.client_id
     order by m.dated_at, m.id`,
    [],
  );
  const cells = Object.values(COLUMNS);
  const rows = entries.map((entry) => cells.map((cell) => cell(entry)));
  return spreadsheet(`payments-${today()}`, [Object.keys(COLUMNS), ...rows]);
}
