import { formatDollars, formatMoney } from './money';
import { METHOD_LABELS, type Payment, type PaymentMethod } from './payments';

/** "by card", "by Zelle", "in cash" */
export function paidBy(method: PaymentMethod): string {
  if (method === 'cash') return 'in cash';
  return `by ${method === 'card' ? method : METHOD_LABELS[method]}`;
}

/** "Deposit of $300.00 by Zelle" */
export function describePayment({
  kind,
  amountCents,
  method,
}: Pick<Payment, 'kind' | 'amountCents' | 'method'>): string {
  return `${kind === 'deposit' ? 'Deposit' : 'Payment'} of ${formatMoney(amountCents)} ${paidBy(method)}`;
}

export function venmoLink(handle: string, amountCents: number, note: string): string {
  const user = encodeURIComponent(handle.replace(/^@/, ''));
  return `https://venmo.com/${user}?txn=pay&amount=${formatDollars(amountCents)}&note=${encodeURIComponent(note)}`;
}
