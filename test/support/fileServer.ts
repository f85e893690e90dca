import { afterAll, afterEach, beforeAll } from 'vitest';
import { startTestServer } from './testServer';

/** One test server for the file's tests, with a signed-in provider as `dj`. Its clock is reset after each test. */
export function fileServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    server.dj = await server.provider();
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop?.());
  return server;
}
