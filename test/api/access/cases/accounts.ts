export default {
  'GET /health': { allows: 'anyone' },
  'POST /auth/code': { allows: 'anyone', request: () => ({ body: { email: 'someone@example.test' } }) },
  'POST /auth/signin': {
    allows: 'anyone',
    async request({ server }) {
      const email = 'someone@example.test';
      await server.anonymous.ok.post('/auth/code', { email });
      return { body: { email, code: server.codeFor(email) } };
    },
  },
  'POST /auth/refresh': { allows: 'users' },
  'POST /auth/signout': { allows: 'users' },
  'GET /me': { allows: 'users' },
  'PATCH /me': {
    allows: 'users',
    request: () => ({ body: { displayName: 'Sam', phone: '512 555 0142', pushToken: null } }),
  },
  'DELETE /me': { allows: 'clients' },
};
