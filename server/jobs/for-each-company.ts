import { statusAt } from '@nightjar/domain/plan';
import type { CompanyContext, PublicContext } from '../context';
import { transact } from '../db/transact';

/**
 * Does `work` in a transaction per company, so that one company's failure holds up no other.
 * A company that is being purged is waited for, and then passed over.
 */
export async function forEachCompany(
  context: PublicContext,
  rows: readonly { companyId: string }[],
  work: (context: CompanyContext) => Promise<unknown>,
) {
  const { now } = context;
  const failures: unknown[] = [];
  for (const id of new Set(rows.map(({ companyId }) => companyId))) {
    await transact(context.db, async (db) => {
      const company = await db
        .selectFrom('companies')
        .selectAll()
        .where('id', '=', id)
        .forKeyShare()
        .executeTakeFirst();
      if (!company) return;
      await work({ db, now, company: { ...company, subStatus: statusAt(company, now) } });
    }).catch((error: unknown) => failures.push(error));
  }
  if (failures.length > 0) {
    throw new AggregateError(failures, `Failed for ${failures.length} of the companies`);
  }
}
