import type { Services } from '../platform/services';
import { gatewayOf, GatewayRefusal } from './gateway';
import { lockPayment } from './paymentQueries';
import { updateSquarePayment } from './reports';
import { endRefund, IS_UNANSWERED, linkRefund } from './squareRefunds';

/**
 * Asks Square for a stored refund, and gives Square's reason if it refuses. Without an answer the refund stays in
 * progress, and is asked for again under the same key.
 */
export async function sendRefund(services: Services, id: string): Promise<{ refusal?: string }> {
  const refund = await services.db.maybeOne<{ paymentId: string; squareId: string; amountCents: number }>(
    `select p.id as "paymentId", p.square_payment_id as "squareId", r.amount_cents as "amountCents"
     from refunds r join payments p on p.id = r.payment_id where r.id = $1 and ${IS_UNANSWERED}`,
    [id],
  );
  if (!refund) return {};
  const answer = await gatewayOf(services)
    .refund({ id, paymentId: refund.squareId, amountCents: refund.amountCents })
    .catch((error) => {
      services.log.warn({ err: error, refundId: id }, 'Square did not take a refund');
      return error instanceof GatewayRefusal ? error : null;
    });
  if (!answer) return {};

  const isRefused = answer instanceof GatewayRefusal;
  await updateSquarePayment(services, refund.squareId, async (work) => {
    const { event } = await lockPayment(work, refund.paymentId);
    if (!isRefused) await linkRefund(work, id, answer.refundId);
    await endRefund(work, event, id, isRefused ? 'failed' : answer.state);
  });
  return isRefused ? { refusal: answer.message } : {};
}
