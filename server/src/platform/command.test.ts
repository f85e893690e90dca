import { afterEach, expect, test, vi } from 'vitest';
import { onShutdown } from './command';

afterEach(() => void vi.useRealTimers().restoreAllMocks());

test('a stop that hangs is begun once, and ends the process after 45 seconds', () => {
  vi.useFakeTimers();
  const on = vi.spyOn(process, 'on').mockReturnThis();
  const exit = vi.spyOn(process, 'exit').mockReturnThis();
  const stop = vi.fn(() => new Promise<void>(() => {}));
  onShutdown(stop);
  for (const [, onSignal] of on.mock.calls) onSignal();
  vi.advanceTimersByTime(44_999);
  expect(exit).not.toHaveBeenCalled();
  vi.advanceTimersByTime(1);
  expect([stop.mock.calls.length, exit.mock.calls]).toEqual([1, [[1]]]);
});
