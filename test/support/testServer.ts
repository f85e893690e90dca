import { randomUUID } from 'node:crypto';
import { setRole } from '@dancecard/server/accounts/staff';
import { createLog } from '@dancecard/server/platform/logging';
import { createInbox } from '../../dev/server/inbox';
import { RAISED_LIMITS, startStandInServer } from '../../dev/server/standInServer';
import { apiClient, signInAt } from './apiClient';
import { createScratchDatabase } from './scratchDatabase';

export const newEmail = () => `${randomUUID().slice(0, 13)}@example.test`;

/** A running clock that tests can move. */
function movableClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant) => void (offset = Date.parse(instant) - Date.now()),
    advance: ({ minutes = 0, days = 0 }) => void (offset += (minutes + days * 1440) * 60_000),
    reset: () => void (offset = 0),
  };
}

/** The server with stand-ins, on a database of its own unless `databaseUrl` names one. Options go to `createServer`. */
export async function startTestServer(options = {}) {
  const database = options.databaseUrl ? null : await createScratchDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const databaseUrl = options.databaseUrl ?? database.url;
  const inbox = createInbox();
  const clock = movableClock();
  const logLines = [];
  function write(line) {
    logLines.push(line);
    if (line.startsWith('{"level":50') && !options.expectErrors) console.error(line);
  }
  const server = await startStandInServer({
    databaseUrl,
    inbox,
    clock: clock.now,
    log: createLog('info', { write }),
    timeZone: 'America/New_York',
    tokenSecret: 'a secret for tests, of 32 characters or more',
    limits: RAISED_LIMITS,
    ...options,
  }).catch(async (error) => {
    await database?.drop();
    throw error;
  });

  const mailsTo = (email) =>
    inbox.items.filter((item) => item.kind === 'mail' && item.to === email.trim().toLowerCase());
  const codeFor = (email) =>
    mailsTo(email)
      .find((mail) => mail.title.includes('sign-in code'))
      .text.match(/\d{6}/)[0];

  async function client({ email = newEmail(), name = 'Maya Ortiz' } = {}) {
    const user = await signInAt(server.url, email, options.codeFor ?? codeFor);
    if (name) await user.ok.patch('/me', { displayName: name });
    return user;
  }

  async function provider({ email = newEmail(), name = 'Dee Jay' } = {}) {
    await setRole(server.services, email, 'provider');
    return client({ email, name });
  }

  async function stop() {
    await server.stop().finally(() => database?.drop());
  }

  return {
    ...server,
    databaseUrl,
    inbox,
    clock,
    logLines,
    anonymous: apiClient(server.url),
    mailsTo,
    codeFor,
    client,
    provider,
    stop,
  };
}
