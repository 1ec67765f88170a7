import { limits } from '@nightjar/domain/limits';
import type { Company } from '@nightjar/domain/model/company';
import { problems } from '@nightjar/domain/problems';
import { DAY, MINUTE } from '@nightjar/domain/time/dates';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimited } from '../http/errors';
import { sha256 } from './sha256';

export type AttemptKind = keyof typeof limits.attempts;

interface Attempt {
  kind: AttemptKind;
  /** The client's IP address, or the company id for `inviteMail`. */
  source: string;
  email: string;
}

export interface Throttle {
  /** Counts `attempt` or throws `rate_limited`. Returns a function that reverts the count. */
  countAttempt(attempt: Attempt): Promise<() => Promise<unknown>>;
  /** Counts `mailCount` customer confirmations, or counts none and throws `rate_limited`. */
  countConfirmations(company: Pick<Company, 'id' | 'subStatus'>, mailCount: number): Promise<void>;
}

/** Keeps the counts in PostgreSQL, so that they hold across servers and restarts. */
export function createThrottle(pool: pg.Pool): Throttle {
  const createLimiter = (points: number, windowMs: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      duration: windowMs / 1000,
      points,
    });

  return {
    async countAttempt({ kind, source, email }) {
      const { perPerson, perSource, perEmail } = limits.attempts[kind];
      // Narrowest scope first: an attempt rejected by `perPerson` consumes neither wider limit.
      const counters = [
        { points: perPerson, scope: { source, email } },
        { points: perSource, scope: { source } },
        { points: perEmail, scope: { email } },
      ].map(({ points, scope }) => ({
        limiter: createLimiter(points, limits.attemptWindowMinutes * MINUTE),
        key: sha256(JSON.stringify([kind, scope])).toString('base64url'),
      }));
      for (const { limiter, key } of counters) {
        await limiter.consume(key).catch((error: unknown) => {
          throw error instanceof RateLimiterRes ? new RateLimited(error.msBeforeNext) : error;
        });
      }
      return () => Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
    },

    async countConfirmations({ id, subStatus }, mailCount) {
      const { trial, paid } = limits.confirmationsPerDay;
      const limiter = createLimiter(subStatus === 'trialing' ? trial : paid, DAY);
      const key = `confirmations:${id}`;
      try {
        await limiter.consume(key, mailCount);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        // `consume` adds the points even when it rejects, which would block a smaller batch.
        await limiter.reward(key, mailCount);
        const message = problems.confirmationLimit;
        throw new RateLimited(error.msBeforeNext, message, { notifyCustomer: message });
      }
    },
  };
}
