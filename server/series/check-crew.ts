import type { CleanInput } from '@nightjar/domain/api/calls';
import { invalid } from '@nightjar/domain/api/errors';
import { isBookable } from '@nightjar/domain/model/member';
import { problems } from '@nightjar/domain/problems';
import type { Context } from '../context';
import { assertMembers, findTeammates } from '../openings/load-team';

type Named = Partial<Pick<CleanInput<'createSeries'>, 'technicianId' | 'helperIds' | 'fixes'>>;

/** Throws unless everyone whom a request names can be booked, and none of `leads` also helps. */
export async function checkCrew(context: Context, leads: readonly string[], named: Named) {
  const { technicianId, helperIds = [], fixes = [] } = named;
  if (leads.some((id) => helperIds.includes(id)))
    throw invalid({ helperIds: problems.leadIsHelper });
  const fields = {
    technicianId: technicianId ? [technicianId] : [],
    helperIds,
    fixes: fixes.flatMap((fix) => [fix.technicianId ?? [], fix.helperIds ?? []].flat()),
  };
  const members = await findTeammates(context);
  assertMembers(members, fields);
  for (const [field, ids] of Object.entries(fields)) {
    const canGo = members.filter(({ id }) => ids.includes(id)).every(isBookable);
    if (!canGo) throw invalid({ [field]: problems.takesNoVisits });
  }
}
