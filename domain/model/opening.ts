import * as z from 'zod';
import { limits } from '../limits';
import { problems } from '../problems';
import { dateOrInstant, durationMin, id, ids, stored } from './fields';

export const opening = z.object({
  technicianId: stored.id,
  startAt: stored.instant,
  travelMin: z
    .int()
    .nullable()
    .describe("An estimate of the driving that it adds to the technician's day; null if unknown"),
});
export type Opening = z.infer<typeof opening>;

const inQuery = (number: z.ZodType<number, number>) =>
  z.preprocess((value: number | string) => (value ? Number(value) : value), number);

const commaSeparated = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));

const weekday = z
  .string()
  .regex(/^[1-7]$/, problems.weekday)
  .transform(Number);

export const openingsQuery = z.object({
  from: dateOrInstant.optional().describe('A date or an instant; now if left out'),
  to: dateOrInstant.optional().describe('A date, included, or an instant; two weeks if left out'),
  durationMin: inQuery(durationMin),
  technicianId: id.optional(),
  helperIds: commaSeparated.pipe(ids(limits.helpers)).optional().describe('Comma-separated'),
  customerId: id.optional().describe('Whose address to estimate travel for'),
  siteId: id.optional(),
  visitId: id.optional().describe('A visit being moved, whose own time counts as free'),
  weekdays: commaSeparated.pipe(z.array(weekday)).optional().describe('Like 1,3 for Mon and Wed'),
  partOfDay: z.enum(['morning', 'afternoon']).optional().describe('Starting before or from noon'),
  order: z.enum(['soonest', 'travel']).default('soonest'),
  limit: inQuery(z.int().min(1).max(limits.openings)).default(12),
});
export type OpeningsQuery = z.infer<typeof openingsQuery>;
