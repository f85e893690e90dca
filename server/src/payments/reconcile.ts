import type { Job, Worker } from '../platform/jobs';
import type { Services } from '../platform/services';
import { abandonCheckout } from './checkoutLinks';
import { gatewayOf } from './gateway';
import { applyReport } from './reports';
import { sendRefund } from './sendRefund';
import { IS_UNANSWERED } from './squareRefunds';

// Square keeps its log for 28 days, and an event can take a while to appear in it.
const OLDEST_LOGGED = "$1::timestamptz - interval '27 days 22 hours'";
const OVERLAP = "interval '1 hour'";

async function expireCheckouts(services: Services): Promise<void> {
  const expired = await services.db.rows<{ id: string }>(
    "select id from checkouts where state in ('open', 'closing') and expires_at <= $1",
    [services.clock()],
  );
  for (const { id } of expired) await abandonCheckout(services, id);
}

async function resendRefunds(services: Services): Promise<void> {
  const unanswered = await services.db.rows<{ id: string }>(
    `select id from refunds r where ${IS_UNANSWERED} order by created_at`,
    [],
  );
  for (const { id } of unanswered) await sendRefund(services, id);
}

/** Reads on from the last run that applied everything, so an outage of ours or of Square's loses nothing. */
async function fetchMissedReports(services: Services): Promise<void> {
  const { db, log } = services;
  const now = services.clock();
  const { start } = await db.one<{ start: string }>(
    `select greatest(${OLDEST_LOGGED}, least(read_until, $1) - ${OVERLAP}) as start from square_log`,
    [now],
  );
  let isAllApplied = true;
  for await (const report of gatewayOf(services).reportsBetween(new Date(start), now)) {
    await applyReport(services, report).catch((error) => {
      isAllApplied = false;
      log.error({ err: error, report }, 'a report from Square could not be applied');
    });
  }
  if (!isAllApplied) return;
  await db.run('update square_log set read_until = $1', [now]);
  // What is this old and still matches no payment belongs to the business's other sales.
  await db.run(
    `delete from waiting_reports w where created_at < ${OLDEST_LOGGED}
       and not exists (select from payments where square_payment_id = w.square_payment_id)`,
    [now],
  );
}

const reconcileJob: Job<object> = { name: 'reconcile' };

export const reconcileWorker: Worker<Services, unknown> = {
  job: reconcileJob,
  cron: '* * * * *',
  async run(services) {
    if (!services.payments) return;
    await expireCheckouts(services);
    await resendRefunds(services);
    await fetchMissedReports(services);
  },
};

/** At start-up, to switch Square's log on and to catch up after downtime. */
export async function reconcileSoon({ db, jobs }: Services): Promise<void> {
  await db.transaction((tx) => jobs.enqueue(tx, reconcileJob, {}));
}
