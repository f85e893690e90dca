import type { DisputeState, Refund } from '@dancecard/domain/payments';
import { conflict } from '../platform/errors';

export const WEBHOOK_PATH = '/webhooks/square';
export const RETURN_PATH = '/payments/return';

/** Money that was taken. In every report, ids are Square's own unless they say otherwise. */
export interface PaymentReport {
  kind: 'payment';
  paymentId: string;
  orderId: string;
  /** Ours, if the payment carries it. */
  checkoutId: string | null;
  amountCents: number;
  takenAt: string | null;
}

export interface RefundReport {
  kind: 'refund';
  paymentId: string;
  refundId: string;
  amountCents: number;
  state: Refund['state'];
}

export interface DisputeReport {
  kind: 'dispute';
  paymentId: string;
  disputeId: string;
  amountCents: number | null;
  state: DisputeState;
}

export type Report = PaymentReport | RefundReport | DisputeReport;

export interface LinkRequest {
  id: string;
  title: string;
  amountCents: number;
  returnUrl: string;
}

/** The request was refused, and so did nothing. After any other failure it may or may not have happened. */
export class GatewayRefusal extends Error {}

/** A call repeated with the same `id` happens once, and gives the first answer again. */
export interface PaymentGateway {
  createLink(request: LinkRequest): Promise<{ linkId: string; orderId: string; url: string }>;
  /** Unless it is confirmed, the link may have been paid, or may yet be. */
  closeLink(linkId: string): Promise<{ confirmed: boolean }>;
  refund(refund: { id: string; paymentId: string; amountCents: number }): Promise<RefundReport>;
  isSigned(body: Buffer, signature: string): boolean;
  /** Null for an event that is of no concern to us. */
  readEvent(event: unknown): Report | null;
  reportsBetween(start: Date, end: Date): AsyncIterable<Report>;
}

export function gatewayOf({ payments }: { payments?: PaymentGateway }): PaymentGateway {
  if (!payments) throw conflict('square_off', 'Square is not set up for this business');
  return payments;
}
