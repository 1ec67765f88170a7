import * as z from 'zod';
import { problems } from '../problems';
import { isTimeZone } from '../time/zone';
import { name, stored } from './fields';

export const paidTerms = ['monthly', 'semiannual', 'annual'] as const;
export type PaidTerm = (typeof paidTerms)[number];

export const planTerm = z.enum([...paidTerms, 'none']);
export type PlanTerm = z.infer<typeof planTerm>;

export const subStatus = z.enum(['trialing', 'active', 'past_due', 'expired']);
export type SubStatus = z.infer<typeof subStatus>;

export const timeZone = name.refine(isTimeZone, problems.timeZone);

export const company = z.object({
  id: stored.id,
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  createdAt: stored.instant,
  trialEndsAt: stored.instant,
  planTerm,
  subStatus,
  pastDueSince: stored.instant.nullable(),
  thirdPartyConsent: z.boolean(),
  deletionRequestedAt: stored.instant.nullable(),
});
export type Company = z.infer<typeof company>;

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, problems.currency);

export const companyChanges = z
  .object({ name, currency, thirdPartyConsent: z.boolean() })
  .partial();

export const plan = company
  .pick({ subStatus: true, planTerm: true, trialEndsAt: true, pastDueSince: true })
  .extend({
    daysLeft: z.int().nullable().describe('Of a trial, or until an unpaid plan expires'),
    currency: z.string().describe("That of the offers, which need not be the company's"),
    offers: z.array(
      z.object({
        term: z.enum(paidTerms),
        priceCents: z.int().describe('For the whole term'),
        checkoutUrl: stored.text.describe('null without a checkout, and for all but admins'),
      }),
    ),
    contactEmail: z.string(),
  });
export type Plan = z.infer<typeof plan>;
