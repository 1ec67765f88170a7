import { assertCrewCanGo, claimsTime, type VisitChange } from '@nightjar/domain/schedule/changes';
import { conflictError, findEndStateConflict } from '@nightjar/domain/schedule/conflicts';
import {
  crewOf,
  holdsTime,
  spanOf,
  type Booked,
  type Placement,
} from '@nightjar/domain/schedule/diary';
import { toIso } from '@nightjar/domain/time/dates';
import { cover } from '@nightjar/domain/time/spans';
import { sql } from 'kysely';
import type { CompanyContext } from '../context';
import { timeOffDuring } from '../time-off/queries';
import { selectVisits } from '../visits/select-visits';
import { lockMembers } from './lock-members';

/** The saved visits that share a person and some time with any of `placements`. */
export async function visitsInTheWay(
  { db, company }: CompanyContext,
  placements: readonly Placement[],
) {
  const claims = placements.flatMap((placement) => {
    const { start, end } = spanOf(placement);
    return crewOf(placement).map((memberId) => ({
      memberId,
      during: `[${toIso(start)},${toIso(end)})`,
    }));
  });
  const { rows } = await sql<Booked>`
    select distinct v.id, v.technician_id, v.helper_ids, v.start_at, v.duration_min, v.status
    from unnest(
      ${claims.map(({ memberId }) => memberId)}::uuid[],
      ${claims.map(({ during }) => during)}::tstzrange[]
    ) as claim (member_id, during)
    cross join lateral (
      select visit_id from visit_crews
      where member_id = claim.member_id and during && claim.during
      offset 0 -- one probe of the exclusion index per claim, whatever the statistics say
    ) crew
    join visits v on v.company_id = ${company.id} and v.id = crew.visit_id`.execute(db);
  return rows;
}

export interface CheckOptions {
  /** Skips the time off and active member checks, since the previous placement may fail them. */
  isUndo?: boolean;
}

/** Throws unless everyone is free, once all of `changes` has taken effect. */
export async function checkTimes(
  context: CompanyContext,
  changes: readonly VisitChange[],
  { isUndo }: CheckOptions,
) {
  const claims = changes.filter(claimsTime);
  if (claims.length === 0) return;
  const placed = claims.map(({ after }) => after);

  const members = await lockMembers(context, [...new Set(placed.flatMap(crewOf))]);
  if (!isUndo) for (const change of claims) assertCrewCanGo(change, members);

  const others = await visitsInTheWay(context, placed);
  const timeOff = isUndo ? [] : await timeOffDuring(context, cover(placed.map(spanOf)));
  const cancelled = changes.map(({ after }) => after).filter((visit) => !holdsTime(visit));
  const conflict = findEndStateConflict<Booked>(others, timeOff, [...placed, ...cancelled]);
  if (!conflict) return;
  if (conflict.code === 'time_off') throw conflictError(conflict);
  const visit = await selectVisits(context)
    .where('v.id', '=', conflict.visit.id)
    .executeTakeFirst();
  throw conflictError({ ...conflict, visit });
}
