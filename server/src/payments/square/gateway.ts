import { createHmac, timingSafeEqual } from 'node:crypto';
import { excerpt } from '@dancecard/domain/words';
import { z } from 'zod';
import { GatewayRefusal, type PaymentGateway } from '../gateway';
import { createSquareClient } from './client';
import { EVENT_TYPES, NOTE_PREFIX, readEvent, refundSchema } from './reports';

export interface SquareSettings {
  apiUrl: string;
  accessToken: string;
  locationId: string;
  webhookKey: string;
  /** As registered with Square, which signs it along with each event. */
  webhookUrl: string;
}

const LINKS = '/v2/online-checkout/payment-links';
// Within Square's 255 however it counts: a character is at most four bytes.
const TITLE_CHARACTERS = 63;

// Cards only: a bank transfer stays pending for days, and wallets don't work in a web view.
const CHECKOUT_OPTIONS = {
  allow_tipping: false,
  enable_coupon: false,
  enable_loyalty: false,
  phone_collection: 'OPTIONAL',
  accepted_payment_methods: {
    apple_pay: false,
    google_pay: false,
    cash_app_pay: false,
    afterpay_clearpay: false,
    bank_account: false,
  },
};

const linkReply = z.object({ payment_link: z.object({ id: z.string(), url: z.url(), order_id: z.string() }) });
const closeReply = z.object({ cancelled_order_id: z.string().nullish() });
const refundReply = z.object({ refund: refundSchema });
const eventsReply = z.object({ events: z.array(z.unknown()).default([]), cursor: z.string().nullish() });

const dollars = (amount: number): object => ({ amount, currency: 'USD' });

export function createSquareGateway(settings: SquareSettings): PaymentGateway {
  const { locationId, webhookKey, webhookUrl } = settings;
  const call = createSquareClient(settings);
  let isLogEnabled = false;

  return {
    async createLink({ id, title, amountCents, returnUrl }) {
      const reply = await call('POST', LINKS, {
        idempotency_key: id,
        quick_pay: {
          name: excerpt(title, TITLE_CHARACTERS),
          price_money: dollars(amountCents),
          location_id: locationId,
        },
        payment_note: NOTE_PREFIX + id,
        checkout_options: { ...CHECKOUT_OPTIONS, redirect_url: returnUrl },
      });
      const link = linkReply.parse(reply).payment_link;
      return { linkId: link.id, orderId: link.order_id, url: link.url };
    },

    async closeLink(linkId) {
      try {
        const reply = await call('DELETE', `${LINKS}/${encodeURIComponent(linkId)}`);
        return { confirmed: Boolean(closeReply.parse(reply).cancelled_order_id) };
      } catch (error) {
        if (error instanceof GatewayRefusal && error.cause === 'NOT_FOUND') return { confirmed: false };
        throw error;
      }
    },

    async refund({ id, paymentId, amountCents }) {
      const body = { idempotency_key: id, payment_id: paymentId, amount_money: dollars(amountCents) };
      return refundReply.parse(await call('POST', '/v2/refunds', body)).refund;
    },

    isSigned(body, signature) {
      const hash = createHmac('sha256', webhookKey).update(webhookUrl).update(body);
      const [expected, given] = [Buffer.from(hash.digest('base64')), Buffer.from(signature)];
      return given.length === expected.length && timingSafeEqual(given, expected);
    },

    readEvent: (event) => readEvent(event, locationId),

    async *reportsBetween(start, end) {
      // Square logs events only from the moment that it is asked to.
      if (!isLogEnabled) await call('PUT', '/v2/events/enable', {});
      isLogEnabled = true;
      const query = { filter: { event_types: EVENT_TYPES, created_at: { start_at: start, end_at: end } } };
      let cursor: string | null | undefined;
      do {
        const page = eventsReply.parse(await call('POST', '/v2/events', { query, cursor }));
        yield* page.events.flatMap((event) => readEvent(event, locationId) ?? []);
        cursor = page.cursor;
      } while (cursor);
    },
  };
}
