import * as z from 'zod';
import { limits } from '../limits';
import { rule } from '../planning/rule';
import { problems } from '../problems';
import { clock, date, instant, isDistinct, operationId, stored } from './fields';
import { timeOff } from './time-off';
import { notifyCustomer, versioned, visit, visitFields } from './visit';

/** A repeat plan: what each of its visits starts out as, and when they fall due. */
export const series = visit
  .pick({
    id: true,
    customerId: true,
    siteId: true,
    technicianId: true,
    helperIds: true,
    durationMin: true,
    serviceType: true,
    notes: true,
    priceCents: true,
  })
  .extend({ startDate: stored.date, startTime: z.string(), rule: z.string() });
export type Series = z.infer<typeof series>;

/** A date on which a repeat fell due, and where the repeat put its visit or tried to. */
export interface SeriesDate {
  id: string;
  date: string;
  technicianId: string;
  startAt: string;
}

export const seriesSummary = series.extend({
  nextVisit: visit.pick({ id: true, startAt: true }).nullable(),
  futureVisitCount: z.int(),
  unplacedCount: z.int().describe('Due dates that wait in Needs attention'),
});
export type SeriesSummary = z.infer<typeof seriesSummary>;

/** Why someone cannot go at a certain time. */
export const clash = z.object({
  code: z.enum(['visit_conflict', 'time_off', 'deactivated']),
  memberId: stored.id,
  visit: visit.optional(),
  overlapMin: z.int().optional(),
  timeOff: timeOff.optional(),
});
export type Clash = z.infer<typeof clash>;

export const slot = visit.pick({ technicianId: true, helperIds: true, startAt: true });
export type Slot = z.infer<typeof slot>;

const hoursWarning = z.object({ code: z.literal('outside_hours'), memberId: stored.id });
export type HoursWarning = z.infer<typeof hoursWarning>;

export const occurrence = z.object({
  date: stored.date.describe('The date that the rule gives, wherever the visit then goes'),
  startAt: stored.instant,
  visitId: stored.id.optional(),
  clash: clash.optional().describe('Why it cannot be booked; it then waits in Needs attention'),
  warning: hoursWarning
    .optional()
    .describe('In a preview: it is bookable, but outside working hours'),
  suggestion: slot.optional().describe('A free time nearby, for a date with a clash or a warning'),
});
export type Occurrence = z.infer<typeof occurrence>;

export const seriesPreview = z.object({
  occurrences: z.array(occurrence),
  continues: z.boolean().describe('Later dates follow, and are booked a year ahead'),
  leftAlone: z.array(visit).describe('Visits to come that were moved by hand, and stay unchanged'),
});
export type SeriesPreview = z.infer<typeof seriesPreview>;

export const bookedSeries = seriesPreview.extend({ id: stored.id });

export const endedSeries = seriesPreview
  .pick({ leftAlone: true })
  .extend({ cancelledCount: z.int() });

const fix = visitFields
  .pick({ technicianId: true, helperIds: true })
  .partial()
  .extend({ date, startAt: instant });
export type Fix = z.infer<typeof fix>;

const seriesFields = visitFields.omit({ startAt: true }).extend({
  startDate: date,
  startTime: clock,
  rule: rule.describe('An RFC 5545 RRULE value'),
  fixes: z
    .array(fix)
    .max(limits.repeatCount)
    .refine((fixes) => isDistinct(fixes.map((entry) => entry.date)), problems.listedTwice)
    .optional()
    .describe('Other places for some of the dates, such as the suggestions of a preview'),
  notifyCustomer,
});

export const newSeries = seriesFields.extend({ operationId });

export const followingChanges = seriesFields
  .omit({ customerId: true })
  .partial()
  .extend(versioned.shape);
