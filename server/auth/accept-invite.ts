import { invalid } from '@nightjar/domain/api/errors';
import { problems } from '@nightjar/domain/problems';
import { toIso } from '@nightjar/domain/time/dates';
import { transact } from '../db/transact';
import type { Action } from '../http/router';
import { publish } from '../live/publish';
import { addMember } from './add-member';
import { hashPassword } from './passwords';
import { signInAs } from './sign-in';

export const acceptInvite: Action<'acceptInvite'> = async ({ db: pool, now }, input) => {
  const { code, name, email } = input;
  const passwordHash = await hashPassword(input.password);
  return transact(pool, async (db) => {
    const { companyId, role } = await db
      .updateTable('invites')
      .set({ usedAt: toIso(now) })
      .where((eb) => eb.and({ code, email }))
      .where('usedAt', 'is', null)
      .where('expiresAt', '>', toIso(now))
      .returning(['companyId', 'role'])
      .executeTakeFirstOrThrow(() => invalid({ code: problems.inviteCode }));
    const newcomer = { companyId, name, email, role, takesVisits: role === 'technician' };
    const session = await signInAs({ db, now }, await addMember(db, newcomer, passwordHash));
    await publish({ db, company: session.company }, { topics: ['members'] });
    return session;
  });
};
