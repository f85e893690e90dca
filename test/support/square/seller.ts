import { randomBytes } from 'node:crypto';
import type { Events } from './events';
import { SquareError, type LinkRequest } from './requests';

export const LOCATION_ID = 'LOCATION';
const MAX_REFUNDS = 20;

export interface Link {
  id: string;
  url: string;
  orderId: string;
  request: LinkRequest;
  state: 'open' | 'paid' | 'cancelled';
  deleted: boolean;
  declined: boolean;
}

interface Transfer {
  id: string;
  order_id: string;
  location_id: string;
  status: string;
  amount_money: { amount: number; currency: string };
  created_at: string;
}

type Refund = Transfer & { payment_id: string };

const newId = (): string => randomBytes(8).toString('hex').toUpperCase();

/** One seller's account: what Square knows, and what buyers, banks and the seller's dashboard can do to it. */
export class Seller {
  readonly links: Link[] = [];
  readonly payments: Transfer[] = [];
  readonly refunds: Refund[] = [];
  /** How new refunds end. */
  refundOutcome: 'COMPLETED' | 'FAILED' | 'REJECTED' = 'COMPLETED';
  private readonly disputed = new Set<string>();

  constructor(
    private readonly url: string,
    private readonly events: Events,
    private readonly clock: () => Date,
  ) {}

  createLink(request: LinkRequest): Link {
    if (request.quick_pay.location_id !== LOCATION_ID)
      throw new SquareError(400, 'INVALID_VALUE', 'Invalid location id.', 'quick_pay.location_id');
    const id = newId();
    const link: Link = {
      id,
      url: `${this.url}/checkout/${id}`,
      orderId: newId(),
      request,
      state: 'open',
      deleted: false,
      declined: false,
    };
    this.links.push(link);
    return link;
  }

  /** By its id or its address. */
  link(name: string): Link | undefined {
    return this.links.find(({ id, url }) => name === id || name === url);
  }

  deleteLink(id: string): { id: string; cancelled_order_id?: string } {
    const link = this.link(id);
    if (!link || link.deleted) throw new SquareError(404, 'NOT_FOUND', 'Payment link not found.');
    link.deleted = true;
    // As reported of Square: after a declined card the order is not cancelled, and can still be paid.
    if (link.state === 'paid' || link.declined) return { id };
    link.state = 'cancelled';
    return { id, cancelled_order_id: link.orderId };
  }

  pay(name: string): Transfer {
    const link = this.payableLink(name);
    link.state = 'paid';
    const payment = this.sell(link.request.quick_pay.price_money.amount, {
      order_id: link.orderId,
      note: link.request.payment_note,
    });
    this.payments.push(payment);
    return payment;
  }

  declineCard(name: string): void {
    const link = this.payableLink(name);
    link.declined = true;
    const payment = { ...this.transfer(link.request.quick_pay.price_money.amount, 'FAILED'), order_id: link.orderId };
    this.events.emit('payment.updated', payment);
  }

  /** Without `fields`, a sale that has nothing to do with our server. */
  sell(amount: number, fields?: object): Transfer {
    const approved = { ...this.transfer(amount, 'APPROVED'), ...fields };
    const completed = { ...approved, status: 'COMPLETED' };
    this.events.emit('payment.created', approved);
    this.events.emit('payment.updated', completed);
    return completed;
  }

  refund(paymentId: string, amount: number): Refund {
    const earlier = this.refunds.filter((refund) => refund.payment_id === paymentId && refund.status === 'COMPLETED');
    const left = earlier.reduce((rest, refund) => rest - refund.amount_money.amount, this.amountOf(paymentId));
    if (this.disputed.has(paymentId) || earlier.length >= MAX_REFUNDS)
      throw new SquareError(400, 'PAYMENT_NOT_REFUNDABLE', 'The payment is not refundable.');
    if (amount > left)
      throw new SquareError(400, 'REFUND_AMOUNT_INVALID', 'The requested refund amount exceeds the amount available.');
    const pending = { ...this.transfer(amount, 'PENDING'), payment_id: paymentId };
    const ended = { ...pending, status: this.refundOutcome };
    this.refunds.push(ended);
    this.events.emit('refund.created', pending);
    this.events.emit('refund.updated', ended);
    return pending;
  }

  dispute(paymentId: string, state: string): void {
    const dispute = {
      id: `D${paymentId}`,
      state,
      location_id: LOCATION_ID,
      amount_money: { amount: this.amountOf(paymentId), currency: 'USD' },
      disputed_payment: { payment_id: paymentId },
    };
    this.events.emit(this.disputed.has(paymentId) ? 'dispute.state.updated' : 'dispute.created', dispute);
    if (state === 'WON') this.disputed.delete(paymentId);
    else this.disputed.add(paymentId);
  }

  private payableLink(name: string): Link {
    const link = this.link(name);
    if (link?.state !== 'open') throw new SquareError(404, 'NOT_FOUND', 'This link can no longer be paid.');
    return link;
  }

  // An id ends in its amount, so that a payment can still be refunded after the stand-in has been restarted.
  private transfer(amount: number, status: string): Transfer {
    const ids = { id: `${newId()}X${amount}`, order_id: newId(), location_id: LOCATION_ID };
    return { ...ids, status, amount_money: { amount, currency: 'USD' }, created_at: this.clock().toISOString() };
  }

  private amountOf(paymentId: string): number {
    const amount = Number(paymentId.split('X')[1]);
    if (!amount) throw new SquareError(404, 'NOT_FOUND', 'Payment not found.');
    return amount;
  }
}
