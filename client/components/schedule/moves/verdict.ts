import type { Member } from '@nightjar/domain/model/member';
import type { Visit } from '@nightjar/domain/model/visit';
import { canGo } from '@nightjar/domain/schedule/changes';
import { findConflict, type Conflict } from '@nightjar/domain/schedule/conflicts';
import { crewOf, type Placement } from '@nightjar/domain/schedule/diary';
import { findWarnings, type Surroundings, type Warning } from '@nightjar/domain/schedule/warnings';

export type Known = Omit<Surroundings<Visit>, 'members'> & { members: readonly Member[] };

/** The weightiest thing to say against a placement; empty if there is nothing. */
export interface Verdict {
  unbookable?: Member;
  conflict?: Conflict<Visit>;
  warning?: Warning<Visit>;
}

export const isSamePlace = (a: Placement, b: Placement) =>
  a.startAt === b.startAt &&
  a.durationMin === b.durationMin &&
  String(crewOf(a)) === String(crewOf(b));

export const placed = (visit: Visit, to: Placement): Visit => ({
  ...visit,
  technicianId: to.technicianId,
  helperIds: (to.helperIds ?? visit.helperIds).filter((id) => id !== to.technicianId),
  startAt: to.startAt,
  durationMin: to.durationMin,
});

export function judge(known: Known, placement: Placement, visit?: Visit): Verdict {
  if (visit) {
    if (isSamePlace(visit, placement)) return {};
    const [crew, change] = [crewOf(placement), { before: visit, after: placed(visit, placement) }];
    const unbookable = known.members.find((one) => crew.includes(one.id) && !canGo(change, one));
    if (unbookable) return { unbookable };
  }
  const conflict = findConflict(known.diary, placement);
  return conflict ? { conflict } : { warning: findWarnings(known, placement, visit)[0] };
}
