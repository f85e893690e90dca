import { routes, socketRoutes } from '@dancecard/server/topics';
import { constantFrom, jsonValue, oneof, sample, string, uint8Array } from 'fast-check';
import { expect, test } from 'vitest';
import { prepareRequest, routeCases, sendRequest } from '../api/access/routeCases';
import { fileServer } from '../support/fileServer';
import { goldenDraft } from '../support/scenarios';

const server = fileServer();

const AWKWARD = [
  ...[undefined, null, true, [], {}, [[]], { toString: 1 }, 0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308],
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    '%',
    "'",
    '\\',
    '&:*|!(',
    '__proto__',
    '=1+1',
    '🎉'.repeat(200),
    'ﷺ'.repeat(200),
    'x'.repeat(6000),
  ],
  ...[
    '0000-01-01',
    '2099-02-29',
    '2099-12-31',
    '24:00',
    '99999999999999999999',
    '00000000-0000-0000-0000-000000000000',
  ],
];
const generated = (seed) =>
  sample(oneof(jsonValue({ maxDepth: 2 }), string({ unit: 'binary' }), constantFrom(...AWKWARD)), {
    seed,
    numRuns: 10,
  });
const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value)));
const COMMON_QUERY = { cursor: '', limit: '' };

/** Copies of a good request, each with one part replaced. */
function* spoiled(request, method, seed) {
  const { params, query, body } = request;
  for (const value of [...AWKWARD, ...generated(seed)]) {
    for (const name of Object.keys(params))
      yield { ...request, params: { ...params, [name]: `${encodeURIComponent(asText(value))}` || '%' } };
    if (method === 'GET') {
      for (const name of Object.keys({ ...COMMON_QUERY, ...query }))
        yield { ...request, query: { ...query, [name]: asText(value) } };
      continue;
    }
    yield { ...request, body: value };
    if (!(body instanceof Uint8Array))
      for (const name of Object.keys(body ?? {})) yield { ...request, body: { ...body, [name]: value } };
  }
  if (method !== 'GET')
    for (const bytes of sample(uint8Array({ size: 'medium' }), { seed, numRuns: 10 }))
      yield { ...request, body: bytes };
}

test.each(routes.map(({ signature }, seed) => [signature, seed]))(
  '%s answers bad input without a 5xx',
  async (signature, seed) => {
    const [client, dj] = [await server.client(), await server.provider()];
    const caller = routeCases[signature].allows === 'providers' ? dj : client;
    const good = await prepareRequest(signature, { server, client, dj, caller });
    const params = Object.fromEntries(Object.entries(good.params).filter(([name]) => signature.includes(`:${name}`)));
    const faults = [];
    for (const request of spoiled({ ...good, params }, signature.split(' ')[0], seed)) {
      const { status, body } = await sendRequest(caller, signature, request);
      if (status >= 500 || (status >= 400 && !body.error?.message)) faults.push({ request, status });
    }
    expect(faults).toEqual([]);
  },
);

test.each(socketRoutes.map(({ name }, seed) => [name, seed]))(
  '%s answers bad input without a fault',
  async (name, seed) => {
    const client = await server.client();
    const socket = await client.socket();
    const good = { eventId: (await goldenDraft(client)).id, body: 'Hello', position: 1 };
    const codes = new Set();
    for (const [index, value] of [...AWKWARD, Buffer.from('bytes'), ...generated(seed)].entries()) {
      for (const field of [null, 'clientId', ...Object.keys(good)]) {
        const payload = field ? { ...good, clientId: `${index} ${field}`, [field]: value } : value;
        codes.add((await socket.timeout(10_000).emitWithAck(name, payload)).error?.code ?? 'accepted');
      }
    }
    expect([...codes].sort()).toEqual(['accepted', 'invalid', 'not_found']);
  },
);
