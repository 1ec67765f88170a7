/** The conflict check. The form, the drag on the schedule and the server all ask it here. */
import { ApiError } from '../api/errors';
import type { TimeOff } from '../model/time-off';
import type { Visit } from '../model/visit';
import { contains, overlapMinutes } from '../time/spans';
import { createDiary, crewOf, holdsTime, spanOf } from './diary';
import type { Booked, Diary, Placement } from './diary';

export type Conflict<V> =
  | { code: 'visit_conflict'; memberId: string; visit: V; overlapMin: number }
  | { code: 'time_off'; memberId: string; timeOff: TimeOff };

function findClash<V extends Booked>(diary: Diary<V>, placement: Placement): Conflict<V> | null {
  const span = spanOf(placement);
  for (const memberId of crewOf(placement)) {
    const hit = diary.visitsOf(memberId, span).find(({ visit }) => visit.id !== placement.id);
    if (!hit) continue;
    const overlapMin = Math.ceil(overlapMinutes(hit, span));
    return { code: 'visit_conflict', memberId, visit: hit.visit, overlapMin };
  }
  return null;
}

/** Time off refuses only newly claimed time: a visit that it caught can still be edited. */
function findTimeOff<V extends Booked>(diary: Diary<V>, placement: Placement): Conflict<V> | null {
  const span = spanOf(placement);
  for (const memberId of crewOf(placement)) {
    const [absent] = diary.timeOffOf(memberId, span);
    if (!absent) continue;
    const held = diary.visitsOf(memberId, span).find(({ visit }) => visit.id === placement.id);
    if (!held || !contains(held, span)) {
      return { code: 'time_off', memberId, timeOff: absent.timeOff };
    }
  }
  return null;
}

/** Why one visit cannot be booked at, or moved to, `placement`; null if it can. */
export const findConflict = <V extends Booked>(diary: Diary<V>, placement: Placement) =>
  findClash(diary, placement) ?? findTimeOff(diary, placement);

/** The first conflict once all of `changed` (new and altered visits) has taken effect. */
export function findEndStateConflict<V extends Booked>(
  visits: readonly V[],
  timeOff: readonly TimeOff[],
  changed: readonly V[],
): (Conflict<V> & { changed: V }) | null {
  const changedIds = new Set(changed.map(({ id }) => id));
  const before = createDiary(visits, timeOff);
  const after = createDiary([...visits.filter(({ id }) => !changedIds.has(id)), ...changed], []);
  for (const visit of changed.filter(holdsTime)) {
    const conflict = findClash(after, visit) ?? findTimeOff(before, visit);
    if (conflict) return { ...conflict, changed: visit };
  }
  return null;
}

export const conflictError = (conflict: Conflict<Visit | undefined>) =>
  conflict.code === 'time_off'
    ? new ApiError('time_off', 'The technician has time off then', { timeOff: conflict.timeOff })
    : new ApiError('visit_conflict', 'The technician is already booked then', {
        visit: conflict.visit,
      });

export type Catch =
  | { code: 'time_off'; memberId: string; timeOff: TimeOff }
  | { code: 'deactivated'; memberId: string };

/** What has since taken someone away from a visit that is still scheduled; null if nothing. */
export function findCatch(
  diary: Diary,
  visit: Booked,
  isActive: (memberId: string) => boolean,
): Catch | null {
  if (visit.status !== 'scheduled') return null;
  const span = spanOf(visit);
  for (const memberId of crewOf(visit)) {
    if (!isActive(memberId)) return { code: 'deactivated', memberId };
    const [absent] = diary.timeOffOf(memberId, span);
    if (absent) return { code: 'time_off', memberId, timeOff: absent.timeOff };
  }
  return null;
}
