import type { ProposedMove } from '@nightjar/domain/model/move-proposal';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';

export const outcomes = ['sameTime', 'newTime', 'newDay', 'stays'] as const;
export type Outcome = (typeof outcomes)[number];

/** What a move means for the customer. */
export function outcomeOf({ visit, to }: ProposedMove, zone: string): Outcome {
  if (!to) return 'stays';
  if (to.startAt === visit.startAt) return 'sameTime';
  return dateOfVisit(to, zone) === dateOfVisit(visit, zone) ? 'newTime' : 'newDay';
}

/** The visits that would move, as they would then be. */
export const movedVisits = (rows: readonly ProposedMove[]) =>
  rows.flatMap(({ visit, to }) => (to ? { ...visit, ...to } : []));
