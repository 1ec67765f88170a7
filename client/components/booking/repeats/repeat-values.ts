/** A repeat as the custom editor holds it: every choice at once, so that switching loses none. */
import { limits } from '@nightjar/domain/limits';
import { date } from '@nightjar/domain/model/fields';
import { dayOfMonth, monthDayChoices, monthOf } from '@nightjar/domain/planning/pattern';
import type { RepeatEnd, RepeatPattern } from '@nightjar/domain/planning/pattern';
import { problems } from '@nightjar/domain/problems';
import { addDays, weekdayOf } from '@nightjar/domain/time/dates';
import * as z from 'zod';

export const units = ['day', 'week', 'month', 'year'] as const;
export const MONTH_DAY_KINDS = ['date', 'weekday'] as const;
export const endings = ['never', 'on', 'after'] as const;

const DEFAULT_COUNT = 4;
const DEFAULT_LENGTH_DAYS = 364;

const upTo = (max: number, problem: string) => z.int(problem).min(1, problem).max(max, problem);
const count = upTo(limits.repeatCount, problems.ruleCount);

const fields = z.object({
  unit: z.enum(units),
  every: upTo(limits.repeatInterval, problems.ruleInterval),
  weekdays: z.array(z.number()),
  by: z.enum(MONTH_DAY_KINDS),
  day: z.number(),
  nth: z.number(),
  weekday: z.number(),
  seasonal: z.boolean(),
  months: z.array(z.number()),
  ends: z.enum(endings),
  lastDate: z.string(),
  count: z.custom<number>(),
});
export type RepeatValues = z.infer<typeof fields>;

export const hasMonths = ({ unit, seasonal }: RepeatValues) => seasonal || unit === 'year';

/** Only the fields that are on show can be wrong. */
export const repeatValues = (startDate: string) =>
  fields.superRefine((values, context) => {
    const refuse = (field: keyof RepeatValues, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (values.unit === 'week' && values.weekdays.length === 0)
      refuse('weekdays', problems.required);
    if (hasMonths(values) && values.months.length === 0) refuse('months', problems.required);
    if (values.ends === 'after' && !count.safeParse(values.count).success) {
      refuse('count', problems.ruleCount);
    }
    if (values.ends !== 'on') return;
    if (!date.safeParse(values.lastDate).success) refuse('lastDate', problems.required);
    else if (values.lastDate < startDate) refuse('lastDate', problems.ruleEndsBeforeStart);
  });

export function toValues(
  { monthDay, end, ...pattern }: RepeatPattern,
  startDate: string,
): RepeatValues {
  const byWeekday = [monthDay, ...monthDayChoices(startDate)].find((day) => day.kind === 'weekday');
  return {
    ...pattern,
    by: monthDay.kind,
    day: monthDay.kind === 'date' ? monthDay.day : dayOfMonth(startDate),
    nth: byWeekday?.nth ?? 1,
    weekday: byWeekday?.weekday ?? weekdayOf(startDate),
    seasonal: pattern.unit !== 'year' && pattern.months.length > 0,
    months: pattern.months.length > 0 ? pattern.months : [monthOf(startDate)],
    ends: end.kind,
    lastDate: end.kind === 'on' ? end.date : addDays(startDate, DEFAULT_LENGTH_DAYS),
    count: end.kind === 'after' ? end.count : DEFAULT_COUNT,
  };
}

function endOf({ ends, lastDate, count }: RepeatValues): RepeatEnd {
  if (ends === 'on') return { kind: ends, date: lastDate };
  return ends === 'after' ? { kind: ends, count } : { kind: ends };
}

export function toPattern(values: RepeatValues): RepeatPattern {
  const { unit, every, weekdays, by, day, nth, weekday } = values;
  return {
    unit,
    every,
    weekdays,
    monthDay: by === 'date' ? { kind: by, day } : { kind: by, nth, weekday },
    months: hasMonths(values) ? values.months : [],
    end: endOf(values),
  };
}
