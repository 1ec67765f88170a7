import * as z from 'zod';
import { limits } from '../limits';
import { problems } from '../problems';
import { daysBetween } from '../time/dates';
import { unit } from './catalog';
import { date, stored } from './fields';

/** Days in the company's zone, both included. */
export const reportRange = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => !(daysBetween(from, to) < 0), {
    path: ['to'],
    error: problems.endBeforeStart,
  })
  .refine(({ from, to }) => !(daysBetween(from, to) >= limits.reportYears * 366), {
    path: ['to'],
    error: problems.reportRange,
  });

const figures = z.object({
  completedCount: z.int(),
  missedCount: z.int(),
  revenueCents: z.int().describe('Completed visits that are paid or unpaid, not waived'),
  averageTicketCents: z.int().nullable().describe('Revenue per completed visit that is not waived'),
  completionRate: z.number().nullable().describe('Completed / (completed + missed), 0 to 1'),
});
export type Figures = z.infer<typeof figures>;

export const report = figures.extend({
  from: stored.date,
  to: stored.date,
  days: z.array(figures.extend({ date: stored.date })).describe('Every day of the range'),
  technicians: z
    .array(figures.extend({ technicianId: stored.id, name: z.string() }))
    .describe('Most completed first. A visit counts for its lead'),
  topPests: z.array(z.object({ name: z.string(), count: z.int().describe('Visits') })),
  products: z
    .array(z.object({ productId: stored.id, name: z.string(), quantity: z.number(), unit }))
    .describe('By name; a line for each product and kind of measure'),
});
export type Report = z.infer<typeof report>;
