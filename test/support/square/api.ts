import express, { type RequestHandler, type Router } from 'express';
import type { Events } from './events';
import { eventsRequest, linkRequest, readRequest, refundRequest, SquareError } from './requests';
import type { Seller } from './seller';

export const ACCESS_TOKEN = 'stand-in-access-token';

export type Operation = 'createLink' | 'deleteLink' | 'refund' | 'enableEvents' | 'searchEvents';

/** With the first three nothing is done. A lost reply, or a function that is awaited, comes after the work. */
export type Fault = 'hang' | 'fail' | 'rate-limit' | 'lose-reply' | (() => Promise<unknown>);

/** A fault lasts until it is removed. A list is used up, one a request. */
export type Faults = Map<Operation, Fault | Fault[]>;

const CATEGORIES: Record<number, string> = { 401: 'AUTHENTICATION_ERROR', 429: 'RATE_LIMIT_ERROR', 500: 'API_ERROR' };

export function squareApi(seller: Seller, events: Events, faults: Faults): Router {
  const answers = new Map<string, { body: string; reply: object }>();

  function oncePerKey(request: { idempotency_key?: string }, work: () => object): object {
    if (!request.idempotency_key) return work();
    const body = JSON.stringify(request);
    const first = answers.get(request.idempotency_key) ?? { body, reply: work() };
    answers.set(request.idempotency_key, first);
    if (first.body !== body)
      throw new SquareError(400, 'IDEMPOTENCY_KEY_REUSED', 'The key was used with another body.');
    return first.reply;
  }

  function serve(operation: Operation, work: (request: express.Request) => object | void): RequestHandler {
    return async (request, response) => {
      const planned = faults.get(operation);
      const fault = Array.isArray(planned) ? planned.shift() : planned;
      if (fault === 'hang') return;
      try {
        if (fault === 'fail') throw new SquareError(500, 'INTERNAL_SERVER_ERROR', 'An internal error has occurred.');
        if (fault === 'rate-limit') throw new SquareError(429, 'RATE_LIMITED', 'Too many requests.');
        if (request.get('authorization') !== `Bearer ${ACCESS_TOKEN}`)
          throw new SquareError(401, 'UNAUTHORIZED', 'This request could not be authorized.');
        if (request.get('square-version') !== '2026-12-16')
          throw new SquareError(400, 'INVALID_SQUARE_VERSION_FORMAT', 'Unknown Square-Version.');
        const reply = work(request) ?? {};
        if (typeof fault === 'function') await fault();
        if (fault === 'lose-reply') response.destroy();
        else response.json(reply);
      } catch (error) {
        if (!(error instanceof SquareError)) throw error;
        const { status, code, message: detail, field } = error;
        const category = CATEGORIES[status] ?? 'INVALID_REQUEST_ERROR';
        response.status(status).json({ errors: [{ category, code, detail, field }] });
      }
    };
  }

  const createLink = serve('createLink', ({ body }) => {
    const request = readRequest(linkRequest, body);
    return oncePerKey(request, () => {
      const { id, url, orderId } = seller.createLink(request);
      return { payment_link: { id, version: 1, url, order_id: orderId } };
    });
  });
  const deleteLink = serve('deleteLink', ({ params }) => seller.deleteLink(String(params.id)));
  const refund = serve('refund', ({ body }) => {
    const request = readRequest(refundRequest, body);
    return oncePerKey(request, () => ({ refund: seller.refund(request.payment_id, request.amount_money.amount) }));
  });
  const searchEvents = serve('searchEvents', ({ body }) => events.search(readRequest(eventsRequest, body)));

  return express
    .Router()
    .use(express.json())
    .post('/online-checkout/payment-links', createLink)
    .delete('/online-checkout/payment-links/:id', deleteLink)
    .post('/refunds', refund)
    .put('/events/enable', serve('enableEvents', events.enableLog))
    .post('/events', searchEvents);
}
