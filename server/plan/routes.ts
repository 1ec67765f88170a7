import { paidTerms, type PaidTerm } from '@nightjar/domain/model/company';
import { daysLeft } from '@nightjar/domain/plan';
import type { Context, Services } from '../context';
import type { Routes } from '../http/router';

const addressOf = (sender: string) => /<(.+)>/.exec(sender)?.[1] ?? sender;

export function planRoutes({ settings }: Services) {
  const prices = {
    monthly: settings.PRICE_MONTHLY_CENTS,
    semiannual: settings.PRICE_SEMIANNUAL_CENTS,
    annual: settings.PRICE_ANNUAL_CENTS,
  };

  function checkoutUrl({ company, member }: Context, term: PaidTerm) {
    if (!settings.CHECKOUT_URL || member.role !== 'admin') return null;
    const url = new URL(settings.CHECKOUT_URL);
    url.searchParams.set('company', company.id);
    url.searchParams.set('term', term);
    return url.href;
  }

  return {
    getPlan(context) {
      const { subStatus, planTerm, trialEndsAt, pastDueSince } = context.company;
      return Promise.resolve({
        subStatus,
        planTerm,
        trialEndsAt,
        pastDueSince,
        daysLeft: daysLeft(context.company, context.now),
        currency: settings.PRICE_CURRENCY,
        offers: paidTerms.map((term) => ({
          term,
          priceCents: prices[term],
          checkoutUrl: checkoutUrl(context, term),
        })),
        contactEmail: settings.CONTACT_EMAIL ?? addressOf(settings.MAIL_FROM),
      });
    },
  } satisfies Routes;
}
