import type { Worker } from '../platform/jobs';
import type { Services } from '../platform/services';

export const sweepWorker: Worker<Services, unknown> = {
  job: { name: 'sweep' },
  cron: '17 * * * *',
  async run({ db, clock }) {
    const now = clock();
    await db.run('delete from sign_in_codes where expires_at <= $1', [now]);
    await db.run('delete from sessions where expires_at <= $1', [now]);
    await db.run('delete from rate_limits where expire <= $1', [Date.now()]);
    await db.run("delete from idempotency_keys where created_at < $1::timestamptz - interval '180 days'", [now]);
  },
};
