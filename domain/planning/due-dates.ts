/** Expands repeat rules. For the server only: the library is too heavy for the app's bundle. */
import { RRuleTemporal } from 'rrule-temporal';
import { invalid } from '../api/errors';
import { limits } from '../limits';
import type { Series } from '../model/series';
import { problems } from '../problems';
import { addDays, clockToMinute, utcDate } from '../time/dates';
import { toInstant } from '../time/zone';
import { formatRule, parseRule, toUntil, untilDate, type RuleParts } from './rule';

export type Repeat = Pick<Series, 'startDate' | 'startTime' | 'rule'>;

/** A repeat is topped up to `most` days ahead once it is down to `least`. */
export const DAYS_AHEAD = { least: 372, most: 400 };

/** Every date and weekday recurs within 28 years, so a longer search finds nothing new. */
const SEARCHED_YEARS = 28;

/** A repeat that ends within this many visits is booked whole, however far off its end is. */
const SHORT_REPEAT = 120;

export const startOn = (date: string, { startTime }: Pick<Repeat, 'startTime'>, zone: string) =>
  toInstant(date, clockToMinute(startTime), zone);

/**
 * The dates that match a rule, whatever its end, for as long as `wanted` says so. They are expanded
 * as UTC midnights, since in a real zone the library drops a date whose hour a clock change skips.
 */
function matches(
  parts: RuleParts,
  startDate: string,
  wanted: (date: string, index: number) => boolean,
  extension = '',
): string[] {
  const lastYear = Math.min(Number(startDate.slice(0, 4)) + SEARCHED_YEARS, limits.year.max);
  const rule = formatRule({ ...parts, COUNT: undefined, UNTIL: `${lastYear}1231T000000Z` });
  return new RRuleTemporal({
    rruleString: `DTSTART:${toUntil(startDate)}T000000Z\nRRULE:${extension}${rule}`,
    maxIterations: (SEARCHED_YEARS + 2) * 366,
  })
    .all((time, index) => wanted(utcDate(time.epochMilliseconds), index))
    .map((time) => utcDate(time.epochMilliseconds));
}

/** RFC 5545 skips a month that lacks the day. With RFC 7529's SKIP the visit is on its last day. */
function forShortMonths(parts: RuleParts, startDate: string) {
  const { FREQ, BYDAY, BYSETPOS, BYYEARDAY, BYWEEKNO, BYMONTHDAY } = parts;
  const byDate = /MONTHLY|YEARLY/.test(FREQ) && !(BYDAY ?? BYSETPOS ?? BYYEARDAY ?? BYWEEKNO);
  const late = (BYMONTHDAY ?? [Number(startDate.slice(8))]).some((day) => day > 28);
  return byDate && late ? 'RSCALE=GREGORIAN;SKIP=BACKWARD;' : '';
}

function isPastEnd(date: string, repeat: Repeat, until: string | undefined, zone: string) {
  if (!until) return false;
  const time = `${until.slice(9, 11) || '23'}:${until.slice(11, 13) || '59'}`;
  const end = `${untilDate(until)}T${time}`;
  return until.endsWith('Z')
    ? startOn(date, repeat, zone) > Date.parse(`${end}Z`)
    : `${date}T${repeat.startTime}` > end;
}

export interface DueDates {
  dates: string[];
  /** The first date that is not among them; null when the repeat ends before it has one. */
  next: string | null;
}

/** The dates of a repeat from its start, for as long as `wanted` says so. */
export function dueDates(
  repeat: Repeat,
  zone: string,
  wanted: (date: string, index: number) => boolean,
): DueDates {
  const parts = parseRule(repeat.rule);
  let next: string | null = null;
  const isDue = (date: string, index: number) => {
    if (index === parts.COUNT || isPastEnd(date, repeat, parts.UNTIL, zone)) return false;
    if (!wanted(date, index)) next = date;
    return next === null;
  };
  const dates = matches(parts, repeat.startDate, isDue, forShortMonths(parts, repeat.startDate));
  return { dates, next };
}

/** The dates that a new repeat books at once. Throws `invalid` if it has none. */
export function firstDueDates(repeat: Repeat, zone: string, today: string, atLeast = 1): DueDates {
  const parts = parseRule(repeat.rule);
  if (repeat.startDate < addDays(today, -limits.repeatBackdatedDays)) {
    throw invalid({ startDate: problems.repeatBackdated });
  }
  if (matches(parts, repeat.startDate, (_, index) => index === 0).length === 0) {
    throw invalid({ rule: problems.ruleNeverMatches });
  }

  if (parts.COUNT ?? parts.UNTIL) {
    const whole = dueDates(repeat, zone, (_, index) => index < SHORT_REPEAT);
    if (whole.dates.length === 0) throw invalid({ rule: problems.ruleEndsBeforeStart });
    if (whole.next === null) return whole;
  }
  const through = addDays(repeat.startDate > today ? repeat.startDate : today, DAYS_AHEAD.most);
  return dueDates(repeat, zone, (date, index) => date <= through || index < atLeast);
}
