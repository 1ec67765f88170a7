import { pruneLapsed } from '../auth/prune';
import { purgeCompanies } from '../company/purge';
import type { PublicContext } from '../context';
import { sendDigests } from '../notifications/digests';
import { sendReminders } from '../notifications/reminders';
import { sweepMissed } from '../records/sweep-missed';
import { extendSeries } from '../series/extend-series';

/**
 * Recurring work. A chore finds what is due at `now` in our own tables, and opens its own
 * transactions. It may run late, twice, or on two servers at once, to the same effect.
 */
interface Chore {
  /** A cron pattern, in UTC. */
  when: string;
  run: (context: PublicContext) => Promise<unknown>;
}

export const chores: Record<string, Chore> = {
  purgeCompanies: { when: '30 * * * *', run: purgeCompanies },
  pruneLapsed: { when: '40 * * * *', run: pruneLapsed },
  sendReminders: { when: '* * * * *', run: sendReminders },
  sendDigests: { when: '* * * * *', run: sendDigests },
  sweepMissed: { when: '0 * * * *', run: sweepMissed },
  extendSeries: { when: '20 * * * *', run: extendSeries },
};

export async function runAllChores(context: PublicContext) {
  for (const { run } of Object.values(chores)) await run(context);
}
