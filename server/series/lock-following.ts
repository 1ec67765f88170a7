import { invalid } from '@nightjar/domain/api/errors';
import type { Entry, Following } from '@nightjar/domain/planning/following';
import { problems } from '@nightjar/domain/problems';
import { assertVersion, wrongStatus } from '@nightjar/domain/schedule/status';
import type { CompanyContext } from '../context';
import { byId, findVisits, lockVisits } from '../visits/find-visits';
import { isDismissed, lockPlan } from './queries';

/** Every date of a locked repeat in order, with its visit locked too. */
export async function lockEntries(context: CompanyContext, seriesId: string): Promise<Entry[]> {
  const rows = await context.db
    .selectFrom('seriesDates as d')
    .select(['id', 'date', 'technicianId', 'startAt', 'visitId', isDismissed.as('dismissed')])
    .where('companyId', '=', context.company.id)
    .where('seriesId', '=', seriesId)
    .orderBy('date')
    .execute();
  const visit = byId(
    await lockVisits(
      context,
      rows.flatMap(({ visitId }) => visitId ?? []),
    ),
  );
  return rows.map(({ visitId, ...row }) => ({ ...row, visit: visitId ? visit(visitId) : null }));
}

/** A scheduled visit, at the version that the caller saw, and what follows it in its repeat. */
export async function lockFollowing(
  context: CompanyContext,
  { id, version }: { id: string; version: number },
): Promise<Following> {
  const { seriesId } = byId(await findVisits(context, [id]))(id);
  const plan = seriesId ? await lockPlan(context, seriesId) : null;
  const entries = plan ? await lockEntries(context, plan.id) : [];
  const index = entries.findIndex((entry) => entry.visit?.id === id);
  const anchor = entries[index];
  if (!plan || !anchor?.visit) throw invalid({ id: problems.notARepeat });

  const { visit } = anchor;
  assertVersion(visit, version);
  if (visit.status !== 'scheduled') throw wrongStatus(visit, 'change the repeat from');
  const [previousDate, later] = [entries[index - 1]?.date, entries.slice(index + 1)];
  return { plan, anchor: { ...anchor, visit }, later, previousDate };
}
