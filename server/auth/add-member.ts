import { invalid } from '@nightjar/domain/api/errors';
import type { Member } from '@nightjar/domain/model/member';
import { defaultWorkingHours } from '@nightjar/domain/model/working-hours';
import { problems } from '@nightjar/domain/problems';
import { sql } from 'kysely';
import type { Db } from '../db/connect';

type Newcomer = Pick<Member, 'companyId' | 'name' | 'email' | 'role' | 'takesVisits'>;

/** Creates a sign-in and the member that it belongs to. */
export async function addMember(db: Db, newcomer: Newcomer, passwordHash: string): Promise<Member> {
  const { companyId, email } = newcomer;
  const user = await db
    .insertInto('users')
    .values({ companyId, email, passwordHash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => invalid({ email: problems.emailTaken }));
  return db
    .insertInto('members')
    .values({
      ...newcomer,
      userId: user.id,
      colorIndex: sql`(select count(*) from members where company_id = ${companyId})`,
      workingHours: JSON.stringify(defaultWorkingHours),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
