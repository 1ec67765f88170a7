import { planTerm, subStatus } from '@nightjar/domain/model/company';
import { statusAt } from '@nightjar/domain/plan';
import { sql } from 'kysely';
import * as z from 'zod';
import type { PublicContext } from '../context';
import { SetupError } from '../settings';
import { changePlan } from './change-plan';

const USAGE = `Usage: npm run plan -- <company> [<status> [<term>]]
  company  its id, or the email address of one of its members
  status   ${subStatus.options.join(', ')}; leave it out to see the plan
  term     ${planTerm.options.join(', ')}; leave it out to keep the term`;

const commandLine = z.tuple([z.string().regex(/^[^-]/), subStatus.optional(), planTerm.optional()]);

/** Shows or sets a company's plan, and returns the line to print. */
export async function runPlanCommand(context: PublicContext, words: readonly string[]) {
  const { data } = commandLine.safeParse(words.map((word) => word.trim().toLowerCase()));
  if (!data) throw new SetupError(USAGE);
  const [who, status, term] = data;

  let company = await context.db
    .selectFrom('companies')
    .selectAll()
    .where(
      sql<boolean>`id::text = ${who} or id = (select company_id from users where email = ${who})`,
    )
    .executeTakeFirstOrThrow(() => new SetupError(`No company has the id or the member ${who}`));
  if (status === 'active' && (term ?? company.planTerm) === 'none') {
    throw new SetupError(`An active plan needs a term.\n${USAGE}`);
  }
  if (status) {
    company = await changePlan({ ...context, company }, { subStatus: status, planTerm: term });
  }
  // Quoted, so that a name cannot send control characters to the operator's terminal.
  const name = JSON.stringify(company.name);
  return `${name} (${company.id}): ${statusAt(company, context.now)}, term ${company.planTerm}`;
}
