import { ApiError } from '@nightjar/domain/api/errors';
import { DAYS_AHEAD, dueDates } from '@nightjar/domain/planning/due-dates';
import { planOccurrence } from '@nightjar/domain/planning/following';
import { addDays, utcDate } from '@nightjar/domain/time/dates';
import type { CompanyContext, PublicContext } from '../context';
import { forEachCompany } from '../jobs/for-each-company';
import { bookDates, noteDates } from './book-dates';
import { lockPlan, savePlan } from './queries';

async function extend(context: CompanyContext, id: string) {
  const zone = context.company.timeZone;
  const through = addDays(utcDate(context.now), DAYS_AHEAD.most);
  const plan = await lockPlan(context, id);
  const { nextDate } = plan;
  // Another server got here first, or the repeat has just been ended.
  if (!nextDate || nextDate > through) return;

  const { dates, next } = dueDates(plan, zone, (date) => date <= through);
  const plannedOccurrences = dates
    .filter((date) => date >= nextDate)
    .map((date) => planOccurrence(date, plan, zone));
  await savePlan(context, { ...plan, nextDate: next });
  if (plannedOccurrences.length === 0) return;
  try {
    await bookDates(context, id, plannedOccurrences);
  } catch (error) {
    // Refused as a whole, as for an archived customer: the dates are due all the same.
    if (!(error instanceof ApiError)) throw error;
    await noteDates(context, id, plannedOccurrences);
  }
}

/** Keeps every repeat booked a year ahead, each in a short transaction of its own. */
export async function extendSeries(context: PublicContext) {
  const runningOut = await context.db
    .selectFrom('series')
    .select(['id', 'companyId'])
    .where('nextDate', '<=', addDays(utcDate(context.now), DAYS_AHEAD.least))
    .orderBy('nextDate')
    .execute();
  const failures: unknown[] = [];
  for (const series of runningOut) {
    await forEachCompany(context, [series], (company) => extend(company, series.id)).catch(
      (error: unknown) => failures.push(error),
    );
  }
  if (failures.length > 0) throw new AggregateError(failures, 'Some repeats were not extended');
}
