import { setTimeout as pause } from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';

export interface JobLoop {
  /** Looks for jobs now instead of at the next poll. */
  wake(): void;
  stop(): Promise<void>;
}

const MAX_RUNNING = 25;
const POLL_MS = 1000;

/** Runs one queue's jobs. pg-boss's own workers take a batch a poll, and forget a finished job if the database is away. */
export function startJobLoop(
  { boss, log }: { boss: PgBoss; log: Logger },
  name: string,
  run: (data: never) => Promise<void>,
): JobLoop {
  const running = new Set<Promise<void>>();
  let isStopping = false;
  let wake = (): void => {};

  async function record(outcome: () => Promise<unknown>): Promise<void> {
    try {
      await outcome();
    } catch {
      // Left unrecorded, the job would expire and run a second time.
      if (!isStopping) await pause(POLL_MS).then(() => record(outcome));
    }
  }

  async function runJob({ id, data }: PgBoss.Job<never>): Promise<void> {
    try {
      await run(data);
      await record(() => boss.complete(name, id));
    } catch (error) {
      log.warn({ err: error, job: name }, 'job failed');
      await record(() => boss.fail(name, id));
    }
  }

  async function loop(): Promise<void> {
    while (!isStopping) {
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const poll = setTimeout(wake, POLL_MS);
      const batchSize = MAX_RUNNING - running.size;
      const jobs = await boss.fetch<never>(name, { batchSize }).catch(() => []);
      for (const job of jobs) {
        const finished: Promise<void> = runJob(job).finally(() => running.delete(finished));
        running.add(finished);
      }
      await (jobs.length === batchSize ? Promise.race(running) : woken);
      clearTimeout(poll);
    }
    await Promise.all(running);
  }

  const ended = loop();
  return {
    wake: () => wake(),
    stop() {
      isStopping = true;
      wake();
      return ended;
    },
  };
}
