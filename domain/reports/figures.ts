import type { Figures } from '../model/report';
import type { Visit } from '../model/visit';

/** `count` visits of one status and payment status, whose prices add up to `priceCents`. */
export type VisitTally = Pick<Visit, 'status' | 'paymentStatus' | 'priceCents'> & { count: number };

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const countOf = (tallies: readonly { count: number }[]) =>
  sum(tallies.map(({ count }) => count));

export function figuresOf(tallies: readonly VisitTally[]): Figures {
  const completed = tallies.filter(({ status }) => status === 'completed');
  const charged = completed.filter(({ paymentStatus }) => paymentStatus !== 'waived');
  const completedCount = countOf(completed);
  const missedCount = countOf(tallies.filter(({ status }) => status === 'missed'));
  const dueCount = completedCount + missedCount;
  const revenueCents = sum(charged.map(({ priceCents }) => priceCents ?? 0));
  return {
    completedCount,
    missedCount,
    revenueCents,
    averageTicketCents: charged.length > 0 ? Math.round(revenueCents / countOf(charged)) : null,
    completionRate: dueCount > 0 ? completedCount / dueCount : null,
  };
}
