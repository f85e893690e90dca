import { eventFields, eventIn } from '../../../support/scenarios';

export default {
  'GET /events': { allows: 'users', request: () => ({ query: { status: 'draft', q: 'maya', limit: '20' } }) },
  'GET /overview': { allows: 'users' },
  'POST /events': { allows: 'users', request: () => ({ body: eventFields({ clientEmail: 'caller@example.test' }) }) },
  'GET /events/:id': { allows: 'owner and providers' },
  'PATCH /events/:id': { allows: 'owner and providers', request: () => ({ body: eventFields() }) },
  'PUT /events/:id/package': {
    allows: 'owner and providers',
    request: ({ event }) => ({ body: { packageId: event.packageId } }),
  },
  'POST /events/:id/status': {
    allows: 'owner and providers',
    async request({ client, dj, caller }) {
      const { id } = await eventIn('requested', { client, dj });
      return { params: { id }, body: { status: caller === dj ? 'declined' : 'cancelled', reason: 'Plans changed' } };
    },
  },
  'POST /events/:id/seen': { allows: 'owner and providers', request: () => ({ body: { upTo: 1 } }) },
  'GET /availability': {
    allows: 'owner and providers',
    request: ({ event }) => ({ query: { from: event.date, to: event.date, eventId: event.id } }),
  },
  'GET /packages': { allows: 'users' },
  'PATCH /packages/:id': {
    allows: 'providers',
    request: ({ event }) => ({ params: { id: event.packageId }, body: { hours: 6 } }),
  },
  'GET /settings': { allows: 'users' },
  'PATCH /settings': { allows: 'providers', request: () => ({ body: { cashNote: 'On the day', eventsPerDay: 1 } }) },
  'GET /blocked-dates': { allows: 'providers' },
  'PUT /blocked-dates/:date': { allows: 'providers', request: ({ event }) => ({ params: { date: event.date } }) },
  'DELETE /blocked-dates/:date': { allows: 'providers', request: ({ event }) => ({ params: { date: event.date } }) },
};
