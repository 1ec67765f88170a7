import type { Visit } from '@nightjar/domain/model/visit';
import {
  divideFollowing,
  isToCome,
  visitsIn,
  type Plan,
} from '@nightjar/domain/planning/following';
import { endingOn } from '@nightjar/domain/planning/rule';
import { addDays } from '@nightjar/domain/time/dates';
import { dateOf } from '@nightjar/domain/time/zone';
import type { CompanyContext } from '../context';
import type { Action } from '../http/router';
import { writeSchedule } from '../schedule/write-schedule';
import { cancellation, tellOffice } from './book-dates';
import { lockEntries, lockFollowing } from './lock-following';
import { lockPlan, savePlan } from './queries';

/** Ends a repeat on `lastDate`, cancels `visits`, and drops the unplaced dates from `from` on. */
async function stop(
  context: CompanyContext,
  plan: Plan,
  lastDate: string,
  visits: Visit[],
  from?: string,
) {
  await savePlan(context, { ...plan, rule: endingOn(plan.rule, lastDate), nextDate: null });
  await context.db
    .deleteFrom('seriesDates')
    .where('companyId', '=', context.company.id)
    .where('seriesId', '=', plan.id)
    .where('date', '>=', from ?? '-infinity')
    .where('visitId', 'is', null)
    .execute();
  await writeSchedule(context, visits.map(cancellation));
  await tellOffice(context);
}

export const cancelFollowing: Action<'cancelFollowing'> = async (context, input) => {
  const following = await lockFollowing(context, input);
  const { affected, leftAlone } = divideFollowing(following, context.now);
  const { date } = following.anchor;
  await stop(context, following.plan, addDays(date, -1), affected, date);
  return { cancelledCount: affected.length, leftAlone };
};

export async function endSeries(context: CompanyContext, { id }: { id: string }) {
  const plan = await lockPlan(context, id);
  const toCome = visitsIn(await lockEntries(context, id)).filter((visit) =>
    isToCome(visit, context.now),
  );
  await stop(context, plan, dateOf(context.now, context.company.timeZone), toCome);
  return { cancelledCount: toCome.length, leftAlone: [] };
}

/** Ends all of a customer's repeats and cancels their visits to come. */
export async function endCustomerSeries(context: CompanyContext, customerId: string) {
  const plans = await context.db
    .selectFrom('series')
    .select('id')
    .where('companyId', '=', context.company.id)
    .where('customerId', '=', customerId)
    .orderBy('id')
    .execute();
  for (const plan of plans) await endSeries(context, plan);
}
