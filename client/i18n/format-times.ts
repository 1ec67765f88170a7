import { clockToMinute, MINUTE, MINUTES_PER_DAY } from '@nightjar/domain/time/dates';
import { toWall } from '@nightjar/domain/time/zone';
import { t } from 'i18next';
import type { Conventions } from './conventions';

/** An ISO instant or epoch milliseconds. */
export type Instant = string | number;
/** `HH:MM` or minutes past midnight. */
type Clock = string | number;

export const toEpoch = (at: Instant) => (typeof at === 'string' ? Date.parse(at) : at);
const toMinute = (clock: Clock) => (typeof clock === 'string' ? clockToMinute(clock) : clock);

/** Built by hand: a schedule needs hundreds at once, and Intl's forms are too wide for a block. */
export function timeFormats({ uses24Hours }: Conventions, zone: string) {
  const [am, pm] = [` ${t('format.am')}`, ` ${t('format.pm')}`];
  const minuteOf = (at: Instant) => toWall(toEpoch(at), zone).minute;

  function period(minute: number) {
    if (uses24Hours) return '';
    return minute % MINUTES_PER_DAY < MINUTES_PER_DAY / 2 ? am : pm;
  }

  function digits(minute: number) {
    const hour = Math.floor(minute / 60);
    return `${uses24Hours ? hour : hour % 12 || 12}:${String(minute % 60).padStart(2, '0')}`;
  }

  const clock = (value: Clock) => digits(toMinute(value)) + period(toMinute(value));

  function clockRange(from: Clock, to: Clock) {
    const [start, end] = [toMinute(from), toMinute(to)];
    const samePeriod = start <= end && end - start < 720 && period(start) === period(end);
    return `${samePeriod ? digits(start) : clock(start)}–${clock(end)}`;
  }

  const timeRange = (from: Instant, to: Instant) => clockRange(minuteOf(from), minuteOf(to));

  return {
    clock,
    clockRange,
    timeRange,
    time: (at: Instant) => clock(minuteOf(at)),
    hour: (minute: number) => (uses24Hours ? clock(minute) : clock(minute).replace(':00', '')),
    visitTime: ({ startAt, durationMin }: { startAt: Instant; durationMin: number }) =>
      timeRange(startAt, toEpoch(startAt) + durationMin * MINUTE),
  };
}
