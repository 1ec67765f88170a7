import { limits } from '@nightjar/domain/limits';
import { defaultWorkingHours, type WorkingPeriod } from '@nightjar/domain/model/working-hours';
import { clockToMinute, minuteToClock } from '@nightjar/domain/time/dates';

type Week = readonly WorkingPeriod[];

const NOON = 12 * 60;
const BREAK_MIN = 60;
const STEP_MIN = 15;

export const weekdaysFrom = (first: number) =>
  Array.from({ length: 7 }, (_, index) => ((first - 1 + index) % 7) + 1);

export const periodsOn = (week: Week, weekday: number) =>
  week.filter((period) => period.weekday === weekday);

export const inOrder = (week: Week) =>
  [...week].sort((a, b) => a.weekday - b.weekday || a.start.localeCompare(b.start));

const movedTo = (periods: Week, weekday: number) =>
  periods.map((period) => ({ ...period, weekday }));

export const withoutDay = (week: Week, weekday: number) =>
  week.filter((period) => period.weekday !== weekday);

/** A day that is switched on starts with the hours of the week's first working day. */
export function withDay(week: Week, weekday: number) {
  const source = week.length > 0 ? week : defaultWorkingHours;
  return [...week, ...movedTo(periodsOn(source, source[0]?.weekday ?? 1), weekday)];
}

/** Days off stay off. */
export function copiedFrom(week: Week, weekday: number) {
  const workingDays = [...new Set(week.map((period) => period.weekday))];
  return workingDays.flatMap((day) => movedTo(periodsOn(week, weekday), day));
}

const lengthOf = ({ start, end }: WorkingPeriod) =>
  start && end ? clockToMinute(end) - clockToMinute(start) : 0;

/** Cuts an hour out of the day's longest period, at noon if it can. Undefined with no room. */
export function withBreak(week: Week, weekday: number) {
  const periods = periodsOn(week, weekday);
  if (periods.length >= limits.workingPeriods / 7) return undefined;
  const [longest] = periods.sort((a, b) => lengthOf(b) - lengthOf(a));
  if (!longest || lengthOf(longest) < BREAK_MIN + 2 * STEP_MIN) return undefined;
  const [start, end] = [clockToMinute(longest.start), clockToMinute(longest.end)];
  const middle = Math.round((start + end - BREAK_MIN) / 2 / STEP_MIN) * STEP_MIN;
  const pause = start < NOON && NOON + BREAK_MIN < end ? NOON : middle;
  const halves = [
    { ...longest, end: minuteToClock(pause) },
    { ...longest, start: minuteToClock(pause + BREAK_MIN) },
  ];
  return week.flatMap((period) => (period === longest ? halves : period));
}

/** Joins the period at `index` to the one before it. */
export const withoutBreak = (week: Week, index: number) =>
  week
    .map((period, at) =>
      at === index - 1 ? { ...period, end: week[index]?.end ?? period.end } : period,
    )
    .filter((_, at) => at !== index);
