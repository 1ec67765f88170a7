/** The only module that converts between instants and a zone's wall clock. */
import { IANAZone } from 'luxon';
import { DAY, MINUTE, MINUTES_PER_DAY, utcDate } from './dates';
import type { Span } from './spans';
import { findZoneAlias } from './zone-aliases';

export interface WallTime {
  date: string;
  /** Minutes past midnight as the clock reads, whatever the clock did earlier that day. */
  minute: number;
}

function resolveZone(name: string) {
  const zone = IANAZone.create(name);
  return zone.isValid ? zone : IANAZone.create(findZoneAlias(name) ?? name);
}

// Names only: some engines also take "+05:00", which others and PostgreSQL read differently.
export const isTimeZone = (name: string) =>
  /^[a-z]/i.test(name) &&
  [name, findZoneAlias(name) ?? name].some((candidate) => IANAZone.isValidZone(candidate));

const getExactOffset = (instant: number, zone: string) =>
  resolveZone(zone).offset(instant) * MINUTE;

// A look-up takes tens of microseconds and a schedule needs thousands, nearly all on days
// when the offset does not change.
const midnightOffsets = new Map<string, Map<number, number>>();

function offsetAtUtcMidnight(day: number, zone: string): number {
  let known = midnightOffsets.get(zone);
  if (!known) midnightOffsets.set(zone, (known = new Map<number, number>()));
  let offset = known.get(day);
  if (offset === undefined) known.set(day, (offset = getExactOffset(day * DAY, zone)));
  return offset;
}

function offsetAt(instant: number, zone: string): number {
  const day = Math.floor(instant / DAY);
  const offset = offsetAtUtcMidnight(day, zone);
  return offset === offsetAtUtcMidnight(day + 1, zone) ? offset : getExactOffset(instant, zone);
}

export function toWall(instant: number, zone: string): WallTime {
  const wall = instant + offsetAt(instant, zone);
  return { date: utcDate(wall), minute: Math.floor((wall % DAY) / MINUTE) };
}

export const dateOf = (instant: number, zone: string) => toWall(instant, zone).date;

/** A time in a doubled hour is the earlier one; a time in a missing hour moves on by the gap. */
export function toInstant(date: string, minute: number, zone: string): number {
  const wall = Date.parse(date) + minute * MINUTE;
  const byOldOffset = wall - offsetAt(wall - DAY, zone);
  const byNewOffset = wall - offsetAt(wall + DAY, zone);
  if (byOldOffset === byNewOffset) return byOldOffset;
  const reads = (instant: number) => instant + offsetAt(instant, zone) === wall;
  return !reads(byOldOffset) && reads(byNewOffset) ? byNewOffset : byOldOffset;
}

/** From the start of `first` to the end of `last`. A day is not always 24 hours long. */
export const daysSpan = (first: string, last: string, zone: string): Span => ({
  start: toInstant(first, 0, zone),
  end: toInstant(last, MINUTES_PER_DAY, zone),
});

export const daySpan = (date: string, zone: string) => daysSpan(date, date, zone);
