import * as z from 'zod';
import { clearable, email, name, notes, operationId, phone, stored } from './fields';
import { checkChangedCoordinates, checkNewCoordinates, place, placeFields } from './place';
import { visit } from './visit';

export const customerType = z.enum(['residential', 'commercial']);

export const customer = z.object({
  id: stored.id,
  companyId: stored.id,
  name: z.string(),
  type: customerType,
  phone: stored.text,
  email: stored.text,
  ...place.shape,
  notes: stored.text,
  archived: z.boolean(),
  createdAt: stored.instant,
  updatedAt: stored.instant,
});
export type Customer = z.infer<typeof customer>;

/** A further address of a customer, whose own address is its first site. */
export const site = z.object({
  id: stored.id,
  customerId: stored.id,
  label: z.string(),
  ...place.shape,
  accessNotes: stored.text,
});
export type Site = z.infer<typeof site>;

export const customerDetail = customer.extend({
  sites: z.array(site),
  visitCount: z.int().describe('Cancelled visits included'),
  futureVisitCount: z.int(),
  lastVisit: visit.nullable(),
  nextVisit: visit.nullable(),
  usualTechnicianId: stored.id.nullable(),
});
export type CustomerDetail = z.infer<typeof customerDetail>;

const customerFields = z.object({
  name,
  type: customerType,
  phone: clearable(phone),
  email: clearable(email),
  ...placeFields,
  notes: clearable(notes),
});

export const newCustomer = customerFields
  .extend({ type: customerType.default('residential'), operationId })
  .superRefine(checkNewCoordinates);

export const customerChanges = customerFields
  .extend({ archived: z.boolean() })
  .partial()
  .superRefine(checkChangedCoordinates);

const siteFields = z.object({ label: name, ...placeFields, accessNotes: clearable(notes) });

export const newSite = siteFields.extend({ operationId }).superRefine(checkNewCoordinates);
export const siteChanges = siteFields.partial().superRefine(checkChangedCoordinates);
