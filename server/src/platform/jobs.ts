import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { Database, Transaction } from './database';
import { startJobLoop, type JobLoop } from './jobLoop';
import { takeLock } from './sql';

export interface Job<Data> {
  name: string;
  /** Never set: it only carries the type of the job's data. */
  data?: Data;
}

/** A job runs at least once. One that throws is retried with backoff for over a day, unless it runs on a schedule. */
export interface Worker<Context, Data = never> {
  job: { name: string };
  cron?: string;
  run(context: Context, data: Data): Promise<void>;
}

export interface Jobs {
  /** The job exists only if the transaction commits. */
  enqueue<Data extends object>(
    tx: Transaction,
    job: Job<Data>,
    data: Data,
    options?: { afterSeconds: number },
  ): Promise<void>;
  work<Context>(context: Context, workers: Worker<Context>[]): Promise<void>;
  stop(): Promise<void>;
}

const RETRIES = { retryLimit: 16, retryDelay: 1, retryBackoff: true };

export function createJobs(databaseUrl: string, db: Database, log: Logger): Jobs {
  const boss = new PgBoss({
    connectionString: databaseUrl,
    max: 3,
    maintenanceIntervalSeconds: 30,
    // Finished jobs hold previews of messages, so they are not kept for long.
    archiveCompletedAfterSeconds: 3600,
    deleteAfterHours: 1,
  });
  boss.on('error', (error) => log.warn({ err: error }, 'job queue error'));
  const loops = new Map<string, JobLoop>();

  return {
    async enqueue(tx, { name }, data, options) {
      const executeSql = async (text: string, values: unknown[]): Promise<{ rows: unknown[] }> => ({
        rows: await tx.rows(text, values),
      });
      await boss.send(name, data, { db: { executeSql }, startAfter: options?.afterSeconds });
      if (!options) tx.afterCommit(() => loops.get(name)?.wake());
    },
    async work(context, workers) {
      // Creating a queue alters tables, which can deadlock with another server that is doing the same.
      await db.transaction(async (tx) => {
        await takeLock(tx, 'job queues');
        await boss.start();
        for (const { job, cron } of workers) {
          await boss.createQueue(job.name, {
            name: job.name,
            expireInSeconds: 120,
            ...(cron ? { retryLimit: 0 } : RETRIES),
          });
        }
      });
      for (const { job, cron, run } of workers) {
        loops.set(
          job.name,
          startJobLoop({ boss, log }, job.name, (data) => run(context, data)),
        );
        if (cron) await boss.schedule(job.name, cron);
      }
    },
    async stop() {
      await Promise.all([...loops.values()].map((loop) => loop.stop()));
      await boss.stop({ graceful: false });
    },
  };
}
