import type { Payment } from '@dancecard/domain/payments';
import type { Queries } from '../platform/database';
import { jsonArray } from '../platform/sql';

/** Of `refunds r`. */
export const REFUND_COLUMNS = `r.id, r.payment_id as "paymentId", r.amount_cents as "amountCents", r.state,
  r.via_square as "viaSquare", iso(r.created_at) as "createdAt"`;

/** Of `payments p`. */
export const PAYMENT_COLUMNS = `p.id, p.event_id as "eventId", p.method, p.amount_cents as "amountCents", p.kind, p.state,
  p.external_ref as "externalRef", p.recorded_by as "recordedBy", iso(p.created_at) as "createdAt",
  ${jsonArray(`select ${REFUND_COLUMNS} from refunds r where r.payment_id = p.id order by r.created_at`)} as refunds`;

/** Of `checkouts c`. */
export const CHECKOUT_COLUMNS = `c.id, c.event_id as "eventId", c.method, c.kind, c.amount_cents as "amountCents", c.state, c.url,
  iso(c.expires_at) as "expiresAt"`;

export function listPayments(db: Queries, eventId: string): Promise<Payment[]> {
  return db.rows(`select ${PAYMENT_COLUMNS} from payments p where p.event_id = $1 order by p.position`, [eventId]);
}

export function readPayment(db: Queries, id: string): Promise<Payment> {
  return db.one(`select ${PAYMENT_COLUMNS} from payments p where p.id = $1`, [id]);
}
