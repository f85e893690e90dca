import { z } from 'zod';
import { MAX_CENTS, MAX_COUNT, MAX_LENGTH } from './limits';
import { formatCount, formatPrice } from './money';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const isStorable = (character: string): boolean =>
  character !== '\0' && (character.length === 2 || character < '\ud800' || character > '\udfff');

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function optionalText(label: string, max: number): z.ZodString {
  return z
    .string({ error: ({ input }) => (input == null ? `${label} is required` : `${label} must be text`) })
    .trim()
    .refine(
      (text) => text.length <= max || countCharacters(text) <= max,
      `${label} can be at most ${formatCount(max)} characters`,
    )
    .refine((text) => Array.from(text).every(isStorable), `${label} contains a character that can’t be saved`);
}

export function requiredText(label: string, max: number): z.ZodString {
  return optionalText(label, max).min(1, `${label} is required`);
}

export function wholeNumber(label: string, min: number, max: number): z.ZodInt {
  const range = `${label} must be between ${formatCount(min)} and ${formatCount(max)}`;
  const isFraction = (input: unknown): boolean => Number.isFinite(input) && !Number.isInteger(input);
  return z
    .int({ error: ({ input }) => (isFraction(input) ? `${label} must be a whole number` : range) })
    .min(min, range)
    .max(max, range);
}

export function cents(label: string, min = 1): z.ZodInt {
  return z
    .int(`${label} must be a whole number of cents`)
    .min(min, `${label} must be at least ${formatPrice(min)}`)
    .max(MAX_CENTS, `${label} can be at most ${formatPrice(MAX_CENTS)}`);
}

export const idField = z.guid('That is not a valid id').toLowerCase();

export const emailField = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(254, 'That e-mail address is too long')
  .pipe(z.email('Enter one e-mail address, like name@example.com'));

export const phoneField = optionalText('Phone', MAX_LENGTH.phone).refine(
  (phone) => phone === '' || phone.replace(/\D/g, '').length >= 7,
  'Enter a phone number, like (512) 555-0142',
);

export const dateField = z.iso
  .date({ error: ({ input }) => (input ? 'Enter a real date, as YYYY-MM-DD' : 'Choose a date'), abort: true })
  .refine((date) => date >= '2000' && date < '2100', 'Choose a date between 2000 and 2099');

export const timeField = z.iso.time({
  precision: -1,
  error: ({ input }) => (input ? 'Enter a time as HH:mm' : 'Choose a time'),
});

export interface Page<Item> {
  items: Item[];
  /** Pass it back as `cursor`; null on the last page. */
  next: string | null;
}

export const pageSizeField = z
  .string()
  .transform(Number)
  .pipe(wholeNumber('limit', 1, MAX_COUNT.pageSize))
  .default(50);
