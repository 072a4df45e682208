import { ApiError } from '@streetball/core/contract/api-error';
import type { ErrorCode } from '@streetball/core/contract/error-codes';
import type { RateLimit } from '@streetball/core/contract/route-definition';
import { SECOND_MS } from '@streetball/core/rules/durations';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { createKeyedHash } from '../hashing';

export interface NamedRateLimit extends RateLimit {
  name: string;
  /** Defaults to `rate_limited`. */
  errorCode?: ErrorCode;
}

/**
 * Fixed-window counters that all instances share. Subjects are stored as keyed hashes.
 * Each call takes its own connection, so a call inside a transaction can exhaust the pool.
 */
export interface RateLimiter {
  /** Counts one event, and throws an ApiError when the count exceeds the limit. */
  consume: (limit: NamedRateLimit, ...subject: string[]) => Promise<void>;
  refund: (limit: NamedRateLimit, ...subject: string[]) => Promise<void>;
  removeExpiredCounters: () => Promise<void>;
}

export function createRateLimiter(pool: pg.Pool, hashSecret: string): RateLimiter {
  function createStore({ name, maxCount, windowMs }: NamedRateLimit): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowMs / SECOND_MS,
    });
  }

  return {
    async consume(limit, ...subject) {
      try {
        await createStore(limit).consume(createKeyedHash(hashSecret, ...subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          limit.errorCode ?? 'rate_limited',
          `${limit.name} is limited to ${limit.maxCount} per ${limit.windowMs / SECOND_MS} s`,
          { retryAfterSeconds: Math.ceil(rejection.msBeforeNext / SECOND_MS) },
        );
      }
    },
    async refund(limit, ...subject) {
      await createStore(limit).reward(createKeyedHash(hashSecret, ...subject));
    },
    async removeExpiredCounters() {
      // The library sets `expire` from the system time, not from the injected clock.
      await pool.query('delete from rate_limits where expire < $1', [Date.now()]);
    },
  };
}
