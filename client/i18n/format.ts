import type { Conventions } from './conventions';
import { dateFormats } from './format-dates';
import { numberFormats } from './format-numbers';
import { type Instant, timeFormats } from './format-times';

interface Setting {
  language: string;
  zone: string;
  currency: string;
  thisYear: number;
}

export function createFormat(
  conventions: Conventions,
  { language, zone, currency, thisYear }: Setting,
) {
  const times = timeFormats(conventions, zone);
  const dates = dateFormats(conventions, language, zone, thisYear);
  return {
    ...times,
    ...dates,
    ...numberFormats(conventions, currency),
    dateTime: (at: Instant) => `${dates.dateShort(at)}, ${times.time(at)}`,
    firstWeekday: conventions.firstWeekday,
    zone,
    currency,
  };
}

export type Format = ReturnType<typeof createFormat>;
