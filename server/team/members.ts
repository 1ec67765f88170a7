import { companyExpired } from '@nightjar/domain/api/guard';
import { invalid, notFound } from '@nightjar/domain/api/errors';
import type { Member } from '@nightjar/domain/model/member';
import { problems } from '@nightjar/domain/problems';
import type { Updateable } from 'kysely';
import { endSessions } from '../auth/sessions';
import type { Context } from '../context';
import { byName } from '../db/by-name';
import type { Tables } from '../db/tables';
import type { Action } from '../http/router';

export const selectMembers = ({ db, company }: Context) =>
  db
    .selectFrom('members')
    .selectAll()
    .where('companyId', '=', company.id)
    .orderBy(byName)
    .orderBy('colorIndex');

const saveMember = (
  { db, company }: Context,
  changes: Updateable<Tables['members']> & { id: string },
): Promise<Member> =>
  db
    .updateTable('members')
    .set(changes)
    .where('companyId', '=', company.id)
    .where('id', '=', changes.id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('Member'));

export const getMe: Action<'getMe'> = ({ member, company }) => Promise.resolve({ member, company });

export const updateMe: Action<'updateMe'> = (context, changes) => {
  const { member, company } = context;
  const renames = (changes.name ?? member.name) !== member.name;
  if (renames && company.subStatus === 'expired') throw companyExpired();
  return saveMember(context, { ...changes, id: member.id });
};

export const listMembers: Action<'listMembers'> = async (context) => ({
  items: await selectMembers(context).execute(),
});

export const setWorkingHours: Action<'setWorkingHours'> = (context, { id, workingHours }) =>
  saveMember(context, { id, workingHours: JSON.stringify(workingHours) });

export const updateMember: Action<'updateMember'> = async (context, changes) => {
  const { db, company } = context;
  // Two admins who demote each other take turns here, so the second sees that none would be left.
  await db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', company.id)
    .forNoKeyUpdate()
    .execute();
  const member = await saveMember(context, changes);
  await selectMembers(context)
    .where((eb) => eb.and({ role: 'admin', active: true }))
    .executeTakeFirstOrThrow(() =>
      invalid({ [member.active ? 'role' : 'active']: problems.lastAdmin }),
    );
  if (!member.active) await endSessions(context, member);
  return member;
};
