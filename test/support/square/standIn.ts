import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { SquareSettings } from '@dancecard/server/payments/square/gateway';
import express from 'express';
import { ACCESS_TOKEN, squareApi, type Faults } from './api';
import { checkoutPages } from './checkoutPages';
import { createEvents, type Events } from './events';
import { LOCATION_ID, Seller } from './seller';

export interface SquareStandIn {
  /** What points the real adapter at it. */
  settings: SquareSettings;
  seller: Seller;
  events: Events;
  faults: Faults;
  /** Makes it behave well again. It forgets no links or money. */
  reset(): void;
  stop(): Promise<void>;
}

interface SquareOptions {
  host: string;
  /** Of the server that gets its events. */
  publicUrl: string;
  clock(): Date;
}

const WEBHOOK_KEY = 'stand-in-webhook-key';
// Long enough for the buyer to be back in the app first, as with Square.
const EVENT_DELAY_MS = 1200;

export async function startSquareStandIn({ host, publicUrl, clock }: SquareOptions): Promise<SquareStandIn> {
  const app = express();
  const http = app.listen(0, host);
  await once(http, 'listening');
  const apiUrl = `http://${host}:${(http.address() as AddressInfo).port}`;
  const webhookUrl = `${publicUrl}/webhooks/square`;
  const events = createEvents({ webhookUrl, webhookKey: WEBHOOK_KEY, delayMs: EVENT_DELAY_MS, clock });
  const seller = new Seller(apiUrl, events, clock);
  const faults: Faults = new Map();
  app.use('/v2', squareApi(seller, events, faults)).use('/checkout', checkoutPages(seller));

  return {
    settings: { apiUrl, accessToken: ACCESS_TOKEN, locationId: LOCATION_ID, webhookKey: WEBHOOK_KEY, webhookUrl },
    seller,
    events,
    faults,
    reset() {
      faults.clear();
      events.take();
      events.mode = 'send';
      events.copies = 1;
      seller.refundOutcome = 'COMPLETED';
    },
    async stop() {
      events.stop();
      const closed = new Promise((resolve) => http.close(resolve));
      http.closeAllConnections();
      await closed;
    },
  };
}
