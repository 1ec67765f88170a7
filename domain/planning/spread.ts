import { HOUR } from '../time/dates';

export interface Choice {
  technicianId: string;
  date: string;
  start: number;
  travelMin: number | null;
}

export const MAX_OPENINGS_PER_DAY = 4;

const apart = (a: Choice, b: Choice) => Math.abs(a.start - b.start);

/** Whether a choice adds something to those of its day. The laxer tests fill what is left. */
const tests: ((choice: Choice, sameDay: Choice[]) => boolean)[] = [
  (choice, sameDay) =>
    sameDay.length < MAX_OPENINGS_PER_DAY &&
    sameDay.every((other) => apart(choice, other) >= 2 * HOUR),
  (choice, sameDay) => sameDay.every((other) => apart(choice, other) >= HOUR),
  (choice, sameDay) =>
    sameDay.every(
      (other) => other.technicianId !== choice.technicianId || apart(choice, other) >= HOUR,
    ),
];

/** The best of `choices` and others that differ from it and from each other, best first. */
export function spreadOut(
  choices: readonly Choice[],
  compare: (a: Choice, b: Choice) => number,
  limit: number,
): Choice[] {
  const ranked = [...choices].sort(compare);
  const picked: Choice[] = [];
  const offersOf = ({ technicianId }: Choice) =>
    picked.filter((other) => other.technicianId === technicianId).length;

  for (const test of tests) {
    const adds = (choice: Choice) =>
      test(
        choice,
        picked.filter(({ date }) => date === choice.date),
      );
    for (const choice of ranked) {
      if (picked.length === limit) break;
      if (!adds(choice)) continue;
      // Among equals the technicians take turns, so that the first is not offered everything.
      const equals = ranked.filter((other) => compare(other, choice) === 0 && adds(other));
      picked.push(
        equals.reduce((best, other) => (offersOf(other) < offersOf(best) ? other : best)),
      );
    }
  }
  return picked.sort(compare);
}
