/** The visit form's values, and the requests that they come to. */
import { limits } from '@nightjar/domain/limits';
import { clock, date, id, ids, notes, priceCents } from '@nightjar/domain/model/fields';
import { visitFields, type Visit } from '@nightjar/domain/model/visit';
import { patternToRule, type RepeatPattern } from '@nightjar/domain/planning/pattern';
import type { Placement } from '@nightjar/domain/schedule/diary';
import { changedFields, pickFields } from '@nightjar/domain/schedule/edits';
import { clockToMinute, minuteToClock, toIso } from '@nightjar/domain/time/dates';
import { toInstant, toWall } from '@nightjar/domain/time/zone';
import * as z from 'zod';
import { scopes } from '../repeats/scope';

export const visitValues = visitFields.omit({ startAt: true }).extend({
  siteId: id.nullable(),
  helperIds: ids(limits.helpers),
  startDate: date,
  startTime: clock,
  notes,
  priceCents: priceCents.nullable(),
  /** On a visit of a repeat, null leaves the rule as it is. */
  repeat: z.custom<RepeatPattern>().nullable(),
  scope: z.enum(scopes),
  notifyCustomer: z.boolean(),
});
export type VisitValues = z.infer<typeof visitValues>;

const timing = visitValues.pick({ startDate: true, startTime: true, durationMin: true });

export function wallStart(startAt: string, zone: string) {
  const wall = toWall(Date.parse(startAt), zone);
  return { startDate: wall.date, startTime: minuteToClock(wall.minute) };
}

export const valuesOf = (visit: Visit, zone: string): VisitValues => ({
  customerId: visit.customerId,
  siteId: visit.siteId,
  technicianId: visit.technicianId,
  helperIds: visit.helperIds,
  ...wallStart(visit.startAt, zone),
  durationMin: visit.durationMin,
  serviceType: visit.serviceType,
  notes: visit.notes ?? '',
  priceCents: visit.priceCents,
  repeat: null,
  scope: 'one',
  notifyCustomer: false,
});

/** An untouched start keeps its instant, which may hold seconds or lie in a doubled hour. */
function startAtOf({ startDate, startTime }: VisitValues, zone: string, saved?: Visit) {
  const before = saved && wallStart(saved.startAt, zone);
  if (saved && before?.startDate === startDate && before.startTime === startTime) {
    return saved.startAt;
  }
  return toIso(toInstant(startDate, clockToMinute(startTime), zone));
}

export function fieldsOf(values: VisitValues, zone: string, saved?: Visit) {
  const { startDate, startTime, repeat, scope, notifyCustomer, ...fields } = values;
  return { ...fields, notes: fields.notes || null, startAt: startAtOf(values, zone, saved) };
}
export type VisitFields = ReturnType<typeof fieldsOf>;

/** Null while the date, start or length is unfinished. The technician may still be blank. */
export function placementOf(values: VisitValues, zone: string, saved?: Visit): Placement | null {
  if (!timing.safeParse(values).success) return null;
  const { technicianId, helperIds, startAt, durationMin } = fieldsOf(values, zone, saved);
  return { id: saved?.id, technicianId, helperIds, startAt, durationMin };
}

export const editsTo = (saved: Visit, fields: VisitFields) =>
  pickFields(fields, changedFields(saved, fields));

export function seriesOf(values: VisitValues, repeat: RepeatPattern, zone: string) {
  const { startDate, startTime } = values;
  const { startAt, ...fields } = fieldsOf(values, zone);
  return { ...fields, startDate, startTime, rule: patternToRule(repeat, startDate) };
}

/** Only what the user changed, so that each of the following visits keeps the rest as it has it. */
export function followingOf(values: VisitValues, saved: Visit, zone: string) {
  const { startDate, startTime, repeat } = values;
  const { startAt, customerId, ...edits } = editsTo(saved, fieldsOf(values, zone, saved));
  const before = wallStart(saved.startAt, zone);
  return {
    ...edits,
    id: saved.id,
    version: saved.version,
    startDate: startDate === before.startDate ? undefined : startDate,
    startTime: startTime === before.startTime ? undefined : startTime,
    rule: repeat ? patternToRule(repeat, startDate) : undefined,
  };
}
