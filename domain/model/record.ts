import * as z from 'zod';
import { limits } from '../limits';
import { problems } from '../problems';
import { unit } from './catalog';
import { clearable, id, line, notes, orRequired, priceCents, shortText, stored } from './fields';
import { paymentStatus, visit } from './visit';

const pestLine = z
  .object({ pestId: id.nullish(), freeText: clearable(shortText) })
  .refine(({ pestId, freeText }) => pestId != null || freeText != null, problems.pestUnnamed);

export const productLine = z.object({
  productId: id,
  quantity: z
    .number(orRequired(problems.quantity))
    .positive(problems.quantity)
    .max(limits.quantity, problems.quantity),
  unit,
  area: clearable(line),
  mixRate: clearable(shortText),
});

/** What a visit needs before it counts as completed. */
export const serviceRecord = z.object({
  pests: z.array(pestLine, problems.pestNeeded).min(1, problems.pestNeeded).max(limits.recordLines),
  products: z.array(productLine).max(limits.recordLines).default([]),
  techniqueIds: z
    .array(id, problems.techniqueNeeded)
    .min(1, problems.techniqueNeeded)
    .max(limits.recordLines),
  priceCents,
  paymentStatus: paymentStatus.optional(),
  technicianNotes: clearable(notes),
});
export type ServiceRecord = z.infer<typeof serviceRecord>;

/** A visit with its record, whose names and numbers are as they were on the day. */
export const visitDetail = visit.extend({
  pests: z.array(
    z.object({ pestId: stored.id.nullable(), freeText: stored.text, name: z.string() }),
  ),
  products: z.array(
    z.object({
      id: stored.id,
      productId: stored.id,
      name: z.string(),
      activeIngredient: stored.text,
      registrationNumber: stored.text,
      quantity: z.number(),
      unit,
      area: stored.text,
      mixRate: stored.text,
    }),
  ),
  techniques: z.array(z.object({ techniqueId: stored.id, name: z.string() })),
  technicianNotes: stored.text,
  licenceNumber: stored.text,
});
export type VisitDetail = z.infer<typeof visitDetail>;
