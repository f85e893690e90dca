import { once } from 'node:events';
import { createServer } from 'node:net';

/** From below the range that the system hands out, so nothing else takes it while its server restarts. */
export async function unusedPort() {
  const port = 20_000 + Math.floor(Math.random() * 10_000);
  const probe = createServer().listen(port, '127.0.0.1');
  try {
    await once(probe, 'listening');
  } catch {
    return unusedPort();
  }
  await once(probe.close(), 'close');
  return port;
}
