import type { Payment, Refund } from '@dancecard/domain/payments';
import { lockEvent, type LockedEvent } from '../bookings/lockedEvent';
import type { Queries } from '../platform/database';
import { notFound } from '../platform/errors';
import type { Work } from '../platform/services';
import { jsonArray } from '../platform/sql';

/** Of `refunds r`. */
const REFUND_COLUMNS = `r.id, r.payment_id as "paymentId", r.amount_cents as "amountCents", r.state,
  r.via_square as "viaSquare", iso(r.created_at) as "createdAt"`;

/** Of `payments p`. */
export const PAYMENT_COLUMNS = `p.id, p.event_id as "eventId", p.method, p.amount_cents as "amountCents", p.kind, p.state,
  p.external_ref as "externalRef", p.checkout_id as "checkoutId", p.dispute, p.recorded_by as "recordedBy",
  iso(p.created_at) as "createdAt",
  ${jsonArray(`select ${REFUND_COLUMNS} from refunds r where r.payment_id = p.id order by r.created_at`)} as refunds`;

/** Of `checkouts c`. */
export const CHECKOUT_COLUMNS = `c.id, c.event_id as "eventId", c.method, c.kind, c.amount_cents as "amountCents", c.state, c.url,
  c.return_url as "returnUrl", iso(c.expires_at) as "expiresAt"`;

export function listPayments(db: Queries, eventId: string): Promise<Payment[]> {
  return db.rows(`select ${PAYMENT_COLUMNS} from payments p where p.event_id = $1 order by p.position`, [eventId]);
}

export function readPayment(db: Queries, id: string): Promise<Payment> {
  return db.one(`select ${PAYMENT_COLUMNS} from payments p where p.id = $1`, [id]);
}

export function readRefund(db: Queries, id: string): Promise<Refund> {
  return db.one(`select ${REFUND_COLUMNS} from refunds r where r.id = $1`, [id]);
}

export interface LockedPayment {
  event: LockedEvent;
  payment: Payment;
}

/** A payment is guarded by the lock on its event. */
export async function lockPayment(work: Work, id: string): Promise<LockedPayment> {
  const found = await work.tx.maybeOne<{ eventId: string }>(
    'select event_id as "eventId" from payments where id = $1',
    [id],
  );
  if (!found) throw notFound('Payment');
  const event = await lockEvent(work, found.eventId);
  return { event, payment: await readPayment(work.tx, id) };
}
