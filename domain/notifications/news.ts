/** Who needs to hear of a change, and what it is to them. */
import type { Visit, VisitState } from '../model/visit';
import type { VisitChange } from '../schedule/changes';
import { crewOf, spanOf } from '../schedule/diary';
import { changedFields } from '../schedule/edits';
import { addDays } from '../time/dates';
import { overlaps } from '../time/spans';
import { dateOf, daysSpan } from '../time/zone';

export type SavedChange = VisitChange & { after: Visit };

export interface News {
  memberId: string;
  kind: 'added' | 'moved' | 'updated' | 'reassigned' | 'cancelled';
  /** As the member last had it: someone who is taken off a visit learns nothing more of it. */
  visit: Visit;
}

const isOpen = (visit: VisitState | null) =>
  visit?.status === 'scheduled' || visit?.status === 'in_progress';

function newsFor(memberId: string, { before, after }: SavedChange): Omit<News, 'memberId'> | null {
  const has = (visit: Visit) => isOpen(visit) && crewOf(visit).includes(memberId);
  if (!before || !has(before)) return has(after) ? { kind: 'added', visit: after } : null;
  if (!has(after)) {
    return { kind: after.status === 'cancelled' ? 'cancelled' : 'reassigned', visit: before };
  }
  return { kind: before.startAt === after.startAt ? 'updated' : 'moved', visit: after };
}

/** Money, and the steps of the work itself, alter nobody's plans. */
function altersPlans({ before, after }: SavedChange) {
  if (!before || (before.status === 'cancelled') !== (after.status === 'cancelled')) return true;
  return changedFields(before, after).some(
    (field) => field !== 'priceCents' && field !== 'paymentStatus',
  );
}

/** Only today's and tomorrow's work is news, and a visit that is put in the past is not. */
export function findNews(changes: readonly SavedChange[], now: number, zone: string): News[] {
  const today = dateOf(now, zone);
  const soon = daysSpan(today, addDays(today, 1), zone);
  const crewSoon = (visit: Visit | null) =>
    visit && overlaps(spanOf(visit), soon) ? crewOf(visit) : [];

  return changes.filter(altersPlans).flatMap((change) => {
    const { before, after } = change;
    const backdated = after.status === 'scheduled' && Date.parse(after.startAt) < now;
    const concerned = new Set([...crewSoon(before), ...crewSoon(backdated ? null : after)]);
    return [...concerned].flatMap((memberId) => {
      const news = newsFor(memberId, change);
      return news ? { ...news, memberId } : [];
    });
  });
}
