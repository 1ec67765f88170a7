import type { FastifyBaseLogger } from 'fastify';
import { Logger, parseCronItems, run, type Task } from 'graphile-worker';
import type { Services } from '../context';
import type { Courier } from '../notifications/courier';
import { chores } from './chores';

const logLevels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/**
 * Runs each chore now, to catch up after downtime, and then on its schedule, on whichever server
 * takes the tick. A tick is not retried or queued behind another: the next one does its work, so
 * a job that died with its worker holds nothing up. Returns the function that stops it all.
 */
export async function startJobs(
  { db, pool, clock }: Pick<Services, 'db' | 'pool' | 'clock'>,
  courier: Courier,
  log: FastifyBaseLogger,
) {
  const named = Object.entries(chores);
  const options = (name: string) => ({ jobKey: name, maxAttempts: 1 });
  const runner = await run({
    // A pool of its own: ours parses dates differently, and requests should not wait for it.
    connectionString: pool.options.connectionString,
    maxPoolSize: 4,
    concurrency: 4,
    noHandleSignals: true,
    logger: new Logger(() => (level, message, meta) => {
      // The library quotes an error's own words in its message, and those can hold users' data.
      const err = meta?.error;
      log[logLevels[level]]({ err }, err ? 'jobs interrupted' : message);
    }),
    taskList: Object.fromEntries(
      named.map(([name, chore]): [string, Task] => [
        name,
        async () => void (await chore.run({ db, now: clock() })),
      ]),
    ),
    parsedCronItems: parseCronItems(
      named.map(([task, { when }]) => ({ task, match: when, options: options(task) })),
    ),
  });
  for (const [name] of named) await runner.addJob(name, {}, options(name));
  void courier.keepDelivering();
  return async () => {
    await Promise.all([runner.stop(), courier.stop()]);
  };
}
