import type { ProposedMove } from '../model/move-proposal';
import type { Slot } from '../model/series';
import type { Visit } from '../model/visit';
import { changedFields } from '../schedule/edits';
import { dateOfVisit } from './free-time';

/** The effects of a move on the customer, ordered by how much follow-up they need. */
export const moveOutcomes = ['unmoved', 'newDay', 'newTime', 'sameTime'] as const;
export type MoveOutcome = (typeof moveOutcomes)[number];

/**
 * Sets `to` to null if `slot` equals the visit's current slot. Such a move would store no history
 * event, so `undoMoves` would revert the visit's previous change instead.
 */
export const createProposedMove = (visit: Visit, slot: Slot | null): ProposedMove => ({
  visit,
  to: slot && changedFields(visit, slot).length > 0 ? slot : null,
});

export function getMoveOutcome({ visit, to }: ProposedMove, zone: string): MoveOutcome {
  if (!to) return 'unmoved';
  if (to.startAt === visit.startAt) return 'sameTime';
  return dateOfVisit(to, zone) === dateOfVisit(visit, zone) ? 'newTime' : 'newDay';
}

export const changesStart = ({ visit, to }: ProposedMove) =>
  to !== null && to.startAt !== visit.startAt;

/** The visits that have a destination, with that destination applied. */
export const listMovedVisits = (moves: readonly ProposedMove[]): Visit[] =>
  moves.flatMap(({ visit, to }) => (to ? { ...visit, ...to } : []));
