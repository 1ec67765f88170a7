import type { AttentionItem } from '@nightjar/domain/model/attention';
import { detailsOf } from '@nightjar/domain/planning/following';
import { findClash } from '@nightjar/domain/planning/occurrences';
import { findCatch } from '@nightjar/domain/schedule/conflicts';
import { spanOf } from '@nightjar/domain/schedule/diary';
import { cover } from '@nightjar/domain/time/spans';
import type { CompanyContext } from '../context';
import { anyOf } from '../db/any-of';
import { teamWith } from '../openings/load-team';
import { selectSeries } from '../series/queries';
import { findSuggestions, teamInTheWay } from '../series/survey';
import { findVisits } from '../visits/find-visits';

export const describeVisits = async (
  context: CompanyContext,
  kind: 'missed' | 'left_in_progress',
  ids: string[],
): Promise<AttentionItem[]> =>
  (await findVisits(context, ids)).map((visit) => ({ kind, id: visit.id, visit }));

export async function describeCaught(
  context: CompanyContext,
  ids: string[],
): Promise<AttentionItem[]> {
  if (ids.length === 0) return [];
  const visits = await findVisits(context, ids);
  const { diary, members } = await teamWith(context, [], cover(visits.map(spanOf)));
  const isActive = (id: string) => members.some((member) => member.id === id && member.active);
  return visits.flatMap((visit) => {
    const clash = findCatch(diary, visit, isActive);
    return clash ? { kind: 'caught', id: visit.id, visit, clash } : [];
  });
}

export async function describeUnplaced(
  context: CompanyContext,
  ids: string[],
): Promise<AttentionItem[]> {
  const rows = await selectSeries(context)
    .innerJoin('seriesDates as d', (join) =>
      join.onRef('d.companyId', '=', 's.companyId').onRef('d.seriesId', '=', 's.id'),
    )
    .innerJoin('customers as c', (join) =>
      join.onRef('c.companyId', '=', 's.companyId').onRef('c.id', '=', 's.customerId'),
    )
    .select(['d.id as itemId', 'c.name as customerName', 'd.date', 'd.startAt'])
    .where('d.id', '=', anyOf(ids))
    .orderBy('d.startAt')
    .orderBy('d.id')
    .execute();
  if (rows.length === 0) return [];

  const dues = rows.map(({ itemId, customerName, date, startAt, ...series }) => ({
    ...detailsOf(series),
    date,
    startAt,
    item: { id: itemId, series, customerName, startAt },
  }));
  const team = await teamInTheWay(context, dues);
  const suggestionFor = await findSuggestions(context, dues, { places: [], dates: [] });
  return dues.map((due) => ({
    kind: 'unplaced',
    ...due.item,
    clash: findClash(team, due),
    suggestion: suggestionFor(due),
  }));
}
