export default {
  'GET /threads': {
    allows: 'users',
    request: ({ event }) => ({ query: { limit: '20', cursor: `${Date.now()}_${event.id}` } }),
  },
  'GET /events/:id/messages': {
    allows: 'owner and providers',
    request: () => ({ query: { limit: '20', cursor: '40' } }),
  },
};
