/** A repeat as a form holds it and as it is put into words. */
import { addDays, weekdayOf } from '../time/dates';
import { formatRule, parseRule, toUntil, untilDate, WEEKDAY_CODES, type RuleParts } from './rule';

/** For `day` and `nth`: the last of the month. */
export const LAST = -1;

export type MonthDay =
  { kind: 'date'; day: number } | { kind: 'weekday'; nth: number; weekday: number };

export type RepeatEnd =
  { kind: 'never' } | { kind: 'on'; date: string } | { kind: 'after'; count: number };

export interface RepeatPattern {
  unit: 'day' | 'week' | 'month' | 'year';
  every: number;
  /** For weeks: 1 for Monday to 7 for Sunday. */
  weekdays: number[];
  /** For months and years. A date that a short month lacks falls on its last day. */
  monthDay: MonthDay;
  /** Only in these months, 1 to 12. Empty is all of them or, for years, the starting month. */
  months: number[];
  end: RepeatEnd;
}

const frequencies = { day: 'DAILY', week: 'WEEKLY', month: 'MONTHLY', year: 'YEARLY' } as const;
const units = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' } as const;

export const monthOf = (date: string) => Number(date.slice(5, 7));
export const dayOfMonth = (date: string) => Number(date.slice(8));

/** The ways to name a date within its month: "the 26th", "the fourth Friday", "the last Friday". */
export function monthDayChoices(date: string): [MonthDay, ...MonthDay[]] {
  const day = dayOfMonth(date);
  const weekday = weekdayOf(date);
  const endsWithin = (days: number) => monthOf(addDays(date, days)) !== monthOf(date);
  const choices: [MonthDay, ...MonthDay[]] = [{ kind: 'date', day }];
  if (day <= 28) choices.push({ kind: 'weekday', nth: Math.ceil(day / 7), weekday });
  if (endsWithin(7)) choices.push({ kind: 'weekday', nth: LAST, weekday });
  if (endsWithin(1) && day < 31) choices.push({ kind: 'date', day: LAST });
  return choices;
}

/** Every so many days, weeks, months or years from `startDate`, without end. */
export const plainPattern = (
  unit: RepeatPattern['unit'],
  every: number,
  startDate: string,
): RepeatPattern => ({
  unit,
  every,
  weekdays: [weekdayOf(startDate)],
  monthDay: monthDayChoices(startDate)[0],
  months: [],
  end: { kind: 'never' },
});

/** The preset patterns starting on `startDate`. The monthly ones fall on `monthDay`. */
export const getRepeatPresets = (startDate: string, monthDay = monthDayChoices(startDate)[0]) => ({
  weekly: plainPattern('week', 1, startDate),
  monthly: { ...plainPattern('month', 1, startDate), monthDay },
  everyTwoMonths: { ...plainPattern('month', 2, startDate), monthDay },
  quarterly: { ...plainPattern('month', 3, startDate), monthDay },
});
export type RepeatPreset = keyof ReturnType<typeof getRepeatPresets>;

const isLast = (day: MonthDay) => (day.kind === 'date' ? day.day : day.nth) === LAST;

/** The same repeat once its start moves: "second Tuesday" may become "third Friday". */
export function shiftPattern(pattern: RepeatPattern, from: string, to: string): RepeatPattern {
  const choices = monthDayChoices(to);
  const alike = choices.filter(({ kind }) => kind === pattern.monthDay.kind);
  const swap = (values: number[], of: (date: string) => number) =>
    values.includes(of(to)) ? values : values.map((value) => (value === of(from) ? of(to) : value));
  return {
    ...pattern,
    weekdays: swap(pattern.weekdays, weekdayOf),
    months: pattern.unit === 'year' ? swap(pattern.months, monthOf) : pattern.months,
    monthDay:
      alike.find((day) => isLast(day) === isLast(pattern.monthDay)) ?? alike[0] ?? choices[0],
  };
}

/** Whether the pattern's weekday or day of the month describes `date`. Ignores months and interval. */
export function describesDate({ unit, weekdays, monthDay }: RepeatPattern, date: string): boolean {
  if (unit === 'day') return true;
  if (unit === 'week') return weekdays.includes(weekdayOf(date));
  return monthDayChoices(date).some((choice) => isSameMonthDay(choice, monthDay));
}

const isSameMonthDay = (a: MonthDay, b: MonthDay) =>
  a.kind === 'date'
    ? b.kind === 'date' && a.day === b.day
    : b.kind === 'weekday' && a.nth === b.nth && a.weekday === b.weekday;

const codeOf = (weekday: number) => WEEKDAY_CODES[weekday - 1] ?? '';
const weekdayIn = (code: string) => WEEKDAY_CODES.indexOf(code.slice(-2)) + 1;
const ascending = (values: readonly number[]) => [...values].sort((a, b) => a - b);

function dayParts({ unit, weekdays, monthDay }: RepeatPattern): Partial<RuleParts> {
  if (unit === 'day') return {};
  if (unit === 'week') return { BYDAY: ascending(weekdays).map(codeOf) };
  if (monthDay.kind === 'date') return { BYMONTHDAY: [monthDay.day] };
  return { BYDAY: [`${monthDay.nth}${codeOf(monthDay.weekday)}`] };
}

export function patternToRule(pattern: RepeatPattern, startDate: string): string {
  const { unit, every, months, end } = pattern;
  return formatRule({
    FREQ: frequencies[unit],
    INTERVAL: every === 1 ? undefined : every,
    BYMONTH: unit === 'year' && months.length === 0 ? [monthOf(startDate)] : ascending(months),
    ...dayParts(pattern),
    COUNT: end.kind === 'after' ? end.count : undefined,
    UNTIL: end.kind === 'on' ? toUntil(end.date) : undefined,
  });
}

/** Null for a rule, given through the API, that says more than a pattern can. */
export function ruleToPattern(rule: string, startDate: string): RepeatPattern | null {
  const { FREQ, INTERVAL = 1, BYMONTH, BYDAY, BYMONTHDAY, COUNT, UNTIL, ...rest } = parseRule(rule);
  const pattern = { ...plainPattern(units[FREQ], INTERVAL, startDate), months: BYMONTH ?? [] };
  if (COUNT) pattern.end = { kind: 'after', count: COUNT };
  if (UNTIL) pattern.end = { kind: 'on', date: untilDate(UNTIL) };

  const [day, ...moreDays] = [...(BYMONTHDAY ?? []), ...(BYDAY ?? [])];
  if (Object.keys(rest).length > 0) return null;
  if (day === undefined) return pattern;
  if (FREQ === 'WEEKLY') return { ...pattern, weekdays: BYDAY?.map(weekdayIn) ?? [] };
  if (FREQ === 'DAILY' || moreDays.length > 0 || (FREQ === 'YEARLY' && !BYMONTH)) return null;
  if (typeof day === 'number') {
    return day < LAST ? null : { ...pattern, monthDay: { kind: 'date', day } };
  }
  const nth = Number(day.slice(0, -2));
  const nameable = nth === LAST || (nth >= 1 && nth <= 4);
  return nameable
    ? { ...pattern, monthDay: { kind: 'weekday', nth, weekday: weekdayIn(day) } }
    : null;
}
