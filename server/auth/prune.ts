import { limits } from '@nightjar/domain/limits';
import { DAY, toIso } from '@nightjar/domain/time/dates';
import type { PublicContext } from '../context';
import { SESSION_LIFETIME } from './sessions';

/** Deletes what has lapsed. Nothing depends on it being on time: each use checks the clock. */
export async function pruneLapsed({ db, now }: PublicContext) {
  const ago = (age: number) => toIso(now - age);
  const deletions = [
    db.deleteFrom('sessions').where('lastUsedAt', '<=', ago(SESSION_LIFETIME)),
    db.deleteFrom('invites').where('expiresAt', '<=', ago(0)),
    db.deleteFrom('resetCodes').where('expiresAt', '<=', ago(0)),
    db.deleteFrom('operations').where('createdAt', '<=', ago(limits.operationDays * DAY)),
    db.deleteFrom('rateLimits').where('expire', '<=', now),
  ];
  for (const deletion of deletions) await deletion.execute();
}
