import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createServer, type ServerOptions } from '@dancecard/server/createServer';
import { createSquareGateway } from '@dancecard/server/payments/square/gateway';
import { createHttpServer } from '@dancecard/server/platform/httpServer';
import type { Services } from '@dancecard/server/platform/services';
import cors from 'cors';
import { startSquareStandIn, type SquareStandIn } from '../../test/support/square/standIn';
import type { Inbox } from './inbox';

export interface StandInOptions extends Omit<ServerOptions, 'mailer' | 'push' | 'publicUrl'> {
  inbox: Inbox;
  /** The address that it listens on and that its links name. */
  host?: string;
  port?: number;
  /** False runs it as a server without Square settings. */
  withSquare?: boolean;
}

export interface StandInServer {
  url: string;
  services: Services;
  square?: SquareStandIn;
  stop(): Promise<void>;
}

export const RAISED_LIMITS = { codesPerAddress: 1e6, codesPerIp: 1e6, messages: 1e6, checkouts: 1e6, runSheets: 1e6 };

// The app's web build is served from another port. Pages from anywhere else get no access.
const allowLocalPages = cors({
  origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
  maxAge: 7200,
  exposedHeaders: 'content-disposition',
});

/** The real server, with stand-ins for its outside services. */
export async function startStandInServer({
  inbox,
  host = '127.0.0.1',
  port = 0,
  withSquare = true,
  ...options
}: StandInOptions): Promise<StandInServer> {
  const http = createHttpServer();
  await once(http.listen(port, host), 'listening');
  const url = `http://${host}:${(http.address() as AddressInfo).port}`;
  const emailOf = async (userId: string): Promise<string> => {
    const { db } = (await starting).services;
    return (await db.one<{ email: string }>('select email from users where id = $1', [userId])).email;
  };
  const square = withSquare ? await startSquareStandIn({ host, publicUrl: url, clock: options.clock }) : undefined;
  const starting = createServer({
    mailer: inbox.mailer,
    push: inbox.pushService(emailOf),
    payments: square && createSquareGateway(square.settings),
    publicUrl: url,
    ...options,
    middleware: [allowLocalPages, ...(options.middleware ?? [])],
  });
  const server = await starting;
  server.serve(http);
  return { url, services: server.services, square, stop: () => server.stop().finally(square?.stop) };
}
