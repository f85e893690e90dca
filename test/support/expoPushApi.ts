import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';

const refusal = (error, token) => ({ status: 'error', message: `${token} failed`, details: { error } });

/**
 * Expo's push API on loopback. Set `mode` to 'hang' or 'fail' for an outage. `ticketErrors` and `receiptErrors` map a
 * token to the error code that it gets; the receipt code 'pending' withholds the receipt.
 */
export async function startExpoPushApi() {
  const api = { mode: 'answer', requests: [], accepted: [], ticketErrors: new Map(), receiptErrors: new Map() };
  const tokensByTicket = new Map();

  function ticketFor(message) {
    if (api.ticketErrors.has(message.to)) return refusal(api.ticketErrors.get(message.to), message.to);
    const id = randomUUID();
    tokensByTicket.set(id, message.to);
    api.accepted.push(message);
    return { status: 'ok', id };
  }

  function receiptFor(token) {
    const error = api.receiptErrors.get(token);
    if (error === 'pending') return undefined;
    return error ? refusal(error, token) : { status: 'ok' };
  }

  const http = express()
    .use(express.json(), ({ path, headers, body }, response, next) => {
      api.requests.push({ path, headers, body });
      if (api.mode === 'answer') next();
      if (api.mode === 'fail') response.status(503).json({ errors: [{ code: 'UNAVAILABLE', message: 'Down' }] });
    })
    .post('/--/api/v2/push/send', ({ body }, response) => response.json({ data: body.map(ticketFor) }))
    .post('/--/api/v2/push/getReceipts', ({ body }, response) =>
      response.json({ data: Object.fromEntries(body.ids.map((id) => [id, receiptFor(tokensByTicket.get(id))])) }),
    )
    .listen(0, '127.0.0.1');
  await once(http, 'listening');

  return Object.assign(api, {
    url: `http://127.0.0.1:${http.address().port}`,
    stop: () => http.close().closeAllConnections(),
  });
}
