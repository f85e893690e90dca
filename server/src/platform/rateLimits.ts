import { countOf } from '@dancecard/domain/words';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { HttpError } from './errors';

const HOUR = 3600;

const LIMITS = {
  codesPerAddress: { count: 5, seconds: HOUR, of: 'sign-in codes' },
  codesPerIp: { count: 60, seconds: HOUR, of: 'sign-in codes' },
  messages: { count: 120, seconds: 60, of: 'messages' },
  checkouts: { count: 20, seconds: HOUR, of: 'checkouts' },
  runSheets: { count: 30, seconds: HOUR, of: 'run sheets' },
};

type LimitName = keyof typeof LIMITS;
export type LimitCounts = Partial<Record<LimitName, number>>;

/** These take a connection of their own, so never call them inside a transaction. */
export interface RateLimits {
  take(name: LimitName, key: string): Promise<void>;
  /** For an attempt that failed through no fault of the user's. */
  giveBack(name: LimitName, key: string): Promise<void>;
}

export function createRateLimits(pool: Pool, counts: LimitCounts = {}): RateLimits {
  const limiters = new Map(
    Object.entries(LIMITS).map(([name, limit]) => [
      name,
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: counts[name as LimitName] ?? limit.count,
        duration: limit.seconds,
      }),
    ]),
  );
  return {
    async take(name, key) {
      try {
        await limiters.get(name)!.consume(key);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const seconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
        const message = `Too many ${LIMITS[name].of}. Try again in ${countOf(Math.ceil(seconds / 60), 'minute')}`;
        throw new HttpError(429, { code: 'rate_limited', message }, seconds);
      }
    },
    async giveBack(name, key) {
      await limiters.get(name)!.reward(key);
    },
  };
}
