import type { Routes } from '../http/router';
import { proposeMoves } from './propose-moves';
import { undoMoves } from './undo-moves';

export const moveProposalRoutes = { proposeMoves, undoMoves } satisfies Routes;
