import type { Member } from '../model/member';
import type { WorkingPeriod } from '../model/working-hours';
import { clockToMinute, datesBetween, weekdayOf } from '../time/dates';
import { contains, merge, subtract, type Span } from '../time/spans';
import { dateOf, toInstant } from '../time/zone';
import type { Diary } from './diary';

export type Worker = Pick<Member, 'id' | 'workingHours'>;

/** The working periods of one date, in order. */
export function workingSpans(hours: readonly WorkingPeriod[], date: string, zone: string): Span[] {
  const weekday = weekdayOf(date);
  const at = (clock: string) => toInstant(date, clockToMinute(clock), zone);
  return merge(
    hours
      .filter((period) => period.weekday === weekday)
      .map(({ start, end }) => ({ start: at(start), end: at(end) })),
  );
}

export function isWithinHours(hours: readonly WorkingPeriod[], span: Span, zone: string) {
  const dates = datesBetween(dateOf(span.start, zone), dateOf(span.end - 1, zone));
  const working = merge(dates.flatMap((date) => workingSpans(hours, date, zone)));
  return working.some((period) => contains(period, span));
}

/** A member's working time on one date that neither a visit nor time off has taken. */
export const freeSpans = (diary: Diary, worker: Worker, date: string, zone: string): Span[] =>
  workingSpans(worker.workingHours, date, zone).flatMap((period) =>
    subtract(
      [period],
      [...diary.visitsOf(worker.id, period), ...diary.timeOffOf(worker.id, period)],
    ),
  );
