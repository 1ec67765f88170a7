import * as z from 'zod';
import { stored } from './fields';
import { visit } from './visit';

/** The fields whose changes a visit's history keeps. */
export const trackedFields = visit
  .pick({
    customerId: true,
    siteId: true,
    technicianId: true,
    helperIds: true,
    startAt: true,
    durationMin: true,
    serviceType: true,
    notes: true,
    priceCents: true,
    paymentStatus: true,
  })
  .partial();
export type TrackedFields = z.infer<typeof trackedFields>;

export const visitEvent = z.object({
  id: z.int(),
  at: stored.instant,
  memberId: stored.id.nullable().describe('null when the server acted by itself'),
  kind: z.enum([
    'booked',
    'changed',
    'cancelled',
    'restored',
    'started',
    'completed',
    'missed',
    'corrected',
  ]),
  before: trackedFields,
  after: trackedFields,
});
export type VisitEvent = z.infer<typeof visitEvent>;
