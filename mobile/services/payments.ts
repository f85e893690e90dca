import type {
  Checkout,
  NewCheckout,
  NewPayment,
  NewRefund,
  Payment,
  PaymentMove,
  Refund,
} from '@dancecard/domain/payments';
import type { Api } from './api';

type Identified = { id: string };

/** Money never waits in the outbox. Each of these is safe to send again, a create under the same id. */
export interface Payments {
  record(payment: NewPayment & Identified): Promise<Payment>;
  move(paymentId: string, move: PaymentMove): Promise<Payment>;
  refund(paymentId: string, refund: NewRefund & Identified): Promise<Refund>;
  keep(eventId: string): Promise<unknown>;
  startCheckout(checkout: NewCheckout): Promise<Checkout>;
  cancelCheckout(checkoutId: string): Promise<Checkout>;
}

export function paymentsThrough(api: Api): Payments {
  return {
    record: (payment) => api.send('POST', '/payments', payment, { key: payment.id }),
    move: (paymentId, move) => api.send('POST', `/payments/${paymentId}/state`, move),
    refund: (paymentId, refund) => api.send('POST', `/payments/${paymentId}/refunds`, refund, { key: refund.id }),
    keep: (eventId) => api.send('POST', `/events/${eventId}/keep`),
    startCheckout: (checkout) => api.send('POST', '/payments/checkout', checkout),
    cancelCheckout: (checkoutId) => api.send('DELETE', `/payments/checkout/${checkoutId}`),
  };
}
