import { TRIAL_DAYS } from '@nightjar/domain/plan';
import { DAY, toIso } from '@nightjar/domain/time/dates';
import { addStarterCatalogs } from '../catalogs/add-starter-catalogs';
import { transact } from '../db/transact';
import type { Action } from '../http/router';
import { addMember } from './add-member';
import { hashPassword } from './passwords';
import { signInAs } from './sign-in';

export const signUp: Action<'signUp'> = async ({ db: pool, now }, input) => {
  const { name, email, companyName, timeZone } = input;
  const passwordHash = await hashPassword(input.password);
  return transact(pool, async (db) => {
    const { id: companyId } = await db
      .insertInto('companies')
      .values({
        name: companyName,
        timeZone,
        createdAt: toIso(now),
        trialEndsAt: toIso(now + TRIAL_DAYS * DAY),
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    const founder = { companyId, name, email, role: 'admin', takesVisits: true } as const;
    const member = await addMember(db, founder, passwordHash);
    await addStarterCatalogs(db, companyId);
    return signInAs({ db, now }, member);
  });
};
