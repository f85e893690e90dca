import type { DisputeState } from '@dancecard/domain/payments';
import { z } from 'zod';
import type { DisputeReport, PaymentReport, RefundReport, Report } from '../gateway';

export const EVENT_TYPES = [
  'payment.created',
  'payment.updated',
  'refund.created',
  'refund.updated',
  'dispute.created',
  'dispute.state.updated',
] as const;

/** With the checkout's id, the note on a payment, by which we know it even if its order was never stored. */
export const NOTE_PREFIX = 'Dancecard checkout ';

const REFUND_STATES = { PENDING: 'pending', COMPLETED: 'completed', REJECTED: 'failed', FAILED: 'failed' } as const;

const DISPUTE_STATES: Record<string, DisputeState> = {
  INQUIRY_EVIDENCE_REQUIRED: 'inquiry',
  INQUIRY_PROCESSING: 'inquiry',
  INQUIRY_CLOSED: 'dropped',
  WON: 'won',
  LOST: 'lost',
  ACCEPTED: 'lost',
};

const money = z.object({ amount: z.int().positive(), currency: z.literal('USD') }).transform(({ amount }) => amount);

const checkoutIdInNote = z
  .string()
  .startsWith(NOTE_PREFIX)
  .transform((note) => note.slice(NOTE_PREFIX.length))
  .pipe(z.guid());

const paymentSchema = z
  .object({
    id: z.string(),
    order_id: z.string(),
    status: z.literal('COMPLETED'),
    amount_money: money,
    note: checkoutIdInNote.nullable().catch(null),
    created_at: z.iso.datetime({ offset: true }).nullable().catch(null),
  })
  .transform((payment): PaymentReport => ({
    kind: 'payment',
    paymentId: payment.id,
    orderId: payment.order_id,
    checkoutId: payment.note,
    amountCents: payment.amount_money,
    takenAt: payment.created_at,
  }));

export const refundSchema = z
  .object({
    id: z.string(),
    payment_id: z.string(),
    status: z.enum(['PENDING', 'COMPLETED', 'REJECTED', 'FAILED']),
    amount_money: money,
  })
  .transform((refund): RefundReport => ({
    kind: 'refund',
    paymentId: refund.payment_id,
    refundId: refund.id,
    amountCents: refund.amount_money,
    state: REFUND_STATES[refund.status],
  }));

const disputeSchema = z
  .object({
    id: z.string(),
    state: z.string(),
    disputed_payment: z.object({ payment_id: z.string() }),
    amount_money: money.nullable().default(null),
  })
  .transform((dispute): DisputeReport => ({
    kind: 'dispute',
    paymentId: dispute.disputed_payment.payment_id,
    disputeId: dispute.id,
    amountCents: dispute.amount_money,
    state: DISPUTE_STATES[dispute.state] ?? 'open',
  }));

const SUBJECTS = { payment: paymentSchema, refund: refundSchema, dispute: disputeSchema };

const eventSchema = z.object({
  type: z.enum(EVENT_TYPES).transform((type) => type.split('.')[0] as keyof typeof SUBJECTS),
  data: z.object({ object: z.record(z.string(), z.looseObject({ location_id: z.string().optional() })) }),
});

export function readEvent(input: unknown, locationId: string): Report | null {
  const event = eventSchema.safeParse(input).data;
  const subject = event?.data.object[event.type];
  if (!event || (subject?.location_id ?? locationId) !== locationId) return null;
  return SUBJECTS[event.type].safeParse(subject).data ?? null;
}
