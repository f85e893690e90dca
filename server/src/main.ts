import { createServer } from './createServer';
import { createExpoPush } from './notifications/expoPush';
import { createSmtpMailer } from './notifications/mailer';
import { WEBHOOK_PATH } from './payments/gateway';
import { createSquareGateway } from './payments/square/gateway';
import { onShutdown, runCommand } from './platform/command';
import { createLog } from './platform/logging';
import { readSettings, serverSettings } from './platform/settings';

await runCommand(async () => {
  const settings = readSettings(serverSettings);
  const log = createLog(settings.LOG_LEVEL);
  // pg-boss's scheduler leaves a query unawaited, which would end the process when the database drops at that moment.
  process.on('unhandledRejection', (error) => log.error({ err: error }, 'unhandled rejection'));
  const server = await createServer({
    databaseUrl: settings.DATABASE_URL,
    tokenSecret: settings.TOKEN_SECRET,
    publicUrl: settings.PUBLIC_URL,
    timeZone: settings.BUSINESS_TIME_ZONE,
    trustProxy: settings.TRUST_PROXY,
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    push: createExpoPush({ accessToken: settings.EXPO_ACCESS_TOKEN }),
    payments: settings.SQUARE_API_URL
      ? createSquareGateway({
          apiUrl: settings.SQUARE_API_URL,
          accessToken: settings.SQUARE_ACCESS_TOKEN!,
          locationId: settings.SQUARE_LOCATION_ID!,
          webhookKey: settings.SQUARE_WEBHOOK_KEY!,
          webhookUrl: settings.PUBLIC_URL + WEBHOOK_PATH,
        })
      : undefined,
    clock: () => new Date(),
    log,
  });
  await server.listen(settings.PORT, settings.HOST).catch((error: Error) => {
    throw new Error(`HOST and PORT can't be used: ${error.message}`);
  });
  onShutdown(server.stop);
  log.info({ host: settings.HOST, port: settings.PORT }, 'listening');
});
