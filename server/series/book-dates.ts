import { randomUUID } from 'node:crypto';
import type { Visit } from '@nightjar/domain/model/visit';
import type { PlannedOccurrence } from '@nightjar/domain/planning/following';
import type { VisitChange } from '@nightjar/domain/schedule/changes';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { scheduledVisit } from '@nightjar/domain/schedule/edits';
import { afterStep } from '@nightjar/domain/schedule/status';
import type { CompanyContext } from '../context';
import { publish } from '../live/publish';
import { lockMembers } from '../schedule/lock-members';
import { writeSchedule } from '../schedule/write-schedule';
import { survey, type Surveyed } from './survey';

/** Plans and Needs attention can change while no visit does. Technicians see neither. */
export const tellOffice = (context: CompanyContext) => publish(context, { topics: ['visits'] }, []);

export const cancellation = (before: Visit): VisitChange => ({
  before,
  after: afterStep('cancel', before, before.version),
});

/** Notes that these dates have fallen due. One without a visit's `id` then needs attention. */
export async function noteDates(
  context: CompanyContext,
  seriesId: string,
  dues: readonly PlannedOccurrence[],
) {
  const rows = dues.map(({ id, date, technicianId, startAt }) => ({
    id: randomUUID(),
    companyId: context.company.id,
    seriesId,
    date,
    technicianId,
    startAt,
    visitId: id,
  }));
  await context.db.insertInto('seriesDates').values(rows).execute();
  await tellOffice(context);
}

interface BookingOptions {
  /** Locked visits that `plannedOccurrences` supersedes. Any that is not given a free place is cancelled. */
  replaced?: readonly Visit[];
  notifyCustomer?: boolean;
}

/** Books each planned date that is free, and notes every one of them. */
export async function bookDates(
  context: CompanyContext,
  seriesId: string,
  plannedOccurrences: readonly PlannedOccurrence[],
  { replaced = [], notifyCustomer }: BookingOptions = {},
): Promise<Surveyed[]> {
  // Held from before the survey, so that a racing booking costs one date and not the whole repeat.
  await lockMembers(context, [...new Set(plannedOccurrences.flatMap(crewOf))]);
  const surveyed = (await survey(context, plannedOccurrences, replaced)).map(({ due, clash }) => ({
    clash,
    due: { ...due, id: clash ? undefined : (due.id ?? randomUUID()) },
  }));

  const unclaimed = new Map(replaced.map((visit) => [visit.id, visit]));
  const changes = surveyed.flatMap(({ due: { id, date, ...fields } }): VisitChange[] => {
    if (!id) return [];
    const before = unclaimed.get(id) ?? null;
    unclaimed.delete(id);
    const booking = { ...fields, id, seriesId, companyId: context.company.id };
    return [{ before, after: before ? { ...before, ...fields } : scheduledVisit(booking) }];
  });
  const dropped = [...unclaimed.values()]
    .map(cancellation)
    .map(({ before, after }) => ({ before, after: { ...after, seriesId: null } }));

  await writeSchedule(context, [...changes, ...dropped], { notifyCustomer });
  await noteDates(
    context,
    seriesId,
    surveyed.map(({ due }) => due),
  );
  return surveyed;
}
