import * as z from 'zod';
import { clearable, code, durationMin, line, name, orRequired, priceCents, stored } from './fields';

export const unit = z.enum(['ml', 'l', 'g', 'kg', 'unit'], orRequired());
export type Unit = z.infer<typeof unit>;

/** A pest or a technique, and the part that every catalog shares. */
export const catalogEntry = z.object({
  id: stored.id,
  companyId: stored.id,
  name: z.string(),
  retired: z.boolean(),
});
export type CatalogEntry = z.infer<typeof catalogEntry>;

export const product = catalogEntry.extend({
  activeIngredient: stored.text,
  registrationNumber: stored.text,
  unit,
});
export type Product = z.infer<typeof product>;

export const serviceType = catalogEntry.extend({
  durationMin: z.int(),
  priceCents: z.int().nullable(),
});
export type ServiceType = z.infer<typeof serviceType>;

export const newCatalogEntry = z.object({ name });

export const newProduct = newCatalogEntry.extend({
  activeIngredient: clearable(line),
  registrationNumber: clearable(code),
  unit,
});

export const newServiceType = newCatalogEntry.extend({
  durationMin,
  priceCents: priceCents.nullish(),
});
