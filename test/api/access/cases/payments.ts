import { balance, deposit } from '../../../support/money';
import { eventIn } from '../../../support/scenarios';

export default {
  'POST /payments': {
    allows: 'owner and providers',
    request: ({ event }) => ({ body: { ...deposit(event, 'zelle'), externalRef: 'JPM-1' } }),
  },
  'POST /payments/:id/state': {
    allows: 'owner and providers',
    async request({ dj, event }) {
      const { id } = await dj.ok.post('/payments', { ...deposit(event, 'zelle'), state: 'pending' });
      return { params: { id }, body: { state: 'rejected' } };
    },
  },
  'POST /payments/:id/refunds': {
    allows: 'providers',
    async request({ dj, event }) {
      const { id } = await dj.ok.post('/payments', deposit(event, 'cash'));
      return { params: { id }, body: { amountCents: 100, viaSquare: false } };
    },
  },
  'POST /events/:id/keep': {
    allows: 'providers',
    request: async ({ client, dj }) => ({ params: { id: (await eventIn('cancelled', { client, dj })).id } }),
  },
  'GET /payments.csv': { allows: 'providers' },
  'POST /payments/checkout': { allows: 'owner', request: ({ event }) => ({ body: deposit(event, 'card') }) },
  'DELETE /payments/checkout/:id': {
    allows: 'owner and providers',
    async request({ client, dj }) {
      const event = await eventIn('requested', { client, dj });
      const { id } = await client.ok.post('/payments/checkout', balance(event, 'card', 5000));
      return { params: { id } };
    },
  },
  'GET /payments/return': { allows: 'anyone' },
  'POST /webhooks/square': {
    allows: 'anyone',
    request({ server }) {
      const body = '{"type":"customer.created"}';
      return { body: Buffer.from(body), headers: { 'x-square-hmacsha256-signature': server.square.events.sign(body) } };
    },
  },
};
