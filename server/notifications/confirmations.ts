import { groupBy } from '@nightjar/domain/group-by';
import type { SavedChange } from '@nightjar/domain/notifications/news';
import type { CompanyContext } from '../context';
import { anyOf } from '../db/any-of';
import { mailMessage } from '../mail/queue-mail';
import { confirmationWords } from './wording';

/** One mail for each customer who has an address, about those of their visits still to come. */
export async function confirmations(
  { db, now, company }: CompanyContext,
  changes: readonly SavedChange[],
) {
  const moved = new Set(
    changes.flatMap(({ before, after }) =>
      before?.customerId === after.customerId && before.startAt !== after.startAt ? after.id : [],
    ),
  );
  const coming = changes
    .map(({ after }) => after)
    .filter(({ status, startAt }) => status === 'scheduled' && Date.parse(startAt) >= now)
    .sort((a, b) => a.startAt.localeCompare(b.startAt));
  const byCustomer = groupBy(coming, ({ customerId }) => customerId);
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'email'])
    .where('companyId', '=', company.id)
    .where('id', '=', anyOf([...byCustomer.keys()]))
    .execute();
  return customers.flatMap(({ id, email }) => {
    const visits = byCustomer.get(id);
    if (!email || !visits) return [];
    const words = confirmationWords(
      visits,
      company,
      visits.some((visit) => moved.has(visit.id)),
    );
    return mailMessage(now, { ...words, companyId: company.id, to: email });
  });
}
