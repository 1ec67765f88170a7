import { dateOf } from '@nightjar/domain/time/zone';
import type { Conventions } from './conventions';
import { type Instant, toEpoch } from './format-times';

/** A `YYYY-MM-DD` date, or an instant that stands for its date in the company's zone. */
type Day = Instant;
type Width = 'short' | 'long';

function names(language: string, part: 'weekday' | 'month', samples: number[]) {
  const inWidth = (width: Width) => {
    const format = new Intl.DateTimeFormat(language, { [part]: width, timeZone: 'UTC' });
    return samples.map((sample) => format.format(sample));
  };
  const known = { short: inWidth('short'), long: inWidth('long') };
  return (ordinal: number, width: Width = 'long') => known[width][ordinal - 1] ?? '';
}

// 2024 began on a Monday.
const weekdaySamples = Array.from({ length: 7 }, (_, index) => Date.UTC(2024, 0, 1 + index));
const monthSamples = Array.from({ length: 12 }, (_, index) => Date.UTC(2024, index, 15));

/** Names are in the app's language, their order is the device's, and `thisYear` goes unsaid. */
export function dateFormats(
  { monthFirst }: Conventions,
  language: string,
  zone: string,
  thisYear: number,
) {
  const weekday = names(language, 'weekday', weekdaySamples);
  const monthName = names(language, 'month', monthSamples);

  function read(day: Day) {
    const isDate = typeof day === 'string' && !day.includes('T');
    const date = new Date(isDate ? day : dateOf(toEpoch(day), zone));
    return {
      year: date.getUTCFullYear(),
      month: date.getUTCMonth() + 1,
      day: date.getUTCDate(),
      weekday: date.getUTCDay() || 7,
    };
  }

  const gap = monthFirst ? ', ' : ' ';
  const ordered = (days: number | string, month: string) =>
    monthFirst ? `${month} ${days}` : `${days} ${month}`;
  const bare = (day: Day, width: Width) =>
    ordered(read(day).day, monthName(read(day).month, width));
  const otherYear = (day: Day) => (read(day).year === thisYear ? '' : `${gap}${read(day).year}`);
  const date = (day: Day) => `${bare(day, 'short')}${gap}${read(day).year}`;
  const withWeekday = (day: Day, width: Width) =>
    weekday(read(day).weekday, width) + gap + bare(day, width) + otherYear(day);

  function dateRange(from: Day, to: Day) {
    const [first, last] = [read(from), read(to)];
    if (first.year !== last.year) return `${date(from)} – ${date(to)}`;
    if (first.month !== last.month) {
      return `${bare(from, 'short')} – ${bare(to, 'short')}${otherYear(to)}`;
    }
    const days = first.day === last.day ? first.day : `${first.day}–${last.day}`;
    return ordered(days, monthName(last.month)) + otherYear(to);
  }

  return {
    weekday,
    monthName,
    date,
    dateRange,
    dateLong: (day: Day) => withWeekday(day, 'long'),
    dateShort: (day: Day) => withWeekday(day, 'short'),
    dayMonth: (day: Day) => bare(day, 'short'),
    dayPill: (day: Day) => `${weekday(read(day).weekday, 'short')} ${read(day).day}`,
    month: (day: Day) => monthName(read(day).month),
    monthYear: (day: Day) => `${monthName(read(day).month)} ${read(day).year}`,
  };
}
