import { expect, test } from 'vitest';
import { eventFormSchema, packageFormSchema } from './bookingForms';

function read(field, typed) {
  const { data, error } = field.safeParse(typed);
  return error?.issues[0].message ?? data;
}

const GUEST_RANGE = 'Guest count must be between 1 and 2,000';

test.each([
  [' 150 ', 150],
  ['1,200', 1200],
  ['1.5', 'Guest count must be a whole number'],
  ...['', '0', '2001', '-5', '1e3', '0x10', '1,20', '100-150'].map((typed) => [typed, GUEST_RANGE]),
])('a guest count typed as "%s"', (typed, result) => {
  expect(read(eventFormSchema.shape.guestCount, typed)).toBe(result);
});

test.each([
  ['hours', '4.5', 4.5],
  ['hours', '.5', 0.5],
  ['hours', '1,5', 'Hours must be between 0.5 and 24'],
  ['price', '$1,650.50', 165050],
  ['deposit', '0.99', 'Deposit must be at least $1'],
  ['deposit', '12,50', 'Enter an amount in dollars, like 300 or 1,200.50'],
])('a package with %s typed as "%s"', (name, typed, result) => {
  expect(read(packageFormSchema.shape[name], typed)).toBe(result);
});
