/** Reads and writes RFC 5545 RRULE text. Expanding a rule into dates is in `due-dates`. */
import * as z from 'zod';
import { limits } from '../limits';
import { date, line } from '../model/fields';
import { problems } from '../problems';

export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

const whole = (min: number, max: number, problem: string = problems.rule) =>
  z
    .string()
    .regex(/^[+-]?\d+$/, problem)
    .transform(Number)
    .refine((value) => value !== 0 && value >= min && value <= max, problem);

const commaList = <Item>(item: z.ZodType<Item, string>) =>
  z
    .string()
    .transform((text) => [...new Set(text.split(','))])
    .pipe(z.array(item))
    .optional();

const weekday = z.string().regex(/^([+-]?([1-9]|[1-4]\d|5[0-3]))?(MO|TU|WE|TH|FR|SA|SU)$/);

/** The date in an UNTIL value. */
export const untilDate = (until: string) => until.replace(/^(\d{4})(\d\d)(\d\d).*/, '$1-$2-$3');

export const toUntil = (lastDate: string) => lastDate.replace(/-/g, '');

const timeOfDay = z
  .never({
    error: ({ input }) =>
      String(input).includes(',') ? problems.ruleTooOften : problems.ruleSetsTime,
  })
  .optional();

const ruleParts = z
  .strictObject({
    FREQ: z.enum(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'], {
      error: ({ input }) =>
        /^(HOUR|MINUTE|SECOND)LY$/.test(String(input)) ? problems.ruleTooOften : problems.rule,
    }),
    INTERVAL: whole(1, limits.repeatInterval, problems.ruleInterval).optional(),
    BYMONTH: commaList(whole(1, 12)),
    BYWEEKNO: commaList(whole(-53, 53)),
    BYYEARDAY: commaList(whole(-366, 366)),
    BYMONTHDAY: commaList(whole(-31, 31)),
    BYDAY: commaList(weekday),
    BYSETPOS: commaList(whole(-366, 366)),
    BYHOUR: timeOfDay,
    BYMINUTE: timeOfDay,
    BYSECOND: timeOfDay,
    WKST: z.enum(WEEKDAY_CODES).optional(),
    COUNT: whole(1, limits.repeatCount, problems.ruleCount).optional(),
    UNTIL: z
      .string()
      .regex(/^\d{8}(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/)
      .refine((until) => date.safeParse(untilDate(until)).success, problems.year)
      .optional(),
  })
  .refine(({ COUNT, UNTIL }) => !COUNT || !UNTIL, problems.ruleTwoEnds)
  // The combinations that RFC 5545 forbids.
  .refine(({ FREQ, BYWEEKNO, BYYEARDAY }) => FREQ === 'YEARLY' || !(BYWEEKNO ?? BYYEARDAY))
  .refine(({ FREQ, BYMONTHDAY }) => FREQ !== 'WEEKLY' || !BYMONTHDAY)
  .refine(
    ({ FREQ, BYDAY, BYWEEKNO }) =>
      !/\d/.test(String(BYDAY)) || FREQ === 'MONTHLY' || (FREQ === 'YEARLY' && !BYWEEKNO),
  );
export type RuleParts = z.infer<typeof ruleParts>;

function readRule(text: string) {
  const pairs = text
    .toUpperCase()
    .replace(/\s|RRULE:/g, '')
    .split(';')
    .filter(Boolean)
    .map((part) => part.split(/=(.*)/, 2));
  const given = Object.fromEntries(pairs) as Record<string, string>;
  const wellFormed = Object.values(given).filter(Boolean).length === pairs.length;
  return ruleParts.safeParse(wellFormed ? given : null, { error: () => problems.rule });
}

/** The parts of a rule that has passed the `rule` schema. */
export function parseRule(text: string): RuleParts {
  const { data, error } = readRule(text);
  if (error) throw error;
  return data;
}

export const formatRule = (parts: RuleParts) =>
  ruleParts
    .keyof()
    .options.filter((key) => String(parts[key] ?? ''))
    .map((key) => `${key}=${String(parts[key])}`)
    .join(';');

export const endingOn = (text: string, lastDate: string) =>
  formatRule({ ...parseRule(text), COUNT: undefined, UNTIL: toUntil(lastDate) });

/** An RRULE value, in any case and with or without its `RRULE:` label. Comes out tidied. */
export const rule = line.min(1, problems.required).transform((text, context) => {
  const { data, error } = readRule(text);
  if (data) return formatRule(data);
  context.addIssue({ code: 'custom', message: error.issues[0]?.message });
  return z.NEVER;
});
