import { transact, type Services, type Work } from '../platform/services';
import { takeLock } from '../platform/sql';
import { applyDisputeReport } from './disputes';
import type { DisputeReport, RefundReport, Report } from './gateway';
import { lockPayment } from './paymentQueries';
import { recordSquarePayment } from './squarePayments';
import { applyRefundReport } from './squareRefunds';

async function applyWaitingReports(work: Work, paymentId: string, squareId: string): Promise<void> {
  const waiting = await work.tx.rows<{ id: number; report: RefundReport | DisputeReport }>(
    'select id, report from waiting_reports where square_payment_id = $1 order by id',
    [squareId],
  );
  for (const { id, report } of waiting) {
    const locked = await lockPayment(work, paymentId);
    if (report.kind === 'dispute') await applyDisputeReport(work, locked, report);
    else if (!(await applyRefundReport(work, locked, report))) continue;
    await work.tx.run('delete from waiting_reports where id = $1', [id]);
  }
}

function findPayment({ tx }: Work, squareId: string): Promise<{ id: string } | undefined> {
  return tx.maybeOne('select id from payments where square_payment_id = $1', [squareId]);
}

/** Makes one change at a time to what we know of a payment at Square, then applies the reports that waited for it. */
export function updateSquarePayment(
  services: Services,
  squareId: string,
  change: (work: Work) => Promise<void>,
): Promise<void> {
  return transact(services, null, async (work) => {
    await takeLock(work.tx, `square payment ${squareId}`);
    await change(work);
    const payment = await findPayment(work, squareId);
    if (payment) await applyWaitingReports(work, payment.id, squareId);
  });
}

/** Takes a report from the webhook or from Square's log, any number of times and in any order. */
export function applyReport(services: Services, report: Report): Promise<void> {
  return updateSquarePayment(services, report.paymentId, async (work) => {
    if (report.kind !== 'payment') {
      await work.tx.run(
        'insert into waiting_reports (square_payment_id, report, created_at) values ($1, $2, $3) on conflict do nothing',
        [report.paymentId, report, work.now],
      );
    } else if (!(await findPayment(work, report.paymentId))) await recordSquarePayment(work, report);
  });
}
