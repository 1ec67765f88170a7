import { limits } from '@nightjar/domain/limits';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimited } from '../http/errors';
import { sha256 } from './sha256';

export type AttemptKind = keyof typeof limits.attempts;

interface Attempt {
  kind: AttemptKind;
  /** The network address, or for an invite the company. */
  source: string;
  email: string;
}

/** Counts an attempt or throws `rate_limited`. Returns a way to take it off the count again. */
export type Throttle = (attempt: Attempt) => Promise<() => Promise<unknown>>;

/** Keeps the counts in PostgreSQL, so that they hold across servers and restarts. */
export function createThrottle(pool: pg.Pool): Throttle {
  const counter = (points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: limits.attemptWindowMinutes * 60,
      points,
    });

  return async ({ kind, source, email }) => {
    const { perPerson, perSource, perEmail } = limits.attempts[kind];
    // Narrowest first, stopping at a refusal: one person who keeps on trying uses up neither the
    // allowance of their office's address nor that of the account's owner elsewhere.
    const counts = [
      { points: perPerson, of: { source, email } },
      { points: perSource, of: { source } },
      { points: perEmail, of: { email } },
    ].map(({ points, of }) => ({
      limiter: counter(points),
      key: sha256(JSON.stringify([kind, of])).toString('base64url'),
    }));
    for (const { limiter, key } of counts) {
      await limiter.consume(key).catch((refusal: unknown) => {
        throw refusal instanceof RateLimiterRes ? new RateLimited(refusal.msBeforeNext) : refusal;
      });
    }
    return () => Promise.all(counts.map(({ limiter, key }) => limiter.reward(key)));
  };
}
