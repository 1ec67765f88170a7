import { invalid, notFound } from '@nightjar/domain/api/errors';
import { limits } from '@nightjar/domain/limits';
import { problems } from '@nightjar/domain/problems';
import { DAY, toIso } from '@nightjar/domain/time/dates';
import { randomCode } from '../auth/random-code';
import type { Action } from '../http/router';

export const listInvites: Action<'listInvites'> = async ({ db, now, company }) => ({
  items: await db
    .selectFrom('invites')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', toIso(now))
    .orderBy('expiresAt', 'desc')
    .orderBy('email')
    .execute(),
});

/** Inviting someone again replaces their earlier invite. */
export const createInvite: Action<'createInvite'> = async (context, { email, role }) => {
  const { db, now, company } = context;
  const invitee = { companyId: company.id, email };
  const member = await db
    .selectFrom('members')
    .select('active')
    .where((eb) => eb.and(invitee))
    .executeTakeFirst();
  if (member) {
    throw invalid({ email: member.active ? problems.alreadyMember : problems.formerMember });
  }
  await db
    .deleteFrom('invites')
    .where((eb) => eb.and(invitee))
    .execute();
  const expiresAt = toIso(now + limits.inviteDays * DAY);
  return db
    .insertInto('invites')
    .values({ ...invitee, role, code: randomCode(), expiresAt })
    .returningAll()
    .executeTakeFirstOrThrow();
};

export const revokeInvite: Action<'revokeInvite'> = ({ db, company }, { id }) =>
  db
    .deleteFrom('invites')
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .where('usedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('Invite'));
