export const PAYMENT_METHODS = ['card', 'square', 'venmo', 'zelle', 'cash'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentKind = 'deposit' | 'balance';
export type PaymentState = 'pending' | 'confirmed' | 'rejected' | 'refunded';

export const METHOD_LABELS: Record<PaymentMethod, string> = {
  card: 'Card',
  square: 'Square',
  venmo: 'Venmo',
  zelle: 'Zelle',
  cash: 'Cash',
};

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
  recordedBy: string;
  createdAt: string;
  refunds: Refund[];
}

/** A hosted checkout that can still be paid. It is `closing` while Square hasn't confirmed a Cancel. */
export interface Checkout {
  id: string;
  eventId: string;
  method: 'card' | 'square';
  kind: PaymentKind;
  amountCents: number;
  state: 'open' | 'closing';
  url: string | null;
  expiresAt: string;
}
