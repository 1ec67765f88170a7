import { notFound } from '@nightjar/domain/api/errors';
import { isOffice } from '@nightjar/domain/rights';
import { sql } from 'kysely';
import type { Action } from '../http/router';
import { lockMembers } from '../schedule/lock-members';
import { selectTimeOff } from './queries';

const holdsFor = (memberId: string) => sql<boolean>`(member_id is null or member_id = ${memberId})`;

export const listTimeOff: Action<'listTimeOff'> = async (context, { from, to, memberId }) => {
  let query = selectTimeOff(context);
  if (from) query = query.where('endAt', '>', from);
  if (to) query = query.where('startAt', '<', to);
  if (memberId) query = query.where(holdsFor(memberId));
  if (!isOffice(context.member.role)) query = query.where(holdsFor(context.member.id));
  return { items: await query.execute() };
};

export const createTimeOff: Action<'createTimeOff'> = async (context, input) => {
  const { memberId, startAt, endAt, reason } = input;
  if (memberId && (await lockMembers(context, [memberId])).length === 0) throw notFound('Member');
  return context.db
    .insertInto('timeOff')
    .values({ companyId: context.company.id, memberId, startAt, endAt, reason })
    .returningAll()
    .executeTakeFirstOrThrow();
};

export const deleteTimeOff: Action<'deleteTimeOff'> = ({ db, company }, { id }) =>
  db
    .deleteFrom('timeOff')
    .where('companyId', '=', company.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('Time off'));
