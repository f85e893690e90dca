import { once } from 'node:events';
import { onShutdown, runCommand } from '@dancecard/server/platform/command';
import { createLog } from '@dancecard/server/platform/logging';
import { Router } from 'express';
import { freePort, localNetworkHost, untilAnswering } from './addresses';
import { TEST_LOGINS } from './demoSeason';
import { claimDevDatabase } from './devMarker';
import { spawnExpo } from './expoCommand';
import { createInbox, type InboxItem } from './inbox';
import { createDatabaseIfMissing, localDatabaseUrl } from './localDatabase';
import { seedIfEmpty } from './seed';
import { RAISED_LIMITS, startStandInServer } from './standInServer';

function printDelivery({ kind, to, title, text }: InboxItem): void {
  console.log(`[${kind} to ${to}] ${title}: ${text.split('\n')[0]}`);
}

await runCommand(async () => {
  const isForPhone = process.argv.includes('--phone');
  const host = isForPhone ? localNetworkHost() : '127.0.0.1';
  const port = await freePort('DEV_API_PORT', 4000, host);
  const appPort = await freePort('DEV_APP_PORT', 8081, host);
  const databaseUrl = localDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  const inbox = createInbox(printDelivery);
  const server = await startStandInServer({
    databaseUrl,
    tokenSecret: await claimDevDatabase(databaseUrl),
    host,
    port,
    inbox,
    clock: () => new Date(),
    log: createLog(process.env.LOG_LEVEL || 'warn'),
    timeZone: process.env.BUSINESS_TIME_ZONE || Intl.DateTimeFormat().resolvedOptions().timeZone,
    limits: RAISED_LIMITS,
    middleware: [
      Router().get('/dev/inbox', (_request, response) =>
        response.json({ logins: TEST_LOGINS, items: inbox.items.slice(0, 100) }),
      ),
    ],
  });
  await seedIfEmpty(server.services);

  const expo = isForPhone
    ? ({ entry: 'mobile', flags: ['--dev-client'], env: { REACT_NATIVE_PACKAGER_HOSTNAME: host } } as const)
    : // Headless skips the download of a debugger that only phones use.
      ({ entry: 'dev', flags: ['--web', '--localhost'], env: { EXPO_UNSTABLE_HEADLESS: '1' } } as const);
  const metro = spawnExpo(expo.entry, ['start', '--port', String(appPort), ...expo.flags], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...expo.env, EXPO_PUBLIC_API_URL: server.url },
  });
  const metroEnded = once(metro, 'exit');
  process.on('exit', () => metro.kill());
  void metroEnded.then(() => process.emit('SIGTERM'));
  onShutdown(async () => {
    metro.kill();
    await Promise.all([server.stop(), metroEnded]);
  });

  const appUrl = `http://${isForPhone ? host : 'localhost'}:${appPort}`;
  await untilAnswering(`${appUrl}/status`);
  const logins = TEST_LOGINS.map(({ email, name, role }) => `    ${email.padEnd(24)}${name} (${role})`).join('\n');
  console.log(
    `\nDancecard\n  App  ${appUrl}\n  API  ${server.url}\n  Test logins (codes are printed here):\n${logins}\n`,
  );
});
