import { accountRoutes } from './accounts/routes';
import { sweepWorker } from './accounts/sweep';
import { bookingRoutes } from './bookings/routes';
import { businessRoutes } from './business/routes';
import { catalogueRoutes } from './catalogue/routes';
import { musicRoutes } from './music/routes';
import { chatRoutes, chatSocketRoutes } from './chat/routes';
import { libraryRoutes } from './library/routes';
import { mailWorker } from './notifications/mailJob';
import { pushWorker, receiptWorker } from './notifications/pushWorkers';
import { closeLinkWorker } from './payments/checkoutLinks';
import { reconcileWorker } from './payments/reconcile';
import { paymentRoutes } from './payments/routes';
import type { Worker } from './platform/jobs';
import { route, type Route } from './platform/route';
import type { Services } from './platform/services';
import type { SocketRoute } from './platform/socketRoute';
import { runSheetRoutes } from './runsheet/routes';
import { timelineRoutes } from './timeline/routes';

const healthRoute = route('GET /health', 'public', ({ services }) => services.db.one('select true as ok', []));

export const routes: Route[] = [
  healthRoute,
  ...bookingRoutes,
  ...musicRoutes,
  ...timelineRoutes,
  ...chatRoutes,
  ...accountRoutes,
  ...businessRoutes,
  ...runSheetRoutes,
  ...catalogueRoutes,
  ...libraryRoutes,
  ...paymentRoutes,
];

export const workers: Worker<Services>[] = [
  mailWorker,
  closeLinkWorker,
  reconcileWorker,
  pushWorker,
  receiptWorker,
  sweepWorker,
];

export const socketRoutes: SocketRoute[] = chatSocketRoutes;
