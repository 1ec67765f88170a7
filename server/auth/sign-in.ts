import { ApiError } from '@nightjar/domain/api/errors';
import type { Session } from '@nightjar/domain/model/account';
import type { Member } from '@nightjar/domain/model/member';
import type { PublicContext } from '../context';
import type { Db } from '../db/connect';
import { transact } from '../db/transact';
import type { Action } from '../http/router';
import { isPassword } from './passwords';
import { authenticate, openSession } from './sessions';

export async function signInAs(
  context: PublicContext,
  who: Pick<Member, 'id' | 'companyId'>,
): Promise<Session> {
  const token = await openSession(context, who);
  const { member, company } = await authenticate(context, token);
  return { token, member, company };
}

/** The active member who signs in with `email`. */
export const selectAccount = (db: Db, email: string) =>
  db
    .selectFrom('users as u')
    .innerJoin('members as m', 'm.userId', 'u.id')
    .select(['m.id', 'm.companyId', 'm.userId', 'u.passwordHash'])
    .where('u.email', '=', email)
    .where('m.active', '=', true);

const wrongPassword = () => new ApiError('unauthenticated', 'Wrong email or password');

export const signIn: Action<'signIn'> = async ({ db: pool, now }, { email, password }) => {
  const account = await selectAccount(pool, email).executeTakeFirst();
  if (!(await isPassword(password, account?.passwordHash)) || !account) throw wrongPassword();
  return transact(pool, async (db) => {
    // A reset or a deactivation during the slow check above must not leave this session behind.
    await selectAccount(db, email)
      .where('u.passwordHash', '=', account.passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(wrongPassword);
    return signInAs({ db, now }, account);
  });
};

export const signOut: Action<'signOut'> = async ({ db, sessionId }) => {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
};
