import type { VisitState } from '../model/visit';
import type { VisitChange } from '../schedule/changes';
import { crewOf } from '../schedule/diary';
import { HOUR } from '../time/dates';

export const REMINDER_LEAD = HOUR;

export interface Reminder {
  visitId: string;
  memberId: string;
  sendAt: number;
}

/** Everyone on a scheduled visit has one. */
export function remindersOf(visit: VisitState | null): Reminder[] {
  if (visit?.status !== 'scheduled') return [];
  const sendAt = Date.parse(visit.startAt) - REMINDER_LEAD;
  return crewOf(visit).map((memberId) => ({ visitId: visit.id, memberId, sendAt }));
}

const without = (reminders: Reminder[], others: Reminder[]) =>
  reminders.filter(
    ({ memberId, sendAt }) =>
      !others.some((other) => other.memberId === memberId && other.sendAt === sendAt),
  );

/**
 * A person who keeps a visit at the same time keeps its reminder, sent or not. A visit in the past
 * gets none.
 */
export const reminderChanges = (changes: readonly VisitChange[], now: number) => ({
  dropped: changes.flatMap(({ before, after }) => without(remindersOf(before), remindersOf(after))),
  added: changes
    .flatMap(({ before, after }) => without(remindersOf(after), remindersOf(before)))
    .filter(({ sendAt }) => sendAt + REMINDER_LEAD >= now),
});
