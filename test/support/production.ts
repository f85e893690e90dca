import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { apiClient, signInAt } from './apiClient';
import { startExpoPushApi } from './expoPushApi';
import { runNpmScript } from './npmProcess';
import { createScratchDatabase } from './scratchDatabase';
import { startSmtpServer } from './smtpServer';
import { startSquareStandIn } from './square/standIn';
import { newEmail } from './testServer';
import { unusedPort } from './unusedPort';

/**
 * The built server under `npm start`, on an empty database, with its real adapters pointed at loopback servers.
 * RELEASE_DIR names another checkout to run it from.
 */
export async function startProduction(settings) {
  const cwd = process.env.RELEASE_DIR;
  const port = await unusedPort();
  const url = `http://127.0.0.1:${port}`;
  const [database, smtp, push, square] = await Promise.all([
    createScratchDatabase(),
    startSmtpServer(),
    startExpoPushApi(),
    startSquareStandIn({ host: '127.0.0.1', publicUrl: url, clock: () => new Date() }),
  ]);
  const env = {
    NODE_ENV: 'production',
    DATABASE_URL: database.url,
    TOKEN_SECRET: 'a secret for tests, of 32 characters or more',
    PUBLIC_URL: url,
    HOST: '127.0.0.1',
    PORT: port,
    LOG_LEVEL: 'info',
    BUSINESS_TIME_ZONE: 'America/Chicago',
    SMTP_URL: smtp.url,
    MAIL_FROM: 'Night Owl DJs <hello@example.test>',
    SQUARE_API_URL: square.settings.apiUrl,
    SQUARE_ACCESS_TOKEN: square.settings.accessToken,
    SQUARE_LOCATION_ID: square.settings.locationId,
    SQUARE_WEBHOOK_KEY: square.settings.webhookKey,
    EXPO_BASE_URL: push.url,
    ...settings,
  };
  const processes = [];

  /** Starts a server process, and resolves to it once it listens. */
  async function launch(overrides) {
    const server = runNpmScript('start', { cwd, env: { ...env, ...overrides } });
    processes.push(server);
    await server.printed('"listening"');
    return server;
  }

  async function stop() {
    await Promise.all(processes.map((server) => server.signal('SIGKILL')));
    await Promise.all([database.drop(), smtp.stop(), push.stop(), square.stop()]);
  }

  const client = (email = newEmail()) => signInAt(url, email, smtp.codeFor);
  async function provider(email = newEmail()) {
    await promisify(execFile)('npm', ['run', 'staff', '--', 'add', email], { cwd, env: { ...process.env, ...env } });
    return client(email);
  }

  return {
    url,
    databaseUrl: database.url,
    anonymous: apiClient(url),
    smtp,
    push,
    square,
    launch,
    client,
    provider,
    stop,
  };
}
