import { HOUR, MINUTE } from '../time/dates';
import { crewOf, spanOf, type Booked, type Diary, type Placement } from './diary';
import { isWithinHours, type Worker } from './hours';
import { travelMinutes, type Whereabouts } from './travel';

/** Worth a second look, but never a reason to refuse. */
export type Warning<V> =
  | { code: 'past' }
  | { code: 'outside_hours'; memberId: string }
  | { code: 'tight_travel'; memberId: string; visit: V; travelMin: number; gapMin: number };

export interface Surroundings<V extends Booked> {
  diary: Diary<V>;
  members: readonly Worker[];
  zone: string;
  now: number;
}

const LONGEST_DRIVE = 4 * HOUR;

function tightTravel<V extends Booked & Whereabouts>(
  diary: Diary<V>,
  memberId: string,
  placement: Placement,
  place: Whereabouts,
): Warning<V>[] {
  const { start, end } = spanOf(placement);
  const others = diary
    .visitsOf(memberId, { start: start - LONGEST_DRIVE, end: end + LONGEST_DRIVE })
    .filter(({ visit }) => visit.id !== placement.id);
  const neighbours = [
    ...others.filter((other) => other.end <= start).slice(-1),
    ...others.filter((other) => other.start >= end).slice(0, 1),
  ];
  return neighbours.flatMap(({ visit, ...other }): Warning<V>[] => {
    const gapMin = Math.floor(Math.max(start - other.end, other.start - end) / MINUTE);
    const travelMin = travelMinutes(visit, place) ?? 0;
    return travelMin > gapMin ? [{ code: 'tight_travel', memberId, visit, travelMin, gapMin }] : [];
  });
}

export function findWarnings<V extends Booked & Whereabouts>(
  { diary, members, zone, now }: Surroundings<V>,
  placement: Placement,
  place?: Whereabouts,
): Warning<V>[] {
  const span = spanOf(placement);
  const crew = crewOf(placement);
  const warnings: Warning<V>[] = span.start < now ? [{ code: 'past' }] : [];
  for (const { id, workingHours } of members.filter((member) => crew.includes(member.id))) {
    if (!isWithinHours(workingHours, span, zone)) {
      warnings.push({ code: 'outside_hours', memberId: id });
    }
    if (place) warnings.push(...tightTravel(diary, id, placement, place));
  }
  return warnings;
}
