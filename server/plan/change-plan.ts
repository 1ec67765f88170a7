import type { Company } from '@nightjar/domain/model/company';
import { toIso } from '@nightjar/domain/time/dates';
import { saveCompany } from '../company/actions';
import type { CompanyContext } from '../context';
import { publish } from '../live/publish';

type PlanChange = Pick<Company, 'subStatus'> & Partial<Pick<Company, 'planTerm'>>;

/** For the operator alone: no route leads here. A second failed payment wins no more days. */
export async function changePlan(context: CompanyContext, { subStatus, planTerm }: PlanChange) {
  const pastDueSince =
    subStatus === 'past_due' ? (context.company.pastDueSince ?? toIso(context.now)) : null;
  const company = await saveCompany(context, { subStatus, planTerm, pastDueSince });
  await publish(context, { topics: ['company'] });
  return company;
}
