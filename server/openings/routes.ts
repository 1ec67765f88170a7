import type { Routes } from '../http/router';
import { listOpenings } from './list-openings';

export const openingRoutes = { listOpenings } satisfies Routes;
