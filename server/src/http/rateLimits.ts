import {DomainError} from '@lendcrate/domain';
import {lt} from 'drizzle-orm';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type {ServiceContext} from '../core/context';
import {rateLimitCounters} from './tables';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

/** Limits that all server processes share through PostgreSQL. */
const sharedLimits = {
  signUps: {points: 100, duration: HOUR_SECONDS},
  codeRequests: {points: 300, duration: HOUR_SECONDS},
  signInFailures: {points: 500, duration: HOUR_SECONDS},
  typedCodeFailures: {points: 60, duration: MINUTE_SECONDS},
  groupCreations: {points: 200, duration: 24 * HOUR_SECONDS},
  uploads: {points: 600, duration: HOUR_SECONDS},
  imports: {points: 600, duration: HOUR_SECONDS},
  downloads: {points: 600, duration: HOUR_SECONDS},
  messages: {points: 300, duration: HOUR_SECONDS},
  supportTickets: {points: 20, duration: HOUR_SECONDS},
  processorCalls: {points: 600, duration: HOUR_SECONDS},
};

// Anonymous requests include photos, and a whole school can share one address.
const ANONYMOUS_REQUEST_FACTOR = 10;

export type RateLimitName = keyof typeof sharedLimits;
type LimiterName = RateLimitName | 'requests' | 'anonymousRequests';

export interface RateLimiter {
  /** Counts one use, and throws 429 when it exceeds the limit. */
  consumePoint(name: LimiterName, key: string): Promise<void>;
  /** Throws 429 when no use is left, and counts nothing. */
  requireRemainingPoint(name: RateLimitName, key: string): Promise<void>;
}

export function createRateLimitError(
  limitName: string,
  retryAfterMs: number,
): DomainError {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / 1000));
  return new DomainError(
    'rate_limited',
    `Rate limit ${limitName} exceeded; retry after ${retryAfterSeconds} s`,
    {details: {retryAfterSeconds}},
  );
}

export function createRateLimiter({db, config}: ServiceContext): RateLimiter {
  const limiters = {
    requests: new RateLimiterMemory({
      points: config.requestsPerMinute,
      duration: MINUTE_SECONDS,
    }),
    anonymousRequests: new RateLimiterMemory({
      points: config.requestsPerMinute * ANONYMOUS_REQUEST_FACTOR,
      duration: MINUTE_SECONDS,
    }),
  } as Record<LimiterName, RateLimiterMemory> as Record<
    LimiterName,
    RateLimiterAbstract
  >;
  for (const name of Object.keys(sharedLimits) as RateLimitName[]) {
    limiters[name] = new RateLimiterPostgres({
      ...sharedLimits[name],
      keyPrefix: name,
      storeClient: db.$client,
      storeType: 'pool',
      tableName: 'rate_limit_counters',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  return {
    async consumePoint(name, key) {
      try {
        await limiters[name].consume(key);
      } catch (error) {
        throw error instanceof RateLimiterRes
          ? createRateLimitError(name, error.msBeforeNext)
          : error;
      }
    },
    async requireRemainingPoint(name, key) {
      const usage = await limiters[name].get(key);
      if (usage?.remainingPoints === 0) {
        throw createRateLimitError(name, usage.msBeforeNext);
      }
    },
  };
}

/** rate-limiter-flexible writes system time, not Clock time. */
export async function deleteExpiredRateLimitCounters({
  db,
}: ServiceContext): Promise<void> {
  await db
    .delete(rateLimitCounters)
    .where(lt(rateLimitCounters.expire, Date.now()));
}
