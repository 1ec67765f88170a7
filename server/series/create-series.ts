import { randomUUID } from 'node:crypto';
import type { CleanInput } from '@nightjar/domain/api/calls';
import { firstDueDates } from '@nightjar/domain/planning/due-dates';
import { detailsOf, planOccurrence, type Plan } from '@nightjar/domain/planning/following';
import { dateOf } from '@nightjar/domain/time/zone';
import type { Context } from '../context';
import type { Action } from '../http/router';
import { checkPlaces } from '../schedule/check-places';
import { bookDates } from './book-dates';
import { checkCrew } from './check-crew';
import { savePlan } from './queries';
import { buildOccurrences, previewOccurrences, survey, withFixes } from './survey';

const unset = { siteId: null, helperIds: [], notes: null, priceCents: null };

async function draftSeries(context: Context, input: CleanInput<'createSeries'>) {
  const { startDate, startTime, rule } = input;
  const zone = context.company.timeZone;
  const { dates, next } = firstDueDates(input, zone, dateOf(context.now, zone));
  const details = detailsOf({ ...input, ...unset }, input);
  const plan: Plan = { ...details, id: randomUUID(), startDate, startTime, rule, nextDate: next };
  await checkPlaces(context, [plan]);
  await checkCrew(context, [plan.technicianId], input);
  const plannedOccurrences = withFixes(
    dates.map((date) => planOccurrence(date, plan, zone)),
    input.fixes,
  );
  return { plan, plannedOccurrences, outlook: { continues: next !== null, leftAlone: [] } };
}

export const previewSeries: Action<'previewSeries'> = async (context, input) => {
  const { plannedOccurrences, outlook } = await draftSeries(context, input);
  const surveyed = await survey(context, plannedOccurrences);
  return { ...outlook, occurrences: await previewOccurrences(context, surveyed) };
};

export const createSeries: Action<'createSeries'> = async (context, input) => {
  const { plan, plannedOccurrences, outlook } = await draftSeries(context, input);
  await savePlan(context, plan);
  const booked = await bookDates(context, plan.id, plannedOccurrences, input);
  return { ...outlook, id: plan.id, occurrences: await buildOccurrences(context, booked) };
};
