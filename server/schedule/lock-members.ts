import type { Member } from '@nightjar/domain/model/member';
import type { CompanyContext } from '../context';
import { anyOf } from '../db/any-of';

/**
 * Holds these members' schedules still until the transaction ends. Left to the exclusion
 * constraint alone, racing bookings wait on each other and deadlock; taking turns here, in id
 * order, each one sees what the last one saved. Unknown ids are left out of the answer.
 */
export const lockMembers = (
  { db, company }: CompanyContext,
  ids: readonly string[],
): Promise<Member[]> =>
  db
    .selectFrom('members')
    .selectAll()
    .where('companyId', '=', company.id)
    .where('id', '=', anyOf(ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
