import { crewOf, spanOf, type Booked, type HeldTime, type Placement } from '../schedule/diary';
import { toIso } from '../time/dates';
import { minutesOf, overlaps, type Span } from '../time/spans';
import type { Team } from './free-time';

/** A `Team` whose `diary` includes unsaved placements, so that later ones cannot overlap them. */
export interface Draft extends Team {
  pencilIn(placement: Placement): void;
  blockOut(memberId: string, span: Span): void;
}

export function createDraft(team: Team): Draft {
  const tentativeTimes = new Map<string, HeldTime<Booked>[]>();
  const dayCache: Team['dayCache'] = new Map(team.members.map(({ id }) => [id, new Map()]));
  const blockOut = (memberId: string, span: Span) => {
    const visit: Booked = {
      id: 'tentative',
      status: 'scheduled',
      technicianId: memberId,
      startAt: toIso(span.start),
      durationMin: minutesOf(span),
    };
    tentativeTimes.set(memberId, [
      ...(tentativeTimes.get(memberId) ?? []),
      { start: span.start, end: span.end, visit },
    ]);
    dayCache.get(memberId)?.clear();
  };
  return {
    ...team,
    dayCache,
    diary: {
      ...team.diary,
      visitsOf: (memberId, during) =>
        team.diary
          .visitsOf(memberId, during)
          .concat(tentativeTimes.get(memberId)?.filter((time) => overlaps(time, during)) ?? [])
          .sort((a, b) => a.start - b.start),
    },
    blockOut,
    pencilIn: (placement) => crewOf(placement).forEach((id) => blockOut(id, spanOf(placement))),
  };
}
