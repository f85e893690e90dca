import { routes } from '@dancecard/server/topics';
import { expect, test } from 'vitest';
import { apiClient } from '../../support/apiClient';
import { fileServer } from '../../support/fileServer';
import { prepareRequest, routeCases, sendRequest } from './routeCases';

const server = fileServer();

const signedOut = { nobody: 401, forger: 401 };
const OUTCOMES = {
  anyone: { nobody: 'ok', owner: 'ok' },
  users: { ...signedOut, stranger: 'ok', provider: 'ok', owner: 'ok' },
  clients: { ...signedOut, provider: 403, stranger: 'ok', owner: 'ok' },
  providers: { ...signedOut, stranger: 403, provider: 'ok', owner: 403 },
  owner: { ...signedOut, stranger: 404, provider: 403, owner: 'ok' },
  'owner and providers': { ...signedOut, stranger: 404, provider: 'ok', owner: 'ok' },
};

test('every route has a case, and every case a route', () => {
  expect(Object.keys(routeCases).sort()).toEqual(routes.map((route) => route.signature).sort());
});

test.each(Object.entries(routeCases))('%s', async (signature, { allows }) => {
  const [client, stranger, dj] = await Promise.all([server.client(), server.client(), server.provider()]);
  const forger = apiClient(server.url, dj.token.replace(/[^.]+$/, client.token.split('.')[2]));
  const callers = { nobody: server.anonymous, forger, stranger, provider: dj, owner: client };

  const outcomes = {};
  for (const who of Object.keys(OUTCOMES[allows])) {
    const caller = callers[who];
    const { status } = await sendRequest(
      caller,
      signature,
      await prepareRequest(signature, { server, client, dj, caller }),
    );
    outcomes[who] = status < 300 ? 'ok' : status;
  }
  expect(outcomes).toEqual(OUTCOMES[allows]);
});
