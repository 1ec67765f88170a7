import type { Hint } from '@nightjar/domain/api/live';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';

export const CHANGES_CHANNEL = 'changes';

export interface Notice {
  companyId: string;
  hint: Hint;
  /** Where given, technicians who are not listed hear nothing. The office hears everything. */
  memberIds?: readonly string[];
}

// A notification's payload ends at 8,000 bytes.
const IDS_PER_NOTICE = 150;

/** Tells open apps, on every server, what went stale, if and when the transaction commits. */
export async function publish(
  context: Pick<CompanyContext, 'db' | 'company'>,
  hint: Hint,
  memberIds?: readonly string[],
) {
  const notice: Notice = {
    companyId: context.company.id,
    hint,
    memberIds: memberIds?.slice(0, IDS_PER_NOTICE),
  };
  await sql`select pg_notify(${CHANGES_CHANNEL}, ${JSON.stringify(notice)})`.execute(context.db);
  const rest = memberIds?.slice(IDS_PER_NOTICE);
  if (rest?.length) await publish(context, hint, rest);
}
