import { expect, test } from 'vitest';
import { hasGap, mergeHistories, settledPart, withReceipt } from './messageHistory';
import type { Message } from './messages';

/** "3p 2c*" is an unread third message from a provider, after a read second one from the client. */
const history = (shorthand: string) =>
  [...shorthand.matchAll(/(\d+)([cp])(\*?)/g)].map(
    ([, position, side, read]) =>
      ({
        position: Number(position),
        senderRole: side === 'c' ? 'client' : 'provider',
        readAt: read ? 'noon' : null,
      }) as Message,
  );

test('merging orders by position and keeps the preferred copy', () => {
  expect(mergeHistories(history('10c* 8p'), history('11p 10c 9c'))).toEqual(history('11p 10c* 9c 8p'));
});

test.each([
  ['', false, ''],
  ['7c', false, ''],
  ['9c* 8p* 7c*', false, '9c* 8p* 7c*'],
  ['9c* 8p 7c*', false, '7c*'],
  ['10c* 8p* 7c*', true, '8p* 7c*'],
])('"%s" has a gap: %s, and "%s" is settled', (held, isGapped, settled) => {
  expect([hasGap(history(held)), settledPart(history(held))]).toEqual([isGapped, history(settled)]);
});

test("a receipt covers the other side's messages up to its position", () => {
  const receipt = { eventId: '', readerRole: 'provider', position: 3, readAt: 'noon' } as const;
  expect(withReceipt(history('4c 3c 2p 1c'), receipt)).toEqual(history('4c 3c* 2p 1c*'));
});
