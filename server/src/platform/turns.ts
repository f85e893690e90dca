import { HttpError } from './errors';

const MAX_WAITING = 250;

type InTurn = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Tasks with the same key run one after another. Once too many wait, further ones are refused at once. */
export function createTurns(tasks = 'messages'): InTurn {
  const lines = new Map<string, { last: Promise<unknown>; waiting: number }>();

  return async (key, task) => {
    const line = lines.get(key) ?? { last: Promise.resolve(), waiting: 0 };
    if (line.waiting >= MAX_WAITING)
      throw new HttpError(429, { code: 'rate_limited', message: `Too many ${tasks} at once. Try again in a moment` });
    const turn = line.last.then(task, task);
    line.last = turn;
    line.waiting++;
    lines.set(key, line);
    return turn.finally(() => --line.waiting === 0 && lines.delete(key));
  };
}
