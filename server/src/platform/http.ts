import { idField } from '@dancecard/domain/fields';
import { MAX_BODY_BYTES } from '@dancecard/domain/limits';
import express, {
  type ErrorRequestHandler,
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import { contentSecurityPolicy, strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { forbidden, notFound } from './errors';
import { explainFailure } from './failures';
import { oncePerKey } from './idempotency';
import { parseInput } from './input';
import { Content, jsonText, type Call, type Route } from './route';
import { transact, type Actor, type Services } from './services';

// Bodies are read whatever their Content-Type says, so a forgotten header never makes an edit silently do nothing.
const anyBody = { limit: MAX_BODY_BYTES, type: () => true };
const BODY_READERS: Record<NonNullable<Route['body']>, RequestHandler[]> = {
  json: [express.json(anyBody)],
  bytes: [express.raw(anyBody)],
  stream: [],
};

// Helmet's other headers are for pages and cookies. A reply that is a page brings its own policy.
const SECURITY_HEADERS = [
  contentSecurityPolicy({ useDefaults: false, directives: { defaultSrc: "'none'", frameAncestors: "'none'" } }),
  strictTransportSecurity(),
  xContentTypeOptions(),
];

export function bearerToken(authorization: string | undefined): string | undefined {
  return /^Bearer (\S+)$/i.exec(authorization ?? '')?.[1];
}

async function admit(services: Services, request: Request, access: Route['access']): Promise<Actor> {
  const actor = await services.tokens.authenticate(bearerToken(request.headers.authorization));
  if (access !== 'user' && access !== actor.role) throw forbidden(`Only a ${access} can do this`);
  return actor;
}

function callFor(services: Services, request: Request, actor: Actor): Call {
  return {
    services,
    request,
    actor,
    body: (schema) => parseInput(schema, request.body ?? {}),
    query: (schema) =>
      parseInput(schema, Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''))),
    id: (name = 'id') => parseInput(idField, request.params[name]),
    write: (run) => transact(services, actor, (work) => oncePerKey(work, request, run)),
  };
}

export function mountRoutes(
  app: Express,
  services: Services,
  routes: Route[],
  options: { trustProxy: number; middleware: RequestHandler[] },
): Express {
  function send(request: Request, response: Response, status: number, reply: unknown): void {
    if (reply === undefined) response.writeHead(204).end();
    else {
      const { type, body, headers } = reply instanceof Content ? reply : jsonText(JSON.stringify(reply));
      const length = Buffer.byteLength(body);
      response
        .writeHead(status, { 'content-type': type, 'content-length': length, 'cache-control': 'no-store', ...headers })
        .end(body);
    }
    const { startedAt, userId } = response.locals;
    // The route's pattern is logged, not the address, whose query holds what people searched for.
    const ms = startedAt && Math.round(performance.now() - startedAt);
    services.log.info(
      { method: request.method, route: request.route?.path, status: response.statusCode, userId, ms },
      'request',
    );
  }

  const sendFailure: ErrorRequestHandler = (thrown, request, response, _next) => {
    const { status, refusal, retryAfterSeconds } = explainFailure(thrown, services.log);
    if (retryAfterSeconds) response.setHeader('retry-after', retryAfterSeconds);
    send(request, response, status, { error: refusal });
  };

  app.disable('x-powered-by').set('trust proxy', options.trustProxy);
  app.use(...SECURITY_HEADERS, ...options.middleware);
  for (const { signature, access, handle, status = 200, body = 'json' } of routes) {
    const [method, path] = signature.split(' ') as [string, string];
    const readers = method === 'GET' ? [] : BODY_READERS[body];
    app[method.toLowerCase() as 'get'](path, ...readers, async (request, response) => {
      response.locals.startedAt = performance.now();
      // A public route's handler is typed without an actor.
      const actor = access === 'public' ? (undefined as never) : await admit(services, request, access);
      response.locals.userId = actor?.id;
      send(request, response, status, await handle(callFor(services, request, actor)));
    });
  }
  app.use((_request, _response, next) => next(notFound('Route')));
  return app.use(sendFailure);
}
