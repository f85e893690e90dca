import { expect, test } from 'vitest';
import { createTurns } from './turns';

test('a full line refuses at once, holds up no other key, and takes tasks again when it has moved', async () => {
  const inTurn = createTurns();
  let fail = (_: Error) => {};
  const stuck = new Promise((_, reject) => (fail = reject));
  const ran: number[] = [];
  const line = [inTurn('a', () => stuck)];
  for (let task = 1; task < 250; task++) line.push(inTurn('a', async () => ran.push(task)));

  await expect(inTurn('a', async () => 'one too many')).rejects.toMatchObject({ status: 429 });
  expect(await inTurn('b', async () => 'free')).toBe('free');
  expect(ran).toEqual([]);

  fail(new Error('The first task fails'));
  await Promise.allSettled(line);
  expect(ran).toEqual(Array.from({ length: 249 }, (_, index) => index + 1));
  expect(await inTurn('a', async () => 'again')).toBe('again');
});
