import type { Routes } from '../http/router';
import { proposeMoves } from './propose-moves';

export const moveProposalRoutes = { proposeMoves } satisfies Routes;
