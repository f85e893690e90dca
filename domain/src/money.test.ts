import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_CENTS } from './limits';
import { formatDollars, formatMoney, formatPrice, parseAmount } from './money';

test.each([
  ['1,200.50', 120050],
  ['19.99', 1999],
  ['$300', 30000],
  [' $ 1200.5 ', 120050],
  ['.07', 7],
  ['12.', 1200],
  ['1,000,000', MAX_CENTS],
])('"%s" is %i cents', (typed, cents) => {
  expect(parseAmount(typed)).toEqual({ cents });
});

test.each([
  '12,50',
  '0,500',
  '1.200,50',
  '1,20.50',
  '1 200',
  '1e3',
  '0x10',
  '1.999',
  '0',
  '0.00',
  '-5',
  '',
  '.',
  '$',
  '1000000.01',
])('"%s" is refused with a message', (typed) => {
  expect(parseAmount(typed)).toEqual({ error: expect.stringMatching(/^Enter /) });
});

test('amounts are written in dollars', () => {
  expect([formatMoney(120000), formatMoney(5), formatPrice(150000), formatDollars(120050)]).toEqual([
    '$1,200.00',
    '$0.05',
    '$1,500',
    '1200.50',
  ]);
});

test('every amount that we write reads back as the same cents', () => {
  const formats = fc.constantFrom(formatMoney, formatPrice, formatDollars);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_CENTS }), formats, (cents, format) => {
      expect(parseAmount(format(cents))).toEqual({ cents });
    }),
    { seed: 1999, numRuns: 2000 },
  );
});
