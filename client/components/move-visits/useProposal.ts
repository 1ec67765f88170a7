import type { ProposalRequest, ProposedMove } from '@nightjar/domain/model/move-proposal';
import type { Slot } from '@nightjar/domain/model/series';
import { slotOf } from '@nightjar/domain/planning/free-time';
import {
  changesStart,
  createProposedMove,
  getMoveOutcome,
  listMovedVisits,
  moveOutcomes,
} from '@nightjar/domain/planning/proposed-move';
import { useState } from 'react';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOperationId } from '@/hooks/useOperationId';
import { useFormat } from '@/i18n/useFormat';
import { useProposalQuery } from './queries';
import type { MoveResult } from './useUndoMoves';

function sortByOutcome(moves: readonly ProposedMove[], zone: string) {
  const getRank = (move: ProposedMove) => moveOutcomes.indexOf(getMoveOutcome(move, zone));
  return [...moves].sort((a, b) => getRank(a) - getRank(b));
}

/** The server's proposal for `request`, merged with the user's adjustments. */
export function useProposal(request: ProposalRequest, onApplied: (result: MoveResult) => void) {
  const { zone } = useFormat();
  const { operationId, renew: renewOperationId } = useOperationId();
  const query = useProposalQuery(request);
  const mutation = useApiMutation('moveVisits');
  const [adjustments, setAdjustments] = useState<Record<string, ProposedMove>>({});
  const [isEmailChecked, setIsEmailChecked] = useState(false);

  // Sorted before the merge, so that a row keeps its index when it is adjusted.
  const moves = sortByOutcome(query.data?.items ?? [], zone).map(
    (move) => adjustments[move.visit.id] ?? move,
  );

  function adjustMove({ visit }: ProposedMove, slot: Slot | null) {
    mutation.reset();
    setAdjustments({ ...adjustments, [visit.id]: createProposedMove(visit, slot) });
  }

  function reloadProposal() {
    mutation.reset();
    setAdjustments({});
    renewOperationId();
    void query.refetch();
  }

  function applyMoves() {
    const notifyCustomer = isEmailChecked && moves.some(changesStart);
    const changes = listMovedVisits(moves).map((visit) => ({
      id: visit.id,
      version: visit.version,
      ...slotOf(visit),
    }));
    mutation.mutate(
      { moves: changes, notifyCustomer, operationId },
      { onSuccess: ({ items }) => onApplied({ moves, savedVisits: items, notifyCustomer }) },
    );
  }

  return {
    query,
    moves,
    error: mutation.error ?? query.error,
    isApplying: mutation.isPending,
    isDirty: Object.keys(adjustments).length > 0 && !mutation.isPending && !mutation.isSuccess,
    isEmailChecked,
    setIsEmailChecked,
    adjustMove,
    reloadProposal,
    applyMoves,
  };
}

export type Proposal = ReturnType<typeof useProposal>;
