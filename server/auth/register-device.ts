import type { Action } from '../http/router';

/** A device belongs to whoever signed in on it last. */
export const registerDevice: Action<'registerDevice'> = async (context, { token, platform }) => {
  const { db, company, member, sessionId } = context;
  const holder = { companyId: company.id, memberId: member.id, sessionId, platform };
  await db
    .insertInto('devices')
    .values({ token, ...holder })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
    .execute();
  return { token, platform };
};
