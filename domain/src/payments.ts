import { z } from 'zod';
import { cents, idField, optionalText } from './fields';
import { MAX_LENGTH } from './limits';
import { typedAmount } from './money';

const CHECKOUT_METHODS = ['card', 'square'] as const;
export const OFF_APP_METHODS = ['venmo', 'zelle', 'cash'] as const;
export const PAYMENT_METHODS = [...CHECKOUT_METHODS, ...OFF_APP_METHODS] as const;
export type CheckoutMethod = (typeof CHECKOUT_METHODS)[number];
export type OffAppMethod = (typeof OFF_APP_METHODS)[number];
export type PaymentMethod = CheckoutMethod | OffAppMethod;
export type PaymentKind = 'deposit' | 'balance';
const PAYMENT_STATES = ['pending', 'confirmed', 'rejected', 'refunded'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  square: 'Square',
  venmo: 'Venmo',
  zelle: 'Zelle',
  cash: 'Cash',
};

/** A cardholder's complaint to their bank. It only ever moves along this list. */
export const DISPUTE_STATES = ['inquiry', 'dropped', 'open', 'won', 'lost'] as const;
export type DisputeState = (typeof DISPUTE_STATES)[number];

export const CHECKOUT_MINUTES = 30;

export interface Refund {
  id: string;
  paymentId: string;
  amountCents: number;
  state: 'pending' | 'completed' | 'failed';
  viaSquare: boolean;
  createdAt: string;
}

export interface Payment {
  id: string;
  eventId: string;
  method: PaymentMethod;
  amountCents: number;
  kind: PaymentKind;
  state: PaymentState;
  externalRef: string | null;
  checkoutId: string | null;
  dispute: DisputeState | null;
  recordedBy: string;
  createdAt: string;
  refunds: Refund[];
}

/** An event shows its checkout while that is `open`, or `closing` because Square hasn't confirmed a Cancel. */
export interface Checkout {
  id: string;
  eventId: string;
  method: CheckoutMethod;
  kind: PaymentKind;
  amountCents: number;
  state: 'open' | 'closing' | 'closed' | 'paid';
  url: string | null;
  /** Where the hosted page goes after a payment. */
  returnUrl: string;
  expiresAt: string;
}

export function isCheckoutMethod(method: PaymentMethod): method is CheckoutMethod {
  return method === 'card' || method === 'square';
}

const amountDueSchema = z.object({
  id: idField.optional(),
  eventId: idField,
  kind: z.enum(['deposit', 'balance'], 'Kind must be deposit or balance'),
  amountCents: cents('Amount'),
});

export const newCheckoutSchema = amountDueSchema.extend({
  method: z.enum(CHECKOUT_METHODS, 'A checkout is paid by card or Square').default('card'),
});
export type NewCheckout = z.infer<typeof newCheckoutSchema>;

export const newPaymentSchema = amountDueSchema.extend({
  method: z.enum(OFF_APP_METHODS, 'Choose Venmo, Zelle or cash. Card and Square are paid through checkout'),
  externalRef: optionalText('Reference', MAX_LENGTH.name).nullish(),
  /** These two are read only from a provider. */
  state: z.enum(['pending', 'confirmed'], 'State must be pending or confirmed').optional(),
  overbook: z.boolean().optional(),
});
export type NewPayment = z.infer<typeof newPaymentSchema>;

export const paymentMoveSchema = z.object({
  state: z.enum(['confirmed', 'rejected'], 'State must be confirmed or rejected'),
  /** The state that the user was looking at, so that a stale screen can't undo someone else's decision. */
  from: z.enum(PAYMENT_STATES, `From must be one of ${PAYMENT_STATES.join(', ')}`).optional(),
  overbook: z.boolean().optional(),
});
export type PaymentMove = z.infer<typeof paymentMoveSchema>;

export const newRefundSchema = z.object({
  id: idField.optional(),
  amountCents: cents('Amount'),
  viaSquare: z.boolean().default(false),
});
export type NewRefund = z.infer<typeof newRefundSchema>;

// The forms, in which an amount is typed in dollars.
const typedPayment = newPaymentSchema.pick({ method: true, externalRef: true }).extend({ amount: typedAmount });
export const paymentFormSchema = typedPayment.extend({ method: z.enum(PAYMENT_METHODS) });
export const recordFormSchema = typedPayment.extend({ isPromised: z.boolean() });
export const refundFormSchema = newRefundSchema.pick({ viaSquare: true }).extend({ amount: typedAmount });
