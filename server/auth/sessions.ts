import { randomBytes } from 'node:crypto';
import { ApiError } from '@nightjar/domain/api/errors';
import { identity } from '@nightjar/domain/model/account';
import type { Member } from '@nightjar/domain/model/member';
import { statusAt } from '@nightjar/domain/plan';
import { DAY, MINUTE, toIso } from '@nightjar/domain/time/dates';
import type { Context, PublicContext } from '../context';
import { sha256 } from './sha256';

export const SESSION_LIFETIME = 30 * DAY;

/** Returns the token, of which only the hash is stored. */
export async function openSession(
  { db, now }: PublicContext,
  member: Pick<Member, 'id' | 'companyId'>,
) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      companyId: member.companyId,
      memberId: member.id,
      tokenHash: sha256(token),
      lastUsedAt: toIso(now),
    })
    .execute();
  return token;
}

/** Sessions, as `s`, that still give access, joined to their members, as `m`. */
export const validSessions = ({ db, now }: PublicContext) =>
  db
    .selectFrom('sessions as s')
    .innerJoin('members as m', (join) =>
      join.onRef('m.companyId', '=', 's.companyId').onRef('m.id', '=', 's.memberId'),
    )
    .where('s.lastUsedAt', '>', toIso(now - SESSION_LIFETIME))
    .where('m.active', '=', true);

/** Finds who holds `token` and counts this as a use. Throws `unauthenticated` if nobody does. */
export async function authenticate({ db, now }: PublicContext, token: string): Promise<Context> {
  const row = await validSessions({ db, now })
    .innerJoin('companies as c', 'c.id', 's.companyId')
    .where('s.tokenHash', '=', sha256(token))
    .selectAll('m')
    .select([
      's.id as sessionId',
      's.lastUsedAt',
      'c.name as companyName',
      'c.timeZone',
      'c.currency',
      'c.createdAt',
    ])
    .select([
      'c.trialEndsAt',
      'c.planTerm',
      'c.subStatus',
      'c.pastDueSince',
      'c.thirdPartyConsent',
      'c.deletionRequestedAt',
    ])
    .executeTakeFirst();
  if (!row) throw new ApiError('unauthenticated', 'Sign in to continue');

  const { sessionId, lastUsedAt, companyId, companyName } = row;
  if (Math.abs(now - Date.parse(lastUsedAt)) > MINUTE) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: toIso(now) })
      .where('id', '=', sessionId)
      .execute();
  }
  const { member, company } = identity.parse({
    member: row,
    company: { ...row, id: companyId, name: companyName, subStatus: statusAt(row, now) },
  });
  return { db, now, sessionId, member, company };
}

/** Signs a member out everywhere, which also stops pushes to their devices. */
export const endSessions = ({ db }: PublicContext, member: Pick<Member, 'id' | 'companyId'>) =>
  db
    .deleteFrom('sessions')
    .where('companyId', '=', member.companyId)
    .where('memberId', '=', member.id)
    .execute();
