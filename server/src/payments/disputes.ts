import { netCents } from '@dancecard/domain/ledger';
import { DISPUTE_STATES, type DisputeState } from '@dancecard/domain/payments';
import { describePayment } from '@dancecard/domain/paymentWords';
import { recordActivity } from '../bookings/activity';
import type { Work } from '../platform/services';
import type { DisputeReport } from './gateway';
import type { LockedPayment } from './paymentQueries';
import { addRefund, countRefunds } from './refunds';

const NEWS: Record<DisputeState, string> = {
  inquiry: 'questioned by the cardholder’s bank',
  dropped: 'is no longer questioned',
  open: 'disputed by the cardholder',
  won: 'stands after its dispute',
  lost: 'taken back by the bank after its dispute',
};

export async function applyDisputeReport(
  work: Work,
  { event, payment }: LockedPayment,
  report: DisputeReport,
): Promise<void> {
  const { state } = report;
  if (payment.dispute && DISPUTE_STATES.indexOf(state) <= DISPUTE_STATES.indexOf(payment.dispute)) return;
  await work.tx.run('update payments set dispute = $2 where id = $1', [payment.id, state]);
  const amountCents = Math.min(report.amountCents ?? payment.amountCents, netCents(payment));
  if (state === 'lost' && amountCents > 0) {
    const squareId = report.disputeId;
    await addRefund(work, { paymentId: payment.id, amountCents, state: 'completed', viaSquare: true, squareId });
    await countRefunds(work, event, payment.id);
  }
  await recordActivity(work, event, `${describePayment(payment)} ${NEWS[state]}`, { screen: 'payments' });
}
