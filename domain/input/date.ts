import { limits } from '../limits';
import { problems } from '../problems';
import { addDays, utcDate, weekdayOf } from '../time/dates';
import { type Reading, tidy } from './reading';

export interface DateContext {
  today: string;
  monthFirst: boolean;
  /** A date with no year, or a bare weekday, is looked for behind today instead of ahead. */
  past?: boolean;
}

const months =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const weekdays = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');
const nearbyDays = ['yesterday', 'today', 'tomorrow'];

/** "30 Dec", typed early in January, means last week even in a field that looks ahead. */
const GRACE_DAYS = 31;

/** The place, from 1, of the name that `word` spells or abbreviates; 0 for none. */
const ordinalIn = (names: string[], word: string) =>
  word.length < 3 ? 0 : names.findIndex((name) => name.startsWith(word)) + 1;

function realDate(year: number, month: number, day: number) {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
  return exists ? utcDate(date.getTime()) : undefined;
}

function inLikelyYear(month: number, day: number, { today, past }: DateContext) {
  const year = Number(today.slice(0, 4));
  const dates = [year - 1, year, year + 1].flatMap((each) => realDate(each, month, day) ?? []);
  return past
    ? dates.filter((date) => date <= addDays(today, GRACE_DAYS)).pop()
    : dates.find((date) => date >= addDays(today, -GRACE_DAYS));
}

function fromWord(word: string, { today, past }: DateContext) {
  const nearby = ordinalIn(nearbyDays, word);
  if (nearby) return addDays(today, nearby - 2);
  const weekday = ordinalIn(weekdays, word);
  if (!weekday) return undefined;
  const ahead = (weekday - weekdayOf(today) + 7) % 7;
  return addDays(today, past && ahead ? ahead - 7 : ahead);
}

/** Puts two or three typed parts in the order month, day, year. */
function arrange(parts: string[], monthFirst: boolean): number[] {
  const month = parts.map((part) => ordinalIn(months, part)).find(Boolean);
  const numbers = parts.filter((part) => ordinalIn(months, part) !== month).map(Number);
  const yearFirst = /^\d{4}$/.test(parts[0] ?? '');
  if (yearFirst) numbers.push(...numbers.splice(0, 1));
  if (month) return [month, ...numbers];
  if (yearFirst) return numbers;
  const [first = 0, second = 0, ...year] = numbers;
  // A number above 12 can only be the day, whatever the locale.
  const inOrder = second > 12 || (monthFirst && first <= 12);
  return inOrder ? numbers : [second, first, ...year];
}

function fromParts(parts: string[], context: DateContext) {
  if (parts.length < 2 || parts.length > 3) return undefined;
  const [month = 0, day = 0, year] = arrange(parts, context.monthFirst);
  if (year === undefined) return inLikelyYear(month, day, context);
  return realDate(year < 100 ? 2000 + year : year, month, day);
}

/** Reads `13 jan`, `1/13`, `2027-01-13`, `friday` or `tomorrow` as `YYYY-MM-DD`. */
export function readDate(typed: string, context: DateContext): Reading<string> {
  const text = tidy(typed).replace(/(\d)(st|nd|rd|th)\b( of\b)?/g, '$1');
  const parts = (text.match(/\d+|[^\d\s.,/-]+/g) ?? []).filter(
    (part) => !ordinalIn(weekdays, part),
  );
  const value = fromWord(text, context) ?? fromParts(parts, context);
  if (!value) return { problem: problems.typedDate };
  const year = Number(value.slice(0, 4));
  return year >= limits.year.min && year <= limits.year.max
    ? { value }
    : { problem: problems.year };
}
