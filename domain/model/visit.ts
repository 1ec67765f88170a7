import * as z from 'zod';
import { limits } from '../limits';
import { problems } from '../problems';
import {
  allowOmitted,
  clearable,
  durationMin,
  id,
  ids,
  instant,
  isDistinct,
  name,
  notes,
  operationId,
  orRequired,
  priceCents,
  stored,
  version,
} from './fields';
import { place } from './place';

export const visitStatus = z.enum(['scheduled', 'in_progress', 'completed', 'cancelled', 'missed']);
export type VisitStatus = z.infer<typeof visitStatus>;

export const paymentStatus = z.enum(['unpaid', 'paid', 'waived'], orRequired());
export type PaymentStatus = z.infer<typeof paymentStatus>;

export const visitState = z.object({
  id: stored.id,
  companyId: stored.id,
  customerId: stored.id,
  siteId: stored.id.nullable(),
  technicianId: stored.id,
  helperIds: z.array(stored.id),
  startAt: stored.instant,
  durationMin: z.int(),
  serviceType: z.string(),
  status: visitStatus,
  notes: stored.text,
  priceCents: z.int().nullable(),
  paymentStatus,
  startedAt: stored.instant.nullable(),
  completedAt: stored.instant.nullable(),
  missedReason: stored.text,
  seriesId: stored.id.nullable(),
  rebookedFromId: stored.id.nullable(),
  version: z.int(),
});
export type VisitState = z.infer<typeof visitState>;

/** A visit with what a block or card shows. The address is its site's, frozen on completion. */
export const visit = visitState.extend({
  customerName: z.string(),
  customerPhone: stored.text,
  siteLabel: stored.text,
  accessNotes: stored.text,
  ...place.shape,
});
export type Visit = z.infer<typeof visit>;

const helperIds = ids(limits.helpers);

export const visitFields = z.object({
  customerId: id,
  siteId: id.nullish(),
  technicianId: id,
  helperIds: helperIds.optional(),
  startAt: instant,
  durationMin,
  serviceType: name,
  notes: clearable(notes),
  priceCents: priceCents.nullish(),
});

export const notifyCustomer = z.boolean().optional().describe('Confirm to the customer by email');

export const newVisit = visitFields.extend({
  helperIds: allowOmitted(helperIds),
  rebookedFromId: allowOmitted(id).describe('The missed visit that this one replaces'),
  notifyCustomer,
  operationId,
});

export const versioned = z.object({ version, operationId });

export const visitChanges = visitFields
  .extend({ paymentStatus })
  .partial()
  .extend({ ...versioned.shape, notifyCustomer });

export const move = z.object({
  id,
  version,
  technicianId: allowOmitted(id),
  helperIds: allowOmitted(helperIds),
  startAt: allowOmitted(instant),
  durationMin: allowOmitted(durationMin),
});
export type Move = z.infer<typeof move>;

export const moves = z.object({
  moves: z
    .array(move, orRequired())
    .min(1, problems.required)
    .max(limits.moves)
    .refine((list) => isDistinct(list.map((entry) => entry.id)), problems.listedTwice),
  notifyCustomer,
  operationId,
});
