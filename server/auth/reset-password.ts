import { setTimeout as sleep } from 'node:timers/promises';
import { invalid } from '@nightjar/domain/api/errors';
import { limits } from '@nightjar/domain/limits';
import { problems } from '@nightjar/domain/problems';
import { MINUTE, toIso } from '@nightjar/domain/time/dates';
import type { PublicContext } from '../context';
import { transact } from '../db/transact';
import type { Action } from '../http/router';
import { queueMail } from '../mail/queue-mail';
import { hashPassword } from './passwords';
import { randomCode } from './random-code';
import { endSessions } from './sessions';
import { sha256 } from './sha256';
import { selectAccount, signInAs } from './sign-in';

/** Longer than storing a code takes, so that timing does not tell who has an account. */
const ANSWER_AFTER_MS = 200;

async function mailCode({ db, now }: PublicContext, email: string) {
  const account = await selectAccount(db, email).executeTakeFirst();
  if (!account) return;
  const { companyId, userId } = account;
  const code = randomCode();
  const expiresAt = now + limits.resetCodeMinutes * MINUTE;
  // Earlier codes stay good: mails arrive out of order, and anyone can ask for one more.
  await db
    .insertInto('resetCodes')
    .values({ companyId, userId, codeHash: sha256(code), expiresAt: toIso(expiresAt) })
    .execute();
  const text = [
    `Your code for a new Nightjar password: ${code}`,
    `It works for ${limits.resetCodeMinutes} minutes. If you did not ask for it, ignore this email; your password stays as it is.`,
  ].join('\n\n');
  const subject = 'Your Nightjar password code';
  await queueMail({ db, now }, { companyId, to: email, subject, text, expiresAt });
}

export const forgotPassword: Action<'forgotPassword'> = async ({ db: pool, now }, { email }) => {
  await Promise.all([sleep(ANSWER_AFTER_MS), transact(pool, (db) => mailCode({ db, now }, email))]);
};

export const resetPassword: Action<'resetPassword'> = async ({ db: pool, now }, input) => {
  const passwordHash = await hashPassword(input.password);
  return transact(pool, async (db) => {
    const account = await selectAccount(db, input.email)
      .innerJoin('resetCodes as r', (join) =>
        join.onRef('r.companyId', '=', 'u.companyId').onRef('r.userId', '=', 'u.id'),
      )
      .where('r.codeHash', '=', sha256(input.code))
      .where('r.expiresAt', '>', toIso(now))
      .forNoKeyUpdate(['u', 'r'])
      .executeTakeFirstOrThrow(() => invalid({ code: problems.resetCode }));
    const { companyId, userId } = account;
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await db
      .deleteFrom('resetCodes')
      .where((eb) => eb.and({ companyId, userId }))
      .execute();
    await endSessions({ db, now }, account);
    return signInAs({ db, now }, account);
  });
};
