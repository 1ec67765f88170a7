import { limits } from '../limits';
import type { TimeOff } from '../model/time-off';
import type { Visit } from '../model/visit';
import { MINUTE } from '../time/dates';
import { overlaps, type Span } from '../time/spans';

/** Who goes, and when. A draft has no id yet. */
export interface Placement extends Pick<Visit, 'technicianId' | 'startAt' | 'durationMin'> {
  id?: string;
  helperIds?: readonly string[];
}

/** As much of a saved visit as the schedule's rules need. */
export type Booked = Placement & Pick<Visit, 'id' | 'status'>;

export const crewOf = (visit: Pick<Placement, 'technicianId' | 'helperIds'>) => [
  visit.technicianId,
  ...(visit.helperIds ?? []),
];

export function spanOf({ startAt, durationMin }: Pick<Placement, 'startAt' | 'durationMin'>): Span {
  const start = Date.parse(startAt);
  return { start, end: start + durationMin * MINUTE };
}

export const timeOffSpan = ({ startAt, endAt }: Pick<TimeOff, 'startAt' | 'endAt'>): Span => ({
  start: Date.parse(startAt),
  end: Date.parse(endAt),
});

/** Completed and missed visits keep their time; only cancelling frees it. */
export const holdsTime = ({ status }: Pick<Visit, 'status'>) => status !== 'cancelled';

export type HeldTime<V> = Span & { visit: V };
export type AbsentTime = Span & { timeOff: TimeOff };

/** Visits and time off, parsed once and looked up by member. Answers are in order of start. */
export interface Diary<V extends Booked = Booked> {
  visitsOf(memberId: string, during: Span): HeldTime<V>[];
  timeOffOf(memberId: string, during: Span): AbsentTime[];
}

const byStart = (a: Span, b: Span) => a.start - b.start;

/** The index of the first span in `sorted` that starts at or after `instant`. */
function findLowerBound(sorted: readonly Span[], instant: number): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sorted[middle]?.start ?? instant) < instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Binary search: an overlapping entry starts at most `limits.durationMin.max` before `during`. */
const findOverlappingTimes = <Time extends Span>(sorted: readonly Time[], during: Span) =>
  sorted
    .slice(
      findLowerBound(sorted, during.start - limits.durationMin.max * MINUTE),
      findLowerBound(sorted, during.end),
    )
    .filter((time) => overlaps(time, during));

export function createDiary<V extends Booked>(
  visits: readonly V[],
  timeOff: readonly TimeOff[],
): Diary<V> {
  const absences = timeOff.map((off) => ({ timeOff: off, ...timeOffSpan(off) })).sort(byStart);
  const bookedTimes = visits.filter(holdsTime).map((visit) => {
    const { start, end } = spanOf(visit);
    return { start, end, visit };
  });
  const byMember = new Map<string, HeldTime<V>[]>();
  for (const time of bookedTimes.sort(byStart)) {
    for (const memberId of crewOf(time.visit)) {
      const times = byMember.get(memberId);
      if (times) times.push(time);
      else byMember.set(memberId, [time]);
    }
  }
  return {
    visitsOf: (memberId, during) => findOverlappingTimes(byMember.get(memberId) ?? [], during),
    timeOffOf: (memberId, during) =>
      absences.filter(
        (time) => (time.timeOff.memberId ?? memberId) === memberId && overlaps(time, during),
      ),
  };
}
