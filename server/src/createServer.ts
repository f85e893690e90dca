import { once } from 'node:events';
import type { RequestHandler } from 'express';
import { createTokens } from './accounts/tokens';
import { followCatalogue } from './catalogue/catalogueFile';
import { reconcileSoon } from './payments/reconcile';
import { businessDate } from './platform/businessDate';
import { openDatabase } from './platform/database';
import { mountRoutes } from './platform/http';
import { createHttpServer, drain, type HttpServer } from './platform/httpServer';
import { createJobs } from './platform/jobs';
import { createLive } from './platform/live';
import { migrate } from './platform/migrate';
import { createRateLimits, type LimitCounts } from './platform/rateLimits';
import type { Outside, Services } from './platform/services';
import { serveSockets } from './platform/sockets';
import { routes, socketRoutes, workers } from './topics';

export interface ServerOptions extends Outside {
  databaseUrl: string;
  tokenSecret: string;
  trustProxy?: number;
  limits?: LimitCounts;
  /** In place of the bundled one. */
  catalogueFile?: string;
  /** Runs before the routes. */
  middleware?: RequestHandler[];
}

export interface Server {
  services: Services;
  /** Answers the requests and sockets of an HTTP server, and closes it on `stop`. */
  serve(http: HttpServer): void;
  listen(port: number, host: string): Promise<void>;
  /** Lets requests and jobs finish, then closes every connection. */
  stop(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { databaseUrl, tokenSecret, trustProxy = 0, limits, catalogueFile, middleware = [], ...outside } = options;
  const { clock, log, timeZone, publicUrl } = outside;
  await migrate(databaseUrl);
  const db = openDatabase({ url: databaseUrl, timeZone, publicUrl, log });
  const services: Services = {
    ...outside,
    db,
    jobs: createJobs(databaseUrl, db, log),
    live: createLive(databaseUrl, log),
    rateLimits: createRateLimits(db.pool, limits),
    tokens: createTokens(tokenSecret, db, clock),
    today: businessDate(timeZone, clock),
  };
  const stopFollowingCatalogue = await followCatalogue(services, catalogueFile);
  await services.jobs.work(services, workers);
  await reconcileSoon(services);
  const stopSockets = serveSockets(services, socketRoutes);
  let served: HttpServer | undefined;

  function serve(http: HttpServer): void {
    served = http.on('request', mountRoutes(http.app, services, routes, { trustProxy, middleware }));
    services.live.io.attach(http);
  }

  return {
    services,
    serve,
    async listen(port, host) {
      const http = createHttpServer();
      serve(http);
      await once(http.listen(port, host), 'listening');
    },
    async stop() {
      stopFollowingCatalogue();
      stopSockets();
      if (served) {
        const drained = drain(served);
        services.live.io.engine.close();
        await drained;
      }
      await services.jobs.stop();
      await services.live.close();
      await db.pool.end();
    },
  };
}
