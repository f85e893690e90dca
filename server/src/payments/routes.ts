import { newCheckoutSchema, newPaymentSchema, newRefundSchema, paymentMoveSchema } from '@dancecard/domain/payments';
import { conflict } from '../platform/errors';
import { CREATED, route, type Route } from '../platform/route';
import { cancelCheckout, startCheckout } from './checkouts';
import { RETURN_PATH, WEBHOOK_PATH } from './gateway';
import { movePayment } from './movePayment';
import { readRefund } from './paymentQueries';
import { paymentsCsv } from './paymentsCsv';
import { recordPayment } from './recordPayment';
import { keepMoney, recordRefund } from './refunds';
import { returnPage } from './returnPage';
import { sendRefund } from './sendRefund';
import { receiveWebhook } from './webhook';

export const paymentRoutes: Route[] = [
  route(
    'POST /payments',
    'user',
    ({ write, body }) => write((work) => recordPayment(work, body(newPaymentSchema))),
    CREATED,
  ),
  route('POST /payments/:id/state', 'user', ({ write, id, body }) =>
    write((work) => movePayment(work, id(), body(paymentMoveSchema))),
  ),
  route(
    'POST /payments/:id/refunds',
    'provider',
    async ({ services, write, id, body }) => {
      const stored = await write((work) => recordRefund(work, id(), body(newRefundSchema)));
      const { refusal = 'see its dashboard for the reason' } = await sendRefund(services, stored.id);
      const refund = await readRefund(services.db, stored.id);
      if (refund.state === 'failed') throw conflict('refund_refused', `Square refused the refund: ${refusal}`);
      return refund;
    },
    CREATED,
  ),
  route('POST /events/:id/keep', 'provider', ({ write, id }) => write((work) => keepMoney(work, id()))),
  route('GET /payments.csv', 'provider', ({ services }) => paymentsCsv(services)),
  route('POST /payments/checkout', 'client', (call) => startCheckout(call, call.body(newCheckoutSchema)), CREATED),
  route('DELETE /payments/checkout/:id', 'user', ({ services, actor, id }) => cancelCheckout(services, actor, id())),
  route(`GET ${RETURN_PATH}`, 'public', () => returnPage),
  route(`POST ${WEBHOOK_PATH}`, 'public', ({ services, request }) => receiveWebhook(services, request), {
    body: 'bytes',
  }),
];
