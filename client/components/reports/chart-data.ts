import type { Report } from '@nightjar/domain/model/report';
import { startOfWeek } from '@nightjar/domain/time/dates';

export type Period = 'day' | 'week' | 'month';
type DayRevenue = Pick<Report['days'][number], 'date' | 'revenueCents'>;

const MOST_BARS = 31;

function periodFor(dayCount: number): Period {
  if (dayCount <= MOST_BARS) return 'day';
  return dayCount <= (MOST_BARS - 1) * 7 ? 'week' : 'month';
}

/** Sums days into bars that fit a phone. Each bar is dated by its first day within the range. */
export function revenueByPeriod(days: DayRevenue[], firstWeekday: number) {
  const period = periodFor(days.length);
  const keyOf = {
    day: (date: string) => date,
    week: (date: string) => startOfWeek(date, firstWeekday),
    month: (date: string) => date.slice(0, 7),
  }[period];

  const bars = new Map<string, DayRevenue>();
  for (const { date, revenueCents } of days) {
    const bar = bars.get(keyOf(date)) ?? { date, revenueCents: 0 };
    bar.revenueCents += revenueCents;
    bars.set(keyOf(date), bar);
  }
  return { period, bars: [...bars.values()] };
}

const MOST_STEPS = 5;

/** Round values from 0 up to the first that reaches `highest`. */
export function axisTicks(highest: number, smallestStep: number) {
  const rough = Math.max(highest / MOST_STEPS, smallestStep);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= rough) ?? 10);
  const steps = Math.max(1, Math.ceil(highest / step));
  return Array.from({ length: steps + 1 }, (_, index) => index * step);
}
