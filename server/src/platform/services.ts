import type { Role } from '@dancecard/domain/accounts';
import type { Logger } from 'pino';
import type { Tokens } from '../accounts/tokens';
import type { Mailer } from '../notifications/mailer';
import type { PushService } from '../notifications/pushService';
import type { PaymentGateway } from '../payments/gateway';
import type { Database, Transaction } from './database';
import type { Jobs } from './jobs';
import type { Live } from './live';
import type { RateLimits } from './rateLimits';

/** The server's outside world, as its entry point hands it in. */
export interface Outside {
  mailer: Mailer;
  /** Without it, card and Square are not offered. */
  payments?: PaymentGateway;
  push: PushService;
  clock(): Date;
  log: Logger;
  /** Without a trailing slash. */
  publicUrl: string;
  timeZone: string;
}

export interface Services extends Outside {
  db: Database;
  jobs: Jobs;
  live: Live;
  rateLimits: RateLimits;
  tokens: Tokens;
  /** The business's date now. */
  today(): string;
}

export interface Actor {
  id: string;
  role: Role;
  sessionId: string;
}

/** One transaction. Jobs and webhooks have no actor. */
export interface Work {
  services: Services;
  tx: Transaction;
  now: Date;
  actor: Actor | null;
}

export interface UserWork extends Work {
  actor: Actor;
}

export function transact<Who extends Actor | null, Result>(
  services: Services,
  actor: Who,
  work: (work: Work & { actor: Who }) => Promise<Result>,
): Promise<Result> {
  return services.db.transaction((tx) => work({ services, tx, now: services.clock(), actor }));
}
