import { z } from 'zod';
import { MAX_CENTS } from './limits';

// Formatted here because Intl's output differs between phones.
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** $1,200.00 */
export function formatMoney(cents: number): string {
  const size = Math.abs(cents);
  return `${cents < 0 ? '-' : ''}$${formatCount(Math.floor(size / 100))}.${String(size % 100).padStart(2, '0')}`;
}

/** $1,200 or $19.99 */
export function formatPrice(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

/** 1200.00, for fields, links and spreadsheets. */
export function formatDollars(cents: number): string {
  return formatMoney(cents).replace(/[$,]/g, '');
}

const TYPED_AMOUNT = /^\$?\s*(\d+|[1-9]\d{0,2}(?:,\d{3})+)?(?:\.(\d{0,2}))?$/;

export function parseAmount(typed: string): { cents: number } | { error: string } {
  const [, dollars = '', fraction = ''] = TYPED_AMOUNT.exec(typed.trim()) ?? [];
  if (!dollars && !fraction) return { error: 'Enter an amount in dollars, like 300 or 1,200.50' };
  const cents = Number(dollars.replace(/,/g, '') + fraction.padEnd(2, '0'));
  if (cents === 0) return { error: 'Enter an amount above zero' };
  if (cents > MAX_CENTS) return { error: `Enter at most ${formatPrice(MAX_CENTS)}` };
  return { cents };
}

/** Reads typed dollars as cents. */
export const typedAmount = z.string().transform((typed, context) => {
  const amount = parseAmount(typed);
  if ('cents' in amount) return amount.cents;
  context.addIssue({ code: 'custom', message: amount.error });
  return z.NEVER;
});
