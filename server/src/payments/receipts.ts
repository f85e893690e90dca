import { formatMoney } from '@dancecard/domain/money';
import type { Payment, Refund } from '@dancecard/domain/payments';
import { describePayment } from '@dancecard/domain/paymentWords';
import { formatDate } from '@dancecard/domain/time';
import type { LockedEvent } from '../bookings/lockedEvent';
import { mailClient } from '../notifications/mailJob';
import type { Work } from '../platform/services';

type Line = string | false | null;

function mailReceipt(work: Work, event: LockedEvent, title: string, lines: Line[]): Promise<void> {
  const totals = [
    `${event.name}, ${formatDate(event.date, 'long')}`,
    `${event.packageName}: ${formatMoney(event.priceCents)}`,
    `Paid: ${formatMoney(event.paidCents)}`,
    `Balance: ${formatMoney(event.balanceCents)}`,
    event.refundDueCents > 0 && `Refund pending: ${formatMoney(event.refundDueCents)}`,
  ];
  const dated = [...lines, `Date: ${formatDate(work.services.today(), 'long')}`];
  const text = [dated, totals].map((part) => part.filter(Boolean).join('\n')).join('\n\n');
  return mailClient(work, event, { subject: `${title} for ${event.name}`, text });
}

export function mailPaymentReceipt(work: Work, event: LockedEvent, payment: Payment): Promise<void> {
  return mailReceipt(work, event, `Receipt: ${formatMoney(payment.amountCents)} paid`, [
    `${describePayment(payment)} received. Thank you.`,
    payment.externalRef && `Reference: ${payment.externalRef}`,
    `Receipt number: ${payment.id}`,
  ]);
}

export function mailRefundReceipt(work: Work, event: LockedEvent, refund: Refund): Promise<void> {
  const amount = formatMoney(refund.amountCents);
  return mailReceipt(work, event, `Receipt: ${amount} refunded`, [
    `We have refunded ${amount}.`,
    refund.viaSquare && 'It goes back to the card that you paid with, which can take several business days.',
    `Receipt number: ${refund.id}`,
  ]);
}
