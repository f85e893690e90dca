import { newPaymentSchema } from '@dancecard/domain/payments';
import { CREATED, route, type Route } from '../platform/route';
import { recordPayment } from './recordPayment';

export const paymentRoutes: Route[] = [
  route(
    'POST /payments',
    'user',
    ({ write, body }) => write((work) => recordPayment(work, body(newPaymentSchema))),
    CREATED,
  ),
];
