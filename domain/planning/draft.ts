import { crewOf, spanOf, type Booked, type HeldTime, type Placement } from '../schedule/diary';
import { toIso } from '../time/dates';
import { minutesOf, overlaps, type Span } from '../time/spans';
import type { Team } from './free-time';

/** A team whose diary also holds what is only planned so far, so that plans never clash. */
export interface Draft extends Team {
  pencilIn(placement: Placement): void;
  blockOut(memberId: string, span: Span): void;
}

export function createDraft(team: Team): Draft {
  const pencilled = new Map<string, HeldTime<Booked>[]>();
  const knownDays: Team['knownDays'] = new Map(team.members.map(({ id }) => [id, new Map()]));
  const blockOut = (memberId: string, span: Span) => {
    const visit: Booked = {
      id: 'pencilled',
      status: 'scheduled',
      technicianId: memberId,
      startAt: toIso(span.start),
      durationMin: minutesOf(span),
    };
    pencilled.set(memberId, [
      ...(pencilled.get(memberId) ?? []),
      { start: span.start, end: span.end, visit },
    ]);
    knownDays.get(memberId)?.clear();
  };
  return {
    ...team,
    knownDays,
    diary: {
      ...team.diary,
      visitsOf: (memberId, during) =>
        team.diary
          .visitsOf(memberId, during)
          .concat(pencilled.get(memberId)?.filter((time) => overlaps(time, during)) ?? [])
          .sort((a, b) => a.start - b.start),
    },
    blockOut,
    pencilIn: (placement) => crewOf(placement).forEach((id) => blockOut(id, spanOf(placement))),
  };
}
