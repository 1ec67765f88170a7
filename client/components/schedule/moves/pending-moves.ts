import type { Visit } from '@nightjar/domain/model/visit';
import { useMutationState } from '@tanstack/react-query';

export interface Moving {
  before: Visit[];
  /** The same visits in their new places, still at the version that was seen. */
  items: Visit[];
}

export const MOVING_KEY = ['moveVisits', 'optimistic'];

/** The moves that are shown but not yet answered, oldest first. */
export const usePendingMoves = () =>
  useMutationState({
    filters: { mutationKey: MOVING_KEY, status: 'pending' },
    select: ({ state }) => state.variables as Moving,
  });
