import type { Company, SubStatus } from './model/company';
import { DAY } from './time/dates';

export const TRIAL_DAYS = 7;
export const PAST_DUE_DAYS = 7;
export const DELETION_DAYS = 30;

type Subscription = Pick<Company, 'subStatus' | 'trialEndsAt' | 'pastDueSince'>;

/** When a trial or an unpaid plan runs out; null if no such end is in sight. */
export function accessEndsAt({ subStatus, trialEndsAt, pastDueSince }: Subscription) {
  if (subStatus === 'trialing') return Date.parse(trialEndsAt);
  if (subStatus === 'past_due' && pastDueSince) {
    return Date.parse(pastDueSince) + PAST_DUE_DAYS * DAY;
  }
  return null;
}

/** The stored status as the clock has left it. */
export function statusAt(subscription: Subscription, now: number): SubStatus {
  const end = accessEndsAt(subscription);
  return end !== null && now >= end ? 'expired' : subscription.subStatus;
}

export function daysLeft(subscription: Subscription, now: number) {
  const end = accessEndsAt(subscription);
  return end === null ? null : Math.max(0, Math.ceil((end - now) / DAY));
}

export const purgeAt = (deletionRequestedAt: string) =>
  Date.parse(deletionRequestedAt) + DELETION_DAYS * DAY;
